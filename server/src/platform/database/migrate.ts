// Brings a database to this version's schema, and refuses one that a later version has used.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { OperatorError } from '../errors';
import { MIGRATIONS } from '../paths';
import { rawQuery, type Db } from './db';

const config = { migrationsFolder: MIGRATIONS };

/** The time stamp of this version's last migration. */
export function schemaVersion(): number {
  return Math.max(...readMigrationFiles(config).map((migration) => migration.folderMillis));
}

export function refuseIfNewer(version: number): void {
  if (version <= schemaVersion()) return;
  throw new OperatorError(
    'This data was written by a newer version of signage, and has been left untouched. Upgrade to open it.',
  );
}

export async function migrate(db: Db): Promise<void> {
  const journal = 'drizzle.__drizzle_migrations';
  const exists = await rawQuery(db, `select 1 where to_regclass('${journal}') is not null`);
  if (exists.rowCount) {
    const { rows } = await rawQuery(db, `select max(created_at) as version from ${journal}`);
    refuseIfNewer(Number(rows[0].version));
  }
  await applyMigrations(db, config);
}
