// `npm run test:package`: installs the tarball, and the last commit by its git URL, outside the
// checkout, and uses each installation.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import getPort from 'get-port';
import { ROOT } from './lib/run.js';

// What `npm run` exports describes the checkout, and would steer the npm below.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(config_local_prefix|package|lifecycle)/.test(name),
  ),
);
const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

function scratch(context) {
  const folder = mkdtempSync(join(tmpdir(), 'signage-package-'));
  writeFileSync(join(folder, 'package.json'), '{}');
  context.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function use(origin) {
  const get = async (path, init) => {
    const response = await fetch(new URL(path, origin), init);
    assert.ok(response.ok, `${path} answered ${response.status}`);
    return response;
  };
  for (const page of ['/app/', '/player']) {
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(await (await get(page)).text());
    const code = await get(script);
    assert.match(code.headers.get('content-type'), /javascript/);
    const font = /"(\/app\/assets\/[^"]+\.ttf)"/.exec(await code.text())?.[1];
    if (page === '/app/') assert.match((await get(font)).headers.get('content-type'), /font/);
  }
  assert.match(await (await get('/signup')).text(), /<form/);
  await get('/docs');

  const account = {
    email: 'owner@example.com',
    password: 'a long password',
    organization_name: 'Café',
  };
  const signUp = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(account),
  };
  const { access_token } = await (await get('/auth/signup', signUp)).json();
  // City search runs in a worker, on data that a dependency ships.
  const cities = await get('/cities?q=zurich', {
    headers: { authorization: `Bearer ${access_token}` },
  });
  assert.equal((await cities.json()).items[0].time_zone, 'Europe/Zurich');
}

async function installAndUse(folder, source) {
  npm(folder, 'install', '--prefer-offline', source);
  for (const tool of ['expo', 'esbuild', 'typescript'])
    assert.ok(!existsSync(join(folder, 'node_modules', tool)), `${tool} was installed`);

  const port = await getPort({ host: '127.0.0.1' });
  const origin = `http://127.0.0.1:${port}`;
  const server = spawn(join(folder, 'node_modules/.bin/signage'), ['serve'], {
    cwd: folder,
    env: { ...env, HOST: '127.0.0.1', PORT: String(port), PUBLIC_URL: origin },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const ready = () =>
      fetch(`${origin}/health`).then(
        ({ ok }) => ok,
        () => false,
      );
    for (let tries = 0; !(await ready()); tries++) {
      assert.ok(server.exitCode === null && tries < 600, 'The server did not start');
      await sleep(200);
    }
    await use(origin);
  } finally {
    server.kill();
    await exited;
  }
}

test('the tarball installs and serves', async (context) => {
  const folder = scratch(context);
  npm(ROOT, 'pack', '--pack-destination', folder);
  await installAndUse(folder, `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`);
});

test('the git URL installs and serves', (context) =>
  installAndUse(scratch(context), `git+${pathToFileURL(join(ROOT, '.git'))}`));
