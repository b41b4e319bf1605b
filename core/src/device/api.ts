// The players' protocol. The player imports only types from here, to stay small.
import { z } from 'zod';
import { id, idParams, instant, orientation, text } from '../api/fields';
import { defineRoutes } from '../api/route';
import type { AppData, Programme } from '../content/programme';
import { programmeType } from '../content/refs';
import type { Manifest } from './manifest';

const count = z.int().min(0);
const hash = z.string().regex(/^[0-9a-f]{64}$/, 'This is not a SHA-256 hash');

export const commandKind = z.enum(['restart', 'refresh', 'identify']);
export type CommandKind = z.infer<typeof commandKind>;

const deviceCommand = z.object({ id, kind: commandKind });
export type DeviceCommand = z.infer<typeof deviceCommand>;

const deviceDetails = z.strictObject({
  resolution: text(20),
  orientation,
  player_version: text(40),
});

export const download = z.strictObject({ done_bytes: count, total_bytes: count });

export const heartbeat = z.strictObject({
  screen_id: id,
  /** By the player's clock, which is often wrong. */
  sent_at: z.iso.datetime({ offset: true }),
  /** The slot on show. */
  playing_item_id: id.nullable(),
  cache_ok: z.boolean(),
  storage_free_mb: z.number().min(0).max(2e9).nullable(),
  errors: z.array(text(500)).max(20),
  /** The newest manifest that is wholly downloaded and in use. */
  manifest_version: z.int32().min(0).optional(),
  /** The programme on show, and the asset, app or layout in its slot. */
  playing_content_id: id.nullable().optional(),
  playing_source_id: id.nullable().optional(),
  download: download.nullable().optional(),
  ...deviceDetails.partial().shape,
});
export type Heartbeat = z.infer<typeof heartbeat>;

/** What the server sends on `/device/socket`. A `ping` comes every `SOCKET_PING_MS`. */
export type DeviceMessage =
  | { type: 'ready' }
  | { type: 'ping' }
  | { type: 'manifest' }
  | { type: 'command'; command: DeviceCommand };

export const deviceRoutes = defineRoutes({
  register: {
    method: 'POST',
    path: '/device/register',
    summary: 'Register a player and get its pairing code',
    access: 'public',
    status: 201,
    body: deviceDetails,
    response: z.object({ device_token: z.string(), pair_code: z.string(), expires_at: instant }),
  },
  manifest: {
    method: 'GET',
    path: '/device/manifest',
    summary: 'What this player should play. Answers 304 to a matching If-None-Match',
    access: 'device',
    response: z.custom<Manifest>(),
  },
  programme: {
    method: 'GET',
    path: '/device/content/:type/:id/:hash',
    summary: 'A programme that the manifest names. Answers 404 once its hash has changed',
    access: 'device',
    params: z.strictObject({ type: programmeType, id, hash }),
    response: z.custom<Programme>(),
  },
  file: {
    method: 'GET',
    path: '/device/files/:hash',
    summary: 'The bytes of a file. Answers Range requests',
    access: 'device',
    params: z.strictObject({ hash }),
  },
  appData: {
    method: 'GET',
    path: '/device/apps/:id/data',
    summary: 'The latest data of an app instance',
    access: 'device',
    params: idParams,
    response: z.custom<AppData>(),
  },
  deleted: {
    method: 'POST',
    path: '/device/deleted',
    summary: 'Which of these assets, apps, layouts and playlists no longer exist',
    access: 'device',
    body: z.strictObject({ ids: z.array(id).max(10_000) }),
    response: z.object({ ids: z.array(id) }),
  },
  heartbeat: {
    method: 'POST',
    path: '/heartbeats',
    summary: 'Report a player’s state and collect its commands',
    access: 'device',
    body: heartbeat,
    response: z.object({
      server_time: instant,
      manifest_version: z.int(),
      commands: z.array(deviceCommand),
    }),
  },
  finishCommand: {
    method: 'POST',
    path: '/device/commands/:id',
    summary: 'Report how a command ended',
    access: 'device',
    params: idParams,
    body: z.strictObject({ state: z.enum(['done', 'failed']) }),
  },
});
