// Sends the notices that are due: one message for each location and status, while it is open.
import { isGathering, type Gathering } from '@signage/core/alerts/damping';
import { isOpen } from '@signage/core/locations/openingHours';
import { and, count, eq, inArray, lte, min } from 'drizzle-orm';
import { devices } from '../devices/tables';
import { locations } from '../locations/tables';
import { among } from '../platform/database/among';
import type { Db } from '../platform/database/db';
import type { Services } from '../platform/services';
import { screens } from '../screens/tables';
import { tellPeople } from './channels';
import { notices } from './tables';

type Status = Gathering['status'];
type Place = typeof locations.$inferSelect;

/** The statuses from which a screen may go on to each one. */
const MAY_JOIN = {
  offline: ['online', 'attention'],
  attention: ['online'],
  online: ['offline', 'attention'],
} as const;

export async function sendDueNotices(services: Services): Promise<void> {
  const { db, clock } = services;
  const groups = await db
    .select({ place: locations, status: notices.status, count: count(), due: min(notices.due_at) })
    .from(notices)
    .innerJoin(screens, eq(screens.id, notices.screen_id))
    .innerJoin(locations, eq(locations.id, screens.location_id))
    .where(lte(notices.due_at, clock.iso()))
    .groupBy(locations.id, notices.status);

  for (const { place, due, ...group } of groups) {
    if (!due || !isOpen(place.opening_hours, clock.now(), place.time_zone)) continue;
    const quietest = await quietestAt(db, place.id, group.status);
    if (isGathering({ ...group, since: Date.parse(due), quietest }, clock.now())) continue;
    await db.transaction((tx) => send(services, tx, place, group.status));
  }
}

/** When the longest-silent screen that may yet join a notice was last heard from. */
async function quietestAt(db: Db, locationId: string, status: Status): Promise<number | null> {
  const [row] = await db
    .select({ heard: min(devices.last_heartbeat_at) })
    .from(screens)
    .innerJoin(devices, eq(devices.screen_id, screens.id))
    .where(
      and(eq(screens.location_id, locationId), inArray(screens.status, [...MAY_JOIN[status]])),
    );
  return row?.heard ? Date.parse(row.heard) : null;
}

async function send(services: Services, tx: Db, place: Place, status: Status): Promise<void> {
  // Another process may be sending these, or a heartbeat withdrawing them.
  const due = await tx
    .select({ id: screens.id, name: screens.name, reason: screens.attention_reason })
    .from(notices)
    .innerJoin(screens, eq(screens.id, notices.screen_id))
    .where(
      and(
        eq(screens.location_id, place.id),
        eq(notices.status, status),
        lte(notices.due_at, services.clock.iso()),
      ),
    )
    .orderBy(screens.folded_name)
    .for('update', { of: notices, skipLocked: true });
  if (due.length === 0) return;

  const told = among(
    notices.screen_id,
    due.map((screen) => screen.id),
  );
  if (status === 'online') await tx.delete(notices).where(told);
  else await tx.update(notices).set({ due_at: null, reported: true }).where(told);
  await tellPeople(services, tx, { status, place, screens: due });
}
