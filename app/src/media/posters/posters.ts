// Thumbnails of videos that the app makes: for a file not yet sent, and for a server with no ffmpeg.
import { assetRoutes } from '@signage/core/media/api';
import type { Asset } from '@signage/core/media/asset';
import { call } from '../../services/api/client';
import { serverUrl } from '../../services/server';
import { createTurns } from '../turns';
import { grabFrame } from './grabFrame';

// A phone has only a few video decoders.
const inTurn = createTurns();
const tried = new Set<string>();

/** Undefined if this device cannot decode it. */
export function frameOf(uri: string): Promise<string | undefined> {
  return inTurn(() => grabFrame(uri)).catch(() => undefined);
}

/** If this fails, the video keeps the server's drawing, and the next editor to see it tries. */
export async function supplyPoster({ id, needs_poster, url, sha256 }: Asset): Promise<void> {
  const file = `${id}:${sha256}`;
  if (!needs_poster || !url || tried.has(file)) return;
  tried.add(file);
  const image = await frameOf(serverUrl(url));
  if (!image) return;
  await call(assetRoutes.setPoster, { params: { id }, body: { image } }).catch(() =>
    tried.delete(file),
  );
}
