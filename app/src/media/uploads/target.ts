// Tells the server of a file, or finds where an earlier try at it stopped.
import { assetRoutes, type UploadTarget } from '@signage/core/media/api';
import type { Asset } from '@signage/core/media/asset';
import { ApiError } from '../../services/api/ApiError';
import { call } from '../../services/api/client';
import { removeAtOnce } from '../organise/removeAssets';
import { createTurns } from '../turns';
import { changeUpload, findUpload } from './store';
import type { Upload } from './upload';

// So that assets are made in the order picked, and none twice.
const inTurn = createTurns();
const listeners = new Map<string, (asset: Asset) => void>();

export function isMissing(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404 && error.code !== 'unreachable';
}

function begin(upload: Upload): Promise<UploadTarget> {
  const { name, mime, bytes, folder_id, asset_id } = upload;
  const body = { name, mime, bytes };
  if (asset_id) return call(assetRoutes.replace, { params: { id: asset_id }, body });
  return call(assetRoutes.create, { body: { ...body, folder_id } }).catch((error: unknown) => {
    // Its folder was deleted while it waited.
    if (folder_id && isMissing(error)) return begin({ ...upload, folder_id: null });
    throw error;
  });
}

/** Undefined if someone has since given the asset another file, which ours must not be mixed into. */
async function resume(upload: Upload, id: string): Promise<UploadTarget | undefined> {
  const target = await call(assetRoutes.retry, { params: { id } });
  const pending = target.asset.upload;
  // After a week the server frees the bytes, and offers an empty upload in their place.
  const renewed = pending?.received_bytes === 0 && pending.bytes === upload.bytes;
  return target.upload_url === upload.url || renewed ? target : undefined;
}

/** Takes back from the server whatever a cancelled upload has put there. */
export async function withdraw({ asset_id: id, name, url, replaces }: Upload): Promise<void> {
  if (!id || !url) return;
  if (replaces) await call(assetRoutes.cancelReplacement, { params: { id } });
  else await removeAtOnce({ id, name });
}

/** Undefined once there is nothing left for this upload to do. */
export function targetFor(id: string): Promise<UploadTarget | undefined> {
  return inTurn(async () => {
    const upload = findUpload(id);
    if (!upload) return undefined;
    const { asset_id, url } = upload;
    const target = await (asset_id && url ? resume(upload, asset_id) : begin(upload));
    if (!target) return undefined;

    const known = { asset_id: target.asset.id, url: target.upload_url };
    if (!findUpload(id)) {
      if (!url) withdraw({ ...upload, ...known }).catch(() => undefined);
      return undefined;
    }
    changeUpload(id, known);
    listeners.get(id)?.(target.asset);
    listeners.delete(id);
    return target;
  });
}

/** Makes the asset now, without waiting for its turn to be sent. A failure is met again then. */
export function makeAssetNow(id: string, onAsset: (asset: Asset) => void): void {
  listeners.set(id, onAsset);
  targetFor(id).catch(() => undefined);
}
