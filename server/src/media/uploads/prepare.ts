// One run of the processors over an upload: stores what they make, and shows the thumbnail at once.
import { eq } from 'drizzle-orm';
import type { Services } from '../../platform/services';
import { loadDecoders } from '../processing/load';
import type { Work } from '../processing/work';
import { measure, storeDerived } from '../storedFiles';
import { uploads, type AssetRow, type MediaFileRow } from '../tables';
import { earlyThumbnailOf } from './earlyThumbnail';
import type { Outcome } from './publish';
import { showThumbnail } from './showThumbnail';
import { requireRoom, type Pending } from './states';

export async function prepare(
  services: Services,
  upload: Pending & { run_id: string },
  work: Pick<Work, 'path' | 'scratch' | 'signal' | 'report'>,
): Promise<Outcome> {
  const { lookOf, processFile } = await loadDecoders();
  const { id: upload_id, bytes } = upload;
  const files: MediaFileRow[] = [];
  const shown: Pick<AssetRow, 'thumbnail_hash' | 'look'> = { thumbnail_hash: null, look: null };

  const show: Work['showThumbnail'] = async (picture) => {
    const owned = { upload: eq(uploads.run_id, upload.run_id) };
    shown.thumbnail_hash = await showThumbnail(services, upload, picture, owned);
    if (!picture.standIn) shown.look = await lookOf(picture.data);
  };

  const keep: Work['keep'] = async (source, mime) => {
    work.signal.throwIfAborted();
    await requireRoom(services, typeof source === 'string' ? 0 : source.length);
    const file = await storeDerived(services.files, { upload_id, role: 'screen', mime }, source);
    files.push(file);
    return { hash: file.hash, bytes: file.bytes, mime };
  };

  await requireRoom(services, bytes);
  const earlyThumbnail = earlyThumbnailOf(upload_id);
  const processed = await processFile(
    { ...work, earlyThumbnail, showThumbnail: show, keep },
    bytes,
  );
  const original = await measure(work.path);
  return {
    facts: { ...processed, ...shown, original_hash: original.hash },
    files: [...files, { upload_id, role: 'original', mime: processed.mime, ...original }],
  };
}
