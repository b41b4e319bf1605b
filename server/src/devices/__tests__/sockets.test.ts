import { randomUUID } from 'node:crypto';
import { deviceRoutes } from '@signage/core/device/api';
import { screenRoutes } from '@signage/core/screens/api';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { fleetOf, MINUTE } from '../../../testing/fleet';
import { sendHeartbeat } from '../../../testing/players';
import { startTestServer } from '../../../testing/server';
import { ON_POSTGRES } from '../../../testing/storage';
import { useServer } from '../../../testing/useServer';
import { PING_SLICES, playerSocketsOf } from '../sockets';
import { devices, nodes } from '../tables';

const server = await useServer();
let fleet: Awaited<ReturnType<typeof fleetOf>>;
beforeEach(async () => void (fleet = await fleetOf(server)));

const states = async ({ screenId: id }) =>
  (await fleet.owner.call(screenRoutes.commands, { params: { id } })).items.map(
    ({ state }) => state,
  );
const pingAll = () => {
  for (let slice = 0; slice < PING_SLICES; slice++) playerSocketsOf(server.services).pingSlice();
};

it('says within moments whether a player is connected, and raises no alert', async () => {
  const till = await fleet.online();
  const line = await till.connect('/device/socket');
  await fleet.app.next('screens', ({ screens }) => screens[0]?.connected);
  pingAll();
  await line.next('ping');
  line.socket.terminate();
  await expect.poll(() => fleet.get(till)).toMatchObject({ connected: false, status: 'online' });
  expect(await fleet.changes(till)).toEqual(['online']);
});

it('drops a player that stops answering pings, and keeps its command for its return', async () => {
  const till = await fleet.online();
  const line = await till.connect('/device/socket');
  await expect.poll(() => fleet.get(till)).toMatchObject({ connected: true });
  line.socket.pause();
  const { id } = await fleet.command(till, 'identify');
  pingAll();
  pingAll();
  await expect.poll(() => fleet.get(till)).toMatchObject({ connected: false });
  expect(await states(till)).toEqual(['queued']);
  const again = await till.connect('/device/socket');
  expect((await again.next('command')).command).toEqual({ id, kind: 'identify' });
});

it('sends a command once by socket, and records how it ended', async () => {
  const [till, other] = [await fleet.online(), await fleet.online()];
  const line = await till.connect('/device/socket');
  const { id } = await fleet.command(till, 'restart');
  await line.next('command');
  expect((await till.beat()).commands).toEqual([]);
  expect(await states(till)).toEqual(['delivered']);

  const finish = (player, state) =>
    player.send(deviceRoutes.finishCommand, { params: { id }, body: { state } });
  expect((await finish(other, 'failed')).status).toBe(404);
  expect((await finish(till, 'done')).status).toBe(204);
  expect((await finish(till, 'failed')).status).toBe(204);
  expect(await states(till)).toEqual(['done']);
});

it('hands a command to just one of many heartbeats, in order', async () => {
  const till = await fleet.online();
  await fleet.command(till, 'refresh');
  await fleet.command(till, 'restart');
  const replies = await Promise.all(Array.from({ length: 10 }, () => till.beat()));
  expect(replies.flatMap((reply) => reply.commands).map(({ kind }) => kind)).toEqual([
    'refresh',
    'restart',
  ]);
});

it('fails a command that is not delivered in ten minutes, even before the sweep says so', async () => {
  const till = await fleet.online();
  await fleet.command(till, 'restart');
  server.clock.advance(10 * MINUTE);
  expect((await till.beat()).commands).toEqual([]);
  await fleet.pass(0);
  expect(await states(till)).toEqual(['failed']);
});

it('clears up after a server process that was killed', async () => {
  const till = await fleet.online();
  const id = randomUUID();
  await server.db
    .insert(nodes)
    .values({ id, seen_at: sql`now()`, grace_until: new Date(0).toISOString() });
  await server.db.update(devices).set({ node_id: id }).where(eq(devices.screen_id, till.screenId));
  expect((await fleet.get(till)).connected).toBe(true);
  await server.db
    .update(nodes)
    .set({ seen_at: sql`now() - interval '15 seconds'` })
    .where(eq(nodes.id, id));
  await expect.poll(() => fleet.get(till)).toMatchObject({ connected: false });
});

it.runIf(ON_POSTGRES)('reaches a player on another process, and revokes it there', async () => {
  const second = await startTestServer({ storage: server.storage, clock: server.clock });
  onTestFinished(second.close);
  const till = await fleet.pair();
  const there = second.as(till.token);
  const line = await there.connect('/device/socket');
  await sendHeartbeat(there, till.screenId);
  await fleet.app.next(
    'screens',
    ({ screens }) => screens[0]?.connected && screens[0].status === 'online',
  );

  await fleet.change(till, { rotation: 90 });
  await line.next('manifest');
  await fleet.command(till, 'identify');
  await line.next('command');

  server.clock.advance(6 * MINUTE);
  await Promise.all([server.runTimer('sweep'), second.runTimer('sweep')]);
  expect(await fleet.changes(till)).toEqual(['online', 'offline']);

  await fleet.owner.call(screenRoutes.unpair, { params: { id: till.screenId } });
  expect(await line.closed).toBe(4401);
  expect((await there.send(deviceRoutes.manifest)).status).toBe(401);
});
