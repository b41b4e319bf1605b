// Addresses for views. A view has one address whichever tab it is open in.
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { VIEWS } from './features';
import { BASE_PATH, pathOfLink, useIncomingLink } from './incomingLink';

const flat = {
  screens: Object.fromEntries(VIEWS.map(({ name, path, parse }) => [name, { path, parse }])),
};

/** Once a link has opened its view, so that it does not open it again after the next sign-in. */
export function dropOpenedLink(): void {
  useIncomingLink.setState({ url: null });
}

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [''],
  // It is given paths, since it would mangle the slashes of a whole address with no known prefix.
  getInitialURL: () => pathOfLink(useIncomingLink.getState().url ?? ''),
  // Mailed links match no view, and are left for the gate.
  subscribe: (open) =>
    useIncomingLink.subscribe(({ url }) => {
      if (!url || !getStateFromPath(pathOfLink(url), flat)) return;
      open(pathOfLink(url));
      dropOpenedLink();
    }),
  getStateFromPath(path) {
    const route = getStateFromPath(pathOfLink(path), flat)?.routes[0];
    const tab = VIEWS.find((view) => view.name === route?.name)?.tab;
    if (!route || !tab) return undefined;
    // The tab's first view lies beneath, so that Back has somewhere to go.
    const opened = { name: route.name, params: route.params };
    const routes = route.name === tab ? [opened] : [{ name: tab }, opened];
    return { routes: [{ name: `${tab}Tab`, state: { index: routes.length - 1, routes } }] };
  },
  getPathFromState(state) {
    const { name = '', params } = findFocusedRoute(state) ?? {};
    // A tab that has not drawn its stack yet stands for its first view.
    const route = name.endsWith('Tab') ? { name: name.slice(0, -3) } : { name, params };
    return BASE_PATH + getPathFromState({ routes: [route] }, flat);
  },
};
