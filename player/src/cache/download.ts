// Fetches what is missing of one file, stores it piece by piece and checks it.
import type { MediaFile } from '@signage/core/content/programme';
import { type Client, NOT_OUR_SERVER } from '../sync/client';
import type { Files } from './files';

/** The most that a cut connection loses. */
const PIECE_BYTES = 2 ** 20;

export const isStorageFull = (error: unknown): boolean =>
  error instanceof DOMException && error.name === 'QuotaExceededError';

async function store(
  files: Files,
  file: MediaFile,
  response: Response,
  alive: () => void,
): Promise<void> {
  if (response.headers.get('content-type') !== file.mime || !response.body) {
    throw new Error(NOT_OUR_SERVER);
  }
  // A proxy that ignores Range sends the file from its start.
  if (response.status !== 206) await files.remove(file.hash);
  const reader = response.body.getReader();
  let chunks: Uint8Array<ArrayBuffer>[] = [];
  let held = 0;
  while (files.storedBytes(file) < file.bytes) {
    const size = Math.min(PIECE_BYTES, file.bytes - files.storedBytes(file));
    while (held < size) {
      const { value } = await reader.read();
      if (!value) throw new Error('the connection was cut');
      alive();
      chunks.push(value);
      held += value.length;
    }
    // Pieces always start at the same offsets, so two tabs that fetch one file do no harm.
    held -= size;
    const last = chunks.pop() ?? new Uint8Array();
    await files.append(file, new Blob([...chunks, last.subarray(0, last.length - held)]));
    chunks = [last.subarray(last.length - held)];
  }
}

export async function download(
  client: Client,
  files: Files,
  file: MediaFile,
  signal: AbortSignal,
): Promise<void> {
  const { hash, bytes } = file;
  const from = files.storedBytes(file);
  try {
    if (from < bytes) {
      await client.request(
        'file',
        { params: { hash } },
        (response, alive) => store(files, file, response, alive),
        { signal, headers: { range: `bytes=${from}-` } },
      );
    }
  } catch (error) {
    // Left in place, its pieces would keep everything else from being saved.
    if (isStorageFull(error)) await files.remove(hash);
    throw error;
  }
  if (!(await files.check(file, signal))) throw new Error('it arrived damaged');
}
