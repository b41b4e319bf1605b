// `signage restore FILE`. Every refusal comes before the first write.
import { Readable } from 'node:stream';
import { appliedMigrations, requireKnown } from '../platform/database/migrate';
import { connectDatabase, type Database } from '../platform/database/open';
import { openUncheckedFiles, RESTORING, STAMP_KEY, type Files } from '../platform/files/index';
import { pieceOf } from '../platform/files/store';
import { loadKeys } from '../platform/keys';
import { createLog } from '../platform/log';
import type { Settings } from '../platform/settings';
import { checkArchive, contentOf, entriesUnder, FILES, type Heading } from './archive';
import { requireEmptyDatabase, requireEmptyStore, requireNoServer } from './installation';
import { loadDatabase } from './loadDatabase';
import { loadJobs } from './waitingJobs';

/** A store across a network is slow to answer, so small files are written side by side. */
const SMALL_BYTES = 2 ** 20;
const WRITES_AT_ONCE = 16;

async function loadFiles(files: Files, file: string): Promise<number> {
  const keys = new Set<string>();
  const writes: Promise<void>[] = [];
  const settle = (): Promise<unknown> => Promise.all(writes.splice(0));
  for await (const entry of entriesUnder(file, FILES)) {
    const key = entry.path;
    const piece = pieceOf(key);
    // The parts of one file must land in their order.
    if (keys.has(piece?.key ?? key) || writes.length >= WRITES_AT_ONCE) await settle();
    keys.add(piece?.key ?? key);
    if (piece) await files.writePiece(piece.key, piece.offset, await contentOf(entry));
    else if (entry.bytes > SMALL_BYTES) await files.write(key, Readable.from(entry.body));
    else {
      const write = files.write(key, await contentOf(entry));
      write.catch(() => {}); // `settle` throws it.
      writes.push(write);
    }
  }
  await settle();
  return keys.size;
}

async function restoreInto(
  database: Database,
  settings: Settings,
  file: string,
  heading: Heading,
): Promise<number> {
  const { db } = database;
  const history = await appliedMigrations(db);
  requireKnown(history);
  await requireEmptyDatabase(db, history);
  await requireNoServer(db);
  const files = await openUncheckedFiles(settings);
  await requireEmptyStore(db, files);

  await database.markVersion?.();
  await files.write(STAMP_KEY, Buffer.from(RESTORING));
  const count = await loadFiles(files, file);
  await loadJobs(database, createLog(settings.logLevel), file);
  await db.transaction(async (tx) => {
    await loadDatabase(tx, file, heading);
    await files.write(STAMP_KEY, Buffer.from((await loadKeys(tx)).installationId));
  });
  return count;
}

export async function restore(settings: Settings, file: string): Promise<string> {
  const heading = await checkArchive(file);
  requireKnown(heading);
  const database = await connectDatabase(settings, createLog(settings.logLevel));
  try {
    const count = await database.exclusively(() => restoreInto(database, settings, file, heading));
    return `Restored the backup of ${heading.made_at}, with ${count} files. Start the server.`;
  } finally {
    await database.close();
  }
}
