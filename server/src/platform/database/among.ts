import type { Placeholder, SQL, SQLWrapper } from 'drizzle-orm';
import { sql } from 'drizzle-orm';

/** Like `inArray` for uuids, but with one parameter, so one prepared statement fits any length. */
export function among(column: SQLWrapper, ids: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...ids])}::uuid[])`;
}

/**
 * For a few ids on a busy path. PostgreSQL plans afresh whenever it can see how short a list is,
 * and that takes longer than the query, so a subquery hides the list from it.
 */
export function amongFew(column: SQLWrapper, ids: string[] | Placeholder): SQL {
  return sql`${column} = any((select ${sql.param(ids)}::uuid[])::uuid[])`;
}
