// Assets and folders as the API shows them.
import { z } from 'zod';
import { use } from '../api/errors';
import { colour, id, instant } from '../api/fields';
import { ASSET_KINDS } from './rules';

export const assetKind = z.enum(ASSET_KINDS);
export const assetState = z.enum(['uploading', 'processing', 'ready', 'failed']);

const crumb = z.object({ id, name: z.string() });
export type Crumb = z.infer<typeof crumb>;

/** A file on its way in: an asset's first, or, while the asset is `ready`, its replacement. */
const pendingUpload = z.object({
  /** The tus address, as in `upload_url`. */
  url: z.string(),
  state: assetState.exclude(['ready']),
  bytes: z.int(),
  received_bytes: z.int(),
  /** From 0 to 1: of the bytes while uploading, then of the conversion or the pages. */
  progress: z.number(),
  failure_reason: z.string().nullable(),
  /** False once the file itself is refused, so that only another file can help. */
  retryable: z.boolean(),
});
export type PendingUpload = z.infer<typeof pendingUpload>;

/** Addresses are relative to the server's origin, and stay the same for a day (a thumbnail's, a week). */
export const asset = z.object({
  id,
  org_id: id,
  folder_id: id.nullable(),
  /** Shown beside search results. */
  folder_name: z.string().nullable(),
  kind: assetKind,
  name: z.string(),
  storage_path: z.string(),
  mime: z.string(),
  bytes: z.int(),
  /** A video's length; otherwise the default time for which it, or each page, is shown. */
  duration_s: z.int().nullable(),
  /** As shown, after any rotation. */
  width: z.int().nullable(),
  height: z.int().nullable(),
  page_count: z.int().nullable(),
  /** Stays `ready` while a replacement is on its way: see `upload`. */
  state: assetState,
  failure_reason: z.string().nullable(),
  /** Something to know about a file that is ready all the same. */
  warning: z.string().nullable(),
  /** The dominant colour, to draw while the thumbnail loads. */
  colour: colour.nullable(),
  /** Comes before the asset is ready. */
  thumbnail_url: z.string().nullable(),
  /** The server has no ffmpeg, so the thumbnail is a drawing until the app sends a frame. */
  needs_poster: z.boolean(),
  /** What screens play; of a document, its first page. */
  url: z.string().nullable(),
  original_url: z.string().nullable(),
  /** Of the original. */
  sha256: z.string().nullable(),
  /** An asset that already held the same bytes. To use that one instead, delete this one. */
  duplicate_of: crumb.extend({ folder_id: id.nullable() }).nullable(),
  upload: pendingUpload.nullable(),
  created_at: instant,
});
export type Asset = z.infer<typeof asset>;

export const assetDetail = asset.extend({
  /** Its folders, outermost first. */
  path: z.array(crumb),
  /** One image for each page of a document. */
  page_urls: z.array(z.string()),
  used_by: z.array(use),
});
export type AssetDetail = z.infer<typeof assetDetail>;

export const folder = z.object({
  id,
  org_id: id,
  parent_id: id.nullable(),
  name: z.string(),
  /** What it holds directly. */
  asset_count: z.int(),
  folder_count: z.int(),
});
export type Folder = z.infer<typeof folder>;

/** `path` is the breadcrumbs: outermost first, ending with this folder. */
export const folderDetail = folder.extend({ path: z.array(crumb) });
export type FolderDetail = z.infer<typeof folderDetail>;
