import { assetRoutes } from '@signage/core/media/api';
import {
  KEPT_VERSIONS,
  playlistRoutes as routes,
  type Playlist,
} from '@signage/core/playlists/api';
import { ruleRoutes } from '@signage/core/schedules/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addPlaylist, assetItem, assign } from '../../../testing/content';
import { solidImage, uploadAsset } from '../../../testing/media';
import { pairScreen } from '../../../testing/players';
import { useServer } from '../../../testing/useServer';

const server = await useServer();
const owner = await server.signUp();
const image = async (colour: string) => uploadAsset(owner, await solidImage(colour));
const [b, c, d] = [await image('blue'), await image('cyan'), await image('darkred')];

const reopen = ({ id }: { id: string }) => owner.call(routes.get, { params: { id } });
const save = ({ id, name, version }: Playlist, items: unknown[]) =>
  owner.send(routes.save, { params: { id }, body: { name, version, items } });
const order = ({ items }: Playlist) => items.map((item) => [item.position, item.item_id]);

test('P1: reorder, delete an asset and add another', async () => {
  const a = await image('azure');
  const first = await addPlaylist(owner, [a, b, c]);
  const [itemA, itemB, itemC] = first.items;
  const { body: second } = await save(first, [itemC, itemA, itemB]);
  expect(second.version).toBe(first.version + 1);
  expect(order(await reopen(first))).toEqual([
    [1, c.id],
    [2, a.id],
    [3, b.id],
  ]);

  await owner.call(assetRoutes.remove, { params: { id: a.id }, query: { force: 'true' } });
  const last = await owner.call(routes.append, {
    params: { id: first.id },
    body: { items: [assetItem(d)] },
  });
  expect(order(last)).toEqual([
    [1, c.id],
    [2, b.id],
    [3, d.id],
  ]);
  expect(last.version).toBe(first.version + 3);
  expect(last.items[0]!.id).toBe(itemC!.id);
});

test('any saved order reopens as it was sent, at 1..n, each item with an id of its own', async () => {
  let playlist = await addPlaylist(owner, [b, c, d]);
  const choices = fc.array(fc.constantFrom(...playlist.items), { maxLength: 200, size: 'large' });
  await fc.assert(
    fc.asyncProperty(choices, async (items) => {
      playlist = (await save(playlist, items)).body;
      expect(order(await reopen(playlist))).toEqual(
        items.map((item, at) => [at + 1, item.item_id]),
      );
      expect(new Set(playlist.items.map(({ id }) => id)).size).toBe(items.length);
    }),
    { seed: 5, numRuns: 15 },
  );
});

test('of several saves from one version, exactly one wins', async () => {
  const playlist = await addPlaylist(owner, []);
  const answers = await Promise.all([b, c, d].map((asset) => save(playlist, [assetItem(asset)])));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(answers.find(({ status }) => status === 409)!.body.code).toBe('stale_version');
  expect(await reopen(playlist)).toMatchObject(answers.find(({ status }) => status === 200)!.body);
});

test.each([
  ['2 s', { duration_s: 2 }, 'items.0.duration_s'],
  ['3,601 s', { duration_s: 3601 }, 'items.0.duration_s'],
  [
    'dates in the wrong order',
    { start_date: '2027-03-02', end_date: '2027-03-01' },
    'items.0.end_date',
  ],
])('refuses %s, naming the field and changing nothing', async (_, fields, field) => {
  const playlist = await addPlaylist(owner, [b]);
  const { status, body } = await save(playlist, [{ ...assetItem(c), ...fields }]);
  expect([status, Object.keys(body.fields!)]).toEqual([400, [field]]);
  expect(await reopen(playlist)).toMatchObject(playlist);
});

test('holds 200 items and refuses the 201st, by a save or by adding', async () => {
  const playlist = await addPlaylist(owner, Array(200).fill(b));
  const saved = await save(playlist, [...playlist.items, assetItem(c)]);
  const added = await owner.send(routes.append, {
    params: { id: playlist.id },
    body: { items: [assetItem(c)] },
  });
  for (const { status, body } of [saved, added])
    expect([status, body.message]).toEqual([400, expect.stringContaining('200 items')]);
});

test('refuses an item of the wrong kind or of another organisation, and keeps the version', async () => {
  const playlist = await addPlaylist(owner, [b]);
  const theirs = await uploadAsset(await server.signUp(), await solidImage('red'));
  expect((await save(playlist, [assetItem(theirs)])).status).toBe(404);
  expect((await save(playlist, [{ item_type: 'layout', item_id: b.id }])).status).toBe(404);
  expect((await reopen(playlist)).version).toBe(playlist.version);
});

test('the list gives default lengths, pages counted, a cover and every screen once', async () => {
  const files = [b];
  for (const name of ['one-second.mp4', 'index-at-end.mp4', 'three-pages.pdf'])
    files.push(await uploadAsset(owner, name));
  const playlist = await addPlaylist(owner, [b, ...files], 'Crêpes');
  expect(playlist.items.map((item) => item.duration_s)).toEqual([10, 10, 3, 6, 10]);

  const { screenId, locationId } = await pairScreen(server, owner);
  await pairScreen(server, owner, { locationId, orientation: 'portrait' });
  await pairScreen(server, owner);
  await assign(owner, screenId, playlist);
  const window = { start_date: '2027-01-01', start_time: '09:00', end_time: '10:00' };
  const content = { content_type: 'playlist', content_id: playlist.id } as const;
  await owner.call(ruleRoutes.create, {
    body: { ...window, ...content, target_type: 'location', target_id: locationId },
  });

  const { items } = await owner.call(routes.list, { query: { q: 'CREPE' } });
  expect(items).toMatchObject([
    { item_count: 5, loop_s: 59, screen_count: 2, cover: files.map(({ id }) => ({ id })) },
  ]);
  expect((await reopen(playlist)).screens).toEqual({ landscape: 1, portrait: 1 });
});

test('a copy and a rename keep the items; a save without a transition keeps it', async () => {
  const created = await owner.call(routes.create, {
    body: { name: 'A', transition: 'fade', items: [assetItem(b)] },
  });
  const params = { id: created.id };
  await save(created, [assetItem(c), assetItem(b)]);
  const renamed = await owner.call(routes.rename, { params, body: { name: 'B' } });
  const copy = await owner.call(routes.duplicate, { params, body: { name: 'C' } });
  expect(renamed).toMatchObject({ name: 'B', version: 3, transition: 'fade' });
  expect(copy).toMatchObject({ name: 'C', version: 1, transition: 'fade' });
  expect(order(copy)).toEqual(order(renamed));
});

test('earlier versions can be read and restored, and only the newest are kept', async () => {
  let playlist = await addPlaylist(owner, [b, c]);
  const params = { id: playlist.id };
  playlist = (await save(playlist, [])).body;
  const first = await owner.call(routes.version, { params: { ...params, version: 1 } });
  playlist = (await save(playlist, first.items)).body;
  expect(order(playlist)).toEqual(order(first));

  while (playlist.version <= KEPT_VERSIONS) playlist = (await save(playlist, [])).body;
  const { items } = await owner.call(routes.versions, { params });
  expect(items).toHaveLength(KEPT_VERSIONS);
  expect(items.at(-2)).toMatchObject({ version: 3, item_count: 2, saved_by: owner.email });
  expect((await owner.send(routes.version, { params: { ...params, version: 1 } })).status).toBe(
    404,
  );
});

test('a draft that a deletion made stale is told so, and changes nothing', async () => {
  const doomed = await image('orange');
  const playlist = await addPlaylist(owner, [doomed, b]);
  await owner.call(assetRoutes.remove, { params: { id: doomed.id }, query: { force: 'true' } });
  const refused = await save(playlist, [assetItem(c), assetItem(doomed)]);
  expect([refused.status, refused.body.code]).toEqual([409, 'stale_version']);
  expect(order(await reopen(playlist))).toEqual([[1, b.id]]);
});
