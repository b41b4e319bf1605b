import { z } from 'zod';
import { forceQuery } from '../api/errors';
import { id, idParams, instant, name, text } from '../api/fields';
import { PAGE_SIZE, pageOf, pageQuery } from '../api/page';
import { defineRoutes } from '../api/route';
import { contentRef } from '../content/refs';
import { commandKind } from '../device/api';
import { pairCode } from './pairCode';
import type { Screen } from './screen';
import {
  assignedType,
  playing,
  rotation,
  screen,
  screenDetail,
  screenStatus,
  statusCounts,
} from './screen';

export const MAX_SELECTED_SCREENS = 10_000;
export const MAX_TAGS_PER_SCREEN = 50;

/** `q` matches every word in the screen's or its location's name. */
export const screenFilter = z.strictObject({
  q: text(100).optional(),
  status: screenStatus.optional(),
  location_id: id.optional(),
  tag_id: id.optional(),
});
export type ScreenFilter = z.infer<typeof screenFilter>;

const locationId = z.uuid('Choose a location').toLowerCase();
const tagIds = z.array(id).max(MAX_TAGS_PER_SCREEN, `Use at most ${MAX_TAGS_PER_SCREEN} tags`);

export const newScreen = z.strictObject({ pair_code: pairCode, name, location_id: locationId });

export const screenChanges = z
  .strictObject({
    name,
    location_id: locationId,
    rotation,
    assigned_type: assignedType,
    assigned_id: id.nullable(),
    /** Replaces every tag. */
    tag_ids: tagIds,
    add_tag_ids: tagIds,
    remove_tag_ids: tagIds,
  })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Say what to change')
  .superRefine(({ assigned_type: type, assigned_id: contentId }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const needsId = type === 'playlist' || type === 'layout';
    if (!type && contentId !== undefined) refuse('assigned_type', 'Say what kind of content it is');
    else if (needsId && !contentId) refuse('assigned_id', `Choose a ${type}`);
    else if (!needsId && contentId) refuse('assigned_id', `Leave this out when assigning ${type}`);
  });
export type ScreenChanges = z.infer<typeof screenChanges>;

export const screenSelection = z.strictObject({
  screen_ids: z
    .array(id)
    .min(1, 'Select at least one screen')
    .max(MAX_SELECTED_SCREENS, `Select at most ${MAX_SELECTED_SCREENS} screens, or use a filter`)
    .optional(),
  /** `{}` is every screen. */
  filter: screenFilter.optional(),
});
export type ScreenSelection = z.infer<typeof screenSelection>;

const exactlyOne = (...values: unknown[]): boolean => values.filter(Boolean).length === 1;

const bulkRequest = screenSelection
  .extend({ set: screenChanges.optional(), command: commandKind.optional() })
  .refine((body) => exactlyOne(body.screen_ids, body.filter), 'Send either screen_ids or filter')
  .refine((body) => exactlyOne(body.set, body.command), 'Send either set or command');

const deliveryRequest = screenSelection
  .extend({ content: contentRef.optional(), takeover_id: id.optional(), ...pageQuery.shape })
  .refine(
    (body) => exactlyOne(body.screen_ids, body.filter, body.content, body.takeover_id),
    'Send one of screen_ids, filter, content and takeover_id',
  );
export type DeliveryRequest = z.infer<typeof deliveryRequest>;

const delivery = z.object({ total: z.int(), delivered: z.int(), pending: pageOf(screen) });
export type Delivery = z.infer<typeof delivery>;

/** Each breakdown obeys the rest of the filter, so it says what choosing that value would list. */
const screenCounts = z.object({
  total: z.int(),
  matching: z.int(),
  by_status: statusCounts,
  /** By id. Those with no screen are left out. */
  by_location: z.record(z.string(), z.int()),
  by_tag: z.record(z.string(), z.int()),
});
export type ScreenCounts = z.infer<typeof screenCounts>;

export const commandState = z.enum(['queued', 'delivered', 'done', 'failed']);
export type CommandState = z.infer<typeof commandState>;

const command = z.object({
  id,
  screen_id: id,
  kind: commandKind,
  state: commandState,
  created_at: instant,
});
export type Command = z.infer<typeof command>;

const storedHeartbeat = z.object({
  screen_id: id,
  received_at: instant,
  sent_at: z.string(),
  playing_item_id: id.nullable(),
  cache_ok: z.boolean(),
  storage_free_mb: z.int().nullable(),
  errors: z.array(z.string()),
});
export type StoredHeartbeat = z.infer<typeof storedHeartbeat>;

/** `uptime` is the share, from 0 to 1, of the time with a device that was not spent offline. */
const uptimeStrip = z.object({
  uptime: z.number().nullable(),
  /** Oldest first. `status` is the worst in the bucket; unpaired means that there is no data. */
  buckets: z.array(
    z.object({ start: instant, end: instant, status: screenStatus, uptime: z.number().nullable() }),
  ),
});
export type UptimeStrip = z.infer<typeof uptimeStrip>;

/**
 * On `/realtime`. A heartbeat that changes only the time and the item on show sends nothing.
 * `partial` means that more changed than is listed, so lists should be fetched again.
 */
export type ScreenMessage =
  | { type: 'screens'; screens: Screen[]; removed_ids: string[]; partial: boolean }
  | { type: 'commands'; screen_ids: string[] };

export const screenRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/screens',
    summary: 'Screens by location, then by name',
    access: 'member',
    query: screenFilter.extend(pageQuery.shape),
    response: pageOf(screen),
  },
  counts: {
    method: 'GET',
    path: '/screens/counts',
    summary: 'How many screens match a filter, by status, location and tag',
    access: 'member',
    query: screenFilter,
    response: screenCounts,
  },
  create: {
    method: 'POST',
    path: '/screens',
    summary: 'Pair a new screen with the code that its player shows',
    access: 'editor',
    status: 201,
    body: newScreen,
    response: screenDetail,
  },
  bulk: {
    method: 'POST',
    path: '/screens/bulk',
    summary: 'Change or command many screens at once',
    access: 'editor',
    body: bulkRequest,
    response: z.object({ count: z.int() }),
  },
  playing: {
    method: 'POST',
    path: '/screens/playing',
    summary: 'What a page of screens last reported on show. Idle and unknown screens are left out',
    access: 'member',
    body: z.strictObject({ screen_ids: z.array(id).max(PAGE_SIZE) }),
    response: z.object({ by_screen: z.record(z.string(), playing) }),
  },
  delivery: {
    method: 'POST',
    path: '/screens/delivery',
    summary: 'Which of these screens, or of those given this content, hold their newest manifest',
    access: 'member',
    body: deliveryRequest,
    response: delivery,
  },
  get: {
    method: 'GET',
    path: '/screens/:id',
    summary: 'One screen',
    access: 'member',
    params: idParams,
    response: screenDetail,
  },
  update: {
    method: 'PATCH',
    path: '/screens/:id',
    summary: 'Rename, move, rotate or tag a screen, or assign its content',
    access: 'editor',
    params: idParams,
    body: screenChanges,
    response: screenDetail,
  },
  remove: {
    method: 'DELETE',
    path: '/screens/:id',
    summary: 'Delete a screen with its history, and wipe its player',
    access: 'editor',
    params: idParams,
    query: forceQuery,
  },
  pair: {
    method: 'POST',
    path: '/screens/:id/pair',
    summary: 'Give a screen another device. The one that it had is wiped',
    access: 'editor',
    params: idParams,
    body: z.strictObject({ pair_code: pairCode }),
    response: screenDetail,
  },
  unpair: {
    method: 'POST',
    path: '/screens/:id/unpair',
    summary: 'Wipe a screen’s device, and keep the screen for the next one',
    access: 'editor',
    params: idParams,
    response: screenDetail,
  },
  sendCommand: {
    method: 'POST',
    path: '/screens/:id/commands',
    summary: 'Queue a command',
    access: 'editor',
    status: 201,
    params: idParams,
    body: z.strictObject({ kind: commandKind }),
    response: command,
  },
  commands: {
    method: 'GET',
    path: '/screens/:id/commands',
    summary: 'A screen’s commands, newest first',
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: pageOf(command),
  },
  heartbeats: {
    method: 'GET',
    path: '/screens/:id/heartbeats',
    summary: 'A screen’s latest heartbeats, newest first',
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: pageOf(storedHeartbeat),
  },
  uptime: {
    method: 'GET',
    path: '/screens/:id/uptime',
    summary: 'The last 24 hours in 48 buckets, and the last 30 days in 30',
    access: 'member',
    params: idParams,
    response: z.object({ day: uptimeStrip, month: uptimeStrip }),
  },
});
