// Keyset paging: a page costs the same however deep it is, and no insert repeats or hides a row.
import { id, instant } from '@signage/core/api/fields';
import { PAGE_SIZE, type Page } from '@signage/core/api/page';
import { and, getTableName, sql, type Column, type SQL, type Table } from 'drizzle-orm';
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

/** A condition that most rows may meet or very few, such as a search. Both forms mean the same. */
export type Sparse = {
  /** Cheap to ask of one row. */
  test: SQL;
  /** Finds all such rows through an index. */
  lookup: SQL;
};

export type Window = {
  /** These three are for `.where(and(…, after)).orderBy(...order).limit(limit)`. */
  after: SQL | undefined;
  order: SQL[];
  limit: number;
  /** The page's rows under the table's own name, to join to. Follow the joins with `orderBy`. */
  rowsOf(table: Table, where: SQL | undefined, sparse?: Sparse): SQL;
  orderBy: SQL;
  /** The limit, as a clause. */
  first: SQL;
};

const LIMIT = PAGE_SIZE + 1;
// Not parameters, since a prepared statement is planned without their values.
const FULL = sql.raw(String(LIMIT));
const NEARBY = sql.raw(String(8 * PAGE_SIZE));

/**
 * Reading in order is quickest for a common word and an index for a rare one, and the planner
 * cannot tell which it has. So this tries the nearby rows, and the index if they fill no page.
 */
function pageRows(table: Table, where: SQL | undefined, orderBy: SQL, sparse?: Sparse): SQL {
  const all = sql`select * from ${table} where (${where ?? sql`true`})`;
  if (!sparse) return sql`(${all} ${orderBy} limit ${FULL}) ${table}`;
  return sql`(
    with near as (
      select * from (${all} ${orderBy} limit ${NEARBY}) ${table}
      where ${sparse.test} ${orderBy} limit ${FULL})
    select * from near where (select count(*) from near) = ${FULL}
    union all (
      select * from (${all} and ${sparse.lookup} offset 0) ${table}
      where (select count(*) from near) < ${FULL} ${orderBy} limit ${FULL})
  ) ${table}`;
}

const nameOf = ({ table, name }: Column): string => `"${getTableName(table)}"."${name}"`;

export async function paginate<Row extends Record<string, unknown>>(
  { cursor, by, descending, keyOf }: Paging<NoInfer<Row>>,
  query: (window: Window) => PromiseLike<Row[]>,
): Promise<Page<Row>> {
  const after = cursor
    ? sql`${by} ${sql.raw(descending ? '<' : '>')} ${decode(cursor, by)}`
    : undefined;
  const order = by.map((column) => sql.raw(`${nameOf(column)} ${descending ? 'desc' : 'asc'}`));
  const orderBy = sql`order by ${sql.join(order, sql`, `)}`;
  const rows = await query({
    after,
    order,
    limit: LIMIT,
    orderBy,
    first: sql`limit ${FULL}`,
    rowsOf: (table, where, sparse) => pageRows(table, and(where, after), orderBy, sparse),
  });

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
