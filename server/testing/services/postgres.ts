// A throwaway PostgreSQL. Needs `pg_config` on PATH.
import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { freePort, startProcess, stopProcess } from './process';

export type TestPostgres = { url: string; restart: () => Promise<void>; stop: () => Promise<void> };

const output = (command: string, ...args: string[]) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

export async function startPostgres(): Promise<TestPostgres> {
  const bin = output('pg_config', '--bindir');
  const folder = mkdtempSync(join(tmpdir(), 'signage-postgres-'));
  // PostgreSQL refuses to run as root.
  const uid = process.getuid?.() === 0 ? Number(output('id', '-u', 'nobody')) : undefined;
  if (uid) chownSync(folder, uid, 0);
  const options = { uid, cwd: folder };
  const init = [
    '-D',
    folder,
    '-U',
    'signage',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  ];
  execFileSync(join(bin, 'initdb'), init, options);

  const port = await freePort();
  const url = `postgres://signage@127.0.0.1:${port}/postgres`;
  const start = () =>
    startProcess(
      join(bin, 'postgres'),
      ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', '', '-N', '300'],
      async () => {
        const client = new pg.Client(url);
        await client.connect();
        await client.end();
      },
      options,
    );

  let child = await start();
  return {
    url,
    async restart() {
      await stopProcess(child, 'SIGINT');
      child = await start();
    },
    async stop() {
      await stopProcess(child, 'SIGQUIT');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
