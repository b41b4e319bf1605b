// For the busiest lists, where Drizzle would take longer over the columns than the database does.
import { Column, is, noopDecoder, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Db } from './db';

const dialect = new PgDialect();

/** Renders SQL that has no parameters once, so that a query takes it as one piece of text. */
export function fixed<T>(fragment: SQL<T>): SQL<T> {
  const { sql: text, params } = dialect.sqlToQuery(fragment);
  if (params.length > 0) throw new Error(`A parameter cannot be fixed: ${text}`);
  return sql.raw(text) as SQL<T>;
}

/**
 * Left-joins the one row whose `key` is `value`, looking it up for each row of a page. Left to
 * itself, the planner would read the whole of a table of some thousands, and then sort the page.
 */
export function lookUp(key: Column, value: SQLWrapper): SQL {
  const { table } = key;
  return fixed(sql` left join lateral (
    select * from ${table} where ${key} = ${value} limit 1) ${table} on true `);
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
  const keys = Object.keys(fields);
  const decoders = entries.map(([, field]) => (is(field, Column) ? field : noopDecoder));
  // V8 makes a slow dictionary of an object that is given many keys one by one, but not of this.
  const blank: object = JSON.parse(
    JSON.stringify(Object.fromEntries(keys.map((key) => [key, null]))),
  );

  function toRow(values: unknown[]): SelectResultFields<Fields> {
    const row: Record<string, unknown> = { ...blank };
    for (let at = 0; at < values.length; at++) {
      const value = values[at];
      if (value !== null) row[keys[at] as string] = decoders[at]?.mapFromDriverValue(value);
    }
    return row as SelectResultFields<Fields>;
  }

  return async (db, source) => {
    const query = dialect.sqlToQuery(sql`select ${list} from ${source}`);
    const prepared = db._.session.prepareQuery(query, undefined, undefined, true, (rows) =>
      rows.map(toRow),
    );
    return (await prepared.execute()) as SelectResultFields<Fields>[];
  };
}
