// The manifest of a player that has no screen yet.
import type { PairingManifest } from '@signage/core/device/manifest';
import { and, eq, lte } from 'drizzle-orm';
import type { Services } from '../platform/services';
import { revoked } from './authenticate';
import { withNewCode } from './pairCodes';
import { devices } from './tables';

/** Renews an expired code. Returns null if the device was paired a moment ago. */
export async function pairingManifest(
  { db, clock, settings }: Services,
  deviceId: string,
): Promise<PairingManifest | null> {
  const isDevice = eq(devices.id, deviceId);
  await withNewCode(clock, async (code) =>
    db
      .update(devices)
      .set(code)
      .where(and(isDevice, lte(devices.code_expires_at, clock.iso()))),
  );
  const [device] = await db.select().from(devices).where(isDevice);
  if (!device) throw revoked();
  const { pair_code, code_expires_at } = device;
  if (!pair_code || !code_expires_at) return null;
  return {
    state: 'pairing',
    screen_id: null,
    version: 0,
    pair_code,
    expires_at: code_expires_at,
    pair_url: `${settings.publicUrl}/app/pair?code=${pair_code}`,
  };
}
