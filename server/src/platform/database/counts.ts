// Tables of counts, which triggers keep equal to a `group by` over another table. Declare one with
// these columns and its keys, then call `keep_counts` (see `migrations/`) in a migration.
import { sql, type Column, type SQL } from 'drizzle-orm';
import { integer, uuid } from 'drizzle-orm/pg-core';

/** Index `key_hash`, by which the triggers find a key's rows. */
export const countColumns = {
  // No foreign key: the rows go by themselves, with the last row that they count.
  org_id: uuid().notNull(),
  key_hash: integer().notNull(),
  count: integer().notNull(),
};

/** In a key, the nil id stands for any. */
export const ANY = sql.raw(`'00000000-0000-0000-0000-000000000000'::uuid`);

/** Writers never wait for each other, so a key may have several rows, some of them negative. */
export function total({ count }: { count: Column }): SQL<number> {
  return sql`coalesce(sum(${count}), 0)::int`;
}
