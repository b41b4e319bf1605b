import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { afterAll, expect, test } from 'vitest';
import { FIXTURES } from '../server/testing/mediaSamples';
import { shows } from './player/watch';
import { button, fill, openTab, see, tap, text } from './support/app';
import { audit } from './support/audit';
import { openWindow } from './support/browser';
import { phoneOptions } from './support/chromium';
import { openPlayer, pairCodeOn } from './support/player';
import { startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

const PHOTO = join(FIXTURES, 'everyday', 'IMG_0001.JPG');

async function signUpAndPair(email: string, viewport = { width: 390, height: 844 }) {
  const options = { viewport, timezoneId: 'Europe/Dublin' };
  const app = await openWindow({ ...phoneOptions(server.url, null), ...options });
  await app.goto(`${server.url}/signup`);
  await app.getByLabel('Organisation name').fill('Harbour Café');
  await app.getByLabel('Email').fill(email);
  await app.getByLabel('Password', { exact: true }).fill('a long way to the harbour');
  await tap(app, 'Start free trial');

  const player = await openPlayer(server.url);
  await tap(app, 'Pair screen');
  await app.getByRole('textbox', { name: 'Pairing code' }).first().tap();
  await app.keyboard.insertText(await pairCodeOn(player));
  await fill(app, 'Screen name', 'Front window');
  await see(app, 'Your first location, on Dublin time');
  await tap(app, 'Pair');
  await button(app, /^Front window, Online, Harbour Café/).waitFor();
  return { app, player };
}

async function uploadPhoto(app: Page) {
  const [chooser] = await Promise.all([app.waitForEvent('filechooser'), tap(app, 'Upload')]);
  await chooser.setFiles(PHOTO);
}

test('on a small phone, the dashboard leads a café to a picture on its TV', async () => {
  const { app, player } = await signUpAndPair('cafe@example.com', { width: 320, height: 568 });
  await tap(app, 'Done');
  await see(app, 'Put something on “Front window”');
  await audit(app, 'first-day-step-2');
  await tap(app, 'Assign content');
  await audit(app, 'first-day-assign');
  await tap(app, /^Pictures or videos/);
  await uploadPhoto(app);
  await tap(app, 'Add 1 item');
  await shows(player, 'IMG_0001.JPG');

  await button(app, /^Front window, Online/)
    .locator('img')
    .waitFor({ timeout: 90_000 });
  expect(await text(app, 'Step 2 of 2').count()).toBe(0);
  await audit(app, 'first-day-done');
});

test('from signing up to a playlist on a screen, all of which outlasts a restart of the server', async () => {
  const { app, player } = await signUpAndPair('owner@example.com');

  await openTab(app, 'Media');
  await uploadPhoto(app);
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
