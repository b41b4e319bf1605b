// Paired screens for tests, with players that speak only when a test tells them to.
import { deviceRoutes, type Heartbeat } from '@signage/core/device/api';
import { locationRoutes, type LocationInput } from '@signage/core/locations/api';
import { screenRoutes } from '@signage/core/screens/api';
import type { Account, Client, TestServer } from './server';

const DETAILS = {
  resolution: '1920x1080',
  orientation: 'landscape',
  player_version: '1.0.0',
} as const;

/** As a `Client`, it has the device's token: `player.connect('/device/socket')`. */
export type Player = Client & { token: string; pairCode: string };
export type PairedPlayer = Player & {
  screenId: string;
  locationId: string;
  /** Sends a healthy heartbeat with the six required fields, and these laid over them. */
  beat(fields?: Partial<Heartbeat>): ReturnType<typeof sendHeartbeat>;
};

export function addLocation(editor: Account, fields: Partial<LocationInput> = {}) {
  const body = { name: 'High Street', time_zone: 'Europe/London', ...fields };
  return editor.call(locationRoutes.create, { body });
}

export async function registerPlayer(server: TestServer, details = {}): Promise<Player> {
  const body = { ...DETAILS, ...details };
  const { device_token, pair_code } = await server.call(deviceRoutes.register, { body });
  return { ...server.as(device_token), token: device_token, pairCode: pair_code };
}

export function heartbeatOf(screenId: string, fields: Partial<Heartbeat> = {}): Heartbeat {
  return {
    screen_id: screenId,
    sent_at: new Date().toISOString(),
    playing_item_id: null,
    cache_ok: true,
    storage_free_mb: 8000,
    errors: [],
    ...fields,
  };
}

export function sendHeartbeat(player: Client, screenId: string, fields?: Partial<Heartbeat>) {
  return player.call(deviceRoutes.heartbeat, { body: heartbeatOf(screenId, fields) });
}

/** Without `locationId`, the screen gets a location of its own. It is `unpaired` until it beats. */
export async function pairScreen(
  server: TestServer,
  editor: Account,
  options: { name?: string; locationId?: string; orientation?: 'landscape' | 'portrait' } = {},
): Promise<PairedPlayer> {
  const { name = 'Till', orientation = 'landscape' } = options;
  const locationId = options.locationId ?? (await addLocation(editor)).id;
  const player = await registerPlayer(server, { orientation });
  const { id: screenId } = await editor.call(screenRoutes.create, {
    body: { pair_code: player.pairCode, name, location_id: locationId },
  });
  return {
    ...player,
    screenId,
    locationId,
    beat: (fields) => sendHeartbeat(player, screenId, fields),
  };
}
