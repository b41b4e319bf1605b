import { assetRoutes } from '@signage/core/media/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { afterAll, expect, test } from 'vitest';
import { button, fill, openApp, see, tap } from '../support/app';
import { audit } from '../support/audit';
import { startServer } from '../support/server';
import { addImages, addPlaylist, fetchPlaylist, lettersOn } from './editor';

const server = await startServer();
afterAll(() => server.close());

async function setUp() {
  const owner = await server.signUp();
  const images = await addImages(owner, ['A', 'B', 'C']);
  const playlist = await addPlaylist(owner, 'Window', images);
  const saveItems = (items, version = 1) =>
    owner.call(playlistRoutes.save, {
      params: { id: playlist.id },
      body: { name: 'Window', version, items },
    });
  return { owner, images, playlist, saveItems, path: `playlists/edit/${playlist.id}` };
}

test('a stale save is refused, shows what changed and keeps the draft', async () => {
  const { owner, playlist, saveItems, path } = await setUp();
  const app = await openApp(server.url, owner.session, path);
  await fill(app, 'Duration of A.png', '25');
  const [a, b] = playlist.items;
  await saveItems([a, { ...b, duration_s: 60 }]);

  await tap(app, 'Save');
  for (const line of ['Removed C.png', 'B.png plays for 1 min', 'A.png plays for 25 s'])
    await see(app, line);
  await audit(app, 'playlist-stale');
  expect((await fetchPlaylist(owner, playlist)).version).toBe(2);
  await tap(app, 'Close');
  expect(await lettersOn(app)).toBe('ABC');

  await tap(app, 'Review');
  await tap(app, 'Combine both');
  await tap(app, 'Save');
  await see(app, 'Saved as version 3');
  expect((await fetchPlaylist(owner, playlist)).items).toMatchObject([
    { id: a.id, duration_s: 25 },
    { id: b.id, duration_s: 60 },
  ]);
});

test('a draft survives leaving the editor, a rename and the app being killed', async () => {
  const { owner, playlist, path } = await setUp();
  const first = await openApp(server.url, owner.session, path);
  await tap(first, /^3\. C\.png/);
  await tap(first, 'Move to top');
  await tap(first, 'Back');
  await tap(first, 'Actions for Window');
  await tap(first, 'Rename');
  await fill(first, 'Name', 'Front window');
  await tap(first, 'Save');
  await tap(first, /Front window.*Draft/);
  await fill(first, 'Duration of B.png', '1:15');

  const app = await first.context().newPage();
  await first.close();
  await app.goto(`${server.url}/app/${path}`);
  await see(app, 'Unsaved · 3 items · 1 min 35 s');
  expect(await lettersOn(app)).toBe('CAB');
  await tap(app, 'Save');
  await see(app, 'Saved as version 3');
  expect((await fetchPlaylist(owner, playlist)).name).toBe('Front window');
});

test('an earlier version is restored without the item that has since been deleted', async () => {
  const { owner, images, playlist, saveItems, path } = await setUp();
  await saveItems([playlist.items[1]]);
  await owner.call(assetRoutes.remove, { params: { id: images[0].id }, query: {} });
  const app = await openApp(server.url, owner.session, path);
  await see(app, 'Version 2');
  await tap(app, 'Versions');
  await see(app, 'Current');
  await audit(app, 'playlist-versions');
  await tap(app, /^Version 1/);
  await see(app, '1 item has since been deleted');
  await see(app, 'Changed since this version');
  await see(app, 'Removed C.png');
  await audit(app, 'playlist-version');
  await tap(app, 'Restore this version');
  await see(app, '2 items · 20 s · Version 3');
  expect(await lettersOn(app)).toBe('BC');
});

test('playlists are duplicated, searched and deleted', async () => {
  const { owner, images } = await setUp();
  await addPlaylist(owner, 'Breakfast menu and the offers of the week', images.slice(0, 1));
  await addPlaylist(owner, 'Christmas', []);
  const app = await openApp(server.url, owner.session, 'playlists');
  await see(app, '3 items · 30 s');
  await audit(app, 'playlists');
  await tap(app, 'Actions for Window');
  await tap(app, 'Duplicate');
  await tap(app, 'Duplicate');
  await see(app, '3 items · 30 s · Version 1');
  await tap(app, 'Back');
  await app.getByPlaceholder('Search').fill('copy');
  await button(app, 'Actions for Christmas').waitFor({ state: 'hidden' });
  await tap(app, 'Actions for Window (copy)');
  await tap(app, 'Delete');
  await see(app, 'Delete “Window (copy)”?');
  await tap(app, 'Delete');
  await see(app, 'No matches');
});

test('Acceptance 9: a viewer sees no edit control, and a direct write is refused', async () => {
  const { owner, playlist, path } = await setUp();
  const viewer = await server.addMember(owner, 'viewer');
  const app = await openApp(server.url, viewer.session, path);
  await expect.poll(() => lettersOn(app)).toBe('ABC');
  const view = app.getByRole('main').last();
  expect(await view.getByRole('button').count()).toBe(4);
  for (const name of ['Back', 'Preview', 'Schedule', 'Versions']) await button(app, name).waitFor();
  expect(await view.locator('input, [role=slider]').count()).toBe(0);
  await audit(app, 'playlist-viewer');

  const body = { name: 'Mine', version: 1, items: [] };
  expect(
    (await viewer.send(playlistRoutes.save, { params: { id: playlist.id }, body })).status,
  ).toBe(403);
  expect((await fetchPlaylist(owner, playlist)).version).toBe(1);
});

test('Acceptance 11: after the trial, creating a playlist shows the read-only notice', async () => {
  const owner = await server.signUp({ plan: 'expired' });
  const app = await openApp(server.url, owner.session, 'playlists');
  await see(app, 'No playlists yet');
  await tap(app, 'New playlist');
  await see(app, 'This organisation is read-only');
  await audit(app, 'playlists-expired');
  expect(app.url()).toMatch(/playlists$/);
});
