// `npm run fixture:stored`: keeps a data folder and a backup of this version. Run it for each release.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { brotliCompressSync, constants } from 'node:zlib';
import { create } from 'tar';
import { backUp } from '../../src/backup/backUp';
import { quoted } from '../../src/backup/rows';
import { processJobs } from '../../src/media/uploads/states';
import { rawQuery } from '../../src/platform/database/db';
import { appliedMigrations, tablesAfter } from '../../src/platform/database/migrate';
import { openServices } from '../../src/platform/openServices';
import { ROOT } from '../../src/platform/paths';
import { createStorage } from '../storage';
import { fixtureOf } from './fixtures';
import { startPopulated } from './populate';

const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
const compressed = (data: Buffer) => brotliCompressSync(data, { params });

const { version } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));
const fixture = fixtureOf(version);
const storage = await createStorage(false);
const cwd = storage.env.DATA_DIR;
const { server, evidence } = await startPopulated({ storage });
try {
  const history = await appliedMigrations(server.db);
  for (const table of tablesAfter(history.migrations.length)) {
    const { rowCount } = await rawQuery(server.db, `select 1 from ${quoted(table)} limit 1`);
    if (!rowCount) throw new Error(`${table} is empty. Add a row to it in populate.ts.`);
  }
  const { settings } = server.services;
  const archive = join(cwd, 'backup.tar');
  await backUp(settings, archive);
  await server.stop();

  // With no worker running, this job stays in the folder's queue.
  const { services, close } = await openServices(settings);
  await services.jobs.enqueue(services.db, processJobs.image, {
    id: evidence.unprocessed.uploadId,
  });
  await close();

  const folder = create({ cwd, portable: true }, ['schema-version', 'database', 'files']);
  await mkdir(fixture.folder, { recursive: true });
  await writeFile(fixture.data, compressed(await buffer(folder)));
  await writeFile(fixture.backup, compressed(await readFile(archive)));
  await writeFile(fixture.evidence, `${JSON.stringify({ ...history, ...evidence })}\n`);
  console.log(`Saved ${fixture.folder}`);
} finally {
  await server.close();
  await storage.remove();
}
