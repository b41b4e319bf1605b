// Puts files in the upload queue, and takes them out again.
import type { Asset } from '@signage/core/media/asset';
import { checkFile } from '@signage/core/media/rules';
import { ApiError, messageOf } from '../../services/api/ApiError';
import { toast } from '../../services/feedback/toast';
import { accountKey } from '../../services/session';
import { chooseFiles } from './device/chooseFiles';
import { discardPicked, keepFile } from './device/keptFiles';
import { drawPreview } from './previews';
import { addUploads, changeUpload, dropUpload, uploadOf } from './store';
import { storeUpload } from './storedUploads';
import { makeAssetNow, withdraw } from './target';
import type { PickedFile, Upload } from './upload';

/** New assets in a folder, or another file for an asset that exists. */
export type Destination = { folder_id: string | null } | { asset_id: string };
type OnAsset = (asset: Asset) => void;

let serial = 0;

/** Ids sort in the order picked. `crypto.randomUUID` is missing on plain HTTP. */
function newId(): string {
  const random = Math.random().toString(36).slice(2, 8);
  return `${Date.now()}-${String(serial++).padStart(6, '0')}-${random}`;
}

async function admit(file: PickedFile, to: Destination, account: string): Promise<Upload> {
  const { name, mime, bytes } = file;
  const place = { folder_id: null, replaces: 'asset_id' in to, ...to };
  const known = { ...place, id: newId(), account, name, mime, bytes };
  const verdict = checkFile(file);
  if (!verdict.ok) {
    discardPicked(file);
    return { ...known, state: 'refused', reason: verdict.message };
  }
  const upload: Upload = { ...known, kind: verdict.kind, mime: verdict.mime, state: 'waiting' };
  return keepFile(upload, file).then(
    () => upload,
    (error: unknown) => ({ ...upload, state: 'refused', reason: messageOf(error) }),
  );
}

/** `onAsset` hears of each accepted file, in order, as soon as it is an asset. */
export async function queueFiles(
  files: PickedFile[],
  to: Destination,
  onAsset?: OnAsset,
): Promise<void> {
  const account = accountKey();
  if (!account || files.length === 0) return;
  const uploads = await Promise.all(files.map((file) => admit(file, to, account)));
  if (accountKey() !== account) return uploads.forEach(storeUpload);

  const earlier = 'asset_id' in to && uploadOf(to.asset_id);
  if (earlier) {
    // A wrong pick must not cost the upload that is already under way.
    if (uploads[0]?.state === 'refused') return toast.error(uploads[0].reason);
    dropUpload(earlier.id);
  }
  addUploads(uploads);
  for (const upload of uploads.filter(({ state }) => state === 'waiting')) {
    if (onAsset) makeAssetNow(upload.id, onAsset);
    void drawPreview(upload);
  }
}

/** Opens a picker, and queues what is picked. */
export function chooseUploads(to: Destination, onAsset?: OnAsset): void {
  chooseFiles('folder_id' in to, (files) => queueFiles(files, to, onAsset));
}

export function retryUpload({ id }: Upload): void {
  changeUpload(id, { state: 'waiting' });
}

/** What the server cannot be told of now stays in the library as a failed upload. */
export async function cancelUpload(upload: Upload): Promise<void> {
  dropUpload(upload.id);
  await withdraw(upload).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
  });
}
