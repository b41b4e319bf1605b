// This machine's working space for files that are being processed.
import { mkdir, mkdtemp, readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { nullIfMissing } from './store';

const STALE_MS = 24 * 3600_000;
const RESERVE_BYTES = 512 * 1024 * 1024;
const RESERVE_SHARE = 0.05;

export type Scratch = {
  /** Runs `work` in a new folder. Clears what an earlier run of that name left in a crash. */
  within<T>(name: string, work: (folder: string) => Promise<T>): Promise<T>;
  /** Clears folders that no run came back for. */
  sweep(): Promise<void>;
};

/** What can be written under a path, leaving room for the database to carry on. */
export async function spareBytes(path: string): Promise<number> {
  const { bavail, blocks, bsize } = await statfs(path);
  return bavail * bsize - Math.min(RESERVE_BYTES, blocks * bsize * RESERVE_SHARE);
}

export async function openScratch(root: string): Promise<Scratch> {
  await mkdir(root, { recursive: true });
  const remove = (path: string): Promise<void> =>
    rm(path, { recursive: true, force: true, maxRetries: 3 });

  return {
    async within(name, work) {
      for (const entry of await readdir(root)) {
        if (entry.startsWith(`${name}-`)) await remove(join(root, entry));
      }
      const folder = await mkdtemp(join(root, `${name}-`));
      return work(folder).finally(() => remove(folder));
    },

    async sweep() {
      for (const entry of await readdir(root)) {
        const found = await stat(join(root, entry)).catch(nullIfMissing);
        if (found && Date.now() - found.mtimeMs > STALE_MS) await remove(join(root, entry));
      }
    },
  };
}
