// Editing, deleting and muting a location, and what each means for its screens and members.
import { fold } from '@signage/core/api/search';
import type { LocationInput } from '@signage/core/locations/api';
import type { SQL } from 'drizzle-orm';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { members } from '../accounts/tables';
import { isCaller } from '../alerts/settings';
import { lockContent } from '../content/lock';
import type { Db, Tx } from '../platform/database/db';
import { conflict, found } from '../platform/errors';
import type { Member } from '../platform/http/access';
import type { Services } from '../platform/services';
import { announce, screensChanged } from '../screens/events';
import { lockScreens } from '../screens/locks';
import { releaseTarget } from '../screens/release';
import { screens } from '../screens/tables';
import { touchScreens } from '../screens/touch';
import { requireLocation } from './lookup';
import { locations } from './tables';

const mutesWithout = (id: string): SQL =>
  sql`array_remove(${members.muted_location_ids}, ${id}::uuid)`;

export async function updateLocation(
  services: Services,
  tx: Tx,
  orgId: string,
  id: string,
  changes: Partial<LocationInput>,
): Promise<void> {
  await lockContent(tx, orgId);
  const isIt = and(eq(locations.org_id, orgId), eq(locations.id, id));
  const before = found(await tx.select().from(locations).where(isIt), 'Location');
  const { name = before.name, time_zone = before.time_zone } = changes;
  await tx
    .update(locations)
    .set({ ...changes, folded_name: fold(name) })
    .where(isIt);

  const isThere = eq(screens.location_id, id);
  const set = { folded_location: fold(name) };
  if (time_zone !== before.time_zone) await touchScreens(services, tx, orgId, isThere, set);
  else if (name !== before.name) {
    const renamed = await tx
      .update(screens)
      .set(set)
      .where(inArray(screens.id, lockScreens(tx, isThere)))
      .returning({ id: screens.id, org_id: screens.org_id });
    announce(services.events, tx, screensChanged, renamed);
  }
}

export async function deleteLocation(
  services: Services,
  tx: Tx,
  orgId: string,
  id: string,
  force = false,
): Promise<void> {
  await lockContent(tx, orgId);
  await requireLocation(tx, orgId, id);
  const held = await tx.$count(screens, eq(screens.location_id, id));
  if (held > 0) {
    const [what, them] = held === 1 ? ['a screen', 'it'] : [`${held} screens`, 'them'];
    throw conflict('has_screens', `This location holds ${what}. Move or delete ${them} first`);
  }
  await releaseTarget(services, tx, orgId, { type: 'location', id }, force);
  await tx.delete(locations).where(eq(locations.id, id));
  await tx
    .update(members)
    .set({ muted_location_ids: mutesWithout(id) })
    .where(eq(members.org_id, orgId));
}

export async function setMuted(db: Db, caller: Member, id: string, muted: boolean): Promise<void> {
  await requireLocation(db, caller.orgId, id);
  const others = mutesWithout(id);
  await db
    .update(members)
    .set({ muted_location_ids: muted ? sql`${others} || ${id}::uuid` : others })
    .where(isCaller(caller));
}
