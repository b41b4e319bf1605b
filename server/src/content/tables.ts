import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { owned } from '../accounts/tables';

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
