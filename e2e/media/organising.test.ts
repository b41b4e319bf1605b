// Folders, selection, search and asset detail, through the app.
import { assetRoutes, folderRoutes } from '@signage/core/media/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { solidImage, uploadAsset } from '../../server/testing/media';
import { fixture } from '../../server/testing/mediaSamples';
import { button, fill, openApp, see, tap } from '../support/app';
import { audit } from '../support/audit';
import { startServer, type Account, type TestServer } from '../support/server';
import { assetsOf, check, pick, sample, sha256 } from './library';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const SMALL_DARK = { colorScheme: 'dark', viewport: { width: 320, height: 568 } } as const;

async function stocked(...colours: string[]) {
  const owner = await server.signUp();
  for (const colour of colours) await uploadAsset(owner, await solidImage(colour));
  return owner;
}

const playlistOf = (owner: Account, item_id: string) =>
  owner.call(playlistRoutes.create, {
    body: { name: 'Lunch', items: [{ item_type: 'asset', item_id }] },
  });

test('files are moved into nested folders, found by search, and kept when a folder is deleted', async () => {
  const owner = await stocked('teal', 'gold', 'tomato');
  const page = await openApp(server.url, owner.session, 'media');
  await tap(page, 'New folder');
  await fill(page, 'Name', 'Menus');
  await tap(page, 'Create');
  await button(page, 'Folder Menus, Empty').waitFor();

  await tap(page, 'Select files');
  await check(page, 'teal.png');
  await check(page, 'gold.png');
  await audit(page, 'media-selecting');
  await tap(page, 'Move');
  await tap(page, /^Menus/);
  await tap(page, 'New folder');
  await fill(page, 'Name', 'Winter');
  await tap(page, 'Create');
  await button(page, 'Winter').waitFor();
  await audit(page, 'media-move');
  await tap(page, 'Move here');
  await see(page, 'Moved to Winter');

  await page.getByRole('searchbox').fill('GOLD');
  await button(page, 'gold.png').getByText('Winter').waitFor();
  await tap(page, 'Clear search');
  await check(page, 'Images 3');
  await button(page, 'teal.png').getByText('Winter').waitFor();
  await check(page, 'Images 3');
  await tap(page, 'Folder Menus, 1 folder');
  await tap(page, 'Folder Winter, 2 files');
  await button(page, 'teal.png').waitFor();
  await audit(page, 'media-folder');

  await tap(page, 'Folder actions');
  await tap(page, 'Delete folder');
  await tap(page, 'Delete');
  await page.getByRole('heading', { name: 'Menus' }).waitFor();
  await button(page, 'teal.png').waitFor();
  await tap(page, 'All media');
  await button(page, 'Folder Menus, 2 files').waitFor();
});

test('a selection becomes a playlist in the order tapped, and can be added to again', async () => {
  const owner = await stocked('teal', 'gold', 'tomato');
  const [teal, gold, tomato] = (await assetsOf(owner)).map(({ id }) => id);
  const page = await openApp(server.url, owner.session, 'media');
  await tap(page, 'Select files');
  await check(page, 'gold.png');
  await check(page, 'teal.png');
  await tap(page, 'To playlist');
  await tap(page, 'New playlist');
  await fill(page, 'Name', 'Window');
  await tap(page, 'Create');
  await see(page, 'Added 2 files to “Window”');
  await tap(page, 'tomato.png');
  await tap(page, 'Add to playlist');
  await tap(page, /^Window/);
  await see(page, 'Added to “Window”');

  const { id } = (await owner.call(playlistRoutes.list, { query: {} })).items[0]!;
  const { items } = await owner.call(playlistRoutes.get, { params: { id } });
  expect(items.map(({ item_id }) => item_id)).toEqual([gold, teal, tomato]);
});

test('deleting something in use lists the uses, asks, and removes them', async () => {
  const owner = await stocked('teal', 'gold');
  const { id } = await playlistOf(owner, (await assetsOf(owner))[0]!.id);
  const page = await openApp(server.url, owner.session, 'media');
  await tap(page, 'Select files');
  await tap(page, 'Select all 2');
  await see(page, '2 selected');
  await tap(page, 'Delete');
  await see(page, 'Delete “gold.png and 1 more”?');
  await tap(page, 'Delete');
  await see(page, 'Playlist: Lunch');
  expect(await assetsOf(owner)).toHaveLength(2);
  await tap(page, 'Delete anyway');
  await see(page, 'No media yet');
  expect(await owner.call(playlistRoutes.get, { params: { id } })).toMatchObject({
    items: [],
    version: 2,
  });
});

test('from a file’s page one question lists its uses, and a use added meanwhile is asked about', async () => {
  const owner = await stocked('teal', 'gold');
  const [first, second] = await assetsOf(owner);
  for (const { id } of [first!, second!]) {
    await playlistOf(owner, id);
    const page = await openApp(server.url, owner.session, `media/${id}`);
    await tap(page, 'More actions');
    await tap(page, 'Delete');
    await see(page, 'Playlist: Lunch');
    if (id === second!.id) {
      await playlistOf(owner, id);
      await tap(page, 'Delete anyway');
      await see(page, 'these 2 places');
      await audit(page, 'media-delete-used');
      expect(await assetsOf(owner)).toHaveLength(1);
    }
    await tap(page, 'Delete anyway');
    await see(page, /^Deleted “/);
  }
  expect(await assetsOf(owner)).toEqual([]);
});

test('a file is renamed and replaced in place, and a bad replacement changes nothing', async () => {
  const owner = await server.signUp();
  const { id, sha256: original } = await uploadAsset(owner);
  await playlistOf(owner, id);
  const page = await openApp(server.url, owner.session, `media/${id}`);
  await tap(page, 'More actions');
  await tap(page, 'Rename');
  await fill(page, 'Name', 'Lunch menu');
  await tap(page, 'Save');
  await page.getByRole('heading', { name: 'Lunch menu' }).waitFor();

  await pick(page, [sample('needs-password.pdf')], 'Replace file');
  await see(page, 'The file was not replaced');
  await audit(page, 'media-replace-failed');
  expect(await assetsOf(owner)).toMatchObject([{ state: 'ready', sha256: original }]);

  await pick(page, [sample('three-pages.pdf')], 'Replace file');
  await see(page, 'Page 1 of 3');
  await tap(page, 'Next page');
  await see(page, 'Page 2 of 3');
  await audit(page, 'media-pdf');
  expect(await owner.call(assetRoutes.get, { params: { id } })).toMatchObject({
    name: 'Lunch menu',
    sha256: sha256(fixture('three-pages.pdf')),
    used_by: [{ name: 'Lunch' }],
  });
});

test('a viewer filters, sorts and plays, sees changes live, and has no edit controls', async () => {
  const owner = await stocked('teal', 'gold', 'tomato', 'orchid');
  for (const name of ['Menus', 'Seasonal offers for every location', 'Brand']) {
    await owner.call(folderRoutes.create, { body: { name } });
  }
  await uploadAsset(owner, 'three-pages.pdf');
  const viewer = await server.addMember(owner, 'viewer');
  const page = await openApp(server.url, viewer.session, 'media', SMALL_DARK);
  await button(page, 'three-pages.pdf, 3 pages').waitFor();
  await uploadAsset(owner, 'one-second.mp4');
  await button(page, 'one-second.mp4, 1 s').waitFor();
  await audit(page, 'media-grid-small');
  expect(await button(page, /Upload|New folder|Select files/).count()).toBe(0);

  await check(page, 'Images 4');
  await tap(page, /^Sort/);
  await page.getByRole('radio', { name: 'Name' }).tap();
  const tiles = page.getByRole('button', { name: /\.(png|pdf|mp4)/ });
  // Cells are recycled, so the page's order is not the order on show.
  const inOrder = () =>
    tiles.evaluateAll((all) =>
      all
        .map((tile) => ({ name: tile.ariaLabel, box: tile.getBoundingClientRect() }))
        .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
        .map(({ name }) => name),
    );
  await expect.poll(inOrder).toEqual(['gold.png', 'orchid.png', 'teal.png', 'tomato.png']);

  await check(page, 'Videos 1');
  await tap(page, 'one-second.mp4, 1 s');
  const video = page.locator('video');
  await video.evaluate((element: HTMLVideoElement) => element.play());
  await expect.poll(() => video.evaluate((element: HTMLVideoElement) => element.ended)).toBe(true);
  await audit(page, 'media-video-small');
  expect(await button(page, /Replace file|More actions/).count()).toBe(0);
});

test('a long library loads as it is scrolled, and draws and refetches only what is near', async () => {
  const owner = await server.signUp();
  for (let count = 0; count < 240; count++) {
    await owner.call(assetRoutes.create, { body: { name: `${count}.png`, mime: '', bytes: 1 } });
  }
  const page = await openApp(server.url, owner.session, 'media');
  const tiles = page.getByRole('button', { name: /^\d+\.png/ });
  const last = (await assetsOf(owner))[0]!.name;
  await tiles.first().hover();
  const reached = async () => {
    await page.mouse.wheel(0, 1500);
    return page.getByText(last, { exact: true }).count();
  };
  await expect.poll(reached).toBe(1);
  expect(await tiles.count()).toBeLessThan(100);

  const cursors: (string | null)[] = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/assets') cursors.push(searchParams.get('cursor'));
  });
  const refetched = page.waitForResponse(/\/assets\?/);
  await owner.call(assetRoutes.create, { body: { name: 'New.png', mime: '', bytes: 1 } });
  await refetched;
  await see(page, new RegExp(`^${last}$`));
  expect(cursors).not.toContain(null);

  const backAtTop = async () => {
    await page.mouse.wheel(0, -1500);
    return page.getByText('New.png').count();
  };
  await expect.poll(backAtTop).toBe(1);
});
