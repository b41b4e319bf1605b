import { fold } from '@signage/core/api/search';
import { locationRoutes, type Location } from '@signage/core/locations/api';
import type { SQL } from 'drizzle-orm';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { members } from '../accounts/tables';
import { isCaller } from '../alerts/settings';
import { paginate } from '../platform/database/paginate';
import { matches } from '../platform/database/search';
import { found, only } from '../platform/errors';
import type { Feature } from '../platform/feature';
import type { Member } from '../platform/http/access';
import { screens } from '../screens/tables';
import { deleteLocation, setMuted, updateLocation } from './changes';
import { locations } from './tables';

export function register({ services, mount }: Feature): void {
  const { db } = services;

  const select = (caller: Member, where: SQL | undefined) =>
    db
      .select({
        ...getTableColumns(locations),
        screen_count: db.$count(screens, eq(screens.location_id, locations.id)),
        muted: sql<boolean>`${locations.id} = any(${members.muted_location_ids})`,
      })
      .from(locations)
      .innerJoin(members, isCaller(caller))
      .where(and(eq(locations.org_id, caller.orgId), where));

  const locationOf = async (caller: Member, id: string): Promise<Location> =>
    found(await select(caller, eq(locations.id, id)), 'Location');

  mount(locationRoutes.list, ({ caller, query: { q, cursor } }) =>
    paginate({ cursor, by: [locations.folded_name, locations.id] }, ({ after, order, limit }) =>
      select(caller, and(matches(locations.folded_name, q), after))
        .orderBy(...order)
        .limit(limit),
    ),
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
