import { assetRoutes } from '@signage/core/media/api';
import { KEPT_VERSIONS, playlistRoutes as routes } from '@signage/core/playlists/api';
import { count, eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addPlaylist, assetItem, assign, programmeOn } from '../../../testing/content';
import { solidImage, uploadAsset } from '../../../testing/media';
import { pairScreen } from '../../../testing/players';
import { useServer } from '../../../testing/useServer';
import { playlistVersions } from '../tables';

const server = await useServer();
const owner = await server.signUp();
const image = async (colour: string) => uploadAsset(owner, await solidImage(colour));
const [a, b, c] = [await image('azure'), await image('blue'), await image('cyan')];

const reopen = ({ id }) => owner.call(routes.get, { params: { id } });
const reorder = ({ id, version }, positions) =>
  owner.send(routes.reorder, { params: { id }, body: { version, positions } });
const assetsOf = ({ items }) => items.map((item) => item.item_id);

test('a new order is the next version, and reaches the screens that play it', async () => {
  const playlist = await addPlaylist(owner, [a, b, c]);
  const player = await pairScreen(server, owner);
  await assign(owner, player.screenId, playlist);
  await programmeOn(player, playlist.id);

  expect((await reorder(playlist, [3, 1, 2])).body).toMatchObject({ name: 'Window', version: 2 });
  const { slots } = await programmeOn(player, playlist.id);
  expect(slots.map((slot) => slot.content.id)).toEqual([c.id, a.id, b.id]);
  const { items } = await owner.call(routes.list);
  expect(items).toMatchObject([{ cover: [c, a, b].map(({ id }) => ({ id })) }]);
});

test('after any run of new orders and saves, every kept version opens as it was', async () => {
  const keys = fc.array(fc.nat(), { minLength: 6, maxLength: 6 });
  const step = fc.oneof({ arbitrary: keys, weight: 30 }, { arbitrary: fc.nat(6), weight: 1 });
  const steps = fc.array(step, { minLength: KEPT_VERSIONS + 10, maxLength: 3 * KEPT_VERSIONS });
  await fc.assert(
    fc.asyncProperty(steps, async (run) => {
      const { id, name, items: first } = await addPlaylist(owner, [a, b, c, a]);
      const history = [first];
      for (const next of run) {
        const version = history.length;
        if (typeof next === 'number') {
          const items = Array.from({ length: next }, (_, at) => ({
            ...assetItem(b),
            duration_s: 3 + at,
          }));
          const body = { name, version, items };
          history.push((await owner.call(routes.save, { params: { id }, body })).items);
        } else {
          const items = history
            .at(-1)
            .toSorted((x, y) => next[x.position - 1] - next[y.position - 1]);
          const positions = items.map((item) => item.position);
          expect((await reorder({ id, version }, positions)).status).toBe(200);
          history.push(items.map((item, at) => ({ ...item, position: at + 1 })));
        }
      }

      const { items: listed } = await owner.call(routes.versions, { params: { id } });
      expect(listed).toHaveLength(KEPT_VERSIONS);
      for (const { version, item_count } of listed) {
        const { items } = await owner.call(routes.version, { params: { id, version } });
        expect(items).toEqual(history[version - 1]);
        expect(item_count).toBe(items.length);
      }
      const [stored] = await server.db
        .select({ rows: count() })
        .from(playlistVersions)
        .where(eq(playlistVersions.playlist_id, id));
      expect(stored.rows).toBeLessThanOrEqual(KEPT_VERSIONS + 1);
    }),
    { seed: 5, numRuns: 6, examples: [[Array(2 * KEPT_VERSIONS).fill([1, 2, 3, 0])]] },
  );
});

test('a rename, a copy, an addition and a deletion all keep a new order', async () => {
  const doomed = await image('orange');
  const playlist = await addPlaylist(owner, [a, doomed, b]);
  const params = { id: playlist.id };
  const reverse = async () => {
    const current = await reopen(playlist);
    await reorder(current, current.items.map((item) => item.position).reverse());
  };
  await reverse();
  const copy = await owner.call(routes.duplicate, { params, body: { name: 'Copy' } });
  const renamed = await owner.call(routes.rename, { params, body: { name: 'Renamed' } });
  for (const each of [copy, renamed]) expect(assetsOf(each)).toEqual([b.id, doomed.id, a.id]);

  await reverse();
  await owner.call(routes.append, { params, body: { items: [assetItem(c)] } });
  await reverse();
  await owner.call(assetRoutes.remove, { params: { id: doomed.id }, query: { force: 'true' } });
  expect(assetsOf(await reopen(playlist))).toEqual([c.id, b.id, a.id]);
});

test.each([
  ['a position twice', [1, 1, 2], 'once'],
  ['positions from 0', [2, 1, 0], 'from 1'],
  ['too few', [2, 1], 'items: 3'],
  ['none', [], 'items: 3'],
  ['too many', [4, 3, 2, 1], 'items: 3'],
])('refuses %s, and changes nothing', async (_, positions, words) => {
  const playlist = await addPlaylist(owner, [a, b, c]);
  const { status, body } = await reorder(playlist, positions);
  expect([status, body.fields]).toEqual([400, { positions: expect.stringContaining(words) }]);
  expect(await reopen(playlist)).toMatchObject(playlist);
});

test('of a new order and a save from one version, exactly one wins', async () => {
  const playlist = await addPlaylist(owner, [a, b]);
  const { id, name, version } = playlist;
  const [ordered, saved] = await Promise.all([
    reorder(playlist, [2, 1]),
    owner.send(routes.save, { params: { id }, body: { name, version, items: [assetItem(c)] } }),
  ]);
  expect([ordered.status, saved.status].sort()).toEqual([200, 409]);
  expect(assetsOf(await reopen(playlist))).toEqual(saved.status === 200 ? [c.id] : [b.id, a.id]);
  expect((await reorder(playlist, [2, 1])).body.code).toBe('stale_version');
});
