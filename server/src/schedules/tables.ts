import { sql } from 'drizzle-orm';
import { bigint, boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owned } from '../accounts/tables';
import { locations } from '../locations/tables';
import { instant } from '../platform/database/columns';
import { countColumns } from '../platform/database/counts';
import { screens } from '../screens/tables';
import { tags } from '../tags/tables';

const programme = {
  content_type: text({ enum: ['playlist', 'layout'] }).notNull(),
  content_id: uuid().notNull(),
  /** Order of creation, which settles ties even within one millisecond. */
  sequence: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
};

export const scheduleRules = pgTable(
  'schedule_rules',
  {
    ...owned,
    ...programme,
    // At most one target is set, so a rule goes with its target. None means every screen.
    screen_id: uuid().references(() => screens.id, { onDelete: 'cascade' }),
    location_id: uuid().references(() => locations.id, { onDelete: 'cascade' }),
    tag_id: uuid().references(() => tags.id, { onDelete: 'cascade' }),
    start_date: date().notNull(),
    end_date: date(),
    start_time: text().notNull(),
    end_time: text().notNull(),
    weekdays: integer().array().notNull(),
    priority: integer().notNull(),
    paused: boolean().notNull().default(false),
    created_at: instant().notNull(),
  },
  (t) => [
    index().on(t.org_id, t.sequence),
    index().on(t.screen_id),
    index().on(t.location_id),
    index().on(t.tag_id),
    index().on(t.content_id),
    index('schedule_rules_by_target').on(sql`coalesce(screen_id, location_id, tag_id, org_id)`),
    index().on(t.org_id, t.start_date),
    index().on(t.org_id, t.end_date),
  ],
);

export const ruleCounts = pgTable(
  'rule_counts',
  { ...countColumns, start_date: date().notNull(), end_date: date() },
  (t) => [index().on(t.key_hash), index().on(t.org_id)],
);

export const takeovers = pgTable(
  'takeovers',
  {
    ...owned,
    ...programme,
    all_screens: boolean().notNull(),
    screen_ids: uuid().array().notNull(),
    location_ids: uuid().array().notNull(),
    starts_at: instant().notNull(),
    ends_at: instant(),
  },
  (t) => [index().on(t.org_id)],
);
