// Data that released versions made must open in every later one. Never remake a released fixture.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import fc from 'fast-check';
import { extract } from 'tar';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../testing/server';
import { expectCarriesOn } from '../../../testing/stored/carriesOn';
import { fixtureOf, STORED_FIXTURES } from '../../../testing/stored/fixtures';
import { rawQuery } from '../../platform/database/db';
import { connectDatabase } from '../../platform/database/open';
import { createLog } from '../../platform/log';
import { MIGRATIONS, ROOT } from '../../platform/paths';
import { checkArchive, packArchive, readArchive } from '../archive';
import { restore } from '../restore';
import { loadCounters } from '../rows';
import { emptyPlace } from './places';

vi.setConfig({ testTimeout: 180_000 });

vi.mock('../rows', { spy: true });

const later = vi.hoisted(() => []);
vi.mock('drizzle-orm/migrator', async (original) => {
  const real = await original();
  return { readMigrationFiles: (config) => [...real.readMigrationFiles(config), ...later] };
});

const today = readMigrationFiles({ migrationsFolder: MIGRATIONS });
const { version: current } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const evidenceOf = (version) => JSON.parse(readFileSync(fixtureOf(version).evidence, 'utf8'));

function addMigration(...sql) {
  later.push({ sql, hash: 'later', folderMillis: today.at(-1).folderMillis + 1 });
  onTestFinished(() => void later.splice(0));
}

async function placeWithBackup(version = current, kind = undefined) {
  const place = await emptyPlace(kind);
  const file = join(place.settings.dataDir, 'backup.tar');
  await writeFile(file, brotliDecompressSync(await readFile(fixtureOf(version).backup)));
  return { ...place, file };
}

test('this version has a fixture', () => {
  expect(existsSync(fixtureOf(current).folder), 'Run `npm run fixture:stored`').toBe(true);
});

describe.each(readdirSync(STORED_FIXTURES))('data of version %s', (version) => {
  const evidence = evidenceOf(version);

  test('its migrations are still the first of today’s', () => {
    expect(
      today.slice(0, evidence.migrations.length).map(({ hash }) => hash),
      `A migration of ${version} was changed. Undo that and add a new one, or, if ${version} is not released yet, run \`npm run fixture:stored\``,
    ).toEqual(evidence.migrations);
  });

  test('its data folder opens', async () => {
    const { storage, settings } = await emptyPlace('embedded');
    await rm(join(settings.dataDir, 'database'), { recursive: true });
    extract({ file: fixtureOf(version).data, cwd: settings.dataDir, sync: true });
    await expectCarriesOn(storage, evidence);
  });

  test('its backup restores', async () => {
    const { storage, settings, file } = await placeWithBackup(version);
    await restore(settings, file);
    await expectCarriesOn(storage, evidence);
  });
});

test('later migrations run over the restored rows', async () => {
  const { settings, file } = await placeWithBackup();
  addMigration(
    'alter table tags rename column name to label',
    'alter table tags add column shout text',
    'update tags set shout = upper(label)',
    'alter table tags alter column shout set not null',
  );
  await restore(settings, file);
  const { db, close } = await connectDatabase(settings, createLog('error'));
  const { rows } = await rawQuery(db, 'select label, shout from tags').finally(close);
  expect(rows).toEqual([{ label: 'Window', shout: 'WINDOW' }]);
});

test('no server starts on a restore that failed, and running it again finishes it', async () => {
  const { storage, settings, file } = await placeWithBackup();
  vi.mocked(loadCounters).mockRejectedValueOnce(new Error('The disk is full'));
  await expect(restore(settings, file)).rejects.toThrow('The disk is full');
  await expect(startTestServer({ storage })).rejects.toThrow('did not finish');
  await restore(settings, file);
  await expectCarriesOn(storage, evidenceOf(current));
});

test('a folder that holds other files is refused', async () => {
  const { settings, file } = await placeWithBackup(current, 'embedded');
  const files = join(settings.dataDir, 'files');
  await mkdir(files);
  await writeFile(join(files, 'holiday.jpg'), 'x');
  await expect(restore(settings, file)).rejects.toThrow('already files');
  expect(await readdir(files)).toEqual(['holiday.jpg']);
});

test('a newer version’s archive, or a damaged one, is refused before anything is made', async () => {
  const place = await placeWithBackup(current, 'embedded');
  const settings = { ...place.settings, dataDir: join(place.settings.dataDir, 'new') };
  const whole = await readFile(place.file);
  const other = `${place.file}.other`;
  async function refusal(content) {
    await writeFile(other, content);
    return restore(settings, other).catch((error) => error.message);
  }

  const heading = await checkArchive(place.file);
  const repacked = (changes) => packArchive({ ...heading, ...changes }, []);
  const schema_version = today.at(-1).folderMillis + 1;
  expect(await refusal(repacked({ schema_version }))).toContain('newer version');
  expect(await refusal(repacked({ migrations: ['x'] }))).toContain('other migrations');
  for (const content of ['', 'Some notes', await readFile(fixtureOf(current).evidence)]) {
    expect(await refusal(content)).toContain('not a signage backup');
  }
  await expect(restore(settings, `${other}.none`)).rejects.toThrow('Cannot read');
  await expect(restore(settings, place.settings.dataDir)).rejects.toThrow('Cannot read');

  // Every byte that means something: each entry's header and content, without the padding.
  const spans = [];
  let start = 0;
  for await (const { bytes } of readArchive(place.file)) {
    spans.push(fc.integer({ min: start, max: start + 512 + bytes - 1 }));
    start += 512 + Math.ceil(bytes / 512) * 512;
  }
  const damage = fc.asyncProperty(fc.oneof(...spans), async (at) => {
    expect(await refusal(whole.subarray(0, at))).toContain('damaged');
    const flipped = Buffer.from(whole);
    flipped[at] ^= 1;
    expect(await refusal(flipped)).toContain('damaged');
  });
  await fc.assert(damage, { seed: 9, numRuns: 60 });
  expect(existsSync(settings.dataDir)).toBe(false);
});
