import type { MediaFile } from '@signage/core/content/programme';
import { ASSET_KINDS } from '@signage/core/media/rules';
import { sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { owned } from '../accounts/tables';
import { SHORT_PENDING_LIST, folded, instant } from '../platform/database/columns';
import { countColumns } from '../platform/database/counts';

const STATES = ['uploading', 'processing', 'ready', 'failed'] as const;

/** `colour` is `#rrggbb`. `subject` is what draws the eye, from 0 to 1 across and down. */
export type Look = { colour: string; subject: { x: number; y: number }; transparent: boolean };

export const folders = pgTable(
  'folders',
  {
    ...owned,
    parent_id: uuid().references((): AnyPgColumn => folders.id),
    name: text().notNull(),
    folded_name: folded().notNull(),
  },
  (t) => [index().on(t.org_id, t.folded_name, t.id), index().on(t.parent_id)],
);

/** Its folder or, at the top, its organisation. An index cannot be read in order under a null. */
export const placeOfAsset = sql`coalesce(folder_id, org_id)`;

/** Every run of one or two characters in its name, which are too short for trigrams. */
export const shortWordsOfAsset = sql`short_words(folded_name)`;

export const assets = pgTable(
  'assets',
  {
    ...owned,
    folder_id: uuid().references(() => folders.id),
    kind: text({ enum: ASSET_KINDS }).notNull(),
    name: text().notNull(),
    folded_name: folded().notNull(),
    mime: text().notNull(),
    bytes: bigint({ mode: 'number' }).notNull(),
    duration_s: integer(),
    width: integer(),
    height: integer(),
    page_count: integer(),
    state: text({ enum: STATES }).notNull(),
    /** What screens play. Null until first ready; a replacement leaves it alone until ready. */
    playable: jsonb().$type<MediaFile[]>(),
    thumbnail_hash: text(),
    original_hash: text(),
    /** The upload whose files it plays. */
    upload_id: uuid(),
    /** Null for a video with no poster. */
    look: jsonb().$type<Look>(),
    warning: text(),
    duplicate_of_id: uuid().references((): AnyPgColumn => assets.id, { onDelete: 'set null' }),
    created_at: instant().notNull(),
  },
  (t) => [
    // One for each order of each view of the grid, so that a page reads only its own rows.
    ...[t.created_at, t.folded_name, t.bytes].flatMap((order) => [
      index().on(t.org_id, order, t.id),
      index().on(t.org_id, t.kind, order, t.id),
      index(`assets_in_place_by_${order.name}`).on(t.org_id, placeOfAsset, order, t.id),
      index(`assets_of_kind_in_place_by_${order.name}`).on(
        t.org_id,
        placeOfAsset,
        t.kind,
        order,
        t.id,
      ),
    ]),
    index().on(t.folder_id),
    index('assets_not_ready')
      .on(t.org_id, t.state)
      .where(sql`state <> 'ready'`),
    index().on(t.org_id, t.original_hash),
    index()
      .on(t.duplicate_of_id)
      .where(sql`duplicate_of_id is not null`),
  ],
);

/** A copy that a trigger keeps. A search may read thousands of rows, and these are a sixth the size. */
export const assetSearch = pgTable(
  'asset_search',
  {
    id: uuid()
      .primaryKey()
      .references(() => assets.id, { onDelete: 'cascade' }),
    org_id: uuid().notNull(),
    folder_id: uuid(),
    created_at: instant().notNull(),
    bytes: bigint({ mode: 'number' }).notNull(),
    kind: text().notNull(),
    state: text().notNull(),
    folded_name: folded().notNull(),
  },
  (t) => [
    index().on(t.org_id),
    index().using('gin', t.folded_name.op('gin_trgm_ops')).with(SHORT_PENDING_LIST),
    index('asset_search_short_words').using('gin', shortWordsOfAsset).with(SHORT_PENDING_LIST),
  ],
);

/** An asset is counted under its own place, and under the nil id, which is "anywhere". */
export const assetCounts = pgTable(
  'asset_counts',
  {
    ...countColumns,
    place: uuid().notNull(),
    kind: text({ enum: ASSET_KINDS }).notNull(),
    state: text({ enum: STATES }).notNull(),
  },
  (t) => [index().on(t.key_hash), index().on(t.org_id, t.place)],
);

/**
 * One file that was sent, and with it every stored file under `media/<id>/`. A row without an
 * asset is the record that those files are to be deleted, so it outlives even its organisation.
 */
export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey().defaultRandom(),
    org_id: uuid().notNull(),
    asset_id: uuid().references(() => assets.id, { onDelete: 'set null' }),
    /** As declared. The content has the last word. */
    kind: text({ enum: ASSET_KINDS }).notNull(),
    bytes: bigint({ mode: 'number' }).notNull(),
    received_bytes: bigint({ mode: 'number' }).notNull().default(0),
    state: text({ enum: STATES }).notNull(),
    /** Of processing, from 0 to 1. */
    progress: real().notNull().default(0),
    failure_reason: text(),
    retryable: boolean().notNull().default(true),
    /** The run that is processing it, and how many runs began and never ended. */
    run_id: uuid(),
    runs: integer().notNull().default(0),
    active_at: instant().notNull(),
  },
  (t) => [
    index().on(t.asset_id),
    uniqueIndex('uploads_one_pending')
      .on(t.asset_id)
      .where(sql`state <> 'ready'`),
    index()
      .on(t.state, t.active_at)
      .where(sql`state <> 'ready'`),
  ],
);

/** Finds a stored file by its hash. Screens get only the role `screen`, which has no GPS data. */
export const mediaFiles = pgTable(
  'media_files',
  {
    upload_id: uuid()
      .notNull()
      .references(() => uploads.id, { onDelete: 'cascade' }),
    role: text({ enum: ['original', 'screen', 'thumbnail'] }).notNull(),
    hash: text().notNull(),
    bytes: bigint({ mode: 'number' }).notNull(),
    mime: text().notNull(),
  },
  (t) => [primaryKey({ columns: [t.upload_id, t.role, t.hash] }), index().on(t.hash)],
);

export type AssetRow = typeof assets.$inferSelect;
export type UploadRow = typeof uploads.$inferSelect;
export type MediaFileRow = typeof mediaFiles.$inferSelect;
