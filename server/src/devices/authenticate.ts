// Who a device token belongs to. Every `device` route passes through here.
import { eq } from 'drizzle-orm';
import { ApiError } from '../platform/errors';
import { hashToken } from '../platform/keys';
import type { Services } from '../platform/services';
import { screens } from '../screens/tables';
import { devices } from './tables';

/** `screenId` and `orgId` are null until it is paired. */
export type Device = { deviceId: string; screenId: string | null; orgId: string | null };

export async function authenticateDevice({ db }: Services, token: string): Promise<Device> {
  const [device] = await db
    .select({ deviceId: devices.id, screenId: devices.screen_id, orgId: screens.org_id })
    .from(devices)
    .leftJoin(screens, eq(screens.id, devices.screen_id))
    .where(eq(devices.token_hash, hashToken(token)));
  if (!device) throw new ApiError(401, 'device_revoked', 'This player has been unpaired');
  return device;
}
