// Playlists for tests, and what a player would make of them.
import type { Programme } from '@signage/core/content/programme';
import type { ProgrammeType } from '@signage/core/content/refs';
import { deviceRoutes } from '@signage/core/device/api';
import type { PairedManifest } from '@signage/core/device/manifest';
import { playlistRoutes } from '@signage/core/playlists/api';
import { screenRoutes } from '@signage/core/screens/api';
import type { Client } from './client';

export const assetItem = ({ id }: { id: string }) => ({ item_type: 'asset', item_id: id }) as const;

export function addPlaylist(editor: Client, assets: { id: string }[], name = 'Window') {
  return editor.call(playlistRoutes.create, { body: { name, items: assets.map(assetItem) } });
}

export function assign(
  editor: Client,
  screenId: string,
  { id }: { id: string },
  type: ProgrammeType = 'playlist',
) {
  const body = { assigned_type: type, assigned_id: id };
  return editor.call(screenRoutes.update, { params: { id: screenId }, body });
}

export async function manifestOf(player: Client): Promise<PairedManifest> {
  return (await player.call(deviceRoutes.manifest)) as PairedManifest;
}

export async function programmeOn(player: Client, contentId: string): Promise<Programme> {
  const { type, id, hash } = (await manifestOf(player)).content[contentId]!;
  return player.call(deviceRoutes.programme, { params: { type, id, hash } });
}
