// Dropping, renaming and moving folders, through the app.
import { dirname } from 'node:path';
import { assetRoutes, folderRoutes } from '@signage/core/media/api';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { solidImage, uploadAsset } from '../../server/testing/media';
import { button, fill, openApp, see, tap } from '../support/app';
import { startServer, type Account, type TestServer } from '../support/server';
import { assetsOf, drop, onDisk } from './library';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const addFolder = (owner: Account, name: string, parent_id?: string) =>
  owner.call(folderRoutes.create, { body: { name, parent_id } });

async function treeOf(owner: Account) {
  const { items } = await owner.call(folderRoutes.list, { query: {} });
  return items.map(({ name, parent_id }) =>
    [items.find(({ id }) => id === parent_id)?.name, name].join('/'),
  );
}

test('a dropped folder keeps its shape, joins one of the same name, and leaves out clutter', async () => {
  const owner = await server.signUp();
  await addFolder(owner, 'MENUS');
  const picture = async (path: string, colour: string) =>
    onDisk(path, (await solidImage(colour)).data);
  const menus = dirname(await picture('Menus/lunch.png', 'teal'));
  await picture('Menus/Été/salad.png', 'gold');
  await picture(`Menus/${'z'.repeat(120)}/bread.png`, 'tan');
  await picture('Menus/ /soup.png', 'tomato');
  onDisk('Menus/.DS_Store', Buffer.from('clutter'));
  const page = await openApp(server.url, owner.session, 'media');
  await button(page, 'Folder MENUS, Empty').waitFor();

  await drop(page, [menus, await picture('logo.png', 'orchid')]);
  await see(page, /go in the folder above it. Enter a name/);
  await expect
    .poll(async () =>
      (await assetsOf(owner))
        .map((asset) => `${asset.folder_name}/${asset.name} ${asset.state}`)
        .sort(),
    )
    .toEqual([
      'MENUS/lunch.png ready',
      'MENUS/soup.png ready',
      'null/logo.png ready',
      `${'z'.repeat(80)}/bread.png ready`,
      'Été/salad.png ready',
    ]);
  expect(await treeOf(owner)).toEqual(['MENUS/Été', '/MENUS', `MENUS/${'z'.repeat(80)}`]);
  await button(page, /^Folder MENUS, .*2 files/).waitFor();
});

test('an open folder is renamed and moved, but not onto a taken name or into itself', async () => {
  const owner = await server.signUp();
  await addFolder(owner, 'Archive');
  const menus = await addFolder(owner, 'Menus');
  await addFolder(owner, 'Winter', menus.id);
  const page = await openApp(server.url, owner.session, 'media');
  await tap(page, 'Folder Menus, 1 folder');

  await tap(page, 'Folder actions');
  await tap(page, 'Rename folder');
  await fill(page, 'Name', 'archive');
  await tap(page, 'Save');
  await see(page, 'A folder named “archive” is already there');
  await fill(page, 'Name', 'Old menus');
  await tap(page, 'Save');
  await page.getByRole('heading', { name: 'Old menus' }).waitFor();

  await tap(page, 'Folder actions');
  await tap(page, 'Move folder');
  await expect.poll(() => button(page, /^Old menus.+/).isDisabled()).toBe(true);
  expect(await button(page, 'Move here').isDisabled()).toBe(true);
  await tap(page, /^Archive/);
  await tap(page, 'Move here');
  await see(page, 'Moved to Archive');
  expect(await treeOf(owner)).toEqual(['/Archive', 'Archive/Old menus', 'Old menus/Winter']);

  await tap(page, 'Archive');
  await button(page, 'Folder Old menus, 1 folder').waitFor();
  await tap(page, 'All media');
  await button(page, 'Folder Archive, 1 folder').waitFor();
  expect(await button(page, /^Folder Old menus/).count()).toBe(0);
});

test('moving a file out of a folder with no subfolders starts among its neighbours', async () => {
  const owner = await server.signUp();
  const archive = await addFolder(owner, 'Archive');
  const menus = await addFolder(owner, 'Menus');
  const { id } = await uploadAsset(owner, await solidImage('teal', 'teal.png'));
  await owner.call(assetRoutes.moveMany, { body: { asset_ids: [id], folder_id: menus.id } });
  const page = await openApp(server.url, owner.session, `media/${id}`);
  await tap(page, 'More actions');
  await tap(page, 'Move');
  await tap(page, /^Archive/);
  await tap(page, 'Move here');
  await see(page, 'Moved to Archive');
  expect(await assetsOf(owner)).toMatchObject([{ folder_id: archive.id }]);
});
