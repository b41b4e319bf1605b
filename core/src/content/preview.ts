// The app previews content by opening the player's renderer at PREVIEW_PATH and posting to it.
import type { AppData, Programme } from './programme';

export const PREVIEW_PATH = '/player/preview.html';

/** What `POST /previews` returns. */
export type Preview = {
  programme: Programme;
  /** Signed addresses, by file hash. */
  file_urls: Record<string, string>;
  /** By app instance id. */
  app_data: Record<string, AppData>;
};

/** From the app, as JSON text. `at` starts the renderer's clock at another instant. */
export type PreviewRequest = { type: 'show'; preview: Preview; time_zone: string; at?: string };

/** From the renderer, as JSON text. */
export type PreviewEvent = { type: 'ready' } | { type: 'playing'; slot_id: string | null };
