// Who a device token belongs to. Every `device` route passes through here.
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { organizationDeleted } from '../accounts/deleteAccount';
import { batched } from '../platform/database/batched';
import { ApiError } from '../platform/errors';
import { defineEvent } from '../platform/events/events';
import { hashToken } from '../platform/keys';
import { perServer, type Services } from '../platform/services';
import { screens } from '../screens/tables';
import { devices } from './tables';

const CACHED_DEVICES = 200_000;
/** Bounds how long a revoked token works if this process is cut off from the others' events. */
const CACHED_MS = 10 * 60_000;

/** `screenId` and `orgId` are null until it is paired. */
export type Device = { deviceId: string; screenId: string | null; orgId: string | null };

/** A device was paired or, if it has no screen, revoked. */
export const deviceChanged = defineEvent<Device & { tokenHash: string }>('device-changed');

export function revoked(): ApiError {
  return new ApiError(401, 'device_revoked', 'This player has been unpaired');
}

const lookupOf = perServer(({ db, events }) => {
  const cache = new LRUCache<string, Device>({ max: CACHED_DEVICES, ttl: CACHED_MS });
  let changes = 0;
  events.on(deviceChanged, ({ tokenHash }) => {
    changes++;
    cache.delete(tokenHash);
  });
  const forgetAll = (): void => {
    changes++;
    cache.clear();
  };
  events.onResync(forgetAll);
  events.on(organizationDeleted, forgetAll);

  const load = batched(async (hashes: string[]) => {
    const changesBefore = changes;
    const rows = await db
      .select({
        hash: devices.token_hash,
        deviceId: devices.id,
        screenId: devices.screen_id,
        orgId: screens.org_id,
      })
      .from(devices)
      .leftJoin(screens, eq(screens.id, devices.screen_id))
      .where(sql`${devices.token_hash} = any(${sql.param(hashes)})`);
    const byHash = new Map(rows.map(({ hash, ...device }) => [hash, device]));
    // What was read during a change may already be out of date. So may a device that is about to
    // be paired through another process.
    if (changes === changesBefore) {
      for (const [hash, device] of byHash) if (device.screenId) cache.set(hash, device);
    }
    return hashes.map((hash) => byHash.get(hash));
  });
  return (hash: string) => cache.get(hash) ?? load(hash);
});

export async function authenticateDevice(services: Services, token: string): Promise<Device> {
  const device = await lookupOf(services)(hashToken(token));
  if (!device) throw revoked();
  return device;
}
