// Screens as the app sees them.
import type { Page } from '@signage/core/api/page';
import type { Screen } from '@signage/core/screens/screen';
import { problemOf } from '@signage/core/screens/status';
import type { SQL } from 'drizzle-orm';
import { and, eq, sql } from 'drizzle-orm';
import { devices } from '../devices/tables';
import { layouts } from '../layouts/tables';
import { locations } from '../locations/tables';
import type { Db } from '../platform/database/db';
import { paginate } from '../platform/database/paginate';
import { playlists } from '../playlists/tables';
import { withIds } from './targets';
import { screens } from './tables';

const LIST_ORDER = [screens.folded_location, screens.location_id, screens.folded_name, screens.id];

/** A condition on `screens`, joined with `devices`. */
export const upToDate = sql<boolean>`coalesce(${devices.applied_version} = ${screens.manifest_version}, false)`;

const columns = {
  id: screens.id,
  name: screens.name,
  folded_name: screens.folded_name,
  location_id: screens.location_id,
  folded_location: screens.folded_location,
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
  resolution: devices.resolution,
  orientation: screens.orientation,
  player_version: devices.player_version,
  rotation: screens.rotation,
  assigned_type: screens.assigned_type,
  assigned_id: screens.assigned_id,
  assigned_name: sql<string | null>`case ${screens.assigned_type}
    when 'playlist' then (select name from ${playlists} p where p.id = ${screens.assigned_id})
    when 'layout' then (select name from ${layouts} l where l.id = ${screens.assigned_id}) end`,
};

function select(db: Db, orgId: string, where: SQL | undefined) {
  return db
    .select(columns)
    .from(screens)
    .innerJoin(locations, eq(locations.id, screens.location_id))
    .leftJoin(devices, eq(devices.screen_id, screens.id))
    .where(and(eq(screens.org_id, orgId), where));
}

type Row = Awaited<ReturnType<typeof select>>[number];

function toScreen({ folded_name, folded_location, ...row }: Row): Screen {
  return { ...row, problem: problemOf(row) };
}

/** Those that exist, in no order. */
export async function screensById(db: Db, orgId: string, ids: string[]): Promise<Screen[]> {
  return ids.length > 0 ? (await select(db, orgId, withIds(ids))).map(toScreen) : [];
}

/** By location and name, which no change of status disturbs. */
export async function pageOfScreens(
  db: Db,
  orgId: string,
  where: SQL | undefined,
  cursor: string | undefined,
): Promise<Page<Screen>> {
  const page = await paginate({ cursor, by: LIST_ORDER }, ({ after, order, limit }) =>
    select(db, orgId, and(where, after))
      .orderBy(...order)
      .limit(limit),
  );
  return { ...page, items: page.items.map(toScreen) };
}
