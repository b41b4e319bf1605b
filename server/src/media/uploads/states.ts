// An upload's steps: uploading, processing, then ready or failed. A first upload takes its asset along.
import type { AssetKind } from '@signage/core/media/rules';
import { and, eq, isNotNull, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { lockContent } from '../../content/lock';
import type { Tx } from '../../platform/database/db';
import { ApiError } from '../../platform/errors';
import { defineJob, type JobType } from '../../platform/jobs/jobs';
import type { Services } from '../../platform/services';
import { announceAssets } from '../library/live';
import { assets, uploads, type UploadRow } from '../tables';
import { discardUploads } from './cleanUp';

export const INTERRUPTED = 'The upload was interrupted. Retry to send the rest.';
export const DISK_FULL =
  'The server’s disk is full. Delete some media or have space added, then retry.';

/** A queue for each kind, so that a photo never waits behind a long conversion. */
export const processJobs: Record<AssetKind, JobType<{ id: string }>> = {
  image: defineJob('process-image', { concurrency: 2 }),
  video: defineJob('process-video', { concurrency: 2 }),
  document: defineJob('process-document', { concurrency: 1 }),
};

/** An upload that an asset is still waiting for. */
export type Pending = UploadRow & { asset_id: string };
export const isPending = and(isNotNull(uploads.asset_id), ne(uploads.state, sql`'ready'`));

export type Change = (tx: Tx, upload: Pending) => Promise<unknown>;

export async function requireRoom({ files }: Services, bytes: number): Promise<void> {
  if ((await files.spareBytes()) < bytes) throw new ApiError(507, 'storage_full', DISK_FULL);
}

/** Runs `change` under the content lock, if the upload is still pending and meets `condition`. */
export function whilePending(
  { db }: Services,
  { id, org_id }: Pick<UploadRow, 'id' | 'org_id'>,
  condition: SQL | undefined,
  change: Change,
): Promise<boolean> {
  return db.transaction(async (tx) => {
    await lockContent(tx, org_id);
    const [upload] = await tx
      .select()
      .from(uploads)
      .where(and(eq(uploads.id, id), isPending, condition))
      .for('update');
    if (upload) await change(tx, upload as Pending);
    return upload !== undefined;
  });
}

async function mirrorOnAsset(
  services: Services,
  tx: Tx,
  { org_id, asset_id, state }: Pending,
): Promise<void> {
  await tx
    .update(assets)
    // A camera's preview stays until the job has a thumbnail to put in its place.
    .set({ state, thumbnail_hash: state === 'processing' ? undefined : null })
    .where(and(eq(assets.id, asset_id), isNull(assets.playable)));
  announceAssets(services, tx, org_id, [asset_id]);
}

async function moveTo(
  services: Services,
  tx: Tx,
  upload: Pending,
  step: Pick<UploadRow, 'state' | 'failure_reason' | 'received_bytes'>,
): Promise<void> {
  await tx
    .update(uploads)
    .set({ ...step, progress: 0, run_id: null, runs: 0, active_at: services.clock.iso() })
    .where(eq(uploads.id, upload.id));
  await mirrorOnAsset(services, tx, { ...upload, ...step });
}

/** Waits for the rest of the bytes, or with all of them starts the processing. */
export async function carryOn(services: Services, tx: Tx, upload: Pending): Promise<void> {
  const { id, kind, bytes, received_bytes } = upload;
  const state = received_bytes === bytes ? 'processing' : 'uploading';
  await moveTo(services, tx, upload, { state, failure_reason: null, received_bytes });
  if (state === 'processing') await services.jobs.enqueue(tx, processJobs[kind], { id });
}

/** Keeps the bytes, so that a retry can carry on from them. */
export function fail(services: Services, tx: Tx, upload: Pending, reason: string): Promise<void> {
  const { received_bytes } = upload;
  return moveTo(services, tx, upload, { state: 'failed', failure_reason: reason, received_bytes });
}

type NewUpload = Pick<Pending, 'org_id' | 'asset_id' | 'kind' | 'bytes'>;
type Failure = Pick<UploadRow, 'failure_reason' | 'retryable'>;

export async function addUpload(
  { clock }: Services,
  tx: Tx,
  { org_id, asset_id, kind, bytes }: NewUpload,
  failure?: Failure,
): Promise<Pending> {
  const state = failure ? 'failed' : 'uploading';
  const [upload] = await tx
    .insert(uploads)
    .values({ org_id, asset_id, kind, bytes, state, ...failure, active_at: clock.iso() })
    .returning();
  return upload as Pending;
}

/** Gives an asset a new, empty upload, discarding any that it was waiting for. */
export async function beginUpload(
  services: Services,
  tx: Tx,
  upload: NewUpload,
  failure?: Failure,
): Promise<void> {
  await discardUploads(services, tx, and(eq(uploads.asset_id, upload.asset_id), isPending));
  await mirrorOnAsset(services, tx, await addUpload(services, tx, upload, failure));
}
