import { pgTable, text, unique } from 'drizzle-orm/pg-core';
import { owned } from '../accounts/tables';
import { folded } from '../platform/database/columns';

export const tags = pgTable(
  'tags',
  { ...owned, name: text().notNull(), folded_name: folded().notNull() },
  (t) => [unique().on(t.org_id, t.folded_name)],
);
