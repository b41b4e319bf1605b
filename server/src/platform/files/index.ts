// Opens the file store that the settings name, and checks that it belongs to this database.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { OperatorError } from '../errors';
import { folderStore } from './folderStore';
import type { Scratch } from './scratch';
import { openScratch, spareBytes } from './scratch';
import type { FileStore } from './store';

export const STAMP_KEY = 'database-id';
/** As the stamp, it keeps a server from starting on half a restore. */
export const RESTORING = 'restore-in-progress';

export type FileSettings = { dataDir: string; s3Bucket?: string; s3Endpoint?: string };

export type Files = FileStore & {
  scratch: Scratch;
  /** Room on the disk that uploads take up: the store's, or with S3 the scratch folder's. */
  spareBytes(): Promise<number>;
};

/** Without the check of its stamp, as a restore needs it. */
export async function openUncheckedFiles(settings: FileSettings): Promise<Files> {
  const { dataDir, s3Bucket, s3Endpoint } = settings;
  const scratch = await openScratch(join(dataDir, 'scratch'));
  if (s3Bucket) {
    // The SDK takes memory that a server with local files has no use for.
    const { s3Store } = await import('./s3Store');
    const store = await s3Store(s3Endpoint, s3Bucket);
    return { ...store, scratch, spareBytes: () => spareBytes(dataDir) };
  }
  const folder = join(dataDir, 'files');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return { ...folderStore(folder), scratch, spareBytes: () => spareBytes(folder) };
}

export async function readStamp(files: FileStore): Promise<string | null> {
  const stamp = await files.read(STAMP_KEY);
  return stamp && (await text(stamp)).trim();
}

export async function openFiles(settings: FileSettings, databaseId: string): Promise<Files> {
  const files = await openUncheckedFiles(settings);
  const stamp = await readStamp(files);
  if (stamp === null) {
    await files.write(STAMP_KEY, Buffer.from(databaseId));
  } else if (stamp === RESTORING) {
    throw new OperatorError(`A restore into ${files.place} did not finish. Run it again.`);
  } else if (stamp !== databaseId) {
    throw new OperatorError(
      `The files in ${files.place} belong to another database. Check DATABASE_URL, DATA_DIR and ` +
        'S3_BUCKET, or give this database an empty folder or bucket.',
    );
  }
  return files;
}
