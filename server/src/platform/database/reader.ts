// For the busiest lists, where Drizzle would take longer over the columns than the database does.
import { Column, is, sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Db } from './db';

/** Renders SQL that has no parameters once, so that a query takes it as one piece of text. */
export function fixed<T>(fragment: SQL<T>): SQL<T> {
  const { sql: text, params } = new PgDialect().sqlToQuery(fragment);
  if (params.length > 0) throw new Error(`A parameter cannot be fixed: ${text}`);
  return sql.raw(text) as SQL<T>;
}

/**
 * Returns a function that selects `fields`, given what follows `from`. Unlike in Drizzle, an outer
 * join does not make a column's type nullable.
 */
export function reader<Fields extends Record<string, Column | SQL>>(
  fields: Fields,
): (db: Db, source: SQL) => Promise<SelectResultFields<Fields>[]> {
  const entries = Object.entries(fields);
  const named = entries.map(([key, field]) => sql`${field} as ${sql.identifier(key)}`);
  const list = fixed(sql.join(named, sql`, `));
  const decoded = entries.filter(
    (entry): entry is [string, Column] =>
      is(entry[1], Column) && entry[1].mapFromDriverValue !== Column.prototype.mapFromDriverValue,
  );
  return async (db, source) => {
    const { rows } = await db.execute(sql`select ${list} from ${source}`);
    for (const row of rows) {
      for (const [key, column] of decoded) {
        if (row[key] !== null) row[key] = column.mapFromDriverValue(row[key]);
      }
    }
    return rows as SelectResultFields<Fields>[];
  };
}
