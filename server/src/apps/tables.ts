import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { owned } from '../accounts/tables';
import { folded } from '../platform/database/columns';

export const appInstances = pgTable(
  'app_instances',
  {
    ...owned,
    app_key: text().notNull(),
    name: text().notNull(),
    folded_name: folded().notNull(),
    config: jsonb().$type<Record<string, unknown>>().notNull(),
  },
  (t) => [index().on(t.org_id, t.folded_name, t.id)],
);
