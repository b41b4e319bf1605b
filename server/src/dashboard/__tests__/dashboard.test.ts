import { fold } from '@signage/core/api/search';
import { dashboardRoutes } from '@signage/core/dashboard/api';
import { screenRoutes } from '@signage/core/screens/api';
import { describe, expect, it } from 'vitest';
import { fleetOf, MINUTE } from '../../../testing/fleet';
import { addLocation } from '../../../testing/players';
import { useServer } from '../../../testing/useServer';
import { screens } from '../../screens/tables';

const server = await useServer();

it('Acceptance 1: a new organisation has zero counts and no problems', async () => {
  expect(await (await server.signUp()).call(dashboardRoutes.get)).toEqual({
    counts: { online: 0, offline: 0, attention: 0, unpaired: 0 },
    problems: { items: [], next_cursor: null },
  });
});

it('puts the worst first, and a location that is wholly down on one row', async () => {
  const fleet = await fleetOf(server);
  const dark = await addLocation(fleet.owner, { name: 'Airport' });
  for (const name of ['Gate 1', 'Gate 2']) await fleet.online({ name, locationId: dark.id });
  const till = await fleet.online();
  for (const name of ['Door', 'Menu']) await fleet.online({ name, locationId: till.locationId });
  await fleet.pair({ name: 'New', locationId: dark.id });
  await fleet.pass(6 * MINUTE);
  await till.beat({ cache_ok: false });

  const get = (query = {}) => fleet.owner.call(dashboardRoutes.get, { query });
  const { counts, problems } = await get();
  expect(counts).toEqual({ online: 0, offline: 4, attention: 1, unpaired: 1 });
  expect(problems.items.map(({ name }) => name)).toEqual([
    'Airport',
    'Menu',
    'Door',
    'Till',
    'New',
  ]);
  expect(problems.items[0]).toMatchObject({ kind: 'location', id: dark.id, screen_count: 2 });

  const there = await get({ location_id: dark.id });
  expect(there.counts).toMatchObject({ offline: 2, attention: 0 });
  expect(there.problems.items.map(({ name }) => name)).toEqual(['Gate 2', 'Gate 1', 'New']);
});

describe('with 1,000 screens', async () => {
  const owner = await server.signUp({ plan: 'active' });
  const sites = [
    await addLocation(owner, { name: 'north' }),
    await addLocation(owner, { name: 'south' }),
  ];
  await server.db.insert(screens).values(
    Array.from({ length: 1000 }, (_, index) => ({
      org_id: owner.orgId,
      location_id: sites[index % 2].id,
      folded_location: sites[index % 2].name,
      name: `Écran ${index + 1}`,
      folded_name: `ecran ${index + 1}`,
      status: index % 8 === 0 ? 'attention' : 'online',
      attention_reason: index % 8 === 0 ? 'Low storage' : null,
      orientation: 'landscape',
      status_since: server.clock.iso(-(index % 3) * MINUTE),
      created_at: server.clock.iso(),
    })),
  );

  async function everyId(page, between = async () => {}) {
    const ids = [];
    for (let cursor; cursor !== null; await between()) {
      const { items, next_cursor } = await page(cursor);
      ids.push(...items.map(({ id }) => id));
      cursor = next_cursor;
    }
    return [ids.length, new Set(ids).size];
  }

  it('S7: counts say 1,000, and search finds the 900th', async () => {
    expect((await owner.call(dashboardRoutes.get)).counts).toMatchObject({
      online: 875,
      attention: 125,
    });
    const search = async (q) => (await owner.call(screenRoutes.list, { query: { q } })).items;
    expect(await search('ECRAN 900')).toMatchObject([{ name: 'Écran 900' }]);
    expect(await search('900 south')).toHaveLength(1);
    expect(await search('%')).toEqual([]);
  });

  // Matches that are everywhere, far apart, all at the end, or too short for the index.
  it.each(['ecran', '77', 'south', 'sou 1', 'th 9', '100', 'o', 'nowhere'])(
    'pages through what “%s” finds, in order',
    async (q) => {
      const listed = async (query) => {
        const rows = [];
        for (let cursor; cursor !== null;) {
          const page = await owner.call(screenRoutes.list, { query: { ...query, cursor } });
          rows.push(...page.items);
          cursor = page.next_cursor;
        }
        return rows.map(({ name, location_name }) => fold(`${name} ${location_name}`));
      };
      const expected = (await listed({})).filter((text) =>
        q.split(' ').every((word) => text.includes(word)),
      );
      expect(await listed({ q })).toEqual(expected);
    },
  );

  it('counts what choosing each filter would list', async () => {
    const query = { status: 'online', location_id: sites[0].id };
    expect(await owner.call(screenRoutes.counts, { query })).toMatchObject({
      total: 1000,
      matching: 375,
      by_status: { online: 375, attention: 125 },
      by_location: { [sites[0].id]: 375, [sites[1].id]: 500 },
    });
  });

  it('pages through every problem once', async () => {
    const page = async (cursor) =>
      (await owner.call(dashboardRoutes.get, { query: { cursor } })).problems;
    expect(await everyId(page)).toEqual([125, 125]);
  });

  it('tells an open app to refetch after a change to all, in one small message', async () => {
    const app = await owner.connect();
    await owner.call(screenRoutes.bulk, { body: { filter: {}, set: { rotation: 180 } } });
    expect(await app.next('screens')).toMatchObject({ partial: true, screens: { length: 100 } });
  });

  it('pages through every screen once while statuses change', async () => {
    let turn = 0;
    const flip = () => server.db.update(screens).set({ status: turn++ % 2 ? 'online' : 'offline' });
    const page = (cursor) => owner.call(screenRoutes.list, { query: { cursor } });
    expect(await everyId(page, flip)).toEqual([1000, 1000]);
  });
});
