// Makes a processed upload the file that its asset plays.
import { and, eq, ne } from 'drizzle-orm';
import { contentChanged } from '../../content/changes';
import type { Tx } from '../../platform/database/db';
import { only } from '../../platform/errors';
import type { Services } from '../../platform/services';
import { announceAssets } from '../library/live';
import type { ProcessedFile } from '../processing/processFile';
import { assets, mediaFiles, uploads, type AssetRow, type MediaFileRow } from '../tables';
import { discardUploads } from './cleanUp';
import type { Pending } from './states';

export type Outcome = {
  facts: ProcessedFile & Pick<AssetRow, 'look' | 'thumbnail_hash'> & { original_hash: string };
  files: MediaFileRow[];
};

export async function publish(
  services: Services,
  tx: Tx,
  { id, org_id, asset_id, bytes }: Pending,
  { facts, files }: Outcome,
): Promise<void> {
  const { replaces } = only(
    await tx.select({ replaces: assets.upload_id }).from(assets).where(eq(assets.id, asset_id)),
  );
  const same = and(eq(assets.org_id, org_id), eq(assets.original_hash, facts.original_hash));
  // A replacement is never called a duplicate: deleting it for the other would lose its uses.
  const [twin] = replaces
    ? []
    : await tx.select({ id: assets.id }).from(assets).where(same).orderBy(assets.created_at);

  await tx.insert(mediaFiles).values(files).onConflictDoNothing();
  await tx.update(uploads).set({ state: 'ready', run_id: null }).where(eq(uploads.id, id));
  await tx
    .update(assets)
    .set({ ...facts, bytes, state: 'ready', upload_id: id, duplicate_of_id: twin?.id ?? null })
    .where(eq(assets.id, asset_id));

  const changed = [asset_id];
  if (replaces) {
    await discardUploads(services, tx, eq(uploads.id, replaces));
    const formerTwins = await tx
      .update(assets)
      .set({ duplicate_of_id: null })
      .where(
        and(eq(assets.duplicate_of_id, asset_id), ne(assets.original_hash, facts.original_hash)),
      )
      .returning({ id: assets.id });
    changed.push(...formerTwins.map((row) => row.id));
  }
  await contentChanged(services, tx, org_id, [{ type: 'asset', id: asset_id }]);
  announceAssets(services, tx, org_id, changed);
}
