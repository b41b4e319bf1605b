// One file in the upload queue.
import type { Crumb } from '@signage/core/media/asset';
import type { AssetKind, FileFacts } from '@signage/core/media/rules';

/** What a picker or a drop gives. Only a browser has the `blob`. */
export type PickedFile = FileFacts & { uri: string; blob?: Blob };

export type UploadState =
  | 'waiting'
  | 'sending'
  | 'processing'
  /** The connection kept breaking. It carries on by itself when the network returns. */
  | 'cut'
  /** The server could not take it just now, and a retry may help. */
  | 'failed'
  /** Only another file can help. */
  | 'refused'
  /** The system cleared the app's copy of the file. */
  | 'lost'
  /** It is ready, but the library already held the same bytes. */
  | 'duplicate';

export type Upload = FileFacts & {
  id: string;
  account: string;
  /** Undefined for a type that is not accepted. */
  kind?: AssetKind;
  folder_id: string | null;
  /** It takes the place of the file of `asset_id`, rather than becoming a new asset. */
  replaces: boolean;
  asset_id?: string;
  /** The tus address, once the server has been told of the file. */
  url?: string;
  state: UploadState;
  reason?: string;
  twin?: Crumb;
};

export function isUnderWay({ state }: Upload): boolean {
  return state === 'waiting' || state === 'sending' || state === 'processing';
}

export function canRetry({ state }: Upload): boolean {
  return state === 'cut' || state === 'failed';
}

/** How a platform is asked to send the rest of a file. */
export type Sending = {
  url: string;
  /** How much the server already holds. */
  offset: number;
  chunkBytes: number;
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
};
