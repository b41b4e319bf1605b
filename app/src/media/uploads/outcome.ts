// Follows an upload from its last byte to ready or failed, by what the server says of its asset.
import { assetRoutes } from '@signage/core/media/api';
import type { Asset } from '@signage/core/media/asset';
import { call } from '../../services/api/client';
import { useConnection } from '../../services/connection';
import { refreshSoon } from '../../services/realtime/refreshSoon';
import { supplyPoster } from '../posters/posters';
import { changeUpload, dropUpload, uploadOf, useProgress } from './store';
import { isMissing } from './target';
import type { Upload } from './upload';

export function followAsset(asset: Asset): void {
  const upload = uploadOf(asset.id);
  // While bytes are still to go, the transfer finds these things out for itself.
  if (!upload?.url || upload.state === 'waiting' || upload.state === 'sending') return;
  const { id, state } = upload;
  const pending = asset.upload;

  if (!pending) {
    void supplyPoster(asset);
    const twin = !upload.replaces && asset.duplicate_of;
    if (twin) changeUpload(id, { state: 'duplicate', twin });
    else dropUpload(id, state === 'processing' ? 'ready' : undefined);
  } else if (pending.state === 'failed') {
    // Its address is not compared: a refused file's bytes are freed, and the address goes with them.
    const reason = pending.failure_reason ?? undefined;
    if (state === 'processing')
      changeUpload(id, { state: pending.retryable ? 'failed' : 'refused', reason });
  } else if (pending.url !== upload.url) {
    dropUpload(id);
  } else if (pending.state === 'processing') {
    useProgress.setState({ [id]: pending.progress });
    if (state !== 'processing') changeUpload(id, { state: 'processing' });
  }
}

export function followDeletion(assetId: string): void {
  const upload = uploadOf(assetId);
  if (upload) dropUpload(upload.id);
}

/** Asks, for when a message may have been missed. */
export async function checkOutcome({ asset_id: id }: Upload): Promise<void> {
  if (!id) return;
  await call(assetRoutes.get, { params: { id } }).then(followAsset, (error: unknown) => {
    if (isMissing(error)) followDeletion(id);
  });
  if (useConnection.getState().live !== 'live') refreshSoon('assets');
}
