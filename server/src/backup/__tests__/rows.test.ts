import { expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';
import { rawQuery } from '../../platform/database/db';
import { appliedMigrations, tablesAfter } from '../../platform/database/migrate';
import { dumpRows, loadRows, withoutKeysOrTriggers } from '../rows';

const { db } = await useServer({ features: [] });
const query = async (text) => (await rawQuery(db, text)).rows;

test('a backup knows of every table', async () => {
  const tables = await query(`select tablename from pg_tables where schemaname = 'public'`);
  const { migrations } = await appliedMigrations(db);
  expect(tablesAfter(migrations.length).sort(), 'Declare each table in a tables.ts').toEqual(
    tables.map(({ tablename }) => tablename).sort(),
  );
});

test('what the database maintains is neither counted twice nor left unmaintained', async () => {
  for (const statement of [
    'create table totals as select 0 as notes',
    'create table notes (body text, shout text generated always as (upper(body)) stored)',
    `create function count_note() returns trigger language plpgsql
     as 'begin update totals set notes = notes + 1; return null; end'`,
    'create trigger counted after insert on notes for each row execute function count_note()',
    `insert into notes values ('one'), ('two')`,
  ]) {
    await query(statement);
  }
  const tables = ['totals', 'notes'];
  await db.transaction(async (tx) => {
    const batches = [];
    for (const table of tables) {
      for await (const batch of dumpRows(tx, table)) batches.push([table, batch]);
    }
    await withoutKeysOrTriggers(tx, tables, async () => {
      await rawQuery(tx, 'truncate totals, notes');
      for (const [table, batch] of batches) await loadRows(tx, table, batch);
    });
  });
  await query(`insert into notes values ('three')`);
  expect(
    await query(`select notes, (select string_agg(shout, ' ') from notes) from totals`),
  ).toEqual([{ notes: 3, string_agg: 'ONE TWO THREE' }]);
});
