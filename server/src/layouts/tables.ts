import type { Zone } from '@signage/core/layouts/zones';
import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { owned } from '../accounts/tables';
import { folded, instant } from '../platform/database/columns';

export const layouts = pgTable(
  'layouts',
  {
    ...owned,
    name: text().notNull(),
    folded_name: folded().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    background: text().notNull(),
    zones: jsonb().$type<Zone[]>().notNull(),
    version: integer().notNull().default(1),
    /** Rises when the layout or anything in it changes; keys its compiled programme. */
    revision: integer().notNull().default(1),
    updated_at: instant().notNull(),
  },
  (t) => [index().on(t.org_id, t.folded_name, t.id)],
);
