// Marks silent screens offline. Reading a screen never changes its status; this and heartbeats do.
import { OFFLINE_AFTER_MS } from '@signage/core/screens/status';
import { and, eq, inArray, lt } from 'drizzle-orm';
import { devices } from '../devices/tables';
import { among } from '../platform/database/among';
import type { Db } from '../platform/database/db';
import type { Services } from '../platform/services';
import { lockDevices, lockScreens } from './locks';
import { screens } from './tables';
import { recordTransitions } from './transitions';

/** So that requests get a turn while a large fleet goes dark. */
const SCREENS_PER_TRANSACTION = 500;

export async function markSilentScreens(services: Services): Promise<void> {
  const { db, clock } = services;
  const isSilent = and(
    eq(devices.screen_id, screens.id),
    inArray(screens.status, ['online', 'attention']),
    lt(devices.last_heartbeat_at, clock.iso(-OFFLINE_AFTER_MS)),
  );

  async function mark(tx: Db, ids: string[]): Promise<void> {
    await lockScreens(tx, among(screens.id, ids));
    await lockDevices(tx, among(devices.screen_id, ids));
    // Checked again under the locks, since a heartbeat may have just come.
    const silent = await tx
      .update(devices)
      .set({ routine: null, download: null })
      .from(screens)
      .where(and(among(screens.id, ids), isSilent))
      .returning({
        id: screens.id,
        org_id: screens.org_id,
        from_status: screens.status,
        heard: devices.last_heartbeat_at,
      });
    await recordTransitions(
      services,
      tx,
      silent.map(({ heard, ...screen }) => ({
        ...screen,
        to_status: 'offline',
        reason: null,
        since: heard ?? clock.iso(),
      })),
    );
  }

  const suspects = await db.select({ id: screens.id }).from(screens).innerJoin(devices, isSilent);
  while (suspects.length > 0) {
    const ids = suspects.splice(0, SCREENS_PER_TRANSACTION).map((screen) => screen.id);
    await db.transaction((tx) => mark(tx, ids));
  }
}
