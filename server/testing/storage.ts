// A fresh data folder and database for each test server.
import { createHash, randomUUID } from 'node:crypto';
import { constants, existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { openServices } from '../src/platform/openServices';
import { MIGRATIONS, ROOT } from '../src/platform/paths';
import { readSettings } from '../src/platform/settings';
import { installation } from '../src/platform/tables';

/** With TEST_DATABASE_URL, tests run on that PostgreSQL. */
export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);

export type Storage = { env: { DATA_DIR: string; DATABASE_URL?: string }; remove(): Promise<void> };

export async function createStorage(postgres = ON_POSTGRES): Promise<Storage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'signage-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true, maxRetries: 3 });
  if (!postgres) {
    const options = { recursive: true, mode: constants.COPYFILE_FICLONE };
    await cp(await embeddedTemplate(), join(DATA_DIR, 'database'), options);
    return { env: { DATA_DIR }, remove: removeFolder };
  }

  const name = `signage_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL!);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await administer(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A migrated database, kept until the migrations change. Copying it is far quicker than making one. */
export async function embeddedTemplate(): Promise<string> {
  const hashes = readMigrationFiles({ migrationsFolder: MIGRATIONS }).map(({ hash }) => hash);
  const cache = join(ROOT, '.cache', 'test-database');
  const name = `schema-${createHash('sha256').update(hashes.join()).digest('hex').slice(0, 16)}`;
  const template = join(cache, name);
  if (existsSync(template)) return template;

  await mkdir(cache, { recursive: true });
  for (const old of await readdir(cache)) {
    if (old.startsWith('schema-') && old !== name)
      await rm(join(cache, old), { recursive: true, force: true });
  }
  const draft = await mkdtemp(join(cache, 'draft-'));
  try {
    const { services, close } = await openServices(readSettings({ DATA_DIR: draft }));
    await services.db.delete(installation);
    await close();
    await rename(join(draft, 'database'), template);
  } catch (error) {
    // Another process may have got there first.
    if (!existsSync(template)) throw error;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  return template;
}
