// Queries that are begun together, and statements that are built once.
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';
import { rawQuery, statement } from '../database/db';
import { rateLimits } from '../tables';

const server = await useServer({ features: [] });
const add = statement((db) =>
  db.insert(rateLimits).values({ key: sql.placeholder('key'), count: 1, resets_at: sql`now()` }),
);
const find = statement((db) =>
  db
    .select({ key: rateLimits.key })
    .from(rateLimits)
    .where(eq(rateLimits.key, sql.placeholder('key'))),
);

test('a statement runs on the handle that it is given', async () => {
  const undone = server.db.transaction(async (tx) => {
    await add(tx, { key: 'undone' });
    expect(await find(tx, { key: 'undone' })).toEqual([{ key: 'undone' }]);
    tx.rollback();
  });
  const kept = add(server.db, { key: 'kept' });
  await expect(undone).rejects.toThrow('Rollback');
  await kept;
  const found = ['undone', 'kept'].map((key) => find(server.db, { key }));
  expect(await Promise.all(found)).toEqual([[], [{ key: 'kept' }]]);
});

test('code that outlives a failed transaction writes nothing', async () => {
  const { promise: ended, resolve: end } = withResolver();
  let late;
  const failed = server.db.transaction((tx) => {
    late = ended.then(() => add(tx, { key: 'late' }));
    return Promise.all([add(tx, { key: 'early' }), rawQuery(tx, 'select 1 / 0'), late]);
  });
  await expect(failed).rejects.toThrow('division by zero');
  end();
  await expect(late).rejects.toThrow();
  for (const key of ['early', 'late']) expect(await find(server.db, { key })).toEqual([]);
});

test('a transaction that swallows an error does not pass for committed', async () => {
  const swallowed = server.db.transaction(async (tx) => {
    await rawQuery(tx, 'select 1 / 0').catch(() => {});
  });
  await expect(swallowed).rejects.toThrow();
});

function withResolver() {
  let resolve;
  return { promise: new Promise((done) => (resolve = done)), resolve };
}

test('of queries that share a round trip, one that fails harms no other', async () => {
  const results = await Promise.allSettled([
    add(server.db, { key: 'before' }),
    rawQuery(server.db, 'select 1 / $1::int', [0]),
    add(server.db, { key: 'after' }),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  for (const key of ['before', 'after']) expect(await find(server.db, { key })).toEqual([{ key }]);
});
