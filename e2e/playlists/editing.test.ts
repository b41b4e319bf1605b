import { join } from 'node:path';
import { playlistRoutes } from '@signage/core/playlists/api';
import { afterAll, expect, test } from 'vitest';
import { solidImage, uploadAsset } from '../../server/testing/media';
import { FIXTURES } from '../../server/testing/mediaSamples';
import { button, fill, openApp, see, tap } from '../support/app';
import { audit } from '../support/audit';
import { addSite, addTextPlaylist } from '../support/fleet';
import { startServer } from '../support/server';
import { addImages, addPlaylist, fetchPlaylist, lettersOn } from './editor';

const server = await startServer();
afterAll(() => server.close());

const pick = (app, name) => app.getByRole('checkbox', { name }).last().tap();

test('a playlist is built from media and a layout, previewed, saved and put on a screen', async () => {
  const owner = await server.signUp();
  const [a, b] = await addImages(owner, ['A', 'B']);
  const tall = await uploadAsset(owner, await solidImage('teal', 'T.png', 36, 64));
  await addTextPlaylist(owner, 'Welcome');
  await addSite(server, owner, 'Harbour', ['Till']);
  const app = await openApp(server.url, owner.session, 'playlists');
  await tap(app, 'New playlist');
  await see(app, 'No items yet');
  await audit(app, 'playlist-empty');

  await tap(app, 'Add');
  for (const name of [/B\.png/, /A\.png/, /T\.png/]) await pick(app, name);
  await audit(app, 'playlist-add');
  await pick(app, 'Layouts');
  await pick(app, /Welcome board/);
  await tap(app, 'Add 4 items');
  await expect.poll(() => lettersOn(app)).toBe('BAT');

  await fill(app, 'Duration of B.png', '2');
  await tap(app, 'Save');
  await see(app, 'Item 1 needs a duration from 3 to 3,600 seconds');
  await audit(app, 'playlist-refused');
  await fill(app, 'Duration of B.png', '1:30');
  await tap(app, /^2\. A\.png/);
  await app.getByRole('radio', { name: 'Fill' }).tap();
  await audit(app, 'playlist-item');
  await tap(app, 'Move to top');
  await tap(app, 'Fade off');
  await app.getByText('Cross-fade').tap();

  await tap(app, 'Preview');
  await app.frameLocator('iframe').locator('[data-role=shown] img').waitFor();
  await see(app, '1 portrait item will have bars');
  await audit(app, 'playlist-preview');
  await tap(app, 'Close');

  await tap(app, 'Save');
  await fill(app, 'Name', 'Lunch');
  await tap(app, 'Save');
  await see(app, '4 items · 2 min · Version 1');
  const { items } = await owner.call(playlistRoutes.list, { query: { q: 'lunch' } });
  expect(await fetchPlaylist(owner, items[0])).toMatchObject({
    transition: 'fade',
    items: [
      { item_id: a.id, duration_s: 10, fit: 'fill' },
      { item_id: b.id, duration_s: 90, fit: 'fit' },
      { item_id: tall.id },
      { item_type: 'layout' },
    ],
  });

  await tap(app, 'Put on screens');
  await pick(app, /^Till.*Nothing assigned/);
  await tap(app, 'Put on 1 screen');
  await see(app, 'On 0 of 1 screen');
  await see(app, '1 portrait item will have bars');
  await fill(app, 'Duration of B.png', '20');
  await tap(app, 'Save');
  await see(app, 'Saved as version 2');
  await see(app, 'On 0 of 1 screen');
  await audit(app, 'playlist-saved');
  await tap(app, 'Schedule');
  await app.waitForURL(new RegExp(`schedules\\?content_id=${items[0].id}`));
  await see(app, 'Lunch');
  await audit(app, 'playlist-rules');
});

test('many items are timed, duplicated and removed, and each step can be undone', async () => {
  const owner = await server.signUp();
  const playlist = await addPlaylist(owner, 'Window', await addImages(owner, ['A', 'B', 'C']));
  const app = await openApp(server.url, owner.session, `playlists/edit/${playlist.id}`, {
    colorScheme: 'dark',
  });
  await tap(app, 'More actions');
  await tap(app, /^Select items/);
  for (const name of [/A\.png/, /C\.png/]) await pick(app, name);
  await audit(app, 'playlist-selecting');
  await tap(app, 'Duration');
  await fill(app, 'Duration, as 90 or 1:30', '45');
  await tap(app, 'Apply');
  await see(app, '3 items · 1 min 40 s');

  await tap(app, /^1\. A\.png/);
  await tap(app, 'Move to position');
  await fill(app, 'Position, from 1 to 3', '2');
  await tap(app, 'Move');
  await tap(app, /^3\. C\.png/);
  await tap(app, 'Duplicate');
  await tap(app, /^1\. B\.png/);
  await tap(app, 'Remove');
  for (const letters of ['ACC', 'BACC', 'BAC', 'ABC']) {
    await expect.poll(() => lettersOn(app)).toBe(letters);
    await tap(app, 'Undo last change');
  }
  await see(app, '3 items · 30 s · Version 1');
});

test('a video uploaded straight in is saved with its own length, once that is known', async () => {
  const owner = await server.signUp();
  const playlist = await addPlaylist(owner, 'Clips', []);
  const app = await openApp(server.url, owner.session, `playlists/edit/${playlist.id}`);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await app.route('**/*', async (route) => {
    if (route.request().method() === 'PATCH') await released;
    await route.continue();
  });
  const [chooser] = await Promise.all([
    app.waitForEvent('filechooser'),
    tap(app, 'Upload into this playlist'),
  ]);
  await chooser.setFiles(join(FIXTURES, 'everyday', 'one-second.mp4'));
  await button(app, /^1\. one-second\.mp4, Not ready/).waitFor();
  await tap(app, 'Save');
  await see(app, 'Saves as soon as the length of one-second.mp4 is known');
  release();
  await see(app, '1 item · 3 s · Version 2');
  expect((await fetchPlaylist(owner, playlist)).items).toMatchObject([{ duration_s: 3 }]);
});

test('putting a playlist on screens leads to pairing when there are none', async () => {
  const owner = await server.signUp();
  const { id } = await addPlaylist(owner, 'Window', await addImages(owner, ['A']));
  const app = await openApp(server.url, owner.session, `playlists/edit/${id}`);
  await tap(app, 'Put on screens');
  await tap(app, 'Pair screen');
  await see(app, 'Pairing code');
});

test('with no layouts or apps, adding leads to making one, and the draft waits', async () => {
  const owner = await server.signUp();
  const { id } = await addPlaylist(owner, 'Window', await addImages(owner, ['A']));
  const app = await openApp(server.url, owner.session, `playlists/edit/${id}`);
  await fill(app, 'Duration of A.png', '25');
  for (const [tab, action, path] of [
    ['Apps', 'Set up an app', /apps\/new/],
    ['Layouts', 'Design a layout', /layouts\//],
  ]) {
    await tap(app, 'Add');
    await pick(app, tab);
    await button(app, action).waitFor();
    await audit(app, `playlist-no-${tab}`);
    await tap(app, action);
    await app.waitForURL(path);
    await tap(app, 'Back');
  }
  await tap(app, 'Save');
  await see(app, '1 item · 25 s · Version 2');
});
