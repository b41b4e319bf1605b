import { z } from 'zod';
import { forceQuery } from '../api/errors';
import { colour, id, idParams, instant, name, text } from '../api/fields';
import { pageOf, searchQuery } from '../api/page';
import { defineRoutes } from '../api/route';
import { contentCard } from '../content/api';
import { CANVASES, MAX_ZONES, canvasProblems, zone } from './zones';

export const MAX_PROMPT = 500;
export const SUGGESTION_TIMEOUT_MS = 30_000;
export const SUGGESTIONS_UNAVAILABLE = 'Suggestions unavailable, try again';

const { landscape } = CANVASES;
const version = z.int32().min(1);
const zones = z.array(zone).max(MAX_ZONES, `A layout can hold up to ${MAX_ZONES} zones`);

const design = { name, width: z.int(), height: z.int(), background: colour, zones };

export const layoutInput = z
  .strictObject({ ...design, background: colour.default('#000000'), zones: zones.default([]) })
  .superRefine((layout, context) => {
    for (const problem of canvasProblems(layout)) context.addIssue({ code: 'custom', ...problem });
  });
export type LayoutInput = z.output<typeof layoutInput>;

export const layout = z.object({
  id,
  org_id: id,
  ...design,
  version: z.int(),
  updated_at: instant,
});
export type Layout = z.infer<typeof layout>;

/** With a card for each asset and app in its zones, to draw them by. */
export const layoutDetail = layout.extend({ cards: z.array(contentCard) });
export type LayoutDetail = z.infer<typeof layoutDetail>;

export const suggestions = z.object({
  drafts: z.array(z.object(design)),
  cards: z.array(contentCard),
  /** Names of apps that the prompt asks for and that the organisation has not set up. */
  missing_apps: z.array(z.string()),
});
export type Suggestions = z.infer<typeof suggestions>;

export const suggestionInput = z
  .strictObject({
    prompt: text(MAX_PROMPT).min(1, 'Say what the layout is for'),
    width: z.int().default(landscape.width),
    height: z.int().default(landscape.height),
  })
  .superRefine((canvas, context) => {
    for (const problem of canvasProblems({ ...canvas, zones: [] }))
      context.addIssue({ code: 'custom', ...problem });
  });

export const layoutRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/layouts',
    summary: 'List layouts by name',
    access: 'member',
    query: searchQuery,
    response: pageOf(layoutDetail),
  },
  create: {
    method: 'POST',
    path: '/layouts',
    summary: 'Create a layout',
    access: 'editor',
    status: 201,
    body: layoutInput,
    response: layoutDetail,
  },
  get: {
    method: 'GET',
    path: '/layouts/:id',
    summary: 'A layout',
    access: 'member',
    params: idParams,
    response: layoutDetail,
  },
  update: {
    method: 'PATCH',
    path: '/layouts/:id',
    summary: 'Change a layout. With `version`, answers 409 stale_version unless it is current',
    access: 'editor',
    params: idParams,
    body: z.strictObject({ ...design, version }).partial(),
    response: layoutDetail,
  },
  remove: {
    method: 'DELETE',
    path: '/layouts/:id',
    summary: 'Delete a layout',
    access: 'editor',
    params: idParams,
    query: forceQuery,
  },
  suggest: {
    method: 'POST',
    path: '/layouts/suggest',
    summary: 'Three drafts from a prompt and the organisation’s media. Nothing is saved',
    access: 'editor',
    body: suggestionInput,
    response: suggestions,
  },
});
