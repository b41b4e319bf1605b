// The `signage` command as a process of its own.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { accountRoutes } from '@signage/core/accounts/api';
import { supportRoutes } from '@signage/core/support/api';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../testing/client';
import { createStorage, ON_POSTGRES } from '../../testing/storage';
import { ROOT } from '../platform/paths';

const storage = await createStorage();
afterAll(storage.remove);
const MAIN = ['--import', 'tsx', 'server/src/main.ts'];
const env = { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', ...storage.env };

function signage(args, settings = {}) {
  return new Promise((resolve) =>
    execFile(
      process.execPath,
      [...MAIN, ...args],
      { cwd: ROOT, env: { ...env, ...settings } },
      (error, out, err) => resolve(error ? `failed: ${err}` : out),
    ),
  );
}

async function serve() {
  const child = spawn(process.execPath, [...MAIN, 'serve'], {
    cwd: ROOT,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const [url] = /http:\S+(?=\/signup)/.exec(String(await once(child.stdout, 'data')));
  async function end(signal) {
    child.kill(signal);
    return (await once(child, 'exit'))[0];
  }
  return {
    end,
    as: (token = undefined) =>
      createClient(
        () => url,
        () => token,
      ),
  };
}

test('commands work beside a running server and after it is killed, and nothing is lost', async () => {
  const first = await serve();
  const body = { email: 'op@example.com', password: 'a long password', organization_name: 'Shop' };
  const { access_token } = await first.as().call(accountRoutes.signUp, { body });
  const { id } = await first
    .as(access_token)
    .call(supportRoutes.create, { body: { message: 'Help\u001b[2J me' } });

  expect(await signage(['plan', body.email, 'activate'])).toBe('Shop: active\n');
  expect(await signage(['plan', 'who@example.com', 'expire'])).toBe(
    'failed: who@example.com owns no organisation.\n',
  );
  expect(await signage(['tickets', 'list'])).toContain('Help[2J me');
  if (!ON_POSTGRES) {
    const run = join(env.DATA_DIR, 'run');
    expect((await stat(join(run, (await readdir(run))[0]))).mode & 0o077).toBe(0);
  }

  await first.end('SIGKILL');
  expect(await signage(['tickets', 'answer', id, 'On', 'it'])).toContain('mailed op@example.com');

  const second = await serve();
  const owner = second.as(access_token);
  expect((await owner.call(accountRoutes.me)).plan_status).toBe('active');
  expect((await owner.call(supportRoutes.get, { params: { id } })).answers[0].text).toBe('On it');
  expect(await second.end('SIGTERM')).toBe(0);
}, 300_000);

test('a wrong setting is named', async () => {
  expect(await signage(['serve'], { PUBLIC_URL: 'signs.example.com' })).toMatch(
    /^failed: PUBLIC_URL: must be/,
  );
}, 120_000);
