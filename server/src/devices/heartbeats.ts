// Heartbeats by group commit: each is answered once the batch that holds it has been committed.
// Most are routine and take one statement. The rest go on to a transaction that judges them.
import type { DeviceCommand, Heartbeat } from '@signage/core/device/api';
import { batched } from '../platform/database/batched';
import { ApiError } from '../platform/errors';
import type { Services } from '../platform/services';
import { mayBeRoutine, signatureOf } from './assess';
import { revoked, type Device } from './authenticate';
import { storeHeartbeats, type Beats } from './heartbeatStore';
import { reviewHeartbeats } from './review';

type Arrival = { deviceId: string; screenId: string; beat: Heartbeat };
type Reply = { server_time: string; manifest_version: number; commands: DeviceCommand[] };

function byDevice(arrivals: Arrival[]): Beats[] {
  const groups = new Map<string, Beats>();
  for (const { deviceId, screenId, beat } of arrivals) {
    const group = groups.get(deviceId) ?? { deviceId, screenId, all: [], latest: beat };
    group.all.push(beat);
    group.latest = beat;
    groups.set(deviceId, group);
  }
  return [...groups.values()];
}

export function createHeartbeatTaker(
  services: Services,
): (device: Device, beat: Heartbeat) => Promise<Reply> {
  const { db, clock } = services;

  const storeRoutine = batched(async (arrivals: Arrival[]) => {
    const stored = await storeHeartbeats(db, byDevice(arrivals), clock.iso(), signatureOf);
    const server_time = clock.iso();
    return arrivals.map(({ deviceId }): Reply | undefined => {
      const manifest_version = stored.get(deviceId);
      if (manifest_version !== undefined) return { server_time, manifest_version, commands: [] };
    });
  });

  const review = batched(async (arrivals: Arrival[]) => {
    const outcomes = await reviewHeartbeats(services, byDevice(arrivals));
    const server_time = clock.iso();
    return arrivals.map(({ deviceId }) => {
      const outcome = outcomes.get(deviceId);
      // Of several heartbeats from one device, only the first carries its commands.
      return outcome && { ...outcome, server_time, commands: outcome.commands.splice(0) };
    });
  });

  return async ({ deviceId, screenId }, beat) => {
    if (!screenId) throw new ApiError(403, 'not_paired', 'This player has not been paired yet');
    if (beat.screen_id !== screenId) {
      throw new ApiError(403, 'wrong_screen', 'This player belongs to another screen');
    }
    const arrival = { deviceId, screenId, beat };
    const reply = (mayBeRoutine(beat) && (await storeRoutine(arrival))) || (await review(arrival));
    if (!reply) throw revoked();
    return reply;
  };
}
