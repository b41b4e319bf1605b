// Stores an upload's bytes piece by piece. Each piece is durable before the database counts it.
import { UPLOAD_CHUNK_BYTES } from '@signage/core/media/rules';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { conflict, isDiskFull } from '../../platform/errors';
import type { Services } from '../../platform/services';
import { announceAssets } from '../library/live';
import { originalKey } from '../storedFiles';
import { uploads, type UploadRow } from '../tables';
import { removeIfDiscarded } from './cleanUp';
import { beginThumbnail } from './earlyThumbnail';
import { withCameraPreview } from './showThumbnail';
import { DISK_FULL, carryOn, fail, isPending, requireRoom, whilePending } from './states';

/** On a slow link a piece is cut short this often, to show progress and to keep the upload alive. */
const PIECE_MS = 2000;

/** Each piece is a view of the same buffer, so it has to be used before the next is asked for. */
async function* piecesOf(body: AsyncIterable<Buffer>, size: number): AsyncIterable<Buffer> {
  const buffer = Buffer.allocUnsafe(size);
  let filled = 0;
  let due = performance.now() + PIECE_MS;
  for await (const chunk of body) {
    for (let taken = 0; taken < chunk.length;) {
      const copied = chunk.copy(buffer, filled, taken);
      taken += copied;
      filled += copied;
      if (filled < size && performance.now() < due) continue;
      yield buffer.subarray(0, filled);
      filled = 0;
      due = performance.now() + PIECE_MS;
    }
  }
  if (filled > 0) yield buffer.subarray(0, filled);
}

/** Another request, perhaps on another process, may have got further, or the asset may be gone. */
function waitsAt({ id }: UploadRow, offset: number): SQL | undefined {
  return and(
    eq(uploads.id, id),
    isPending,
    inArray(uploads.state, ['uploading', 'failed']),
    eq(uploads.retryable, true),
    eq(uploads.received_bytes, offset),
  );
}

async function count(
  services: Services,
  upload: UploadRow,
  offset: number,
  received_bytes: number,
): Promise<boolean> {
  const { db, clock } = services;
  if (received_bytes === upload.bytes) {
    return whilePending(services, upload, waitsAt(upload, offset), (tx, pending) =>
      carryOn(services, tx, { ...pending, received_bytes }),
    );
  }
  const [counted] = await db
    .update(uploads)
    .set({ received_bytes, active_at: clock.iso() })
    .where(waitsAt(upload, offset))
    .returning({ assetId: uploads.asset_id });
  if (counted?.assetId) announceAssets(services, db, upload.org_id, [counted.assetId]);
  return counted !== undefined;
}

async function storePiece(
  services: Services,
  upload: UploadRow,
  offset: number,
  piece: Buffer,
): Promise<boolean> {
  if (piece.length === upload.bytes) beginThumbnail(upload.id, piece);
  if ((await services.db.$count(uploads, waitsAt(upload, offset))) === 0) return false;
  await requireRoom(services, piece.length);
  await services.files.writePiece(originalKey(upload.id), offset, piece);
  if (await count(services, upload, offset, offset + piece.length)) return true;
  await removeIfDiscarded(services, upload.id);
  return false;
}

/** Gives the new offset. */
export async function receive(
  services: Services,
  upload: UploadRow,
  body: AsyncIterable<Buffer>,
  start: number,
): Promise<number> {
  if (start >= upload.bytes) return start;
  if (upload.state === 'failed') {
    await whilePending(services, upload, waitsAt(upload, start), (tx, pending) =>
      carryOn(services, tx, pending),
    );
  }

  const bytes =
    start === 0 && upload.kind === 'image' ? withCameraPreview(services, upload, body) : body;
  let offset = start;
  try {
    for await (const piece of piecesOf(bytes, Math.min(UPLOAD_CHUNK_BYTES, upload.bytes - start))) {
      if (!(await storePiece(services, upload, offset, piece))) {
        throw conflict('upload_moved_on', 'This upload was continued or cancelled elsewhere');
      }
      offset += piece.length;
    }
  } catch (error) {
    if (isDiskFull(error)) {
      await whilePending(services, upload, waitsAt(upload, offset), (tx, pending) =>
        fail(services, tx, pending, DISK_FULL),
      );
    }
    throw error;
  }
  return offset;
}
