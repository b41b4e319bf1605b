// Routes about content of any kind: what it looks like in a list, and how it plays.
import { z } from 'zod';
import { colour, id, text } from '../api/fields';
import { defineRoutes } from '../api/route';
import { MAX_ZONES, zone } from '../layouts/zones';
import { MAX_ITEMS, itemInput } from '../playlists/items';
import type { Preview } from './preview';
import { contentRef, itemType, transition } from './refs';

/** Enough about an asset, layout or app to draw its row. */
export const contentCard = z.object({
  type: itemType,
  id,
  name: z.string(),
  kind: z.enum(['image', 'video', 'document', 'layout', 'app']),
  /** False for a file that is still on its way, or that failed. Screens leave it out. */
  ready: z.boolean(),
  thumbnail_url: z.string().nullable(),
  app_key: z.string().nullable(),
  duration_s: z.number().nullable(),
  page_count: z.int().nullable(),
  width: z.int().nullable(),
  height: z.int().nullable(),
});
export type ContentCard = z.infer<typeof contentCard>;

const canvasSide = z.int().min(1).max(1920);

export const previewSource = z.union([
  z.strictObject({ saved: contentRef }),
  z.strictObject({
    playlist: z.strictObject({
      transition: transition.default('cut'),
      items: z.array(itemInput).max(MAX_ITEMS),
    }),
  }),
  z.strictObject({
    layout: z.strictObject({
      width: canvasSide,
      height: canvasSide,
      background: colour,
      zones: z.array(zone).max(MAX_ZONES),
    }),
  }),
]);
export type PreviewSource = z.input<typeof previewSource>;

export const contentRoutes = defineRoutes({
  cards: {
    method: 'POST',
    path: '/content/cards',
    summary: 'Describe assets, layouts and apps. Ids that do not exist are left out',
    access: 'member',
    body: z.strictObject({ ids: z.array(id).max(2 * MAX_ITEMS) }),
    response: z.object({ cards: z.array(contentCard) }),
  },
  preview: {
    method: 'POST',
    path: '/previews',
    summary: 'Compile saved content, or a draft playlist or layout, for the player’s renderer',
    access: 'member',
    body: previewSource,
    response: z.custom<Preview>(),
  },
  previewApp: {
    method: 'POST',
    path: '/previews/app',
    summary: 'Compile an app’s unsaved settings for the player’s renderer, fetching its data',
    access: 'editor',
    body: z.strictObject({ app_key: text(40), config: z.record(z.string(), z.unknown()) }),
    response: z.custom<Preview>(),
  },
});
