// Fails the uploads that have gone quiet, and in the end frees their bytes.
import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import type { Services } from '../../platform/services';
import { uploads } from '../tables';
import { cleanUp } from './cleanUp';
import type { Change, Pending } from './states';
import { INTERRUPTED, beginUpload, carryOn, fail, isPending, whilePending } from './states';

const IDLE_MS = 2 * 60_000;
const KEPT_MS = 7 * 86_400_000;
/** Longer than a job's retries take. A run that is alive renews `active_at`. */
const STUCK_MS = 15 * 60_000;

const ABANDONED = 'This upload was not finished within 7 days. Upload the file again.';

export async function sweepUploads(services: Services): Promise<void> {
  const { db, clock, files } = services;

  const quiet = (state: Pending['state'], ms: number): SQL | undefined =>
    and(eq(uploads.state, state), lt(uploads.active_at, clock.iso(-ms)));

  async function each(due: SQL | undefined, change: Change): Promise<void> {
    for (const upload of await db.select().from(uploads).where(and(isPending, due))) {
      await whilePending(services, upload, due, change);
    }
  }

  await each(quiet('uploading', IDLE_MS), (tx, upload) => fail(services, tx, upload, INTERRUPTED));
  // Its job was lost, as in a restore, or gave up while the database could not be reached.
  await each(quiet('processing', STUCK_MS), (tx, upload) => carryOn(services, tx, upload));
  await each(and(quiet('failed', KEPT_MS), gt(uploads.received_bytes, 0)), (tx, upload) =>
    beginUpload(services, tx, upload, { failure_reason: ABANDONED, retryable: true }),
  );

  // Deleting an organisation discards its uploads without asking for a clean-up.
  await cleanUp(services);
  await files.scratch.sweep();
}
