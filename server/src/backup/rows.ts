// Rows travel in PostgreSQL's own text form, which every version reads back exactly.
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import pg from 'pg';
import { rawQuery, type Db } from '../platform/database/db';
import { only } from '../platform/errors';

const ROWS_PER_BATCH = 2000;

export const quoted = (table: string): string => `public.${pg.escapeIdentifier(table)}`;

/** The values of a query's `row` column, as compressed batches. */
export async function* batchesOf(tx: Db, query: string): AsyncIterable<Buffer> {
  await rawQuery(tx, `declare dump cursor for ${query}`);
  for (;;) {
    const { rows } = await rawQuery(tx, `fetch ${ROWS_PER_BATCH} from dump`);
    if (rows.length === 0) break;
    yield promisify(gzip)(JSON.stringify(rows.map(({ row }) => row)), { level: 1 });
  }
  await rawQuery(tx, 'close dump');
}

export async function unpack<T>(batch: Buffer): Promise<T[]> {
  return JSON.parse(String(await promisify(gunzip)(batch)));
}

export function dumpRows(tx: Db, table: string): AsyncIterable<Buffer> {
  return batchesOf(tx, `select row(t.*)::text from ${quoted(table)} t`);
}

export async function loadRows(tx: Db, table: string, batch: Buffer): Promise<void> {
  const name = quoted(table);
  const rows = await unpack<string>(batch);
  const stored = await rawQuery(
    tx,
    `select string_agg(quote_ident(attname), ',') as columns from pg_attribute
     where attrelid = $1::text::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
    [name],
  );
  const { columns } = only(stored.rows);
  // Cast from text, since a prepared statement would outlive a row type that migrations replace.
  await rawQuery(
    tx,
    `insert into ${name} (${columns}) overriding system value
     select ${columns} from unnest($1::text::${name}[])`,
    [rows],
  );
}

/**
 * Rows may point at ones that come later, so the keys between them are checked at the end.
 * Triggers are off meanwhile: what they maintain is in the archive, and would be counted twice.
 */
export async function withoutKeysOrTriggers(
  tx: Db,
  tables: string[],
  load: () => Promise<void>,
): Promise<void> {
  const names = tables.map(quoted);
  const { rows: keys } = await rawQuery(
    tx,
    `select conrelid::regclass::text as owner, quote_ident(conname) as name,
       pg_get_constraintdef(oid) as definition
     from pg_constraint where contype = 'f' and conrelid = any($1::text::regclass[])`,
    [names],
  );
  for (const { owner, name } of keys) {
    await rawQuery(tx, `alter table ${owner} drop constraint ${name}`);
  }
  for (const name of names) await rawQuery(tx, `alter table ${name} disable trigger user`);
  await load();
  for (const name of names) await rawQuery(tx, `alter table ${name} enable trigger user`);
  for (const { owner, name, definition } of keys) {
    await rawQuery(tx, `alter table ${owner} add constraint ${name} ${definition}`);
  }
}

const COUNTERS = `
  select sequencename::text as name, last_value::text as value
  from pg_sequences where schemaname = 'public' and last_value is not null`;

/** The counters behind numbered columns. They can be ahead of every row that is left. */
export async function dumpCounters(tx: Db): Promise<Record<string, string>> {
  const query = `select coalesce(json_object_agg(name, value), '{}') as found from (${COUNTERS}) c`;
  return only((await rawQuery(tx, query)).rows).found;
}

export async function loadCounters(tx: Db, counters: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(counters)) {
    await rawQuery(tx, 'select setval(to_regclass($1), $2)', [quoted(name), value]);
  }
}
