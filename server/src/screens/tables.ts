import type { CommandKind } from '@signage/core/device/api';
import type { Rotation } from '@signage/core/device/manifest';
import type { CommandState } from '@signage/core/screens/api';
import type { AssignedType, RecentError, ScreenStatus } from '@signage/core/screens/screen';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { owned } from '../accounts/tables';
import { locations } from '../locations/tables';
import { SHORT_PENDING_LIST, folded, instant } from '../platform/database/columns';
import { countColumns } from '../platform/database/counts';

// What each heartbeat rewrites is in `devices`, so that these rows stay compact and quick to scan.
// Its pages are kept half empty, so that a new version of every row fits beside the old. Raising
// manifest versions or assigning content then writes to no index, as long as none covers those.
export const screens = pgTable(
  'screens',
  {
    ...owned,
    location_id: uuid()
      .notNull()
      .references(() => locations.id),
    /** A copy of the location's folded name, so that one index orders and searches the list. */
    folded_location: folded().notNull(),
    name: text().notNull(),
    folded_name: folded().notNull(),
    tag_ids: uuid().array().notNull().default([]),
    status: text().$type<ScreenStatus>().notNull(),
    status_since: instant().notNull(),
    attention_reason: text(),
    recent_errors: jsonb().$type<RecentError[]>().notNull().default([]),
    orientation: text({ enum: ['landscape', 'portrait'] }).notNull(),
    rotation: integer().$type<Rotation>().notNull().default(0),
    assigned_type: text().$type<AssignedType>().notNull().default('none'),
    assigned_id: uuid(),
    manifest_version: integer().notNull().default(1),
    created_at: instant().notNull(),
  },
  (t) => [
    index('screens_in_order').on(t.org_id, t.folded_location, t.location_id, t.folded_name, t.id),
    index('screens_failing_in_order')
      .on(t.org_id, t.status, t.folded_location, t.location_id, t.folded_name, t.id)
      .where(sql`status <> 'online'`),
    index('screens_failing_since')
      .on(t.org_id, t.status, t.status_since, t.id)
      .where(sql`status <> 'online'`),
    index().on(t.location_id, t.status, t.status_since),
  ],
);

/** A screen is counted under its own location and tags, and under the nil id, which is "any". */
export const screenCounts = pgTable(
  'screen_counts',
  {
    ...countColumns,
    location_id: uuid().notNull(),
    tag_id: uuid().notNull(),
    status: text().$type<ScreenStatus>().notNull(),
  },
  (t) => [
    index().on(t.key_hash),
    index().on(t.org_id, t.location_id, t.tag_id),
    index().on(t.org_id, t.tag_id, t.status),
  ],
);

/** The column of every row that belongs to a screen. */
export const ofScreen = {
  screen_id: uuid()
    .notNull()
    .references(() => screens.id, { onDelete: 'cascade' }),
};

/** A copy that a trigger keeps. On `screens`, these indexes would slow each change of status. */
export const screenSearch = pgTable(
  'screen_search',
  {
    ...ofScreen,
    org_id: uuid().notNull(),
    /** The folded names of the screen and its location. */
    words: folded().notNull(),
    tag_ids: uuid().array().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.screen_id] }),
    index().on(t.org_id),
    index().using('gin', t.words.op('gin_trgm_ops')).with(SHORT_PENDING_LIST),
    index().using('gin', t.tag_ids).with(SHORT_PENDING_LIST),
  ],
);

export const commands = pgTable(
  'commands',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ofScreen,
    sequence: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    kind: text().$type<CommandKind>().notNull(),
    state: text().$type<CommandState>().notNull(),
    created_at: instant().notNull(),
  },
  (t) => [
    index().on(t.screen_id, t.sequence),
    index('commands_queued')
      .on(t.screen_id)
      .where(sql`state = 'queued'`),
  ],
);
