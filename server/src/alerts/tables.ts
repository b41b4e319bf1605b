import type { Gathering } from '@signage/core/alerts/damping';
import type { ScreenStatus } from '@signage/core/screens/screen';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { members, owned, users } from '../accounts/tables';
import { instant } from '../platform/database/columns';
import { countColumns } from '../platform/database/counts';
import { ofScreen } from '../screens/tables';

/** Every change of status. Uptime is worked out from these rows too. */
export const alerts = pgTable(
  'alerts',
  {
    ...owned,
    ...ofScreen,
    sequence: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    from_status: text().$type<ScreenStatus>().notNull(),
    to_status: text().$type<ScreenStatus>().notNull(),
    reason: text(),
    /** A good first contact follows from the user's own pairing, so it is never unread. */
    is_news: boolean().notNull().default(true),
    at: instant().notNull(),
    /** Earlier than `at` for a screen that went offline: when it was last heard from. */
    since: instant().notNull(),
  },
  (t) => [index().on(t.org_id, t.sequence), index().on(t.screen_id, t.sequence)],
);

/** Fixed by the migration that keeps `alertCounts`. */
export const ALERTS_PER_BLOCK = 256;

/** Alerts that are news, by `sequence / ALERTS_PER_BLOCK`, to count those after any one. */
export const alertCounts = pgTable(
  'alert_counts',
  { ...countColumns, block: bigint({ mode: 'number' }).notNull() },
  (t) => [index().on(t.key_hash), index().on(t.org_id, t.block)],
);

const memberId = () =>
  uuid()
    .notNull()
    .references(() => members.id, { onDelete: 'cascade' });

/** A member without a row has the defaults. */
export const alertSettings = pgTable('alert_settings', {
  member_id: memberId().primaryKey(),
  push: boolean().notNull(),
  email: boolean().notNull(),
  recoveries: boolean().notNull(),
  /** Alerts up to this sequence number are read. */
  read_through: bigint({ mode: 'number' }).notNull().default(0),
});

/** Later alerts that were read one by one. */
export const alertReads = pgTable(
  'alert_reads',
  {
    member_id: memberId(),
    alert_id: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
  },
  (t) => [primaryKey({ columns: [t.alert_id, t.member_id] }), index().on(t.member_id)],
);

/** What people are to be told about a screen. Written with the alert, so that none is lost. */
export const notices = pgTable(
  'notices',
  {
    ...ofScreen,
    status: text().$type<Gathering['status']>().notNull(),
    /** Null once it has been told. */
    due_at: instant(),
    /** Whether people believe the screen to be failing, and so should hear of its return. */
    reported: boolean().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.screen_id] }),
    index()
      .on(t.due_at)
      .where(sql`due_at is not null`),
  ],
);

export const pushTokens = pgTable(
  'push_tokens',
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    token: text().notNull(),
    platform: text().notNull(),
    registered_at: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.user_id, t.token] })],
);

export const webhooks = pgTable(
  'webhooks',
  {
    org_id: owned.org_id,
    url: text().notNull(),
    secret: text().notNull(),
    last_attempt_at: instant(),
    last_error: text(),
  },
  (t) => [primaryKey({ columns: [t.org_id] })],
);
