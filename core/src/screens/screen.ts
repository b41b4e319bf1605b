// A screen as the app sees it.
import { z } from 'zod';
import { id, instant, orientation } from '../api/fields';
import { download } from '../device/api';

export const screenStatus = z.enum(
  ['online', 'offline', 'attention', 'unpaired'],
  'Use online, offline, attention or unpaired',
);
export type ScreenStatus = z.infer<typeof screenStatus>;

export const statusCounts = z.record(screenStatus, z.int());
export type StatusCounts = z.infer<typeof statusCounts>;

/** `schedule` means rules only, idle between them. Rules apply whatever is assigned. */
export const assignedType = z.enum(['playlist', 'layout', 'schedule', 'none']);
export type AssignedType = z.infer<typeof assignedType>;

export const rotation = z.literal([0, 90, 180, 270], 'Rotate by 0, 90, 180 or 270 degrees');

export const screen = z.object({
  id,
  name: z.string(),
  location_id: id,
  location_name: z.string(),
  time_zone: z.string(),
  status: screenStatus,
  /** For an offline screen, when it was last heard from. */
  status_since: instant,
  /** Every reason, separated by "; ". Null unless the status is attention. */
  attention_reason: z.string().nullable(),
  /** What is wrong, in words, for every status but online. */
  problem: z.string().nullable(),
  /** False after unpairing, until another device is paired. */
  has_device: z.boolean(),
  /** Whether the player's socket is up. Known within seconds, and raises no alert. */
  connected: z.boolean(),
  last_heartbeat_at: instant.nullable(),
  current_item_id: id.nullable(),
  cache_ok: z.boolean().nullable(),
  storage_free_mb: z.int().nullable(),
  download: download.nullable(),
  /** Whether the player holds its newest manifest. */
  up_to_date: z.boolean(),
  resolution: z.string().nullable(),
  orientation: orientation.nullable(),
  player_version: z.string().nullable(),
  rotation,
  assigned_type: assignedType,
  assigned_id: id.nullable(),
  assigned_name: z.string().nullable(),
});
export type Screen = z.infer<typeof screen>;

/** What the last heartbeat said was on show. */
export const playing = z.object({
  /** Of the file, app or layout. */
  id,
  name: z.string(),
  kind: z.enum(['image', 'video', 'document', 'app', 'layout']),
  thumbnail_url: z.string().nullable(),
  app_key: z.string().nullable(),
  /** The playlist or layout that it is part of. */
  content_name: z.string().nullable(),
});
export type Playing = z.infer<typeof playing>;

const recentError = z.object({
  message: z.string(),
  first_at: instant,
  last_at: instant,
});
export type RecentError = z.infer<typeof recentError>;

export const screenDetail = screen.extend({
  org_id: id,
  /** A code is used up by pairing, so no screen has one. */
  pair_code: z.null(),
  tag_ids: z.array(id),
  tags: z.array(z.object({ id, name: z.string() })),
  playing: playing.nullable(),
  /** Newest first. */
  recent_errors: z.array(recentError),
});
export type ScreenDetail = z.infer<typeof screenDetail>;
