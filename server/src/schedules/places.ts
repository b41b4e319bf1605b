// The screens and locations that a question about the schedule is asked of.
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { locations } from '../locations/tables';
import type { Place } from '../manifests/plans';
import type { Db } from '../platform/database/db';
import { fixed, lookUp, reader } from '../platform/database/reader';
import { found } from '../platform/errors';
import { screens } from '../screens/tables';
import { LIST_ORDER } from '../screens/view';

export type ScreenPlace = Place & { id: string; name: string };

const readPlaces = reader({
  id: screens.id,
  name: screens.name,
  location_id: screens.location_id,
  tag_ids: screens.tag_ids,
  assigned_id: screens.assigned_id,
  time_zone: locations.time_zone,
});
const withLocations = fixed(sql`${screens} ${lookUp(locations.id, screens.location_id)}`);
const inListOrder = fixed(sql`order by ${sql.join(LIST_ORDER, sql`, `)}`);

/** By location, then by name. */
export function screenPlaces(
  db: Db,
  orgId: string,
  where: SQL | undefined,
): Promise<ScreenPlace[]> {
  const wanted = and(eq(screens.org_id, orgId), where);
  return readPlaces(db, sql`${withLocations} where ${wanted} ${inListOrder}`);
}

export async function screenPlace(db: Db, orgId: string, id: string): Promise<ScreenPlace> {
  return found(await screenPlaces(db, orgId, eq(screens.id, id)), 'Screen');
}

/** A screen that is newly paired at a location: no tags, and nothing assigned. */
export async function barePlace(db: Db, orgId: string, locationId: string): Promise<Place> {
  const rows = await db
    .select({ location_id: locations.id, time_zone: locations.time_zone })
    .from(locations)
    .where(and(eq(locations.org_id, orgId), eq(locations.id, locationId)));
  return { ...found(rows, 'Location'), id: null, tag_ids: [], assigned_id: null };
}

/** What the screens of a location all have in common. */
export function sharedPlace(bare: Place, [first, ...others]: Place[]): Place {
  if (!first) return bare;
  const sameContent = others.every(({ assigned_id }) => assigned_id === first.assigned_id);
  return {
    ...bare,
    tag_ids: first.tag_ids.filter((tag) => others.every(({ tag_ids }) => tag_ids.includes(tag))),
    assigned_id: sameContent ? first.assigned_id : null,
  };
}
