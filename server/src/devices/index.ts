import { deviceRoutes } from '@signage/core/device/api';
import { DAY_MS } from '@signage/core/schedules/calendar';
import { and, isNull, lt } from 'drizzle-orm';
import { notFound } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { hashToken, randomToken } from '../platform/keys';
import { mountSocket } from '../platform/realtime/sockets';
import { finishCommand } from '../screens/commands';
import { authenticateDevice } from './authenticate';
import { createHeartbeatTaker } from './heartbeats';
import { withNewCode } from './pairCodes';
import { presenceOf } from './presence';
import { playerSocketsOf } from './sockets';
import { devices } from './tables';

const HOUR_MS = 3_600_000;
const REGISTRATIONS = { name: 'register', max: 5_000, windowMs: HOUR_MS };

export async function register({ services, mount, http }: Feature): Promise<void> {
  const { db, clock, limits, log, timers } = services;

  mount(deviceRoutes.register, async ({ body, request }) => {
    await limits.take(REGISTRATIONS, request.ip);
    const device_token = randomToken();
    return withNewCode(clock, async (code) => {
      await db.insert(devices).values({ ...body, ...code, token_hash: hashToken(device_token) });
      return { device_token, pair_code: code.pair_code, expires_at: code.code_expires_at };
    });
  });

  const takeHeartbeat = createHeartbeatTaker(services);
  mount(deviceRoutes.heartbeat, ({ caller, body }) => takeHeartbeat(caller, body));

  mount(deviceRoutes.finishCommand, ({ caller: { screenId }, params, body }) => {
    if (!screenId) throw notFound('Command');
    return finishCommand(services, screenId, params.id, body.state);
  });

  mountSocket(http, log, {
    path: '/device/socket',
    authenticate: (token) => authenticateDevice(services, token),
    open: playerSocketsOf(services).open,
  });

  // A player that is still showing a code renews it, so these have been switched off.
  timers.every('prune-unpaired-devices', HOUR_MS, async () => {
    const abandoned = lt(devices.code_expires_at, clock.iso(-DAY_MS));
    await db.delete(devices).where(and(isNull(devices.screen_id), abandoned));
  });

  await presenceOf(services).start();
}
