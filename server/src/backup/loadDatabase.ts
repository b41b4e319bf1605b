// Builds the schema that an archive was made with, fills it, then migrates it as an upgrade would.
import { posix } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { devices, nodes } from '../devices/tables';
import { uploads } from '../media/tables';
import { rawQuery, type Db } from '../platform/database/db';
import {
  appliedMigrations,
  functionsAfter,
  migrateWithin,
  tablesAfter,
} from '../platform/database/migrate';
import { screens } from '../screens/tables';
import { contentOf, entriesUnder, TABLES, type Heading } from './archive';
import { loadCounters, loadRows, quoted, withoutKeysOrTriggers } from './rows';

const VERSION_EPOCH_MS = Date.UTC(2026, 0);

async function dropSchema(tx: Db): Promise<void> {
  const { migrations } = await appliedMigrations(tx);
  if (migrations.length === 0) return;
  for (const table of tablesAfter(migrations.length)) {
    await rawQuery(tx, `drop table ${quoted(table)} cascade`);
  }
  for (const name of functionsAfter(migrations.length)) {
    await rawQuery(tx, `drop function if exists ${name} cascade`);
  }
  await rawQuery(tx, 'drop table drizzle.__drizzle_migrations');
}

/** Forgets what was true only of the processes that ran when the backup was made. */
async function resume(tx: Db): Promise<void> {
  await tx.delete(nodes);
  await tx.update(devices).set({ node_id: null, behind_since: null });
  // The sweep queues these again, as it does any whose job was lost.
  await tx
    .update(uploads)
    .set({ active_at: new Date(0).toISOString() })
    .where(eq(uploads.state, 'processing'));
  // Players may hold versions from after the backup. No number may come to mean two things.
  const unused = Math.floor((Date.now() - VERSION_EPOCH_MS) / 1000);
  await tx
    .update(screens)
    .set({ manifest_version: sql`greatest(manifest_version + 1, ${unused})` });
}

/** `tx` must hold nothing that is worth keeping. */
export async function loadDatabase(tx: Db, file: string, heading: Heading): Promise<void> {
  const count = heading.migrations.length;
  const tables = tablesAfter(count);
  await dropSchema(tx);
  await migrateWithin(tx, count);
  await withoutKeysOrTriggers(tx, tables, async () => {
    // A migration may have added rows, which the archive has too.
    await rawQuery(tx, `truncate ${tables.map(quoted).join()}`);
    for await (const entry of entriesUnder(file, TABLES)) {
      await loadRows(tx, posix.dirname(entry.path), await contentOf(entry));
    }
  });
  await loadCounters(tx, heading.counters);
  await migrateWithin(tx);
  await resume(tx);
  await rawQuery(tx, 'analyze');
}
