import type { Screen } from '@signage/core/screens/screen';
import { boolean, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { ofScreen, screens } from '../screens/tables';

/** A registered player and what it last reported. Unpairing deletes the row. */
export const devices = pgTable('devices', {
  id: uuid().primaryKey().defaultRandom(),
  token_hash: text().notNull().unique(),
  screen_id: uuid()
    .unique()
    .references(() => screens.id, { onDelete: 'cascade' }),
  pair_code: text().unique(),
  code_expires_at: instant(),
  resolution: text().notNull(),
  orientation: text({ enum: ['landscape', 'portrait'] }).notNull(),
  player_version: text().notNull(),
  /** The server process that holds its socket. */
  node_id: uuid(),
  // Each heartbeat rewrites the columns below. None is indexed, so the row is updated in its page.
  last_heartbeat_at: instant(),
  heartbeat_count: integer().notNull().default(0),
  current_item_id: uuid(),
  playing_content_id: uuid(),
  playing_source_id: uuid(),
  cache_ok: boolean(),
  storage_free_mb: integer(),
  download: jsonb().$type<Screen['download']>(),
  /** The newest manifest version that it holds. */
  applied_version: integer(),
  /** When it began to report an older one while downloading nothing. */
  behind_since: instant(),
  /** A heartbeat with this signature would change nothing that anyone must be told. */
  routine: text(),
});

/** A ring of each screen's latest heartbeats, so the table never grows with time. */
export const heartbeats = pgTable(
  'heartbeats',
  {
    ...ofScreen,
    slot: integer().notNull(),
    /** Counts the device's heartbeats, to order those of one millisecond. */
    serial: integer().notNull(),
    received_at: instant().notNull(),
    /** As the player wrote it. A wrong clock may name a year that a timestamp cannot hold. */
    sent_at: text().notNull(),
    playing_item_id: uuid(),
    cache_ok: boolean().notNull(),
    storage_free_mb: integer(),
    errors: text().array().notNull(),
  },
  (t) => [primaryKey({ columns: [t.screen_id, t.slot] })],
);

/** The running server processes. */
export const nodes = pgTable('nodes', {
  id: uuid().primaryKey(),
  /** By the database's clock, the only one that all of them share. */
  seen_at: instant().notNull(),
  /** After an outage of the whole service, no screen is marked offline before this. */
  grace_until: instant().notNull(),
});
