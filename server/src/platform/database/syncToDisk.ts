import { closeSync, fsyncSync, openSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { codeOf } from '../errors';

/** Flushes a file, or a folder's list of names, to the disk. */
export function syncPath(path: string): void {
  const descriptor = openSync(path, 'r');
  try {
    fsyncSync(descriptor);
  } catch (error) {
    // Windows flushes only what is open for writing, and keeps a journal of its folders.
    if (codeOf(error) !== 'EPERM') throw error;
  } finally {
    closeSync(descriptor);
  }
}

export async function syncTree(folder: string): Promise<void> {
  for (const name of await readdir(folder, { recursive: true })) syncPath(join(folder, name));
  syncPath(folder);
}
