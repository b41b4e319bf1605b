// Every action of Screen detail, carried out by the real player.
import { screenRoutes } from '@signage/core/screens/api';
import { afterAll, expect, test } from 'vitest';
import { addLocation } from '../server/testing/players';
import { button, fill, openApp, openSection, see, tap, text } from './support/app';
import { audit } from './support/audit';
import { addRealScreen, addTextPlaylist } from './support/fleet';
import { openPlayer, pairCodeOn } from './support/player';
import { startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

const choose = (app, name) => app.getByRole('radio', { name }).tap();

async function openPlayingScreen() {
  const owner = await server.signUp();
  await addTextPlaylist(owner, 'Lunch');
  const { player, id } = await addRealScreen(server, owner, 'Till');
  const app = await openApp(server.url, owner.session, `screens/${id}`);
  await tap(app, 'Assign content');
  await choose(app, /^Lunch/);
  await player.getByText('Lunch').first().waitFor();
  await see(app, 'On 1 of 1 screen');
  return { owner, player, app, id };
}

test('assign, identify, refresh and restart', async () => {
  const { owner, player, app, id } = await openPlayingScreen();
  for (const fact of [
    'Online',
    /^Connected$/,
    'Lunch board',
    'Up to date',
    'Landscape',
    '960 × 540',
  ])
    await see(app, fact);
  await tap(app, 'Hide delivery');
  await audit(app, 'screen-overview');
  const states = async () =>
    (await owner.call(screenRoutes.commands, { params: { id } })).items.map(
      ({ kind, state }) => `${kind} ${state}`,
    );

  await tap(app, 'Identify');
  await player.getByRole('alert').getByText('Till').waitFor();
  await see(app, /^Done$/);

  await Promise.all([player.waitForRequest('**/device/manifest'), tap(app, 'Refresh')]);
  await expect.poll(states).toContain('refresh done');
  await Promise.all([player.waitForEvent('load'), tap(app, 'Restart')]);
  await player.getByText('Lunch').first().waitFor();
  await expect.poll(states).toEqual(['restart done', 'refresh done', 'identify done']);

  await openSection(app, 'Health');
  await see(app, 'Last 30 days');
  await expect.poll(() => app.getByText('Done', { exact: true }).count()).toBe(3);
  await audit(app, 'screen-health');
});

test('rename, move, tag and rotate', async () => {
  const { owner, player, app, id } = await openPlayingScreen();
  await addLocation(owner, { name: 'Harbour' });
  await openSection(app, 'Manage');
  await tap(app, /^Rename/);
  await fill(app, 'Name', 'Counter');
  await audit(app, 'screen-rename');
  await tap(app, 'Save');
  await app.getByRole('heading', { name: 'Counter' }).waitFor();

  await tap(app, /^Move to a location/);
  await choose(app, /^Harbour/);
  await button(app, 'Move to a location Harbour').waitFor();

  await tap(app, /^Tags/);
  await tap(app, 'New tag');
  await fill(app, 'Name', 'Menus');
  await tap(app, 'Create');
  await app.getByRole('checkbox', { name: /^Menus/, checked: true }).waitFor();
  await tap(app, 'Done');

  const isSideways = () =>
    player.evaluate(() =>
      [...document.querySelectorAll('body *')].some(
        (node) => new DOMMatrix(getComputedStyle(node).transform).b > 0,
      ),
    );
  expect(await isSideways()).toBe(false);
  await tap(app, /^Rotate/);
  await choose(app, '90° clockwise');
  await expect.poll(isSideways).toBe(true);
  await audit(app, 'screen-manage');

  await openSection(app, 'Overview');
  await tap(app, 'Identify');
  await player.getByRole('alert').getByText('Counter').waitFor();
  expect(await owner.call(screenRoutes.get, { params: { id } })).toMatchObject({
    location_name: 'Harbour',
    tags: [{ name: 'Menus' }],
  });
});

test('replace the device, unpair and delete', async () => {
  const { owner, player, app } = await openPlayingScreen();
  const giveTo = async (device, action) => {
    const code = await pairCodeOn(device);
    await tap(app, action);
    await app.getByRole('textbox', { name: 'Pairing code' }).first().fill(code);
    await tap(app, 'Pair');
    await device.getByText('Lunch').first().waitFor();
  };

  const spare = await openPlayer(server.url);
  await openSection(app, 'Manage');
  await giveTo(spare, /^Replace the device/);
  await pairCodeOn(player);

  await tap(app, 'Unpair');
  await see(app, 'Unpair “Till”?');
  await audit(app, 'screen-unpair');
  await tap(app, 'Unpair');
  await giveTo(spare, /^Pair a device/);

  await tap(app, 'Delete screen');
  await tap(app, 'Delete');
  await text(app, 'No screens yet').waitFor();
  await pairCodeOn(spare);
  expect((await owner.call(screenRoutes.list)).items).toEqual([]);
});
