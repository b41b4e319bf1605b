import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { screens } from '../screens/tables';

export const devices = pgTable('devices', {
  id: uuid().primaryKey().defaultRandom(),
  token_hash: text().notNull().unique(),
  screen_id: uuid()
    .unique()
    .references(() => screens.id, { onDelete: 'cascade' }),
  pair_code: text().unique(),
  code_expires_at: instant(),
  created_at: instant().notNull(),
});
