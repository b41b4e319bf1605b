// One run of the processors over an upload: stores what they make, and shows the thumbnail at once.
import { and, eq, isNull } from 'drizzle-orm';
import type { Services } from '../../platform/services';
import { announceAssets } from '../library/live';
import { loadDecoders } from '../processing/load';
import type { Picture, Work } from '../processing/work';
import { measure, storeDerived } from '../storedFiles';
import { assets, mediaFiles, uploads, type AssetRow, type MediaFileRow } from '../tables';
import { earlyThumbnailOf } from './earlyThumbnail';
import type { Outcome } from './publish';
import { requireRoom, whilePending, type Pending } from './states';

export async function prepare(
  services: Services,
  upload: Pending & { run_id: string },
  work: Pick<Work, 'path' | 'scratch' | 'signal' | 'report'>,
): Promise<Outcome> {
  const { lookOf, processFile } = await loadDecoders();
  const { id: upload_id, org_id, asset_id, bytes } = upload;
  const files: MediaFileRow[] = [];
  const shown: Pick<AssetRow, 'thumbnail_hash' | 'look'> = { thumbnail_hash: null, look: null };

  async function showThumbnail({ data, mime, standIn }: Picture): Promise<void> {
    const file = await storeDerived(services.files, { upload_id, role: 'thumbnail', mime }, data);
    shown.thumbnail_hash = file.hash;
    await whilePending(services, upload, eq(uploads.run_id, upload.run_id), async (tx) => {
      await tx.insert(mediaFiles).values(file).onConflictDoNothing();
      // A replacement's thumbnail waits until screens play the replacement too.
      await tx
        .update(assets)
        .set({ thumbnail_hash: file.hash })
        .where(and(eq(assets.id, asset_id), isNull(assets.playable)));
      announceAssets(services, tx, org_id, [asset_id]);
    });
    if (!standIn) shown.look = await lookOf(data);
  }

  const keep: Work['keep'] = async (source, mime) => {
    work.signal.throwIfAborted();
    await requireRoom(services, typeof source === 'string' ? 0 : source.length);
    const file = await storeDerived(services.files, { upload_id, role: 'screen', mime }, source);
    files.push(file);
    return { hash: file.hash, bytes: file.bytes, mime };
  };

  await requireRoom(services, bytes);
  const earlyThumbnail = earlyThumbnailOf(upload_id);
  const processed = await processFile({ ...work, earlyThumbnail, showThumbnail, keep }, bytes);
  const original = await measure(work.path);
  return {
    facts: { ...processed, ...shown, original_hash: original.hash },
    files: [...files, { upload_id, role: 'original', mime: processed.mime, ...original }],
  };
}
