import type { MediaFile } from '@signage/core/content/programme';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { bigint, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owned } from '../accounts/tables';
import { folded, instant } from '../platform/database/columns';

export const folders = pgTable('folders', {
  ...owned,
  parent_id: uuid().references((): AnyPgColumn => folders.id),
  name: text().notNull(),
  folded_name: folded().notNull(),
});

export const assets = pgTable(
  'assets',
  {
    ...owned,
    folder_id: uuid().references(() => folders.id),
    kind: text({ enum: ['image', 'video', 'document'] }).notNull(),
    name: text().notNull(),
    folded_name: folded().notNull(),
    mime: text().notNull(),
    bytes: bigint({ mode: 'number' }).notNull(),
    duration_s: integer(),
    width: integer(),
    height: integer(),
    page_count: integer(),
    state: text({ enum: ['uploading', 'processing', 'ready', 'failed'] }).notNull(),
    /** What screens play. Null until first ready; a replacement leaves it alone until ready. */
    playable: jsonb().$type<MediaFile[]>(),
    thumbnail_hash: text(),
    created_at: instant().notNull(),
  },
  (t) => [
    index().on(t.org_id, t.folder_id, t.created_at, t.id),
    index().using('gin', t.folded_name.op('gin_trgm_ops')),
  ],
);
