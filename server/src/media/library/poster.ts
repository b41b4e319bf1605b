// Takes a video's thumbnail from the app, which can decode a frame where the server has no ffmpeg.
import { assetRoutes } from '@signage/core/media/api';
import { and, eq } from 'drizzle-orm';
import { lockContent } from '../../content/lock';
import { conflict, found, invalid } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { loadDecoders } from '../processing/load';
import { storeDerived } from '../storedFiles';
import { assets, mediaFiles } from '../tables';
import { removeIfDiscarded } from '../uploads/cleanUp';
import { announceAssets } from './live';
import { readAsset } from './views';

export function mountPoster({ services, mount }: Feature): void {
  const { db, files } = services;

  mount(assetRoutes.setPoster, async ({ params, body, caller: { orgId } }) => {
    const own = and(eq(assets.org_id, orgId), eq(assets.id, params.id));
    const { id, kind, upload_id } = found(await db.select().from(assets).where(own), 'Asset');
    if (kind !== 'video' || !upload_id) {
      throw conflict('not_a_ready_video', 'Only a video that is ready can be given a poster');
    }

    const { thumbnailOfFrame, lookOf } = await loadDecoders();
    const picture = await thumbnailOfFrame(Buffer.from(body.image, 'base64'));
    if (!picture) throw invalid('Send one frame as a JPEG, PNG or WebP image', 'image');
    const { data, mime } = picture;
    const look = await lookOf(data);
    const file = await storeDerived(files, { upload_id, role: 'thumbnail', mime }, data);
    await db.transaction(async (tx) => {
      await lockContent(tx, orgId);
      const unchanged = await tx
        .update(assets)
        .set({ thumbnail_hash: file.hash, look })
        .where(and(own, eq(assets.upload_id, upload_id)))
        .returning({ id: assets.id });
      if (unchanged.length > 0) await tx.insert(mediaFiles).values(file).onConflictDoNothing();
      announceAssets(services, tx, orgId, [id]);
    });
    await removeIfDiscarded(services, upload_id);
    return readAsset(services, orgId, id);
  });
}
