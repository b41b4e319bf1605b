import { fold } from '@signage/core/api/search';
import { locationRoutes, type Location } from '@signage/core/locations/api';
import type { SQL } from 'drizzle-orm';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { members } from '../accounts/tables';
import { isCaller } from '../alerts/settings';
import { paginate } from '../platform/database/paginate';
import { reader } from '../platform/database/reader';
import { matches } from '../platform/database/search';
import { found, only } from '../platform/errors';
import type { Feature } from '../platform/feature';
import type { Member } from '../platform/http/access';
import { screenCount } from '../screens/counts';
import { deleteLocation, setMuted, updateLocation } from './changes';
import { locations } from './tables';

const readLocations = reader({
  ...getTableColumns(locations),
  screen_count: screenCount(locations.org_id, { location_id: locations.id }),
  muted: sql<boolean>`${locations.id} = any(${members.muted_location_ids})`,
});

export function register({ services, mount }: Feature): void {
  const { db } = services;

  const read = (caller: Member, source: SQL, tail: SQL) =>
    readLocations(db, sql`${source} join ${members} on ${isCaller(caller)} ${tail}`);

  async function locationOf(caller: Member, id: string): Promise<Location> {
    const isIt = and(eq(locations.org_id, caller.orgId), eq(locations.id, id));
    return found(await read(caller, sql`${locations}`, sql`where ${isIt}`), 'Location');
  }

  mount(locationRoutes.list, ({ caller, query: { q, cursor } }) =>
    paginate({ cursor, by: [locations.folded_name, locations.id] }, ({ rowsOf, orderBy }) => {
      const where = and(eq(locations.org_id, caller.orgId), matches(locations.folded_name, q));
      return read(caller, rowsOf(locations, where), orderBy);
    }),
  );

  mount(locationRoutes.get, ({ caller, params }) => locationOf(caller, params.id));

  mount(locationRoutes.create, async ({ caller, body }) => {
    const row = { ...body, org_id: caller.orgId, folded_name: fold(body.name) };
    const location = only(await db.insert(locations).values(row).returning());
    return { ...location, screen_count: 0, muted: false };
  });

  mount(locationRoutes.update, async ({ caller, params, body }) => {
    await db.transaction((tx) => updateLocation(services, tx, caller.orgId, params.id, body));
    return locationOf(caller, params.id);
  });

  mount(locationRoutes.remove, ({ caller, params, query }) =>
    db.transaction((tx) => deleteLocation(services, tx, caller.orgId, params.id, query.force)),
  );

  mount(locationRoutes.mute, async ({ caller, params, body }) => {
    await setMuted(db, caller, params.id, body.muted);
    return locationOf(caller, params.id);
  });
}
