// The job that takes a finished upload to ready or failed. The newest run owns the upload: an
// older one that is still going can change nothing, and stops when it notices.
import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Attempt } from '../../platform/jobs/jobs';
import { isDiskFull } from '../../platform/errors';
import type { Services } from '../../platform/services';
import { announceAssets } from '../library/live';
import { Refusal } from '../processing/work';
import { originalKey } from '../storedFiles';
import { uploads } from '../tables';
import { removeIfDiscarded } from './cleanUp';
import { prepare } from './prepare';
import { publish } from './publish';
import type { Change, Pending } from './states';
import { DISK_FULL, beginUpload, fail, isPending, whilePending } from './states';

const REPORT_MS = 1000;
/** A file that has brought the server down this often is not tried again unasked. */
const MAX_CRASHES = 3;

const OUR_FAULT = 'The server could not process this file. Retry, or export it again.';
const LOST = 'Part of this upload was lost on the server. Retry to send it again.';

/** Null where the cause may pass, so that the job should be tried again. */
function failureFor(services: Services, error: unknown, isLast: boolean): Change | null {
  if (error instanceof Refusal && !error.retryable) {
    const refused = { failure_reason: error.message, retryable: false };
    return (tx, upload) => beginUpload(services, tx, upload, refused);
  }
  const reason =
    error instanceof Refusal ? error.message : isDiskFull(error) ? DISK_FULL : isLast && OUR_FAULT;
  return reason ? (tx, upload) => fail(services, tx, upload, reason) : null;
}

export async function processUpload(
  services: Services,
  id: string,
  attempt: Attempt,
): Promise<void> {
  const { db, files, clock, log } = services;
  const run_id = randomUUID();
  const [claimed] = await db
    .update(uploads)
    .set({ run_id, runs: sql`runs + 1`, progress: 0, active_at: clock.iso() })
    .where(and(eq(uploads.id, id), eq(uploads.state, 'processing'), isPending))
    .returning();
  if (!claimed) return;
  const upload = { ...(claimed as Pending), run_id };
  const owned = and(eq(uploads.id, id), eq(uploads.run_id, run_id), isPending);

  const stop = new AbortController();
  const cancel = (): void => stop.abort();
  attempt.signal.addEventListener('abort', cancel);
  let progress = 0;
  const report = (share: number): void => void (progress = Math.min(1, share || 0));
  async function renew(): Promise<void> {
    const renewal = { progress, active_at: clock.iso() };
    const [still] = await db.update(uploads).set(renewal).where(owned).returning();
    if (still) announceAssets(services, db, upload.org_id, [upload.asset_id]);
    else cancel();
  }
  const timer = setInterval(
    () => renew().catch((err: unknown) => log.warn({ err }, 'Progress was not saved')),
    REPORT_MS,
  );

  async function run(scratch: string): Promise<Change> {
    if (upload.runs > MAX_CRASHES) throw new Refusal(OUR_FAULT, true);
    const path = await files.joinPieces(originalKey(id), upload.bytes, scratch);
    if (!path) {
      return (tx) => beginUpload(services, tx, upload, { failure_reason: LOST, retryable: true });
    }
    const outcome = await prepare(services, upload, { path, scratch, signal: stop.signal, report });
    return (tx) => publish(services, tx, upload, outcome);
  }

  try {
    await whilePending(services, upload, owned, await files.scratch.within(id, run));
  } catch (err) {
    const failure = attempt.signal.aborted ? null : failureFor(services, err, attempt.isLast);
    if (!failure) {
      // This run ended in good order, so it does not count as a crash.
      const [still] = await db
        .update(uploads)
        .set({ runs: sql`runs - 1` })
        .where(owned)
        .returning();
      if (still) throw err;
    } else if (await whilePending(services, upload, owned, failure)) {
      const ours = !(err instanceof Refusal) && !isDiskFull(err);
      log[ours ? 'error' : 'info']({ err, upload: id }, 'A file could not be processed');
    }
  } finally {
    clearInterval(timer);
    attempt.signal.removeEventListener('abort', cancel);
    await removeIfDiscarded(services, id);
  }
}
