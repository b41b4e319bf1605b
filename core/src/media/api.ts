// The media library: assets, their uploads, and folders.
import { z } from 'zod';
import { forceQuery } from '../api/errors';
import { id, idParams, name, text } from '../api/fields';
import { pageOf, searchQuery } from '../api/page';
import { defineRoutes } from '../api/route';
import type { Asset } from './asset';
import { asset, assetDetail, assetKind, assetState, folder, folderDetail } from './asset';
import { MAX_SELECTION } from './rules';

/** On `/realtime`. Uploading and converting send their progress every second or two. */
export type MediaMessage = { type: 'assets'; assets: Asset[]; deleted_ids: string[] };

export const assetName = text(255).min(1, 'Enter a name');

/** A folder's id, or `root` for what is in no folder. Left out, every folder counts. */
const place = z.union([id, z.literal('root')], 'Use a folder’s id or "root"').optional();

export const assetSort = z.enum(['newest', 'oldest', 'name', 'largest']);
export type AssetSort = z.infer<typeof assetSort>;

/** `q` matches names that hold all of its words, ignoring case and accents. */
const assetFilter = z.strictObject({
  folder_id: place,
  q: searchQuery.shape.q,
  state: assetState.optional(),
});
export type AssetFilter = z.infer<typeof assetFilter>;

const countsQuery = assetFilter.extend({
  /** Stops counting a search's matches at this many, which is quick for a word that most names hold. */
  search_limit: z.coerce.number<number>().int().min(1).max(100_000).optional(),
});
export type AssetCountsQuery = z.infer<typeof countsQuery>;

const counts = z.object({ image: z.int(), video: z.int(), document: z.int(), total: z.int() });
export type AssetCounts = z.infer<typeof counts>;

const newFile = z.strictObject({
  name: assetName,
  mime: text(255),
  bytes: z.int('Give the size in bytes').min(0, 'Give the size in bytes'),
});

const uploadTarget = z.object({ asset, upload_url: z.string() });
export type UploadTarget = z.infer<typeof uploadTarget>;

const selection = z.array(id).max(MAX_SELECTION, `Select at most ${MAX_SELECTION} at a time`);
const counted = z.object({ count: z.int() });

export const assetRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/assets',
    summary: 'List or search assets',
    access: 'member',
    query: searchQuery.extend({
      ...assetFilter.shape,
      kind: assetKind.optional(),
      sort: assetSort.default('newest'),
    }),
    response: pageOf(asset),
  },
  counts: {
    method: 'GET',
    path: '/assets/counts',
    summary: 'How many assets of each type match',
    access: 'member',
    query: countsQuery,
    response: counts,
  },
  create: {
    method: 'POST',
    path: '/assets',
    summary: 'Check a file’s type and size, and get the tus 1.0 address to send it to',
    access: 'editor',
    status: 201,
    body: newFile.extend({ folder_id: id.nullable().optional() }),
    response: uploadTarget,
  },
  get: {
    method: 'GET',
    path: '/assets/:id',
    summary: 'An asset with its pages and everywhere it is used',
    access: 'member',
    params: idParams,
    response: assetDetail,
  },
  update: {
    method: 'PATCH',
    path: '/assets/:id',
    summary: 'Rename or move an asset, or keep a duplicate by clearing `duplicate_of`',
    access: 'editor',
    params: idParams,
    body: z
      .strictObject({ name: assetName, folder_id: id.nullable(), duplicate_of: z.null() })
      .partial(),
    response: asset,
  },
  remove: {
    method: 'DELETE',
    path: '/assets/:id',
    summary: 'Delete an asset, or cancel its first upload',
    access: 'editor',
    params: idParams,
    query: forceQuery,
  },
  moveMany: {
    method: 'POST',
    path: '/assets/move',
    summary: 'Move assets to a folder. Those already deleted are skipped',
    access: 'editor',
    body: z.strictObject({ asset_ids: selection, folder_id: id.nullable() }),
    response: counted,
  },
  removeMany: {
    method: 'POST',
    path: '/assets/delete',
    summary: 'Delete assets. If any is in use, answers 409 with every use and deletes none',
    access: 'editor',
    query: forceQuery,
    body: z.strictObject({ asset_ids: selection }),
    response: counted,
  },
  replace: {
    method: 'POST',
    path: '/assets/:id/replacement',
    summary: 'Upload another file in an asset’s place. The old one plays until the new is ready',
    access: 'editor',
    status: 201,
    params: idParams,
    body: newFile,
    response: uploadTarget,
  },
  cancelReplacement: {
    method: 'DELETE',
    path: '/assets/:id/replacement',
    summary: 'Give up a replacement, or dismiss one that failed',
    access: 'editor',
    params: idParams,
    response: asset,
  },
  setPoster: {
    method: 'PUT',
    path: '/assets/:id/poster',
    summary: 'Give a video its thumbnail: a frame as a JPEG, PNG or WebP of up to 500 KB',
    access: 'editor',
    params: idParams,
    body: z.strictObject({
      image: z.base64('Send the image in base64').max(700_000, 'Send a frame of up to 500 KB'),
    }),
    response: asset,
  },
  interrupt: {
    method: 'POST',
    path: '/assets/:id/interrupt',
    summary: 'Mark a cut upload as failed. The bytes received are kept',
    access: 'editor',
    params: idParams,
    response: asset,
  },
  retry: {
    method: 'POST',
    path: '/assets/:id/retry',
    summary: 'Resume a failed upload, or process it again if every byte has arrived',
    access: 'editor',
    params: idParams,
    response: uploadTarget,
  },
});

export const folderRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/folders',
    summary: 'List or search folders, by name',
    access: 'member',
    query: searchQuery.extend({ parent_id: place }),
    response: pageOf(folder),
  },
  create: {
    method: 'POST',
    path: '/folders',
    summary: 'Create a folder',
    access: 'editor',
    status: 201,
    body: z.strictObject({ name, parent_id: id.nullable().optional() }),
    response: folderDetail,
  },
  get: {
    method: 'GET',
    path: '/folders/:id',
    summary: 'A folder with its breadcrumbs',
    access: 'member',
    params: idParams,
    response: folderDetail,
  },
  update: {
    method: 'PATCH',
    path: '/folders/:id',
    summary: 'Rename or move a folder',
    access: 'editor',
    params: idParams,
    body: z.strictObject({ name, parent_id: id.nullable() }).partial(),
    response: folderDetail,
  },
  remove: {
    method: 'DELETE',
    path: '/folders/:id',
    summary: 'Delete a folder. What it holds moves up to its parent',
    access: 'editor',
    params: idParams,
  },
});
