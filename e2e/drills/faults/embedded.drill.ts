// One server on the embedded database: kills, a full disk, and clients that misbehave.
import { spawn } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { deviceRoutes } from '@signage/core/device/api';
import { assetRoutes } from '@signage/core/media/api';
import { screenRoutes } from '@signage/core/screens/api';
import { tagRoutes } from '@signage/core/tags/api';
import { WebSocket } from 'ws';
import { expect, test } from 'vitest';
import { eachOf } from '../../../bench/src/measure';
import type { ServerProcess } from '../../../bench/src/serverProcess';
import { DIST } from '../../../server/src/platform/paths';
import { uploadAsset } from '../../../server/testing/media';
import { stopProcess } from '../../../server/testing/services/process';
import { mountSmallDisk } from '../../../server/testing/smallDisk';
import { SIZE, diceFor } from '../support/plan';
import { noise } from '../support/shop';
import { atEnd, folder, startNode } from '../support/site';
import { checkOutcome, startWorkday, type Workday } from '../support/workday';

const DATA_DIR = join(folder, 'data');
const disk = mountSmallDisk(DATA_DIR, atEnd);
const dice = diceFor('embedded');
let server: ServerProcess;
let day: Workday;

async function killStartOnce(isTime: () => boolean) {
  const child = spawn(process.execPath, [join(DIST, 'server', 'main.js'), 'serve'], {
    env: { DATA_DIR, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await expect
    .poll(() => child.exitCode !== null || isTime(), { interval: 2 })
    .toBe(true)
    .finally(() => stopProcess(child, 'SIGKILL'));
  expect(child.exitCode).toBeNull();
}

test(`${SIZE.killsAtStart} kills while the database is created and migrated`, async () => {
  const database = join(DATA_DIR, 'database');
  await killStartOnce(() => existsSync(join(`${database}.new`, 'base')));
  // A migration makes a file for each table and index, so new files show that one is under way.
  const files = () => readdirSync(join(database, 'base', '5')).length;
  for (let kill = 1; kill < SIZE.killsAtStart; kill++) {
    let goal: number | undefined;
    await killStartOnce(
      () =>
        // If a late kill let the migrations finish, the start goes on to make this folder.
        existsSync(join(DATA_DIR, 'files')) ||
        (existsSync(database) && files() >= (goal ??= files() + dice.between(5, 60))),
    );
  }
  server = await startNode({ DATA_DIR });
  day = await startWorkday(server.origin);
});

test(`${SIZE.killsAtWork} kills in the middle of uploads, jobs and saves`, async () => {
  for (let kill = 0; kill < SIZE.killsAtWork; kill++) {
    await day.worstMoment();
    await server.restart('SIGKILL');
  }
  await day.expectRecovery();
});

test('a full disk refuses edits, while reads and players carry on', async ({ skip }) => {
  if (!disk) return skip('mounting a small file system takes root');
  const { api } = day.shop;
  disk.fill();
  try {
    const body = { name: 'poster.png', mime: 'image/png', bytes: 1_000_000 };
    await expect.poll(async () => (await api.send(assetRoutes.create, { body })).status).toBe(507);
    let serial = 0;
    const addTag = () => api.send(tagRoutes.create, { body: { name: `Filler ${serial++}` } });
    await expect.poll(addTag).toMatchObject({ status: 507, body: { code: 'storage_full' } });
    // Nothing here is tried twice: no read and no heartbeat may fail.
    await eachOf(day.fleet.steady, async ({ id, player }) => {
      await api.call(screenRoutes.get, { params: { id } });
      await player.client.call(deviceRoutes.manifest, {});
      await player.client.call(deviceRoutes.heartbeat, { body: player.heartbeat()! });
    });
    await server.restart('SIGKILL');
    await api.call(screenRoutes.list);
  } finally {
    disk.free();
  }
  await day.expectRecovery();
});

test('all players reconnect at once', async () => {
  await day.fleet.expectAllConnected();
  const back = day.fleet.steady.map(({ player }) => {
    player.stop();
    player.connect();
    player.keepBeating();
    return new Promise<void>((resolve) => player.once('ready', resolve));
  });
  await Promise.all([...back, day.expectRecovery()]);
  await day.fleet.expectAllConnected();
});

test('clients that never read hold up no one, and their sockets are dropped', async () => {
  const { api } = day.shop;
  const { id, player } = day.fleet.steady[0]!;
  const large = await uploadAsset(api, { name: 'large.png', data: await noise(dice.bytes, 2000) });
  const unread = await api.fetch(large.original_url!);
  const sockets = [
    await api.connect(),
    await day.shop.through(server.origin, player.token).connect('/device/socket'),
  ].map(({ socket }) => socket);
  for (const socket of sockets) socket.pause();

  await day.fleet.passFiveMinutes();
  await day.expectRecovery();
  // A socket that is not read learns of its end only when a write fails.
  const state = (socket: WebSocket) => (socket.ping(), socket.readyState);
  await expect.poll(() => sockets.map(state)).not.toContain(WebSocket.OPEN);
  for (const socket of sockets) socket.terminate();
  await unread.body!.cancel();
  expect((await api.call(screenRoutes.get, { params: { id } })).connected).toBe(true);
});

checkOutcome(() => day);
