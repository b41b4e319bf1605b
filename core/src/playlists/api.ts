import { z } from 'zod';
import { forceQuery } from '../api/errors';
import { id, idParams, instant, name } from '../api/fields';
import { pageOf, pageQuery, searchQuery } from '../api/page';
import { defineRoutes } from '../api/route';
import { contentCard } from '../content/api';
import { transition } from '../content/refs';
import { MAX_ITEMS, TOO_MANY_ITEMS, itemInput, playlistItem } from './items';

/** How many versions of a playlist are kept. It is one page, so the list needs no cursor. */
export const KEPT_VERSIONS = 50;

const version = z.int32().min(1);
const items = z.array(itemInput).max(MAX_ITEMS, TOO_MANY_ITEMS);

const positions = z
  .array(z.int())
  .max(MAX_ITEMS, TOO_MANY_ITEMS)
  .refine(
    (all) => new Set(all).size === all.length && all.every((at) => at >= 1 && at <= all.length),
    'List each position once, counting from 1',
  );

const playlistInput = z.strictObject({
  name,
  transition: transition.default('cut'),
  items: items.default([]),
});

const heading = z.object({
  id,
  org_id: id,
  name: z.string(),
  version: z.int(),
  updated_at: instant,
});
export type PlaylistHeading = z.infer<typeof heading>;

export const playlist = heading.extend({ transition, items: z.array(playlistItem) });
export type Playlist = z.infer<typeof playlist>;

/** With a card for each item that still exists. */
export const playlistDetail = playlist.extend({ cards: z.array(contentCard) });
export type PlaylistDetail = z.infer<typeof playlistDetail>;

export const playlistSummary = heading.extend({
  item_count: z.int(),
  loop_s: z.int(),
  /** Screens that have it assigned, or that a current or coming rule or takeover gives it to. */
  screen_count: z.int(),
  /** The first few different items. */
  cover: z.array(contentCard),
});
export type PlaylistSummary = z.infer<typeof playlistSummary>;

export const playlistVersion = z.object({
  version: z.int(),
  name: z.string(),
  item_count: z.int(),
  saved_at: instant,
  /** An email address; null when the deletion of an item made this version. */
  saved_by: z.string().nullable(),
});
export type PlaylistVersion = z.infer<typeof playlistVersion>;

export const playlistRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/playlists',
    summary: 'List playlists by name',
    access: 'member',
    query: searchQuery,
    response: pageOf(playlistSummary),
  },
  create: {
    method: 'POST',
    path: '/playlists',
    summary: 'Create a playlist',
    access: 'editor',
    status: 201,
    body: playlistInput,
    response: playlist,
  },
  get: {
    method: 'GET',
    path: '/playlists/:id',
    summary: 'A playlist, with the shapes of the screens that play it',
    access: 'member',
    params: idParams,
    response: playlistDetail.extend({
      screens: z.object({ landscape: z.int(), portrait: z.int() }),
    }),
  },
  save: {
    method: 'PUT',
    path: '/playlists/:id',
    summary: 'Save the next version. Answers 409 stale_version unless `version` is the current one',
    access: 'editor',
    params: idParams,
    body: z.strictObject({ name, transition: transition.optional(), items, version }),
    response: playlist,
  },
  reorder: {
    method: 'PUT',
    path: '/playlists/:id/order',
    summary:
      'Save the items of `version` in a new order, as the next version: [3, 1, 2] puts the third first',
    access: 'editor',
    params: idParams,
    body: z.strictObject({ version, positions }),
    response: heading,
  },
  rename: {
    method: 'PATCH',
    path: '/playlists/:id',
    summary: 'Rename a playlist, as its next version',
    access: 'editor',
    params: idParams,
    body: z.strictObject({ name }),
    response: playlist,
  },
  append: {
    method: 'POST',
    path: '/playlists/:id/items',
    summary: 'Add items to the end of a playlist, as its next version',
    access: 'editor',
    params: idParams,
    body: z.strictObject({ items: items.min(1, 'Choose something to add') }),
    response: playlist,
  },
  duplicate: {
    method: 'POST',
    path: '/playlists/:id/duplicate',
    summary: 'Copy a playlist under a new name',
    access: 'editor',
    status: 201,
    params: idParams,
    body: z.strictObject({ name }),
    response: playlist,
  },
  remove: {
    method: 'DELETE',
    path: '/playlists/:id',
    summary: 'Delete a playlist',
    access: 'editor',
    params: idParams,
    query: forceQuery,
  },
  versions: {
    method: 'GET',
    path: '/playlists/:id/versions',
    summary: 'The kept versions of a playlist, newest first',
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: pageOf(playlistVersion),
  },
  version: {
    method: 'GET',
    path: '/playlists/:id/versions/:version',
    summary: 'An earlier version. To restore it, save its items',
    access: 'member',
    params: z.strictObject({ id, version: z.coerce.number<number>().pipe(version) }),
    response: playlistDetail,
  },
});
