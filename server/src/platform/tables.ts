import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './database/columns';

/** One row, made at first start. */
export const installation = pgTable('installation', {
  row: integer().primaryKey().default(1),
  id: text().notNull(),
  signing_key: text().notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resets_at: instant().notNull(),
});
