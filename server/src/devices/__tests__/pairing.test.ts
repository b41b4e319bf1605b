import { deviceRoutes } from '@signage/core/device/api';
import { screenRoutes } from '@signage/core/screens/api';
import { beforeEach, expect, it } from 'vitest';
import { fleetOf, MINUTE } from '../../../testing/fleet';
import { addLocation, heartbeatOf, registerPlayer, sendHeartbeat } from '../../../testing/players';
import { useServer } from '../../../testing/useServer';

const server = await useServer();
server.clock.freeze();
let fleet: Awaited<ReturnType<typeof fleetOf>>;
let location_id: string;
beforeEach(async () => {
  fleet = await fleetOf(server);
  location_id = (await addLocation(fleet.owner)).id;
});

const pair = (pair_code: string, more = {}) =>
  fleet.owner.send(screenRoutes.create, {
    body: { pair_code, name: 'Door', location_id, ...more },
  });
const REVOKED = { status: 401, body: { code: 'device_revoked' } };

it('takes a code in any case and spacing, once, and tells the waiting player', async () => {
  const player = await registerPlayer(server);
  const line = await player.connect('/device/socket');
  expect(player.pairCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  const typed = ` ${player.pairCode.slice(0, 3)} ${player.pairCode.slice(3)}`.toLowerCase();
  const answers = await Promise.all([pair(typed), pair(typed), pair(typed)]);
  expect(answers.map((answer) => answer.status).sort()).toEqual([201, 404, 404]);
  await line.next('manifest');
  expect(await player.call(deviceRoutes.manifest)).toMatchObject({ state: 'paired', name: 'Door' });
  const screenId = answers.find((answer) => answer.status === 201)!.body.id;
  await expect.poll(() => fleet.get({ screenId })).toMatchObject({ connected: true });
});

it('refuses a code after 15 minutes, and gives the player a fresh one', async () => {
  const player = await registerPlayer(server);
  server.clock.advance(15 * MINUTE - 1);
  expect(await player.call(deviceRoutes.manifest)).toMatchObject({
    pair_code: player.pairCode,
    pair_url: `${server.url}/app/pair?code=${player.pairCode}`,
  });
  server.clock.advance(1);
  expect(await pair(player.pairCode)).toMatchObject({
    status: 404,
    body: { message: 'Code not found or expired' },
  });
  const { pair_code } = await player.call(deviceRoutes.manifest);
  expect((await pair(pair_code)).status).toBe(201);
});

it('keeps the code usable when the rest of the form is refused', async () => {
  const player = await registerPlayer(server);
  const theirs = await addLocation(await server.signUp());
  expect((await pair(player.pairCode, { location_id: theirs.id })).status).toBe(404);
  expect((await pair(player.pairCode)).status).toBe(201);
});

it('stops someone who keeps guessing codes', async () => {
  for (let guess = 0; guess < 20; guess++) expect((await pair('000000')).status).toBe(404);
  expect((await pair((await registerPlayer(server)).pairCode)).status).toBe(429);
});

it('refuses a heartbeat for another screen, or from a player with none', async () => {
  const [mine, other] = [await fleet.pair(), await fleet.pair()];
  const body = heartbeatOf(other.screenId);
  expect((await mine.send(deviceRoutes.heartbeat, { body })).status).toBe(403);
  expect((await (await registerPlayer(server)).send(deviceRoutes.heartbeat, { body })).status).toBe(
    403,
  );
  expect((await fleet.get(other)).status).toBe('unpaired');
});

it('unpairs: the token dies, and the screen keeps its content and history for the next device', async () => {
  const old = await fleet.online();
  const params = { id: old.screenId };
  const { id: assigned_id } = await fleet.playlist('Menu');
  await fleet.change(old, { assigned_type: 'playlist', assigned_id });
  await fleet.command(old, 'restart');
  expect(await fleet.owner.call(screenRoutes.unpair, { params })).toMatchObject({
    status: 'unpaired',
    problem: 'No device',
    assigned_name: 'Menu',
  });
  expect(await old.send(deviceRoutes.heartbeat, { body: heartbeatOf(old.screenId) })).toMatchObject(
    REVOKED,
  );
  expect(
    (await fleet.owner.send(screenRoutes.sendCommand, { params, body: { kind: 'refresh' } }))
      .status,
  ).toBe(409);

  const next = await registerPlayer(server, { orientation: 'portrait', resolution: '1080x1920' });
  const paired = await fleet.owner.call(screenRoutes.pair, {
    params,
    body: { pair_code: next.pairCode },
  });
  expect(paired).toMatchObject({ problem: 'Waiting for first contact', orientation: 'portrait' });
  expect((await sendHeartbeat(next, old.screenId)).commands).toEqual([]);
  expect(await next.call(deviceRoutes.manifest)).toMatchObject({ assigned_id });
  expect(await fleet.changes(old)).toEqual(['online', 'unpaired', 'online']);
});

it('replaces a working device only when the new code is right', async () => {
  const old = await fleet.online();
  const line = await old.connect('/device/socket');
  const replace = (pair_code: string) =>
    fleet.owner.send(screenRoutes.pair, { params: { id: old.screenId }, body: { pair_code } });
  expect((await replace('000000')).status).toBe(404);
  await old.beat();
  expect((await replace((await registerPlayer(server)).pairCode)).status).toBe(200);
  expect(await line.closed).toBe(4401);
  expect(line.messages).toContainEqual({ type: 'manifest' });
  expect(await old.send(deviceRoutes.manifest)).toMatchObject(REVOKED);
});

it('deletes a screen: its player is revoked and open apps drop the row', async () => {
  const till = await fleet.online();
  await fleet.owner.call(screenRoutes.remove, { params: { id: till.screenId } });
  expect(await till.send(deviceRoutes.manifest)).toMatchObject(REVOKED);
  await fleet.app.next('screens', (message) => message.removed_ids.includes(till.screenId));
});

it('forgets a player that was switched off before it was paired, and no other', async () => {
  const [abandoned, paired] = [await registerPlayer(server), await fleet.pair()];
  server.clock.advance(25 * 60 * MINUTE);
  await server.runTimer('prune-unpaired-devices');
  expect(await abandoned.send(deviceRoutes.manifest)).toMatchObject(REVOKED);
  expect((await paired.send(deviceRoutes.manifest)).status).toBe(200);
});
