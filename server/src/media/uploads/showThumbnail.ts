// Stores an upload's thumbnail and tells open apps, well before its asset is ready.
import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import type { Services } from '../../platform/services';
import { announceAssets } from '../library/live';
import { loadDecoders } from '../processing/load';
import type { Picture } from '../processing/work';
import { storeDerived } from '../storedFiles';
import { assets, mediaFiles, type UploadRow } from '../tables';
import { removeIfDiscarded } from './cleanUp';
import { whilePending } from './states';

/** Enough for the headers of a camera's JPEG. */
const HEAD_BYTES = 128 * 1024;

/** Gives its hash. `only` has conditions on the upload and on its asset. */
export async function showThumbnail(
  services: Services,
  upload: UploadRow,
  { data, mime }: Picture,
  only: { upload?: SQL; asset?: SQL },
): Promise<string> {
  const file = await storeDerived(
    services.files,
    { upload_id: upload.id, role: 'thumbnail', mime },
    data,
  );
  await whilePending(services, upload, only.upload, async (tx, { org_id, asset_id }) => {
    // A replacement's thumbnail waits until screens play the replacement too.
    const first = and(eq(assets.id, asset_id), isNull(assets.playable), only.asset);
    await Promise.all([
      tx.insert(mediaFiles).values(file).onConflictDoNothing(),
      tx.update(assets).set({ thumbnail_hash: file.hash }).where(first),
    ]);
    announceAssets(services, tx, org_id, [asset_id]);
  });
  return file.hash;
}

async function showCameraPreview(
  services: Services,
  upload: UploadRow,
  head: Buffer,
): Promise<void> {
  const preview = await (await loadDecoders()).cameraPreviewIn(head);
  if (!preview) return;
  const untouched = and(isNull(assets.thumbnail_hash), ne(assets.state, 'failed'));
  await showThumbnail(services, upload, preview, { asset: untouched });
  await removeIfDiscarded(services, upload.id);
}

/** Passes on a photo's bytes from the first. The rest wait in the socket while its preview is shown. */
export async function* withCameraPreview(
  services: Services,
  upload: UploadRow,
  body: AsyncIterable<Buffer>,
): AsyncIterable<Buffer> {
  const head: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of body) {
    if (bytes < HEAD_BYTES) {
      head.push(chunk);
      bytes += chunk.length;
      // The job makes the real thumbnail, and reports whatever is wrong with the file.
      if (bytes >= HEAD_BYTES)
        await showCameraPreview(services, upload, Buffer.concat(head)).catch(() => {});
    }
    yield chunk;
  }
}
