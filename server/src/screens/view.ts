// Screens as the app sees them.
import type { Page } from '@signage/core/api/page';
import type { Screen } from '@signage/core/screens/screen';
import { problemOf } from '@signage/core/screens/status';
import type { SQL } from 'drizzle-orm';
import { and, eq, sql } from 'drizzle-orm';
import { devices } from '../devices/tables';
import { locations } from '../locations/tables';
import { amongFew } from '../platform/database/among';
import type { Db } from '../platform/database/db';
import { paginate, type Sparse } from '../platform/database/paginate';
import { fixed, lookUp, reader } from '../platform/database/reader';
import { contentName, joinContent } from '../schedules/contentName';
import { screens } from './tables';

export const LIST_ORDER = [
  screens.folded_location,
  screens.location_id,
  screens.folded_name,
  screens.id,
];

/** A condition on `screens`, joined with `devices`. */
export const upToDate = sql<boolean>`coalesce(${devices.applied_version} = ${screens.manifest_version}, false)`;

export const screenFields = {
  id: screens.id,
  name: screens.name,
  location_id: screens.location_id,
  location_name: locations.name,
  time_zone: locations.time_zone,
  status: screens.status,
  status_since: screens.status_since,
  attention_reason: screens.attention_reason,
  has_device: sql<boolean>`${devices.id} is not null`,
  connected: sql<boolean>`${devices.node_id} is not null`,
  last_heartbeat_at: devices.last_heartbeat_at,
  current_item_id: devices.current_item_id,
  cache_ok: devices.cache_ok,
  storage_free_mb: devices.storage_free_mb,
  download: devices.download,
  up_to_date: upToDate,
  resolution: sql<string | null>`${devices.resolution}`,
  orientation: screens.orientation,
  player_version: sql<string | null>`${devices.player_version}`,
  rotation: screens.rotation,
  assigned_type: screens.assigned_type,
  assigned_id: screens.assigned_id,
  assigned_name: sql<string | null>`${contentName}`,
};

/** What `screenFields` needs beside `screens`. */
export const screenJoins = fixed(sql`
  ${lookUp(locations.id, screens.location_id)}
  ${lookUp(devices.screen_id, screens.id)}
  ${joinContent(screens.assigned_id)}`);

export function withProblem<Row extends Omit<Screen, 'problem'>>(row: Row): Row & Screen {
  const screen = row as Row & Screen;
  screen.problem = problemOf(row);
  return screen;
}

const readScreens = reader(screenFields);
const readInOrder = reader({
  ...screenFields,
  folded_location: screens.folded_location,
  folded_name: screens.folded_name,
});

/** Those that exist, in no order. */
export async function screensById(db: Db, orgId: string, ids: string[]): Promise<Screen[]> {
  if (ids.length === 0) return [];
  const where = and(eq(screens.org_id, orgId), amongFew(screens.id, ids));
  return (await readScreens(db, sql`${screens} ${screenJoins} where ${where}`)).map(withProblem);
}

/** By location and name, which no change of status disturbs. */
export function pageOfScreens(
  db: Db,
  orgId: string,
  cursor: string | undefined,
  where: SQL | undefined,
  sparse?: Sparse,
): Promise<Page<Screen>> {
  return paginate({ cursor, by: LIST_ORDER }, async ({ rowsOf, orderBy }) => {
    const page = rowsOf(screens, and(eq(screens.org_id, orgId), where), sparse);
    return (await readInOrder(db, sql`${page} ${screenJoins} ${orderBy}`)).map(withProblem);
  });
}
