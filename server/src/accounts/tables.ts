import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

export const organizations = pgTable('organizations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  plan_status: text({ enum: ['trial', 'active', 'expired'] }).notNull(),
  trial_ends_at: instant().notNull(),
  created_at: instant().notNull(),
});

/** The columns of every row that an organisation owns. */
export const owned = {
  id: uuid().primaryKey().defaultRandom(),
  org_id: uuid()
    .notNull()
    .references(() => organizations.id, { onDelete: 'cascade' }),
};

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  password_hash: text(),
  confirmed_at: instant(),
  created_at: instant().notNull(),
});

export const members = pgTable(
  'members',
  {
    ...owned,
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: text({ enum: ['owner', 'editor', 'viewer'] }).notNull(),
    muted_location_ids: uuid().array().notNull().default([]),
    created_at: instant().notNull(),
  },
  (t) => [unique().on(t.org_id, t.user_id), index().on(t.user_id)],
);
