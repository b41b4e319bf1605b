// Who is counted and told is checked against what the manifests hold.
import { playlistRoutes } from '@signage/core/playlists/api';
import { takeoverRoutes } from '@signage/core/schedules/api';
import { screenRoutes } from '@signage/core/screens/api';
import { tagRoutes } from '@signage/core/tags/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assign, manifestOf } from '../../../testing/content';
import { addLocation, pairScreen } from '../../../testing/players';
import { addContent, addRule, on } from '../../../testing/schedules';
import { useServer } from '../../../testing/useServer';

const server = await useServer();
const owner = await server.signUp();
const places = [await addLocation(owner), await addLocation(owner, { name: 'Station' })];
const tag = await owner.call(tagRoutes.create, { body: { name: 'Window' } });
const players = [];
for (const index of [0, 1, 2, 3]) {
  const player = await pairScreen(server, owner, { locationId: places[index % 2].id });
  const body = { tag_ids: index < 2 ? [tag.id] : [] };
  await owner.call(screenRoutes.update, { params: { id: player.screenId }, body });
  players.push(player);
}
const stranger = await pairScreen(server, await server.signUp());

const showNow = (content, where) =>
  owner.call(takeoverRoutes.create, { body: { ...content, ...where, duration_minutes: null } });
const WAYS = {
  assigned: (content) => assign(owner, players[0].screenId, { id: content.content_id }),
  screen: (content) => addRule(owner, { ...content, ...on('screen', players[3].screenId) }),
  location: (content) => addRule(owner, { ...content, ...on('location', places[0].id) }),
  tag: (content) => addRule(owner, { ...content, ...on('tag', tag.id) }),
  everywhere: (content) => addRule(owner, content),
  ended: (content) => addRule(owner, { ...content, end_date: '2020-02-01' }),
  nowOnSome: (content) =>
    showNow(content, { screen_ids: [players[0].screenId], location_ids: [places[1].id] }),
  nowOnAll: (content) => showNow(content, { all_screens: true }),
};

test('a playlist counts, and a save tells, exactly the screens whose manifest has it', async () => {
  const manifests = () => Promise.all([...players, stranger].map(manifestOf));
  const ways = fc.subarray(Object.keys(WAYS), { maxLength: 3 });
  const check = fc.asyncProperty(ways, async (chosen) => {
    const content = await addContent(owner, 'Window');
    const id = content.content_id;
    const params = { id };
    for (const way of chosen) await WAYS[way](content);
    const before = await manifests();
    const holds = before.map((manifest) => id in manifest.content);
    const size = holds.filter(Boolean).length;

    const { items } = await owner.call(playlistRoutes.list, { query: {} });
    expect(items.map((item) => item.screen_count)).toEqual([size]);
    expect((await owner.call(playlistRoutes.get, { params })).screens.landscape).toBe(size);
    await owner.call(playlistRoutes.rename, { params, body: { name: 'Renamed' } });
    const after = await manifests();
    expect(after.map(({ version }, index) => version > before[index].version)).toEqual(holds);
    await owner.call(playlistRoutes.remove, { params, query: { force: 'true' } });
  });
  const examples = Object.keys(WAYS).map((way) => [[way]]);
  await fc.assert(check, { seed: 7, numRuns: 24, examples });
});
