import { rawQuery, type Db } from '../src/platform/database/db';

/**
 * Where a table of counts differs from counting afresh. `source` is a query that gives one row of
 * `keys` for each thing counted.
 */
export async function miscounts(
  db: Db,
  counts: string,
  keys: string,
  source: string,
): Promise<unknown[]> {
  const { rows } = await rawQuery(
    db,
    `select ${keys}, sum(count)::int as excess from (
       select ${keys}, count from ${counts} union all select ${keys}, -1 from (${source}) fresh
     ) both_ways group by ${keys} having sum(count) <> 0`,
  );
  return rows;
}
