// Takes one upload through to its last byte, riding out short breaks in the connection.
import { assetRoutes } from '@signage/core/media/api';
import { UPLOAD_CHUNK_BYTES } from '@signage/core/media/rules';
import { ApiError, messageOf } from '../../services/api/ApiError';
import { call } from '../../services/api/client';
import { useConnection } from '../../services/connection';
import { keptFileUri } from './device/keptFiles';
import { sendFile } from './device/sendFile';
import { checkOutcome } from './outcome';
import { changeUpload, dropUpload, findUpload, useProgress } from './store';
import { isMissing, targetFor } from './target';
import type { Sending, Upload } from './upload';

/** The pauses between tries that get no further. After the last, the upload is marked as cut. */
const PAUSES_MS = [0, 1000, 3000];
/** A connection can die with no error at all. */
const STALL_MS = 45_000;
const REDRAW_MS = 250;
const SMALLEST_CHUNK = 512 * 1024;
const REFUSALS = ['empty_file', 'file_too_large', 'unsupported_type', 'file_refused'];

/** A lapsed token and a wrong offset both mend when the server is next asked where to carry on. */
function isBreak({ status, code }: ApiError): boolean {
  if (REFUSALS.includes(code) || status === 507) return false;
  return code === 'unreachable' || status >= 500 || [400, 401, 409, 423, 429].includes(status);
}

async function sendWatched(upload: Upload, sending: Omit<Sending, 'onProgress'>): Promise<void> {
  const watchdog = new AbortController();
  const stop = (): void => watchdog.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let shownAt = 0;
  const onProgress = (bytes: number): void => {
    clearTimeout(timer);
    if (watchdog.signal.aborted) return;
    timer = setTimeout(stop, STALL_MS);
    if (Date.now() - shownAt < REDRAW_MS) return;
    shownAt = Date.now();
    useProgress.setState({ [upload.id]: bytes / upload.bytes });
  };
  sending.signal.addEventListener('abort', stop);
  onProgress(sending.offset);
  try {
    await sendFile(upload, { ...sending, signal: watchdog.signal, onProgress });
  } finally {
    clearTimeout(timer);
    sending.signal.removeEventListener('abort', stop);
  }
}

function giveUp(id: string, error: unknown): void {
  if (isMissing(error)) return dropUpload(id);
  const known = error instanceof ApiError;
  const state =
    known && isBreak(error) ? 'cut' : known && REFUSALS.includes(error.code) ? 'refused' : 'failed';
  stopAs(id, { state, reason: messageOf(error) });
}

function stopAs(id: string, change: Partial<Upload>): void {
  changeUpload(id, change);
  const { asset_id, url } = findUpload(id) ?? {};
  // If this does not get through, the server notices the silence in two minutes.
  if (asset_id && url)
    call(assetRoutes.interrupt, { params: { id: asset_id } }).catch(() => undefined);
}

/** Never throws: how it ended is in the upload's state. */
export async function transfer(upload: Upload, signal: AbortSignal): Promise<void> {
  const { id } = upload;
  let chunkBytes = UPLOAD_CHUNK_BYTES;
  let furthest = 0;
  let tries = 0;

  while (!signal.aborted) {
    try {
      const target = await targetFor(id);
      if (!target) return signal.aborted ? undefined : dropUpload(id);
      const { asset, upload_url: url } = target;
      if (asset.upload?.state === 'uploading') {
        if (!(await keptFileUri(upload))) return stopAs(id, { state: 'lost' });
        if (signal.aborted) return;
        const offset = asset.upload.received_bytes;
        if (offset > furthest) [furthest, tries] = [offset, 0];
        await sendWatched(upload, { url, offset, chunkBytes, signal });
      }
      useProgress.setState({ [id]: 0 });
      changeUpload(id, { state: 'processing' });
      return void checkOutcome({ ...upload, asset_id: asset.id });
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof ApiError && isBreak(error))) return giveUp(id, error);
      if (!useConnection.getState().online) return changeUpload(id, { state: 'waiting' });
      // A proxy caps bodies below our chunk, as nginx does by default.
      if (error.status === 413 && chunkBytes > SMALLEST_CHUNK) chunkBytes /= 4;
      else if (tries === PAUSES_MS.length) return giveUp(id, error);
      else await new Promise((resolve) => setTimeout(resolve, PAUSES_MS[tries++]));
    }
  }
}
