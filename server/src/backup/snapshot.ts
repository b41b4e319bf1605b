// Copies the database as of one instant to a folder, so that a slow reader never holds it up.
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isNotNull } from 'drizzle-orm';
import { folderOf } from '../media/storedFiles';
import { uploads } from '../media/tables';
import type { Db } from '../platform/database/db';
import { appliedMigrations, requireKnown, tablesAfter } from '../platform/database/migrate';
import { openEmbedded, type Database } from '../platform/database/open';
import type { Log } from '../platform/log';
import { JOBS, TABLES, type Heading } from './archive';
import { dumpCounters, dumpRows } from './rows';
import { dumpJobs } from './waitingJobs';

export type Snapshot = {
  heading: Heading;
  /** `path` is in the archive, and `saved` on this machine. */
  batches: { path: string; bytes: number; saved: string }[];
  /** The folders of the file store that it points at. */
  folders: Set<string>;
};

/** It occupies a connection throughout. */
export function takeSnapshot(db: Db, scratch: string): Promise<Snapshot> {
  return db.transaction(
    async (tx) => {
      const history = await appliedMigrations(tx);
      requireKnown(history);
      const batches: Snapshot['batches'] = [];
      async function save(folder: string, dumped: AsyncIterable<Buffer>): Promise<void> {
        for await (const batch of dumped) {
          const name = `${batches.length}.json.gz`;
          const saved = join(scratch, name);
          await writeFile(saved, batch);
          batches.push({ path: folder + name, bytes: batch.length, saved });
        }
      }
      for (const table of tablesAfter(history.migrations.length)) {
        await save(`${TABLES}${table}/`, dumpRows(tx, table));
      }
      await save(JOBS, dumpJobs(tx));
      const live = await tx
        .select({ id: uploads.id })
        .from(uploads)
        .where(isNotNull(uploads.asset_id));
      const counters = await dumpCounters(tx);
      return {
        heading: { made_at: new Date().toISOString(), ...history, counters },
        batches,
        folders: new Set(live.map(({ id }) => folderOf(id))),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** The embedded database has one connection, which requests need, so a copy of it is read instead. */
export async function takeSnapshotAside(
  { db, copyTo }: Database,
  log: Log,
  scratch: string,
): Promise<Snapshot> {
  if (!copyTo) return takeSnapshot(db, scratch);
  const folder = join(scratch, 'copy');
  await copyTo(folder);
  const copy = await openEmbedded(folder, log);
  const snapshot = await takeSnapshot(copy.db, scratch).finally(copy.close);
  await rm(folder, { recursive: true });
  return snapshot;
}
