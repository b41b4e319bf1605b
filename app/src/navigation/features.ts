// Every feature's views and background work, gathered for the navigators.
import { accounts } from '../accounts/routes';
import { alerts } from '../alerts/routes';
import { apps } from '../apps/routes';
import { dashboard } from '../dashboard/routes';
import { layouts } from '../layouts/routes';
import { locations } from '../locations/routes';
import { media } from '../media/routes';
import { playlists } from '../playlists/routes';
import { schedules } from '../schedules/routes';
import { screens } from '../screens/routes';
import { settings } from '../settings/routes';
import { support } from '../support/routes';
import { team } from '../team/routes';
import { MoreView } from './MoreView';
import type { Feature, TabName, ViewDefinition, ViewName } from './views';

const more: Feature = { tab: 'More', views: { More: { path: 'more', component: () => MoreView } } };

const FEATURES = [
  accounts,
  alerts,
  apps,
  dashboard,
  layouts,
  locations,
  media,
  playlists,
  schedules,
  screens,
  settings,
  support,
  team,
  more,
];

export const VIEWS: (ViewDefinition<ViewName> & { name: string; tab: TabName })[] =
  FEATURES.flatMap(({ tab, views }) =>
    Object.entries(views).map(([name, view]) => ({
      ...(view as ViewDefinition<ViewName>),
      name,
      tab,
    })),
  );

export const BACKGROUND = FEATURES.flatMap((feature) => feature.background ?? []);

export function prefetchLists(): void {
  for (const feature of FEATURES) feature.prefetch?.();
}
