// Where an upload's files lie in the store, and how files are named by their content.
import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import type { Files } from '../platform/files/index';
import type { MediaFileRow } from './tables';

export function folderOf(uploadId: string): string {
  return `media/${uploadId}/`;
}

export function originalKey(uploadId: string): string {
  return `${folderOf(uploadId)}original`;
}

export function keyOf(file: Pick<MediaFileRow, 'upload_id' | 'role' | 'hash'>): string {
  const { upload_id, role, hash } = file;
  return role === 'original' ? originalKey(upload_id) : folderOf(upload_id) + hash;
}

/** Of some bytes, or of the file at a path. One buffer is reused, so any size costs the same. */
export async function measure(source: Buffer | string): Promise<{ hash: string; bytes: number }> {
  const hash = createHash('sha256');
  if (typeof source !== 'string') {
    return { hash: hash.update(source).digest('hex'), bytes: source.length };
  }
  const file = await open(source);
  try {
    const buffer = Buffer.allocUnsafe(512 * 1024);
    for (let bytes = 0; ;) {
      const { bytesRead } = await file.read(buffer);
      if (bytesRead === 0) return { hash: hash.digest('hex'), bytes };
      hash.update(buffer.subarray(0, bytesRead));
      bytes += bytesRead;
    }
  } finally {
    await file.close();
  }
}

/** Stores a file that was made from an upload. The caller records the row. */
export async function storeDerived(
  files: Files,
  file: Pick<MediaFileRow, 'upload_id' | 'role' | 'mime'>,
  source: Buffer | string,
): Promise<MediaFileRow> {
  const row = { ...file, ...(await measure(source)) };
  if (typeof source === 'string') await files.take(keyOf(row), source);
  else await files.write(keyOf(row), source);
  return row;
}
