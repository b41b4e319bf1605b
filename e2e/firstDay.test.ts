import { join } from 'node:path';
import { afterAll, test } from 'vitest';
import { FIXTURES } from '../server/testing/mediaSamples';
import { shows } from './player/watch';
import { button, fill, openTab, see, tap } from './support/app';
import { openWindow } from './support/browser';
import { phoneOptions } from './support/chromium';
import { openPlayer, pairCodeOn } from './support/player';
import { startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

test('from signing up to a photo on a screen, all of which outlasts a restart of the server', async () => {
  const app = await openWindow(phoneOptions(server.url, null));
  await app.goto(`${server.url}/signup`);
  await app.getByLabel('Organisation name').fill('Harbour Café');
  await app.getByLabel('Email').fill('owner@example.com');
  await app.getByLabel('Password', { exact: true }).fill('a long way to the harbour');
  await tap(app, 'Start free trial');

  const player = await openPlayer(server.url);
  await tap(app, 'Pair screen');
  await app.getByRole('textbox', { name: 'Pairing code' }).first().tap();
  await app.keyboard.insertText(await pairCodeOn(player));
  await fill(app, 'Screen name', 'Front window');
  await tap(app, 'Location: Add your first location');
  await fill(app, 'Location name', 'High Street');
  await tap(app, 'Create location');
  await button(app, 'Location: High Street').waitFor();
  await tap(app, 'Pair');
  await button(app, /^Front window, Online/).waitFor();

  await openTab(app, 'Media');
  const [chooser] = await Promise.all([app.waitForEvent('filechooser'), tap(app, 'Upload')]);
  await chooser.setFiles(join(FIXTURES, 'everyday', 'IMG_0001.JPG'));
  await see(app, 'IMG_0001.JPG');

  await openTab(app, 'Playlists');
  await tap(app, 'New playlist');
  await tap(app, 'Add');
  await app.getByRole('checkbox', { name: /IMG_0001\.JPG/ }).tap();
  await tap(app, 'Add 1 item');
  await tap(app, 'Save');
  await fill(app, 'Name', 'Window');
  await tap(app, 'Save');
  await tap(app, 'Put on screens');
  await app.getByRole('checkbox', { name: /^Front window/ }).tap();
  await tap(app, 'Put on 1 screen');
  await shows(player, 'IMG_0001.JPG');
  await see(app, 'On 1 of 1 screen');

  await server.restart();
  await player.reload();
  await shows(player, 'IMG_0001.JPG');

  // A new window has nothing cached, so all that it shows comes from the restarted server.
  const again = await openWindow(phoneOptions(server.url, null));
  await again.goto(`${server.url}/app/`);
  await fill(again, 'Email', 'owner@example.com');
  await fill(again, 'Password', 'a long way to the harbour');
  await tap(again, 'Sign in');
  await openTab(again, 'Screens');
  await button(again, /^Front window, Online/).waitFor();
  await openTab(again, 'Media');
  await see(again, 'IMG_0001.JPG');
  await openTab(again, 'Playlists');
  await tap(again, /Window.*On 1 screen/);
  await button(again, /^1\. IMG_0001\.JPG, Image/).waitFor();
});
