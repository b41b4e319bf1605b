// Streams an archive of a database and its files, whether or not they are in use.
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Database } from '../platform/database/open';
import type { Files } from '../platform/files/index';
import { pieceOf, type StoredFile } from '../platform/files/store';
import type { Log } from '../platform/log';
import { FILES, packArchive, type Entry } from './archive';
import { holdFiles } from './hold';
import { takeSnapshot, takeSnapshotAside, type Snapshot } from './snapshot';

/** Such as `media/<id>/`. */
const folderIn = (key: string): string => `${key.split('/', 2).join('/')}/`;

/** Null if the file has gone. One that is still arriving is read as far as it was listed. */
async function entryFor(files: Files, { key, bytes }: StoredFile): Promise<Entry | null> {
  const body = bytes === 0 ? [] : await files.read(key, { start: 0, end: bytes - 1 });
  return body && { path: FILES + key, bytes, body };
}

async function* entriesOf(files: Files, { batches, folders }: Snapshot): AsyncIterable<Entry> {
  for (const { path, bytes, saved } of batches)
    yield { path, bytes, body: createReadStream(saved) };

  const joined = new Set<string>();
  for await (const file of files.list('')) {
    if (!folders.has(folderIn(file.key))) continue;
    const entry = await entryFor(files, file);
    const piece = pieceOf(file.key);
    if (entry) yield entry;
    else if (piece) joined.add(piece.key);
    else throw new Error(`${file.key} was removed from ${files.place} during the backup`);
  }
  // An upload that ended meanwhile has had its pieces replaced by one file.
  for (const key of joined) {
    for await (const file of files.list(folderIn(key))) {
      const entry = file.key === key && (await entryFor(files, file));
      if (entry) yield entry;
    }
  }
}

/** Leaves `output` open. `serving` is given when this process is also the server. */
export async function sendBackup(
  database: Database,
  files: Files,
  output: Writable,
  serving?: { log: Log },
): Promise<void> {
  const release = await holdFiles(database);
  try {
    await files.scratch.within(`backup.${randomUUID()}`, async (scratch) => {
      const snapshot = await (serving
        ? takeSnapshotAside(database, serving.log, scratch)
        : takeSnapshot(database.db, scratch));
      await pipeline(packArchive(snapshot.heading, entriesOf(files, snapshot)), output, {
        end: false,
      });
    });
  } finally {
    await release();
  }
}
