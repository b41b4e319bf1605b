// Counts and searches are answered from tables that triggers keep. Each must agree with the assets.
import { fold } from '@signage/core/api/search';
import { assetRoutes, folderRoutes } from '@signage/core/media/api';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';
import { organizations } from '../../accounts/tables';
import { assetCounts, assets, assetSearch } from '../tables';

const server = await useServer();
const { db, clock } = server;

const NAMES = ['Menú', 'Zq 5%', '今日のメニュー', 'Меню 🍕', 'a_b menu'];
const KINDS = ['image', 'video', 'document'] as const;
const STATES = ['ready', 'failed'] as const;
const WORDS = [
  'jpg',
  'menu 1',
  'z',
  'zq 5%',
  '7',
  '今日',
  'ニメ',
  'メニュー',
  'меню',
  '🍕',
  '_',
  'zebra',
];

async function library() {
  const owner = await server.signUp();
  const org_id = owner.orgId;
  const places: (string | null)[] = [null];
  for (const name of ['One', 'Two'])
    places.push((await owner.call(folderRoutes.create, { body: { name } })).id);
  const named = (name: string) => ({ name, folded_name: fold(name) });
  // More than a search reads in order before it turns to the index.
  await db.insert(assets).values(
    Array.from({ length: 600 }, (_, n) => ({
      ...named(`${NAMES[n % 11] ?? 'Photo'} ${n}.jpg`),
      org_id,
      folder_id: places[n % 3],
      kind: KINDS[n % 7] ?? 'image',
      state: STATES[n % 13] ?? 'ready',
      mime: 'image/jpeg',
      bytes: (n * 37) % 601,
      created_at: clock.iso(-n),
    })),
  );
  return { owner, org_id, places, named };
}

test('after any changes, every view lists and counts exactly what it matches', async () => {
  await library();
  const { owner, org_id, places, named } = await library();
  const maybe = <T>(values: readonly T[]) => fc.constantFrom(undefined, ...values);
  const change = fc.oneof(
    fc.record({ folder_id: fc.constantFrom(...places) }),
    fc.record({ kind: fc.constantFrom(...KINDS), state: fc.constantFrom(...STATES) }),
    fc.constantFrom(...NAMES).map(named),
    fc.constant(null),
  );
  const view = fc.record({
    folder_id: maybe([undefined, 'root', places[1]!]),
    q: maybe(WORDS),
    state: maybe([undefined, ...STATES]),
    kind: maybe([undefined, ...KINDS]),
    sort: fc.constantFrom('newest', 'oldest', 'name', 'largest'),
  });

  const property = fc.asyncProperty(fc.nat(49), change, view, async (slice, set, query) => {
    const some = sql`org_id = ${org_id} and bytes % 50 = ${slice}`;
    await (set ? db.update(assets).set(set).where(some) : db.delete(assets).where(some));

    const { kind, sort, ...filter } = query;
    const order = {
      newest: 'created_at desc, id desc',
      oldest: 'created_at, id',
      name: 'folded_name, id',
      largest: 'bytes desc',
    }[sort];
    const all = await db
      .select()
      .from(assets)
      .where(eq(assets.org_id, org_id))
      .orderBy(sql.raw(order));
    const matching = all.filter(
      (row) =>
        fold(filter.q ?? '')
          .split(' ')
          .every((word) => row.folded_name.includes(word)) &&
        row.state === (filter.state ?? row.state) &&
        (!filter.folder_id || filter.folder_id === (row.folder_id ?? 'root')),
    );
    const ofKind = (wanted?: string) => matching.filter((row) => row.kind === (wanted ?? row.kind));

    const first = await owner.call(assetRoutes.list, { query });
    const cursor = first.next_cursor;
    const second = cursor
      ? (await owner.call(assetRoutes.list, { query: { ...query, cursor } })).items
      : [];
    expect([...first.items, ...second].map(({ id }) => id)).toEqual(
      ofKind(kind)
        .slice(0, 100)
        .map(({ id }) => id),
    );

    const counts = Object.fromEntries(KINDS.map((each) => [each, ofKind(each).length]));
    expect(await owner.call(assetRoutes.counts, { query: filter })).toEqual({
      ...counts,
      total: matching.length,
    });
    const limited = await owner.call(assetRoutes.counts, {
      query: { ...filter, search_limit: 40 },
    });
    expect(limited.total).toBe(filter.q ? Math.min(40, matching.length) : matching.length);
    const folder = await owner.call(folderRoutes.get, { params: { id: places[1]! } });
    expect(folder.asset_count).toBe(all.filter((row) => row.folder_id === folder.id).length);
  });
  await fc.assert(property, { seed: 4, numRuns: 100, endOnFailure: true });
}, 120_000);

test('no count or copy of a name outlives its organisation', async () => {
  const { org_id } = await library();
  await db.delete(organizations).where(eq(organizations.id, org_id));
  for (const table of [assetCounts, assetSearch])
    expect(await db.$count(table, eq(table.org_id, org_id))).toBe(0);
});
