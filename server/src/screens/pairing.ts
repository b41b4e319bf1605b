// A screen's life: it is paired, its device is replaced or taken away, and it is deleted.
import { fold } from '@signage/core/api/search';
import type { newScreen } from '@signage/core/screens/api';
import { and, eq, gt } from 'drizzle-orm';
import type { z } from 'zod';
import { lockContent } from '../content/lock';
import { deviceChanged } from '../devices/authenticate';
import { devices } from '../devices/tables';
import { requireLocation } from '../locations/lookup';
import type { Tx } from '../platform/database/db';
import { ApiError, found, only } from '../platform/errors';
import type { Member } from '../platform/http/access';
import type { Services } from '../platform/services';
import { cancelCommands } from './commands';
import { screensChanged } from './events';
import { releaseTarget } from './release';
import { screens } from './tables';
import { touchScreens } from './touch';
import { recordTransitions } from './transitions';

const WRONG_CODES = { name: 'pair-code', max: 20, windowMs: 10 * 60_000 };
const UNKNOWN_CODE = 'Code not found or expired';

type Device = typeof devices.$inferSelect;

/** Uses up the code, and gives its device to the screen whose id `prepare` returns. */
async function pairWith(
  { db, clock, events, limits }: Services,
  { orgId, userId }: Member,
  code: string,
  prepare: (tx: Tx, device: Device) => Promise<string>,
): Promise<string> {
  const attempt = async (tx: Tx): Promise<string | null> => {
    await lockContent(tx, orgId);
    const [device] = await tx
      .select()
      .from(devices)
      .where(and(eq(devices.pair_code, code), gt(devices.code_expires_at, clock.iso())))
      .for('update');
    if (!device) return null;
    const screenId = await prepare(tx, device);
    await tx
      .update(devices)
      .set({ screen_id: screenId, pair_code: null, code_expires_at: null })
      .where(eq(devices.id, device.id));
    events.publish(tx, deviceChanged, {
      deviceId: device.id,
      tokenHash: device.token_hash,
      screenId,
      orgId,
    });
    events.publish(tx, screensChanged, { orgId, ids: [screenId] });
    return screenId;
  };
  const screenId = await limits.guess(WRONG_CODES, userId, () => db.transaction(attempt));
  if (screenId) return screenId;
  throw new ApiError(404, 'code_not_found', UNKNOWN_CODE, { fields: { pair_code: UNKNOWN_CODE } });
}

/** Returns the new screen's id. */
export function pairNewScreen(
  services: Services,
  caller: Member,
  { pair_code, name, location_id }: z.output<typeof newScreen>,
): Promise<string> {
  return pairWith(services, caller, pair_code, async (tx, { orientation }) => {
    const now = services.clock.iso();
    const rows = await tx
      .insert(screens)
      .values({
        ...(await requireLocation(tx, caller.orgId, location_id)),
        org_id: caller.orgId,
        name,
        folded_name: fold(name),
        orientation,
        status: 'unpaired',
        status_since: now,
        created_at: now,
      })
      .returning({ id: screens.id });
    return only(rows).id;
  });
}

export function replaceDevice(
  services: Services,
  caller: Member,
  id: string,
  code: string,
): Promise<string> {
  return pairWith(services, caller, code, async (tx, { orientation }) => {
    await unpair(services, tx, caller.orgId, id);
    const set = { orientation, status_since: services.clock.iso() };
    return only(await touchScreens(services, tx, caller.orgId, eq(screens.id, id), set));
  });
}

/** Revokes the screen's device, if it has one. */
export async function unpair(
  services: Services,
  tx: Tx,
  orgId: string,
  screenId: string,
): Promise<void> {
  const { clock, events } = services;
  const { id, status } = found(
    await tx
      .select()
      .from(screens)
      .where(and(eq(screens.org_id, orgId), eq(screens.id, screenId)))
      .for('no key update'),
    'Screen',
  );
  for (const device of await tx.delete(devices).where(eq(devices.screen_id, id)).returning()) {
    const change = {
      deviceId: device.id,
      tokenHash: device.token_hash,
      screenId: null,
      orgId: null,
    };
    events.publish(tx, deviceChanged, change);
  }
  await cancelCommands(services, tx, id);
  events.publish(tx, screensChanged, { orgId, ids: [id] });
  if (status === 'unpaired') return;
  await recordTransitions(services, tx, [
    {
      id,
      org_id: orgId,
      from_status: status,
      to_status: 'unpaired',
      reason: null,
      since: clock.iso(),
    },
  ]);
}

export async function deleteScreen(
  services: Services,
  tx: Tx,
  orgId: string,
  id: string,
  force = false,
): Promise<void> {
  await lockContent(tx, orgId);
  await unpair(services, tx, orgId, id);
  await releaseTarget(services, tx, orgId, { type: 'screen', id }, force);
  await tx.delete(screens).where(eq(screens.id, id));
}
