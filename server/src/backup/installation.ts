// What a database and a file store hold, before anything has been migrated or stamped.
import { rawQuery, type Db } from '../platform/database/db';
import { tablesAfter, type History } from '../platform/database/migrate';
import { OperatorError } from '../platform/errors';
import { readStamp, RESTORING, STAMP_KEY, type Files } from '../platform/files/index';
import { quoted } from './rows';

/** A server fills these before anyone signs up. */
const HOUSEKEEPING = ['installation', 'nodes', 'rate_limits', 'devices'];

async function exists(db: Db, table: string): Promise<boolean> {
  const { rowCount } = await rawQuery(db, 'select 1 where to_regclass($1) is not null', [
    quoted(table),
  ]);
  return Boolean(rowCount);
}

export async function installationIn(db: Db): Promise<string | undefined> {
  if (!(await exists(db, 'installation'))) return undefined;
  return (await rawQuery(db, 'select id from installation')).rows[0]?.id;
}

export async function requireEmptyDatabase(db: Db, { migrations }: History): Promise<void> {
  for (const table of tablesAfter(migrations.length)) {
    if (HOUSEKEEPING.includes(table)) continue;
    if ((await rawQuery(db, `select 1 from ${quoted(table)} limit 1`)).rowCount) {
      throw new OperatorError(
        'This installation already holds data, and has been left untouched. Restore into a new DATA_DIR or an empty database.',
      );
    }
  }
}

export async function requireNoServer(db: Db): Promise<void> {
  const { rowCount } = await rawQuery(
    db,
    `select 1 from pg_stat_activity
     where datname = current_database() and application_name = 'signage-events'`,
  );
  if (rowCount) throw new OperatorError('A server is using this database. Stop it first.');
}

/** What an unfinished restore left counts as empty, so that it can simply be run again. */
export async function requireEmptyStore(db: Db, files: Files): Promise<void> {
  const stamp = await readStamp(files);
  if (stamp === RESTORING) return;
  let used = stamp !== null && stamp !== (await installationIn(db));
  for await (const { key } of files.list('')) {
    used ||= key !== STAMP_KEY;
    if (used) break;
  }
  if (used) {
    throw new OperatorError(
      `There are already files in ${files.place}, which have been left untouched. Restore into a new DATA_DIR or an empty bucket.`,
    );
  }
}
