import { accountRoutes } from '@signage/core/accounts/api';
import { expect, test, vi } from 'vitest';
import { fleetOf } from '../../../testing/fleet';
import { download, solidImage, uploadAsset } from '../../../testing/media';
import { startTestServer } from '../../../testing/server';
import { freePort } from '../../../testing/services/process';
import { useServer } from '../../../testing/useServer';
import { rawQuery } from '../../platform/database/db';
import { readSettings } from '../../platform/settings';

const METRICS_PORT = String(await freePort());
const server = await useServer({ env: { METRICS_PORT, LOG_LEVEL: 'debug' } });
const scrape = async () => (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
const fleet = await fleetOf(server);
const player = await fleet.online();

test('metrics count requests, sockets and screens', async () => {
  await fleet.pair();
  await player.beat();
  await fleet.get(player);
  const text = await scrape();
  for (const line of [
    'signage_request_seconds_count{method="POST",route="/heartbeats",status="200"} 2',
    'signage_request_seconds_count{method="GET",route="/screens/:id",status="200"} 1',
    'signage_screens{status="online"} 1',
    'signage_screens{status="unpaired"} 1',
    'signage_sockets 1',
    'signage_database_up 1',
  ]) {
    expect(text.split('\n')).toContain(line);
  }
  expect(text).toMatch(/^signage_database_bytes [1-9]/m);
  expect(text).toMatch(/^process_resident_memory_bytes [1-9]/m);
  expect(text).not.toContain(player.screenId);
});

test('they are off by default, on loopback when on, and never on the app’s port', async () => {
  expect(readSettings({})).toMatchObject({ metricsPort: undefined, metricsHost: '127.0.0.1' });
  expect((await fleet.owner.fetch('/metrics')).status).toBe(404);
  await expect(startTestServer({ env: { METRICS_PORT } })).rejects.toThrow('Check METRICS_PORT');
});

test('they still answer while the database does not', async () => {
  const { pool } = server.running.database;
  const taken = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const text = await scrape().finally(() => taken.forEach((client) => client.release()));
  expect(text).toContain('signage_database_up 0');
  expect(text).toContain('signage_sockets 1');
});

test('neither metrics nor logs hold a secret, even when requests fail', async () => {
  const { owner } = fleet;
  const { email, password, session } = owner;
  const { url } = await uploadAsset(owner, await solidImage('teal'));
  await server.jobsDone();
  const written = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  const tables = ['users', 'sessions', 'devices', 'media_files'];
  for (const name of tables) await rawQuery(server.db, `alter table ${name} rename to x_${name}`);
  const failures = await Promise.allSettled([
    server.call(accountRoutes.logIn, { body: { email, password } }),
    server.call(accountRoutes.refresh, { body: { refresh_token: session.refresh_token } }),
    player.beat(),
    download(server, url),
  ]);
  for (const name of tables) await rawQuery(server.db, `alter table x_${name} rename to ${name}`);
  const logged = written.mock.calls.map(([line]) => line).join('');
  written.mockRestore();

  expect(failures.map(({ status }) => status)).toEqual(Array(4).fill('rejected'));
  expect(logged.match(/A request failed/g)).toHaveLength(4);
  const said = logged + (await scrape());
  for (const secret of [email, password, session.refresh_token, player.token, url.slice(-20)]) {
    expect(said).not.toContain(secret);
  }
});
