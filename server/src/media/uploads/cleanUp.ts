// Deletes the files of uploads that the database records as discarded, and never any other.
import { eq, isNull, type SQL } from 'drizzle-orm';
import { areFilesHeld } from '../../backup/hold';
import type { Db } from '../../platform/database/db';
import { defineJob } from '../../platform/jobs/jobs';
import type { Services } from '../../platform/services';
import { folderOf } from '../storedFiles';
import { uploads } from '../tables';

export const cleanUpJob = defineJob('media-clean-up', { concurrency: 1 });

export function requestCleanUp({ jobs }: Services, tx: Db): Promise<void> {
  return jobs.enqueue(tx, cleanUpJob, {});
}

/** Parts uploads from their asset. From then on their files are not served, and soon go. */
export async function discardUploads(
  services: Services,
  tx: Db,
  where: SQL | undefined,
): Promise<void> {
  const gone = await tx.update(uploads).set({ asset_id: null }).where(where).returning();
  if (gone.length > 0) await requestCleanUp(services, tx);
}

export async function cleanUp({ db, files }: Services, signal?: AbortSignal): Promise<void> {
  for (;;) {
    const batch = await db
      .select({ id: uploads.id })
      .from(uploads)
      .where(isNull(uploads.asset_id))
      .limit(100);
    // After a backup, the sweep comes back for them.
    if (batch.length === 0 || (await areFilesHeld(db))) return;
    for (const { id } of batch) {
      signal?.throwIfAborted();
      // The record goes last, so that a crash between the two loses nothing.
      await files.removeAll(folderOf(id));
      await db.delete(uploads).where(eq(uploads.id, id));
    }
  }
}

/** For whoever has just written to an upload's folder, perhaps after the clean-up had passed. */
export async function removeIfDiscarded({ db, files }: Services, uploadId: string): Promise<void> {
  const [upload] = await db.select().from(uploads).where(eq(uploads.id, uploadId));
  if (upload && (upload.asset_id || (await areFilesHeld(db)))) return;
  await files.removeAll(folderOf(uploadId));
}
