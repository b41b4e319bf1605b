import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { owned } from '../accounts/tables';
import { countColumns } from '../platform/database/counts';

/** Which playlists and layouts hold which items, so that a change can be followed upwards. */
export const contentUses = pgTable(
  'content_uses',
  {
    org_id: owned.org_id,
    holder_type: text({ enum: ['playlist', 'layout'] }).notNull(),
    holder_id: uuid().notNull(),
    item_type: text({ enum: ['asset', 'app', 'layout', 'playlist'] }).notNull(),
    item_id: uuid().notNull(),
  },
  (t) => [primaryKey({ columns: [t.holder_id, t.item_id] }), index().on(t.item_id)],
);

/** How many screens have each playlist or layout assigned. Null counts those that have neither. */
export const assignmentCounts = pgTable(
  'assignment_counts',
  { ...countColumns, assigned_id: uuid() },
  (t) => [index().on(t.key_hash), index().on(t.org_id, t.assigned_id)],
);
