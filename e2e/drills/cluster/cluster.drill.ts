// Three processes behave as one server. Steps that must cross processes name them; the rest use nginx.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { accountRoutes } from '@signage/core/accounts/api';
import { alertRoutes } from '@signage/core/alerts/api';
import { deviceRoutes } from '@signage/core/device/api';
import { assetRoutes } from '@signage/core/media/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { screenRoutes, type ScreenMessage } from '@signage/core/screens/api';
import { OFFLINE_AFTER_MS } from '@signage/core/screens/status';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { beforeAll, expect, test } from 'vitest';
import { GUESSES_AT_ACCOUNT } from '../../../server/src/accounts/credentials';
import { MIGRATIONS } from '../../../server/src/platform/paths';
import type { Client, TestSocket } from '../../../server/testing/client';
import * as media from '../../../server/testing/media';
import { startCluster, type Cluster } from '../support/cluster';
import { diceFor } from '../support/plan';
import { noise, openShop, type Paired, type Shop } from '../support/shop';
import { advanceClock } from '../support/site';

let cluster: Cluster;
let shop: Shop;
/** One of each for every process. */
let apis: Client[];
let apps: TestSocket[];
const screens: Paired[] = [];

beforeAll(async () => {
  cluster = await startCluster();
  shop = await openShop(cluster.origin);
  apis = cluster.nodes.map((node) => shop.through(node.origin));
  apps = await Promise.all(apis.map((api) => api.connect()));
  const location = await shop.addLocation('High Street');
  for (const { origin } of cluster.nodes) {
    const screen = await shop.pair(`Till ${screens.length}`, location, origin);
    screen.player.connect();
    screens.push(screen);
  }
});

const connected = async () =>
  (await shop.api.call(screenRoutes.list)).items.map((screen) => screen.connected);

/** No player here beats by itself, so only its socket can have told it. */
async function expectChangeToSpread(api: Client, name: string) {
  const { id } = await api.call(playlistRoutes.create, { body: { name } });
  const set = { name, assigned_type: 'playlist', assigned_id: id } as const;
  for (const screen of screens) {
    await api.call(screenRoutes.update, { params: { id: screen.id }, body: set });
  }
  await expect
    .poll(() => screens.map(({ player }) => player.manifest?.name))
    .toEqual([name, name, name]);
  for (const app of apps) {
    await app.next<ScreenMessage & { type: 'screens' }>('screens', (message) =>
      message.screens.some((screen) => screen.name === name),
    );
  }
}

test('starting all three at once migrates once, and makes one signing key', async () => {
  expect(await cluster.sql('select hash from drizzle.__drizzle_migrations order by id')).toEqual(
    readMigrationFiles({ migrationsFolder: MIGRATIONS }).map(({ hash }) => ({ hash })),
  );
  expect(await cluster.sql('select from installation')).toHaveLength(1);
});

test('nginx spreads one client over all three, and each takes its token', async () => {
  const answers = [];
  for (let turn = 0; turn < 30; turn++) answers.push(await shop.api.send(accountRoutes.me));
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200]));
  expect(new Set(answers.map(({ headers }) => headers.get('x-node'))).size).toBe(3);
});

test('a change through any one reaches the apps and players on all', async () => {
  await expect.poll(connected).toEqual([true, true, true]);
  for (const [index, api] of apis.entries()) await expectChangeToSpread(api, `Menu ${index}`);
});

test('a lost LISTEN connection heals, and what was missed meanwhile is caught up', async () => {
  const cut = await cluster.sql(
    `select pg_terminate_backend(pid) from pg_stat_activity where application_name = 'signage-events'`,
  );
  expect(cut).toHaveLength(3);
  await apis[0]!.call(screenRoutes.bulk, { body: { filter: {}, set: { rotation: 180 } } });
  for (const app of apps) await app.next('resync');
  await expect
    .poll(() => screens.map(({ player }) => player.manifest?.rotation))
    .toEqual([180, 180, 180]);
  await expectChangeToSpread(apis[1]!, 'Healed');
});

test('an upload begun on one ends on another, is processed once, and is served by all', async () => {
  const data = await noise(diceFor('upload').bytes, 600);
  const body = media.factsOf({ name: 'noise.png', data });
  const { asset, upload_url } = await apis[0]!.call(assetRoutes.create, { body });
  const third = Math.ceil(data.length / 3);
  for (const [index, api] of apis.entries()) {
    const offset = await media.offsetOf(api, upload_url);
    expect(offset).toBe(index * third);
    await media.sendBytes(api, upload_url, data.subarray(0, offset + third), offset);
  }
  const { state, original_url } = await media.settled(shop.api, asset.id);
  expect(state).toBe('ready');
  expect(await cluster.sql('select runs from uploads')).toEqual([{ runs: 1 }]);
  for (const api of apis) expect((await media.download(api, original_url)).equals(data)).toBe(true);
});

test('each mail is sent by one process', async () => {
  const { email } = shop.login;
  for (const api of [...apis, ...apis]) {
    await api.call(accountRoutes.requestMagicLink, { body: { email } });
  }
  await expect
    .poll(() => cluster.sql(`select from pgboss.job where name in ('offer-link', 'send-mail')`))
    .toEqual([]);
  const letters = cluster.dataDirs
    .map((dataDir) => join(dataDir, 'mail'))
    .filter(existsSync)
    .flatMap((mail) => readdirSync(mail).map((name) => readFileSync(join(mail, name), 'utf8')));
  // The sign-up's confirmation, and six links.
  expect(letters).toHaveLength(7);
  expect(new Set(letters).size).toBe(7);
});

test('wrong passwords are counted together', async () => {
  const body = { email: 'nobody@example.com', password: 'not the password' };
  for (let guess = 0; guess < GUESSES_AT_ACCOUNT.max; guess++) {
    expect((await apis[guess % 3]!.send(accountRoutes.logIn, { body })).status).toBe(401);
  }
  for (const api of apis) expect((await api.send(accountRoutes.logIn, { body })).status).toBe(429);
});

test('a power cut makes one alert a screen, one push an app and one webhook post', async () => {
  await shop.api.call(alertRoutes.updateSettings, { body: { recoveries: true } });
  // Their last heartbeats must be in before the clock moves.
  await expect
    .poll(() => shop.api.call(screenRoutes.delivery, { body: { filter: {} } }))
    .toMatchObject({ delivered: 3 });
  for (const { player } of screens) player.stop();
  const events = () => shop.posts.map(({ event, screens }) => `${event} ${screens.length}`);

  advanceClock(OFFLINE_AFTER_MS + 1000);
  await expect.poll(events).toEqual(['screens.offline 3']);
  // Each is heard on every process at once.
  await Promise.all(
    screens.flatMap(({ player }) =>
      cluster.nodes.map(({ origin }) =>
        shop.through(origin, player.token).call(deviceRoutes.heartbeat, {
          body: player.heartbeat()!,
        }),
      ),
    ),
  );
  await expect.poll(events).toEqual(['screens.offline 3', 'screens.online 3']);

  const history = ['online', 'offline', 'online'];
  expect(Object.values(await shop.histories())).toEqual([history, history, history]);
  for (const { messages } of apps) {
    await expect
      .poll(() => messages.filter(({ type }) => type === 'push').map(({ title }) => title))
      .toEqual([expect.stringContaining('offline'), expect.stringContaining('back')]);
  }
});
