import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owned } from '../accounts/tables';
import { folded, instant } from '../platform/database/columns';

export const appInstances = pgTable(
  'app_instances',
  {
    ...owned,
    app_key: text().notNull(),
    name: text().notNull(),
    folded_name: folded().notNull(),
    config: jsonb().$type<Record<string, unknown>>().notNull(),
    /** Rises with each change to `config`. */
    revision: integer().notNull().default(1),
  },
  (t) => [index().on(t.org_id, t.folded_name, t.id)],
);
export type AppInstanceRow = typeof appInstances.$inferSelect;

/** What an instance's source last returned. Apart from the instance, since it can be megabytes. */
export const appData = pgTable('app_data', {
  instance_id: uuid()
    .primaryKey()
    .references(() => appInstances.id, { onDelete: 'cascade' }),
  /** The instance's revision that this belongs to. */
  revision: integer().notNull(),
  /** JSON text, sent to players as it stands. */
  data: text().notNull().default('null'),
  fetched_at: instant(),
  error: text(),
  warning: text(),
  /** The first process to move this forward does the next fetch. */
  due_at: instant().notNull(),
});
