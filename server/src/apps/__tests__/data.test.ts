import { appRoutes } from '@signage/core/apps/api';
import { deviceRoutes } from '@signage/core/device/api';
import { expect, test } from 'vitest';
import { rss } from '../../../../content-apps/testing/documents';
import { pairScreen, registerPlayer } from '../../../testing/players';
import { startTestServer } from '../../../testing/server';
import { ON_POSTGRES } from '../../../testing/storage';
import { savedData } from '../content';
import { useApps } from './setup';

const { feeds, env, server, owner, create, fetchesOf } = await useApps();
const MINUTE = 60_000;
const titled = (title) => rss(title, [{ title: 'Hello' }]);
const dataOf = (id, { services } = server) => savedData(services, owner.orgId, id);
const createFeed = async (path) =>
  (await create('rss', { url: feeds.put(path, titled('First')) })).body.id;

test('a player gets its own organisation’s data only', async () => {
  const params = { id: await createFeed('/own') };
  expect((await (await registerPlayer(server)).send(deviceRoutes.appData, { params })).status).toBe(
    404,
  );
  const player = await pairScreen(server, owner);
  expect(await player.call(deviceRoutes.appData, { params })).toMatchObject({
    data: { title: 'First' },
    error: null,
  });

  const theirs = await (
    await server.signUp()
  ).call(appRoutes.create, { body: { app_key: 'clock', name: 'Theirs', config: {} } });
  expect((await player.send(deviceRoutes.appData, { params: { id: theirs.id } })).status).toBe(404);
});

test('an edit during a slow fetch keeps the new address’s data', async () => {
  const id = await createFeed('/slow');
  let answer;
  feeds.put('/slow', () => new Promise((resolve) => (answer = resolve)));
  server.clock.advance(10 * MINUTE);
  expect((await dataOf(id)).data.title).toBe('First');

  const config = { url: feeds.put('/other', titled('Other')) };
  await owner.call(appRoutes.update, { params: { id }, body: { config } });
  answer(titled('Late'));
  expect((await dataOf(id)).data.title).toBe('Other');
});

test('a hundred screens cause one fetch, and only when it is due', async () => {
  const id = await createFeed('/shared');
  const askAll = () => Promise.all(Array.from({ length: 100 }, () => dataOf(id)));
  feeds.put('/shared', titled('Second'));
  await askAll();
  expect(fetchesOf('/shared')).toBe(1);
  server.clock.advance(10 * MINUTE);
  await askAll();
  await expect.poll(async () => (await dataOf(id)).data.title, { timeout: 20_000 }).toBe('Second');
  expect(fetchesOf('/shared')).toBe(2);
});

test.runIf(ON_POSTGRES)('two processes cause one fetch', async () => {
  const id = await createFeed('/processes');
  const other = await startTestServer({ env, storage: server.storage, clock: server.clock });
  server.clock.advance(10 * MINUTE);
  await Promise.all([dataOf(id), dataOf(id, other)]);
  await other.close();
  expect(fetchesOf('/processes')).toBe(2);
});

test('a feed that breaks leaves its last good data, and recovers', async () => {
  const id = await createFeed('/flaky');
  const good = await dataOf(id);
  feeds.put('/flaky', '<rss><channel><title>Cut');
  server.clock.advance(10 * MINUTE);
  await expect
    .poll(() => dataOf(id), { timeout: 20_000 })
    .toEqual({ ...good, error: 'This file is cut short' });

  feeds.put('/flaky', titled('Back'));
  server.clock.advance(5 * MINUTE);
  await expect
    .poll(() => dataOf(id), { timeout: 20_000 })
    .toMatchObject({ data: { title: 'Back' }, error: null });
});

test('MET Norway is not asked again before its answer expires', async () => {
  const inHours = (hours) => new Date(server.clock.now() + hours * 60 * MINUTE);
  const data = {
    instant: { details: { air_temperature: 1 } },
    next_1_hours: { summary: { symbol_code: 'fog' } },
  };
  const body = { properties: { timeseries: [{ time: inHours(9).toISOString(), data }] } };
  const url = feeds.put('/locationforecast', body, { expires: inHours(2).toUTCString() });
  const city = { name: 'Oslo', country: 'Norway', latitude: 60, longitude: 11, time_zone: 'UTC' };
  const { id } = (await create('weather', { url, city })).body;
  for (const fetches of [1, 2]) {
    server.clock.advance(65 * MINUTE);
    await dataOf(id);
    expect(fetchesOf('/locationforecast')).toBe(fetches);
  }
});
