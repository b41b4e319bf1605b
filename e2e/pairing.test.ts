import { locationRoutes } from '@signage/core/locations/api';
import { screenRoutes } from '@signage/core/screens/api';
import { afterAll, expect, test } from 'vitest';
import { addLocation, registerPlayer, sendHeartbeat } from '../server/testing/players';
import { button, fill, openApp, openTab, see, tap } from './support/app';
import { audit } from './support/audit';
import { addTextPlaylist } from './support/fleet';
import { openPlayer, pairCodeOn } from './support/player';
import { startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

const boxes = (app) => app.getByRole('textbox', { name: 'Pairing code' });
const codeIn = async (app) =>
  (await boxes(app).evaluateAll((inputs) => inputs.map((input) => input.value))).join('');

async function paste(app, text) {
  await boxes(app).first().tap();
  await app.keyboard.insertText(text);
}

test('Acceptance 1: a new organisation has zero counts and a prompt to pair', async () => {
  const app = await openApp(server.url, (await server.signUp()).session);
  await see(app, 'Pair your first screen');
  for (const status of ['Online', 'Offline', 'Attention'])
    await button(app, `0 ${status}`).waitFor();
  await audit(app, 'dashboard-empty');
});

test('Acceptance 2: a typed code pairs the real player, which turns online and plays what it is given', async () => {
  const owner = await server.signUp();
  await addTextPlaylist(owner, 'Welcome');
  const player = await openPlayer(server.url);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await player.route('**/heartbeats', (route) => released.then(() => route.continue()));

  const app = await openApp(server.url, owner.session, '', { timezoneId: 'America/Chicago' });
  await tap(app, 'Pair screen');
  await boxes(app).first().tap();
  await app.keyboard.type((await pairCodeOn(player)).toLowerCase());
  await fill(app, 'Screen name', 'Front window');
  await tap(app, /^Location:/);
  await fill(app, 'Location name', 'High Street');
  await audit(app, 'pair-new-location');
  await tap(app, 'Create location');
  await button(app, 'Location: High Street').waitFor();
  await audit(app, 'pair');
  await tap(app, 'Pair');

  await button(app, /^Front window, Unpaired.*Waiting for first contact/).waitFor();
  release();
  await button(app, /^Front window, Online/).waitFor();
  await audit(app, 'paired');
  expect((await owner.call(locationRoutes.list)).items).toMatchObject([
    { time_zone: 'America/Chicago' },
  ]);

  await tap(app, 'Assign content');
  await app.getByRole('radio', { name: /^Welcome/ }).tap();
  await player.getByText('Welcome').first().waitFor();
  await see(app, 'On 1 of 1 screen');
});

test('a wrong code is refused beside its boxes; a paste with spaces works; the next keeps the location', async () => {
  const owner = await server.signUp();
  for (const name of ['Harbour', 'Station']) await addLocation(owner, { name });
  const app = await openApp(server.url, owner.session, 'pair');
  await tap(app, 'Pair');
  for (const message of ['Enter the 6 letters', 'Enter a name', 'Choose a location'])
    await see(app, message);

  await paste(app, '000000');
  await fill(app, 'Screen name', 'Till');
  await tap(app, /^Location:/);
  await app.getByRole('radio', { name: /^Station/ }).tap();
  await tap(app, 'Pair');
  await app
    .getByRole('group', { name: 'Pairing code' })
    .getByText('Code not found or expired')
    .waitFor();

  const first = await registerPlayer(server);
  await paste(app, ` ${first.pairCode.slice(0, 3)}-${first.pairCode.slice(3).toLowerCase()}\n`);
  await expect.poll(() => codeIn(app)).toBe(first.pairCode);
  await tap(app, 'Pair');
  await tap(app, 'Pair another');

  await paste(app, (await registerPlayer(server)).pairCode);
  await fill(app, 'Screen name', 'Menu');
  await tap(app, 'Pair');
  await see(app, '“Menu” is paired');
  const { items } = await owner.call(screenRoutes.list);
  expect(items.map((screen) => `${screen.location_name} ${screen.name}`)).toEqual([
    'Station Menu',
    'Station Till',
  ]);

  await tap(app, 'Done');
  await openTab(app, 'Dashboard');
  await button(app, '2 Unpaired').waitFor();
  await sendHeartbeat(first, items[1]!.id);
  await button(app, '1 Online').waitFor();
});

test('the QR code’s link fills in the form, even through sign-in', async () => {
  const owner = await server.signUp();
  await addLocation(owner);
  const { pairCode } = await registerPlayer(server);
  const app = await openApp(server.url, null, `pair?code=${pairCode}`);
  await fill(app, 'Email', owner.email);
  await fill(app, 'Password', owner.password);
  await tap(app, 'Sign in');
  await expect.poll(() => codeIn(app)).toBe(pairCode);
  await button(app, 'Location: High Street').waitFor();
  await fill(app, 'Screen name', 'Till');
  await tap(app, 'Pair');
  await see(app, '“Till” is paired');
});
