// PGlite is unsafe as it comes. These always run on it, whichever database the other tests use.
import { readdir, readFile, stat, writeFile, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../testing/server';
import { createStorage } from '../../../testing/storage';
import { rawQuery } from '../database/db';
import { lockFolder } from '../database/folderLock';
import { openEmbedded } from '../database/open';

const storage = await createStorage(false);
const { DATA_DIR } = storage.env;
const server = await startTestServer({ storage, features: [] });
afterAll(() => server.close().then(storage.remove));
const query = async (text, values = undefined) => (await rawQuery(server.db, text, values)).rows;

test('every commit is synced to the disk', async () => {
  await query('create table notes (n integer primary key, body text)');
  for (let n = 0; n < 5; n++) {
    const before = server.running.database.diskSyncs();
    await query('insert into notes values ($1)', [n]);
    expect(server.running.database.diskSyncs()).toBeGreaterThan(before);
  }
});

test('only its owner can read the database and the files', async () => {
  for (const name of ['database', 'files']) {
    expect((await stat(join(DATA_DIR, name))).mode & 0o077, name).toBe(0);
  }
});

test('a second process cannot open the folder', async () => {
  await expect(startTestServer({ storage })).rejects.toThrow('Another signage process');
  expect(await query('select 1 as ok')).toEqual([{ ok: 1 }]);
});

test('of many that start at once, at most one gets a folder, however deep it is', async () => {
  const folder = join(DATA_DIR, 'deep'.repeat(40));
  const attempts = await Promise.allSettled([1, 2, 3, 4].map(() => lockFolder(folder)));
  const locks = attempts.flatMap(({ value }) => value ?? []);
  expect(locks.length).toBeLessThanOrEqual(1);
  const lock = locks[0] ?? (await lockFolder(folder));
  await expect(lockFolder(folder)).rejects.toThrow('Another signage process');
  await lock.release();
});

test('a creation that was cut short is begun again', async () => {
  const fresh = await createStorage(false);
  onTestFinished(fresh.remove);
  const folder = join(fresh.env.DATA_DIR, 'database');
  await rm(folder, { recursive: true });
  await mkdir(`${folder}.new`);
  await writeFile(join(`${folder}.new`, 'PG_VERSION'), '1');
  const started = await startTestServer({ storage: fresh, features: [] });
  expect((await started.fetch('/health')).status).toBe(200);
  await started.close();
  expect(await readdir(fresh.env.DATA_DIR)).not.toContain('database.new');
}, 180_000);

test('endless updates do not grow the tables or the log', async () => {
  await query(
    `create table churn as select n, repeat('x', 1000) as body from generate_series(1, 1000) n`,
  );
  const start = await query('select redo_lsn from pg_control_checkpoint()');
  const sizes = [];
  for (let round = 0; round < 16; round++) {
    for (let n = 0; n < 3; n++) await query('update churn set n = n + 1');
    await server.runTimer('tidy-database');
    sizes.push(Number((await query(`select pg_total_relation_size('churn') as size`))[0].size));
  }
  expect(Math.max(...sizes.slice(8))).toBeLessThanOrEqual(Math.max(...sizes.slice(0, 8)) * 1.1);
  expect(await query('select redo_lsn from pg_control_checkpoint()')).not.toEqual(start);
});

test('a slow query does not block the event loop', async () => {
  let turns = 0;
  const ticker = setInterval(() => turns++, 1);
  await query('select count(*) from generate_series(1, 1000000)');
  clearInterval(ticker);
  expect(turns).toBeGreaterThan(3);
});

test('failed queries do not disturb those queued behind them', async () => {
  const divide = (n) =>
    query('select 6 / $1::int as n', [n]).then(
      ([row]) => row.n,
      ({ code }) => code,
    );
  expect(await Promise.all([0, 1, 'x', 2, 0, 3].map(divide))).toEqual([
    '22012',
    6,
    '22P02',
    3,
    '22012',
    2,
  ]);
});

test('a lost engine is replaced, with every committed row', async () => {
  await query('insert into notes values (99)');
  const client = await server.running.database.pool.connect();
  const { stream } = client.connection;
  await (await stream.worker).terminate();
  await stream.exited;
  client.release(true);
  expect(await query('select n from notes where n = 99')).toEqual([{ n: 99 }]);
});

test('after a PANIC it starts again by itself, with every committed row', async () => {
  await query('insert into notes values (100)');
  // A folder in the place of the log's next file fails a commit at the point of no return.
  const [{ next }] = await query(
    `select pg_walfile_name(pg_current_wal_lsn() + 2 ^ 24::numeric) as next`,
  );
  const obstacle = join(DATA_DIR, 'database', 'pg_wal', next);
  await rm(obstacle, { force: true });
  await mkdir(obstacle);
  const client = await server.running.database.pool.connect();
  await client.query('select pg_switch_wal()');
  // The second is already on its way when the first fails, and must not reach the broken engine.
  const writes = await Promise.allSettled([
    client.query('insert into notes values (101)'),
    client.query(`copy notes to '/pglite/data/written-after-panic'`),
  ]);
  client.release();
  expect(writes).toMatchObject([{ reason: { severity: 'PANIC' } }, { status: 'rejected' }]);
  await rm(obstacle, { recursive: true });
  await query('insert into notes values (102)');
  expect(await query('select n from notes where n >= 100')).toEqual([{ n: 100 }, { n: 102 }]);
  expect(await readdir(join(DATA_DIR, 'database'))).not.toContain('written-after-panic');
});

test('a copy made among writes holds the database as of one instant', async () => {
  // Larger than the engine's buffers, so that changed pages reach the files during the copy.
  await query(
    `create table tills as select n, 0 as cash, repeat('x', 1900) as padding
     from generate_series(0, 19999) n`,
  );
  await query('create index on tills (n)');
  await server.runTimer('tidy-database');
  let transfers = 0;
  let copying = true;
  async function transfer() {
    await server.db.transaction(async (tx) => {
      await rawQuery(tx, `update tills set cash = cash - 1 where n % 100 = ${transfers % 50}`);
      await rawQuery(
        tx,
        `update tills set cash = cash + 1 where n % 100 = ${50 + (transfers % 50)}`,
      );
    });
    transfers++;
  }
  await transfer();
  const folder = join(DATA_DIR, 'copy');
  const copied = server.running.database.copyTo(folder).finally(() => (copying = false));
  while (copying) await transfer();
  await copied;

  const copy = await openEmbedded(folder, server.services.log);
  const totals = 'select count(*)::int, sum(cash)::int, max(cash) > 0 as moved from tills';
  const { rows } = await rawQuery(copy.db, totals).finally(copy.close);
  expect(rows).toEqual([{ count: 20_000, sum: 0, moved: true }]);
}, 180_000);

test('a folder from a newer version is refused untouched', async () => {
  await server.stop();
  const stamp = join(DATA_DIR, 'schema-version');
  await writeFile(stamp, String(Number(await readFile(stamp, 'utf8')) + 1));
  const listing = async () =>
    Promise.all(
      (await readdir(DATA_DIR, { recursive: true })).map(async (name) => [
        name,
        (await stat(join(DATA_DIR, name))).mtimeMs,
      ]),
    );
  const before = await listing();
  await expect(server.start()).rejects.toThrow('newer version');
  expect(await listing()).toEqual(before);
});
