// Copies the database as of one instant to a folder, so that a slow reader never holds it up.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isNotNull } from 'drizzle-orm';
import { folderOf } from '../media/storedFiles';
import { uploads } from '../media/tables';
import type { Db } from '../platform/database/db';
import { appliedMigrations, requireKnown, tablesAfter } from '../platform/database/migrate';
import { TABLES, type Heading } from './archive';
import { dumpCounters, dumpRows } from './rows';

export type Snapshot = {
  heading: Heading;
  /** `path` is in the archive, and `saved` on this machine. */
  batches: { path: string; bytes: number; saved: string }[];
  /** The folders of the file store that it points at. */
  folders: Set<string>;
};

export function takeSnapshot(db: Db, scratch: string): Promise<Snapshot> {
  return db.transaction(
    async (tx) => {
      const history = await appliedMigrations(tx);
      requireKnown(history);
      const batches: Snapshot['batches'] = [];
      for (const table of tablesAfter(history.migrations.length)) {
        for await (const batch of dumpRows(tx, table)) {
          const name = `${batches.length}.json.gz`;
          const saved = join(scratch, name);
          await writeFile(saved, batch);
          batches.push({ path: `${TABLES}${table}/${name}`, bytes: batch.length, saved });
        }
      }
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
