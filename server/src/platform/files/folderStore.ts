// Files in a folder on this machine, synced to disk before a write resolves.
import { randomUUID } from 'node:crypto';
import { constants } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve, sep } from 'node:path';
import type { Readable } from 'node:stream';
import type { FileStore, StoredFile } from './store';
import { nullIfMissing } from './store';

const UNFINISHED = '.unfinished';

async function sync(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Windows cannot sync a folder. */
const syncFolder = process.platform === 'win32' ? async (): Promise<void> => {} : sync;

async function makeFolder(path: string): Promise<void> {
  const first = await mkdir(path, { recursive: true });
  for (let made = path; first && made.length >= first.length; made = dirname(made)) {
    await syncFolder(dirname(made));
  }
}

export function folderStore(folder: string): FileStore {
  const root = resolve(folder);

  function pathOf(key: string): string {
    const path = resolve(root, key);
    if (!path.startsWith(root + sep)) throw new Error(`${key} is not inside the file store`);
    return path;
  }

  async function moveIn(key: string, source: string): Promise<void> {
    const path = pathOf(key);
    await Promise.all([makeFolder(dirname(path)), sync(source)]);
    await rename(source, path);
    await syncFolder(dirname(path));
  }

  async function write(key: string, body: Buffer | Readable): Promise<void> {
    const aside = `${pathOf(key)}.${randomUUID()}${UNFINISHED}`;
    await makeFolder(dirname(aside));
    try {
      await writeFile(aside, body);
      await moveIn(key, aside);
    } catch (error) {
      await rm(aside, { force: true });
      throw error;
    }
  }

  async function* list(prefix: string): AsyncIterable<StoredFile> {
    const entries = await readdir(join(root, prefix), { withFileTypes: true }).catch(nullIfMissing);
    for (const entry of entries ?? []) {
      const key = prefix + entry.name;
      if (entry.isDirectory()) {
        yield* list(`${key}/`);
      } else if (!key.endsWith(UNFINISHED)) {
        const found = await stat(pathOf(key)).catch(nullIfMissing);
        if (found) yield { key, bytes: found.size };
      }
    }
  }

  return {
    place: root,
    write,
    list,

    take: (key, path) =>
      moveIn(key, path).catch(async (error: NodeJS.ErrnoException) => {
        // The store is a volume of its own, so the file has to be copied.
        if (error.code !== 'EXDEV') throw error;
        await write(key, (await open(path)).createReadStream());
      }),

    async read(key, range) {
      const handle = await open(pathOf(key)).catch(nullIfMissing);
      return handle?.createReadStream(range) ?? null;
    },

    removeAll: (prefix) => rm(pathOf(prefix), { recursive: true, force: true }),

    async writePiece(key, offset, piece) {
      const path = pathOf(key);
      await makeFolder(dirname(path));
      const handle = await open(path, constants.O_WRONLY | constants.O_CREAT);
      try {
        // Writing past the end would hide lost pieces behind zeros. Left short, the join fails.
        if ((await handle.stat()).size < offset) return;
        for (let done = 0; done < piece.length;) {
          done += (await handle.write(piece, done, piece.length - done, offset + done))
            .bytesWritten;
        }
        await Promise.all([handle.datasync(), offset === 0 && syncFolder(dirname(path))]);
      } finally {
        await handle.close();
      }
    },

    async joinPieces(key, bytes) {
      const found = await stat(pathOf(key)).catch(nullIfMissing);
      return found?.size === bytes ? pathOf(key) : null;
    },
  };
}
