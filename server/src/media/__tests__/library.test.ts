import { assetRoutes, folderRoutes } from '@signage/core/media/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { expect, test } from 'vitest';
import { download, solidImage, uploadAsset } from '../../../testing/media';
import type { Account } from '../../../testing/server';
import { storedFor, useMediaServer } from './mediaServer';

const server = await useMediaServer();

const folder = (who: Account, name: string, parent_id?: string) =>
  who.call(folderRoutes.create, { body: { name, parent_id } });

const add = async (who: Account, name: string, folder_id?: string, bytes = 10) =>
  (await who.call(assetRoutes.create, { body: { name, mime: '', bytes, folder_id } })).asset;

async function names(who: Account, query: Record<string, string>) {
  const found: string[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await who.call(assetRoutes.list, { query: { ...query, cursor } });
    found.push(...page.items.map(({ name }) => name));
    cursor = page.next_cursor;
  }
  return found;
}

test.each(['Crème brûlée.png', '100% #1?.png', '今日のメニュー.png', '🍕 ../..\\night.png'])(
  'M2: %s comes back the same, is found, and plays',
  async (name) => {
    const owner = await server.signUp();
    const asset = await uploadAsset(owner, await solidImage('red', name));
    await add(owner, '100 other.png');
    expect(await names(owner, { q: name })).toEqual([name]);
    expect((await download(server, asset.url)).length).toBeGreaterThan(0);
  },
);

test('filters, counts and search cover every page and every folder', async () => {
  const owner = await server.signUp();
  const menus = await folder(owner, 'Menus');
  for (let n = 10; n < 65; n++) await add(owner, `Photo ${n}.jpg`, undefined, 100 - n);
  await add(owner, 'Café menu.pdf', menus.id, 500);
  await add(owner, 'café tour.mp4');
  await add(await server.signUp(), 'Café of another.jpg');

  expect(await names(owner, { q: 'CAFE', sort: 'name' })).toEqual([
    'Café menu.pdf',
    'café tour.mp4',
  ]);
  expect(await names(owner, { folder_id: menus.id })).toEqual(['Café menu.pdf']);
  expect(await names(owner, { folder_id: 'root', kind: 'video' })).toEqual(['café tour.mp4']);
  expect(await owner.call(assetRoutes.counts, { query: { folder_id: 'root' } })).toEqual({
    image: 55,
    video: 1,
    document: 0,
    total: 56,
  });
  const { items } = await owner.call(assetRoutes.list, { query: { q: 'menu caf' } });
  expect(items).toMatchObject([{ folder_name: 'Menus' }]);

  const photos = Array.from({ length: 55 }, (_, n) => `Photo ${n + 10}.jpg`);
  for (const sort of ['name', 'largest', 'oldest']) {
    expect(await names(owner, { kind: 'image', sort })).toEqual(photos);
  }
  expect(await names(owner, { kind: 'image' })).toEqual(photos.toReversed());
});

test('folders have breadcrumbs and counts, and refuse cycles, twins and too great a depth', async () => {
  const owner = await server.signUp();
  const path = [await folder(owner, 'Level')];
  while (path.length < 20) path.push(await folder(owner, 'Level', path.at(-1)!.id));
  const [top, second] = path.map(({ id }) => id);
  expect(path[19]!.path.map(({ id }) => id)).toEqual(path.map(({ id }) => id));
  await add(owner, 'a.jpg', top);
  const { items } = await owner.call(folderRoutes.list, { query: { parent_id: 'root' } });
  expect(items).toMatchObject([{ id: top, asset_count: 1, folder_count: 1 }]);

  const move = async (id: string, parent_id: string | null) =>
    (await owner.send(folderRoutes.update, { params: { id }, body: { parent_id } })).body.message;
  expect(await move(top!, top!.toUpperCase())).toMatch(/inside itself/);
  expect(await move(top!, path[5]!.id)).toMatch(/inside itself/);
  expect(await move(second!, null)).toMatch(/already there/);
  expect(await move(top!, (await folder(owner, 'Other')).id)).toMatch(/20 deep/);
  expect(await move(top!, (await folder(await server.signUp(), 'Theirs')).id)).toMatch(/not found/);
  await expect(folder(owner, 'LEVEL')).rejects.toThrow(/409/);
});

test('two folders moved into each other at once make no cycle', async () => {
  const owner = await server.signUp();
  const [a, b] = [await folder(owner, 'A'), await folder(owner, 'B')];
  const answers = await Promise.all([
    owner.send(folderRoutes.update, { params: { id: a.id }, body: { parent_id: b.id } }),
    owner.send(folderRoutes.update, { params: { id: b.id }, body: { parent_id: a.id } }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('deleting a folder moves what it holds up, and loses nothing', async () => {
  const owner = await server.signUp();
  const shop = await folder(owner, 'Shop');
  const old = await folder(owner, 'Old', shop.id);
  await folder(owner, 'Menus', shop.id);
  const inner = await add(owner, 'inner.jpg', (await folder(owner, 'menus', old.id)).id);
  await add(owner, 'loose.jpg', old.id);

  await owner.call(folderRoutes.remove, { params: { id: old.id } });
  expect(await names(owner, { folder_id: shop.id })).toEqual(['loose.jpg']);
  const { path } = await owner.call(assetRoutes.get, { params: { id: inner.id } });
  expect(path.map(({ name }) => name)).toEqual(['Shop', 'menus (2)']);
});

test('moving and deleting many touches only one’s own', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const asset_ids = [await add(owner, 'a.jpg'), await add(other, 'b.jpg')].map(({ id }) => id);
  const folder_id = (await folder(owner, 'Sale')).id;
  const body = { asset_ids, folder_id };
  expect((await other.send(assetRoutes.moveMany, { body })).status).toBe(404);
  expect(await owner.call(assetRoutes.moveMany, { body })).toEqual({ count: 1 });
  expect(await names(owner, { folder_id })).toEqual(['a.jpg']);
  expect(await owner.call(assetRoutes.removeMany, { body: { asset_ids } })).toEqual({ count: 1 });
  expect(await names(other, { folder_id: 'root' })).toEqual(['b.jpg']);
});

test('deleting what is in use lists the uses, and with force removes them and the files', async () => {
  const owner = await server.signUp();
  const [used, spare] = [await uploadAsset(owner), await add(owner, 'spare.jpg')];
  const items = [{ item_type: 'asset' as const, item_id: used.id }];
  const { id } = await owner.call(playlistRoutes.create, { body: { name: 'Window', items } });
  const used_by = [{ type: 'playlist', id, name: 'Window' }];
  expect(await owner.call(assetRoutes.get, { params: { id: used.id } })).toMatchObject({ used_by });

  const body = { asset_ids: [spare.id, used.id] };
  const asked = await owner.send(assetRoutes.removeMany, { body });
  expect(asked).toMatchObject({ status: 409, body: { used_by } });
  expect(await names(owner, {})).toHaveLength(2);

  await owner.call(assetRoutes.removeMany, { body, query: { force: 'true' } });
  const playlist = await owner.call(playlistRoutes.get, { params: { id } });
  expect(playlist).toMatchObject({ version: 2, items: [] });
  expect((await server.fetch(used.url!)).status).toBe(404);
  expect(await storedFor(server, used)).toEqual([]);
});
