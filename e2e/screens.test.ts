// The Screens list: finding screens, changing many at once, and working offline.
import { locationRoutes } from '@signage/core/locations/api';
import { screenRoutes } from '@signage/core/screens/api';
import { afterAll, expect, test } from 'vitest';
import { button, fill, openApp, openTab, see, tap, text } from './support/app';
import { audit } from './support/audit';
import { addRealScreen, addSite, addTextPlaylist } from './support/fleet';
import { startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

const numbered = (name, count) =>
  Array.from({ length: count }, (_, at) => `${name} ${String(at + 1).padStart(3, '0')}`);
const matching = async (owner, query) =>
  (await owner.call(screenRoutes.counts, { query })).matching;

test('a whole location gets a playlist in four taps, and the screens that lack it are named', async () => {
  const owner = await server.signUp();
  await addTextPlaylist(owner, 'Lunch');
  const [door] = await addSite(server, owner, 'Harbour', ['Door']);
  await addSite(server, owner, 'High Street', ['Till', 'Window']);
  const { player } = await addRealScreen(server, owner, 'Bar', door!.locationId);
  const app = await openApp(server.url, owner.session, 'screens');
  await button(app, /^Bar, Online/).waitFor();
  await audit(app, 'screens');

  await tap(app, 'Select all at Harbour');
  await see(app, '2 selected');
  await audit(app, 'screens-selecting');
  await tap(app, 'Assign');
  await button(app, /^Lunch/).waitFor();
  await audit(app, 'screens-assign');
  await tap(app, /^Lunch/);
  await tap(app, 'Assign');

  await player.getByText('Lunch').first().waitFor();
  await see(app, 'On 1 of 2 screens');
  await see(app, 'Waiting for Door');
  await audit(app, 'screens-delivery');
  const { version } = await (await door!.fetch('/device/manifest')).json();
  await door!.beat({ manifest_version: version });
  await see(app, 'On 2 of 2 screens');
  expect((await owner.call(screenRoutes.list)).items.map((screen) => screen.assigned_name)).toEqual(
    ['Lunch', 'Lunch', null, null],
  );
});

test('search, pages, and tagging, moving and restarting beyond the first page', async () => {
  const owner = await server.signUp();
  await addSite(server, owner, 'Airport', numbered('Gate', 120));
  const [terrace] = await addSite(server, owner, 'Zürich', ['Café terrace']);
  const app = await openApp(server.url, owner.session, 'screens');

  await button(app, /^Gate 001/).hover();
  await expect
    .poll(async () => {
      await app.mouse.wheel(0, 3000);
      return button(app, /^Café terrace/).count();
    })
    .toBe(1);
  await app.getByRole('searchbox').fill('ZURICH cafe');
  await button(app, 'All 1/121').waitFor();
  await app.getByRole('searchbox').fill('gate');
  await button(app, 'All 120/121').waitFor();

  await tap(app, 'Select screens');
  await tap(app, 'Select all 120');
  await app.getByRole('checkbox', { name: /^Gate 002/ }).tap();
  await see(app, '119 selected');
  await tap(app, 'Tag');
  await tap(app, 'New tag');
  await fill(app, 'Name', 'Departures');
  await tap(app, 'Create');
  await see(app, 'Tagged 119 screens “Departures”');

  await tap(app, 'Clear search');
  await tap(app, 'Tag');
  await app.getByRole('radio', { name: /^Departures/ }).tap();
  await button(app, 'All 119/121').waitFor();
  await tap(app, 'Select all at Airport');
  await tap(app, 'Move');
  await app.getByRole('radio', { name: /^Zürich/ }).tap();
  await expect.poll(() => matching(owner, { location_id: terrace!.locationId })).toBe(120);

  await tap(app, 'Departures');
  await app.getByRole('radio', { name: 'Any tag' }).tap();
  await tap(app, 'Select all at Airport');
  await tap(app, 'Select all at Zürich');
  await see(app, '121 selected');
  await tap(app, 'Restart');
  await see(app, 'Restart 121 screens?');
  await tap(app, 'Restart');
  await see(app, 'Restart sent to 121 screens');
  expect((await terrace!.beat()).commands).toMatchObject([{ kind: 'restart' }]);
});

test('Acceptance 12: offline, Screens opens from the cache with its time, and edits are disabled', async () => {
  const owner = await server.signUp();
  const [till] = await addSite(server, owner, 'High Street', ['Till', 'Window']);
  const app = await openApp(server.url, owner.session);
  await button(app, '2 Online').waitFor();
  // Screens is not opened before the network goes.
  await expect.poll(() => app.evaluate(() => JSON.stringify(localStorage))).toContain('Window');

  await app.context().setOffline(true);
  await openTab(app, 'Screens');
  await see(app, 'Offline. Edits are off');
  await see(app, /Last updated \d+:\d\d/);
  expect(await button(app, 'Pair screen').isDisabled()).toBe(true);
  await audit(app, 'screens-offline');
  await tap(app, /^Till, Online/);
  expect(await button(app, 'Restart').isDisabled()).toBe(true);
  await tap(app, 'Back');

  await till!.beat({ cache_ok: false });
  await app.context().setOffline(false);
  await button(app, /^Till, Attention/).waitFor();
  expect(await button(app, 'Pair screen').isEnabled()).toBe(true);
  expect(await text(app, 'Last updated').count()).toBe(0);
});

test('a cold start with the server down shows the cached lists, and catches up on its return', async () => {
  const owner = await server.signUp();
  const [till] = await addSite(server, owner, 'High Street', ['Till']);
  const app = await openApp(server.url, owner.session);
  await button(app, '1 Online').waitFor();
  // Writes are throttled, and the list of alerts, which also names the screen, may be stored first.
  for (const path of ['"/dashboard"', '"/screens"'])
    await expect.poll(() => app.evaluate(() => Object.values(localStorage).join())).toContain(path);

  // A phone has the app installed, so only the app's own files stay within reach.
  await app.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  let reachable = false;
  await app.routeWebSocket('**/realtime', (socket) =>
    reachable ? socket.connectToServer() : socket.close(),
  );
  await app.reload();
  await button(app, '1 Online').waitFor();
  await see(app, 'Offline. Edits are off');
  await openTab(app, 'Screens');
  await button(app, /^Till, Online/).waitFor();

  await app.unrouteAll();
  await see(app, 'Live updates paused');
  await till!.beat({ cache_ok: false });
  await tap(app, 'Refresh');
  await button(app, /^Till, Attention/).waitFor();

  await till!.beat();
  const finger = await app.context().newCDPSession(app);
  for (const [type, y] of [
    ['touchStart', 400],
    ['touchMove', 460],
    ['touchMove', 560],
    ['touchEnd'],
  ] as const) {
    await finger.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 200, y }] : [] });
  }
  await button(app, /^Till, Online/).waitFor();

  await till!.beat({ cache_ok: false });
  reachable = true;
  await button(app, /^Till, Attention/).waitFor();
});

test('a location is made with a searched time zone and opening hours; one with screens stays', async () => {
  const owner = await server.signUp();
  await addSite(server, owner, 'High Street', ['Till']);
  const app = await openApp(server.url, owner.session, 'locations');
  await tap(app, 'New location');
  await fill(app, 'Location name', 'Paulista');
  await tap(app, /^Time zone:/);
  await app.getByRole('dialog').getByRole('searchbox').fill('são paulo');
  await audit(app, 'time-zones');
  await app.getByRole('radio', { name: /^America\/Sao Paulo/ }).tap();
  await app.getByRole('switch', { name: /^Opening hours/ }).tap();
  await app.getByRole('checkbox', { name: 'Saturday' }).tap();
  await audit(app, 'location-editor');
  await tap(app, 'Create location');
  await button(app, /^Paulista/).waitFor();
  await audit(app, 'locations');
  expect((await owner.call(locationRoutes.list)).items[1]).toMatchObject({
    time_zone: 'America/Sao_Paulo',
    opening_hours: [{ weekdays: [1, 2, 3, 4, 5, 6], start_time: '09:00' }],
  });

  await tap(app, /^High Street/);
  await fill(app, 'Address (optional)', '1 High Street');
  await tap(app, 'Save');
  await tap(app, /1 High Street/);
  await tap(app, 'Delete location');
  await see(app, 'still holds 1 screen');
  await tap(app, 'Cancel');
  await tap(app, 'Back');

  await tap(app, /^Paulista/);
  await tap(app, 'Delete location');
  await tap(app, 'Delete');
  await expect.poll(() => button(app, /^Paulista/).count()).toBe(0);
  await see(app, 'Deleted “Paulista”');
});
