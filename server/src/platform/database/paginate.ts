// Keyset paging: a page costs the same however deep it is, and no insert repeats or hides a row.
import { id, instant } from '@signage/core/api/fields';
import { PAGE_SIZE, type Page } from '@signage/core/api/page';
import { asc, desc, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { invalid } from '../errors';

type Paging<Row> = {
  cursor: string | undefined;
  /** Not-null columns that together are unique, such as `[t.folded_name, t.id]`. */
  by: Column[];
  descending?: boolean;
  /** A row's values for `by`. Needed only when they are not under the columns' own names. */
  keyOf?: (row: Row) => unknown[];
};

/** For `.where(and(…, after)).orderBy(...order).limit(limit)`. */
type Window = { after: SQL | undefined; order: SQL[]; limit: number };

export async function paginate<Row extends Record<string, unknown>>(
  { cursor, by, descending, keyOf }: Paging<NoInfer<Row>>,
  query: (window: Window) => PromiseLike<Row[]>,
): Promise<Page<Row>> {
  const after = cursor
    ? sql`${by} ${sql.raw(descending ? '<' : '>')} ${decode(cursor, by)}`
    : undefined;
  const order = by.map((column) => (descending ? desc(column) : asc(column)));
  const rows = await query({ after, order, limit: PAGE_SIZE + 1 });

  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  if (!last) return { items: rows, next_cursor: null };
  const key = keyOf ? keyOf(last) : by.map((column) => last[column.name]);
  if (key.includes(undefined)) throw new Error('Select every column of `by`, or give `keyOf`');
  return {
    items: rows.slice(0, PAGE_SIZE),
    next_cursor: Buffer.from(JSON.stringify(key)).toString('base64url'),
  };
}

function decode(cursor: string, by: Column[]): unknown[] {
  try {
    const key = z
      .array(z.unknown())
      .length(by.length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return by.map((column, index) => schemaOf(column.getSQLType()).parse(key[index]));
  } catch {
    throw invalid('This page is no longer available. Refresh the list', 'cursor');
  }
}

function schemaOf(sqlType: string): z.ZodType {
  if (sqlType === 'uuid') return id;
  if (sqlType.startsWith('timestamp')) return instant;
  if (/int|serial/.test(sqlType)) return z.int();
  if (sqlType === 'boolean') return z.boolean();
  return z.string().refine((value) => !value.includes('\0'));
}
