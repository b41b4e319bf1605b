import type { PlaylistItem } from '@signage/core/playlists/items';
import {
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { owned, users } from '../accounts/tables';
import { folded, instant } from '../platform/database/columns';

type Essentials = Pick<PlaylistItem, 'id' | 'item_type' | 'item_id' | 'duration_s'>;

/** Settings at their defaults are left out, which nearly halves what a save writes. */
export type StoredItem = Essentials &
  Partial<Pick<PlaylistItem, 'fit' | 'sound' | 'start_date' | 'end_date'>>;

export const playlists = pgTable(
  'playlists',
  {
    ...owned,
    name: text().notNull(),
    folded_name: folded().notNull(),
    transition: text({ enum: ['cut', 'fade'] }).notNull(),
    /** Names the current row of `playlist_versions`. */
    version: integer().notNull(),
    /** Rises when the playlist or anything in it changes; keys its compiled programme. */
    revision: integer().notNull().default(1),
    updated_at: instant().notNull(),
  },
  (t) => [index().on(t.org_id, t.folded_name, t.id)],
);

// Items are always read and saved together, so one row holds them: a save is one insert.
export const playlistVersions = pgTable(
  'playlist_versions',
  {
    playlist_id: uuid()
      .notNull()
      .references(() => playlists.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    name: text().notNull(),
    transition: text({ enum: ['cut', 'fade'] }).notNull(),
    /** Null when this version only reorders those of `items_version`. */
    items: json().$type<StoredItem[]>(),
    items_version: integer(),
    /** Where each of this version's items stands in `items_version`, from 1. */
    positions: smallint().array(),
    saved_by: uuid().references(() => users.id, { onDelete: 'set null' }),
    saved_at: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.playlist_id, t.version] })],
);
