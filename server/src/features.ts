// Every feature of the server, in the order in which they register.
import * as accounts from './accounts/index';
import * as alerts from './alerts/index';
import * as apps from './apps/index';
import * as content from './content/index';
import * as dashboard from './dashboard/index';
import * as devices from './devices/index';
import * as layouts from './layouts/index';
import * as locations from './locations/index';
import * as manifests from './manifests/index';
import * as media from './media/index';
import * as metrics from './metrics/index';
import type { Feature } from './platform/feature';
import * as playlists from './playlists/index';
import * as schedules from './schedules/index';
import * as screens from './screens/index';
import * as support from './support/index';
import * as tags from './tags/index';
import * as team from './team/index';

export const FEATURES: { register(feature: Feature): void | Promise<void> }[] = [
  metrics,
  accounts,
  team,
  support,
  locations,
  tags,
  screens,
  devices,
  dashboard,
  alerts,
  media,
  content,
  manifests,
  playlists,
  schedules,
  layouts,
  apps,
];
