// Moving between views, with typed params. Any view can be opened on top of any tab.
import {
  createNavigationContainerRef,
  StackActions,
  useNavigation,
  type ParamListBase,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { TabName, ViewName, ViewParams } from './views';

type Params = { [N in ViewName]: ViewParams[N] };
export type Nav = StackNavigationProp<Params>;
type ParamsArgument<N extends ViewName> = undefined extends Params[N]
  ? [params?: Params[N]]
  : [params: Params[N]];

export const rootNav = createNavigationContainerRef<ParamListBase>();

export function useNav(): Nav {
  return useNavigation<Nav>();
}

/** For code outside any view, such as a tapped notification. */
export function openView<N extends ViewName>(name: N, ...[params]: ParamsArgument<N>): void {
  const open = (): void => rootNav.dispatch(StackActions.push(name, params));
  if (rootNav.isReady()) return open();
  const stop = rootNav.addListener('ready', () => {
    stop();
    open();
  });
}

/** Switches to a tab's first view. */
export function openTab<N extends TabName>(name: N, ...[params]: ParamsArgument<N>): void {
  rootNav.navigate(`${name}Tab` as string, { screen: name, params, pop: true });
}
