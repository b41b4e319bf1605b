import { appRoutes } from '@signage/core/apps/api';
import { layoutRoutes } from '@signage/core/layouts/api';
import { locationRoutes } from '@signage/core/locations/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { screenRoutes } from '@signage/core/screens/api';
import { afterAll, expect, test } from 'vitest';
import { button, fill, openApp, see, tap } from './support/app';
import { screenshot } from './support/browser';
import { openPlayer, pairCodeOn } from './support/player';
import { startSampleFeeds } from './support/sampleFeeds';
import { startServer } from './support/server';

const feeds = await startSampleFeeds();
const server = await startServer({
  env: { FETCH_ALLOW_HOSTS: feeds.host, WEATHER_URL: feeds.origin },
});
afterAll(() => Promise.all([server.close(), feeds.close()]));

const shownIn = (page, words) =>
  page.locator('[data-role=shown]').getByText(words).first().waitFor();
const previewed = (phone, words) => shownIn(phone.frameLocator('iframe'), words);
const search = (phone, words) => phone.getByRole('searchbox').last().fill(words);
const savedBy = async (owner) => (await owner.call(appRoutes.list)).items[0];

async function playerShowing(owner, ref_id) {
  const player = await openPlayer(server.url);
  const location = await owner.call(locationRoutes.create, {
    body: { name: 'Shop', time_zone: 'UTC' },
  });
  const pairing = { pair_code: await pairCodeOn(player), name: 'Window', location_id: location.id };
  const { id } = await owner.call(screenRoutes.create, { body: pairing });
  const zones = [{ type: 'app', ref_id, x: 0, y: 0, w: 1920, h: 1080 }];
  const layout = await owner.call(layoutRoutes.create, {
    body: { name: 'Board', width: 1920, height: 1080, zones },
  });
  await owner.call(screenRoutes.update, {
    params: { id },
    body: { assigned_type: 'layout', assigned_id: layout.id },
  });
  return player;
}

test('an app set up on the phone plays on a screen, and an edit reaches it', async () => {
  const owner = await server.signUp();
  const phone = await openApp(server.url, owner.session, 'apps');
  await tap(phone, 'Add an app');
  await see(phone, 'News and feeds');
  await screenshot(phone, 'apps-catalogue');
  await search(phone, 'atom');
  await tap(phone, /^RSS/);

  await fill(phone, 'Feed address', `${feeds.origin}/typo.xml`);
  await tap(phone, 'Save');
  await phone.getByRole('alert').getByText('nothing at this address (404)').waitFor();
  await screenshot(phone, 'apps-refused');
  await fill(phone, 'Feed address', feeds.configs.rss.url);
  await previewed(phone, 'Night ferry returns');
  await tap(phone, 'Save');
  await see(phone, /^Added/);
  await screenshot(phone, 'apps-list');

  const player = await playerShowing(owner, (await savedBy(owner)).id);
  await shownIn(player, 'Night ferry returns');

  await tap(phone, /^RSS/);
  const other = '<rss><channel><item><title>Bridge shut tonight</title></item></channel></rss>';
  await fill(phone, 'Feed address', feeds.put('/other.xml', other));
  await tap(phone, 'Save');
  await shownIn(player, 'Bridge shut tonight');
});

test('weather: a city is picked among its namesakes, and previewed either way up', async () => {
  const owner = await server.signUp();
  const phone = await openApp(server.url, owner.session, 'apps/new/weather', {
    colorScheme: 'dark',
  });
  await tap(phone, /^City/);
  await search(phone, 'cordoba');
  await see(phone, 'Córdoba, Argentina');
  await screenshot(phone, 'apps-cities');
  await tap(phone, /^Córdoba, Spain/);
  await previewed(phone, 'Córdoba');
  await tap(phone, 'Preview in portrait');
  await screenshot(phone, 'apps-weather');
  await tap(phone, 'Save');
  await see(phone, /^Added/);
  expect((await savedBy(owner)).config.city).toMatchObject({
    country: 'Spain',
    time_zone: 'Europe/Madrid',
  });
});

test('a menu is typed into nested lists, with each fault beside its field', async () => {
  const owner = await server.signUp();
  const phone = await openApp(server.url, owner.session, 'apps/new/menu_board');
  await previewed(phone, /\w/);
  await screenshot(phone, 'apps-menu');
  await tap(phone, 'Start empty');
  await tap(phone, 'Save');
  await see(phone, 'Check the fields that are marked.');
  await screenshot(phone, 'apps-menu-faults');

  await fill(phone, 'Section', 'Cakes');
  await fill(phone, 'Name', 'Scone');
  await tap(phone, 'Add an item');
  await fill(phone, 'Name', 'Brownie');
  await phone.getByRole('switch', { name: 'Sold out' }).tap();
  await previewed(phone, 'Brownie');
  await screenshot(phone, 'apps-menu-typed');
  await tap(phone, 'Actions for Brownie');
  await tap(phone, 'Move up');
  await tap(phone, 'Save');
  await see(phone, /^Added/);
  expect((await savedBy(owner)).config.sections).toMatchObject([
    { name: 'Cakes', items: [{ name: 'Brownie', sold_out: true }, { name: 'Scone' }] },
  ]);
});

test('a date, a time and a zone are picked by touch, and the app is added to a playlist', async () => {
  const owner = await server.signUp();
  const config = { date: '2031-02-10', time: '17:00', message: 'Doors open' };
  const { id } = await owner.call(appRoutes.create, {
    body: { app_key: 'countdown', name: 'Opening', config },
  });
  const phone = await openApp(server.url, owner.session, `apps/${id}`, {
    viewport: { width: 320, height: 568 },
    timezoneId: 'Pacific/Auckland',
  });
  await tap(phone, 'Add to playlist');
  await tap(phone, 'New playlist');
  await fill(phone, 'Name', 'Window');
  await tap(phone, 'Create');
  await see(phone, 'Added to “Window”');
  expect((await owner.call(playlistRoutes.list)).items).toMatchObject([{ item_count: 1 }]);

  await tap(phone, /^Date: /);
  await screenshot(phone, 'apps-date');
  await phone.getByTestId('react-native-paper-dates-day-2031-1-14').tap();
  await tap(phone, /^Time: /);
  await phone.getByRole('dialog').getByText('9', { exact: true }).waitFor();
  await screenshot(phone, 'apps-time');
  for (const mark of ['9', '30'])
    await phone.getByRole('dialog').getByText(mark, { exact: true }).last().tap({ force: true });
  await tap(phone, 'OK');
  await tap(phone, /^Time zone: /);
  await search(phone, 'tokyo');
  await screenshot(phone, 'apps-zone');
  await phone.getByRole('radio', { name: /Tokyo/ }).tap();
  await tap(phone, 'Save');
  await see(phone, /^Saved/);
  expect((await savedBy(owner)).config).toMatchObject({
    date: '2031-02-14',
    time: '09:30',
    time_zone: 'Asia/Tokyo',
  });
});

test('an order board stays open between saves, and keeps a change made during one', async () => {
  const owner = await server.signUp();
  const { id } = await owner.call(appRoutes.create, {
    body: { app_key: 'orders_ready', name: 'Counter', config: { orders: [{ label: '41' }] } },
  });
  const phone = await openApp(server.url, owner.session, `apps/${id}`);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await phone.route(`**/app-instances/${id}`, async (route) => {
    if (route.request().method() === 'PATCH') await released;
    await route.continue();
  });
  await phone.getByRole('switch', { name: 'Ready' }).tap();
  await Promise.all([
    phone.waitForRequest((sent) => sent.method() === 'PATCH'),
    tap(phone, 'Save'),
  ]);
  await fill(phone, 'Number or name', ' 42 ');
  release();
  await see(phone, /^Saved/);
  expect((await savedBy(owner)).config.orders).toEqual([{ label: '41', ready: true }]);

  await tap(phone, 'Save');
  await button(phone, 'Add to playlist').waitFor();
  expect((await savedBy(owner)).config.orders).toEqual([{ label: '42', ready: true }]);
});

test('a viewer sees the preview and no controls', async () => {
  const owner = await server.signUp();
  const { id } = await owner.call(appRoutes.create, {
    body: { app_key: 'table', name: 'Classes', config: feeds.configs.table },
  });
  const viewer = await server.addMember(owner, 'viewer');
  const phone = await openApp(server.url, viewer.session, `apps/${id}`);
  await previewed(phone, 'Morning yoga');
  expect(await phone.getByRole('button', { name: /Save|Delete/ }).count()).toBe(0);
});
