// Brings a database to this version's schema, and refuses one that a later version has used.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../errors';
import { MIGRATIONS } from '../paths';
import { rawQuery, type Db } from './db';

const config = { migrationsFolder: MIGRATIONS };
const JOURNAL = 'drizzle.__drizzle_migrations';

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

/** Which migrations made some data: the time stamp of the last, and the hash of each. */
export type History = { schema_version: number; migrations: string[] };

export async function appliedMigrations(db: Db): Promise<History> {
  const exists = await rawQuery(db, `select 1 where to_regclass('${JOURNAL}') is not null`);
  const { rows } = exists.rowCount
    ? await rawQuery(db, `select hash, created_at from ${JOURNAL} order by created_at`)
    : { rows: [] };
  return {
    schema_version: Number(rows.at(-1)?.created_at ?? 0),
    migrations: rows.map((row) => row.hash),
  };
}

/** Refuses data whose migrations are not the first of this version's. */
export function requireKnown({ schema_version, migrations }: History): void {
  refuseIfNewer(schema_version);
  const known = readMigrationFiles(config);
  if (migrations.every((hash, index) => hash === known[index]?.hash)) return;
  throw new OperatorError(
    'This data was made with other migrations than this version of signage has, and has been left untouched.',
  );
}

/** Our tables once the first `count` migrations have run. The database may hold others. */
export function tablesAfter(count: number): string[] {
  if (count === 0) return [];
  const snapshot = join(MIGRATIONS, 'meta', `${String(count - 1).padStart(4, '0')}_snapshot.json`);
  const tables: Record<string, { name: string }> = JSON.parse(
    readFileSync(snapshot, 'utf8'),
  ).tables;
  return Object.values(tables).map(({ name }) => name);
}

/** The functions that the first `count` migrations create. Drizzle's snapshots do not list them. */
export function functionsAfter(count: number): string[] {
  const statements = readMigrationFiles(config)
    .slice(0, count)
    .flatMap(({ sql }) => sql);
  return statements.join().match(/(?<=create (?:or replace )?function )[\w."]+/gi) ?? [];
}

/** Runs those of the first `count` migrations that are missing. Drizzle cannot stop part of the way. */
export async function migrateWithin(tx: Db, count = Infinity): Promise<void> {
  await rawQuery(tx, 'create schema if not exists drizzle');
  await rawQuery(
    tx,
    `create table if not exists ${JOURNAL} (id serial primary key, hash text not null, created_at bigint)`,
  );
  const { schema_version } = await appliedMigrations(tx);
  refuseIfNewer(schema_version);
  for (const { sql, hash, folderMillis } of readMigrationFiles(config).slice(0, count)) {
    if (folderMillis <= schema_version) continue;
    for (const statement of sql) await rawQuery(tx, statement);
    await rawQuery(tx, `insert into ${JOURNAL} (hash, created_at) values ($1, $2)`, [
      hash,
      folderMillis,
    ]);
  }
}

export function migrate(db: Db): Promise<void> {
  return db.transaction((tx) => migrateWithin(tx));
}
