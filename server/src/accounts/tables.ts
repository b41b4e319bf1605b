import { PLAN_STATUSES, ROLES } from '@signage/core/accounts/roles';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

export const organizations = pgTable('organizations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  plan_status: text({ enum: PLAN_STATUSES }).notNull(),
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
  /** Null once a magic link has proved the mailbox of an unconfirmed account. */
  password_hash: text(),
  confirmed_at: instant(),
  created_at: instant().notNull(),
});

export const ofUser = {
  user_id: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const members = pgTable(
  'members',
  {
    ...owned,
    ...ofUser,
    role: text({ enum: ROLES }).notNull(),
    muted_location_ids: uuid().array().notNull().default([]),
    created_at: instant().notNull(),
  },
  (t) => [unique().on(t.org_id, t.user_id), index().on(t.user_id)],
);

/** One signed-in device. Its tokens are signed, not stored. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ofUser,
    org_id: uuid().references(() => organizations.id, { onDelete: 'set null' }),
    /** Which refresh token is the current one. */
    generation: integer().notNull().default(1),
    expires_at: instant().notNull(),
  },
  (t) => [index().on(t.user_id), index().on(t.org_id)],
);

/** Links that work once. A `handover` carries a new user from the sign-up page into the app. */
export const links = pgTable(
  'links',
  {
    token_hash: text().primaryKey(),
    ...ofUser,
    kind: text({ enum: ['magic', 'reset', 'confirm', 'handover'] }).notNull(),
    expires_at: instant().notNull(),
  },
  (t) => [index().on(t.user_id)],
);
