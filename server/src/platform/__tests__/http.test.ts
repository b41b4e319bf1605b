// Pages, documentation, sockets and the answers to faults.
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { useServer } from '../../../testing/useServer';
import { FEATURES } from '../../features';

const distDir = await mkdtemp(join(tmpdir(), 'signage-dist-'));
afterAll(() => rm(distDir, { recursive: true }));
const FILES = {
  'secret.txt': 'secret',
  'app/index.html': 'app',
  'player/index.html': 'player',
  'player/preview.html': 'preview',
  'player/sw.js': 'worker',
  'player/assets/a1.js': 'plain',
  'player/assets/a1.js.gz': gzipSync('packed'),
};
for (const [name, content] of Object.entries(FILES)) {
  await mkdir(dirname(join(distDir, name)), { recursive: true });
  await writeFile(join(distDir, name), content);
}

const faulty = {
  register({ http, services }) {
    const config = { access: 'public' };
    http.get('/ip', { config }, (request) => request.ip);
    http.get('/full', { config }, () =>
      Promise.reject(Object.assign(new Error('write'), { code: 'ENOSPC' })),
    );
    http.get('/bug', { config }, ({ query }) =>
      services.db.execute(sql`select nothing, ${query.token}`),
    );
  },
};
const server = await useServer({
  distDir,
  features: [...FEATURES, faulty],
  env: { TRUST_PROXY: 'true' },
});

async function get(path, headers = {}) {
  const response = await server.fetch(path, { headers });
  return {
    status: response.status,
    text: await response.text(),
    ...Object.fromEntries(response.headers),
  };
}

test('the app answers at / and at every deep link, but not for a missing file', async () => {
  for (const path of ['/', '/app', '/app/screens/12?token=a.b']) {
    expect(await get(path)).toMatchObject({ text: 'app', 'cache-control': 'no-cache' });
  }
  expect((await get('/app/gone.js')).status).toBe(404);
  for (const path of [
    '/app/..%2fsecret.txt',
    '/player/%00.js',
    '/player/assets',
    '/player/assets/',
  ]) {
    expect(Math.floor((await get(path)).status / 100), path).toBe(4);
  }
});

test('the player’s page is cached for long and works on plain HTTP; only its preview may be framed', async () => {
  const page = await get('/player', { origin: 'http://elsewhere.test' });
  expect(page).toMatchObject({ text: 'player', 'cache-control': 'public, max-age=1000000000' });
  expect(page.vary ?? '').not.toMatch(/origin/i);
  expect(page['content-security-policy']).toContain("frame-ancestors 'self'");
  expect(page['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect(JSON.stringify(await get('/player/preview.html'))).not.toMatch(
    /frame-ancestors|x-frame-options/,
  );
  expect(await get('/player/sw.js')).toMatchObject({
    'cache-control': 'no-cache',
    'service-worker-allowed': '/player',
  });
});

test('a precompressed file goes to those who accept it', async () => {
  const textFor = async (encoding) =>
    (await get('/player/assets/a1.js', { 'accept-encoding': encoding })).text;
  expect([await textFor('gzip'), await textFor('identity')]).toEqual(['packed', 'plain']);
});

test('OpenAPI describes every route', async () => {
  const { paths } = JSON.parse((await get('/openapi.json')).text);
  for (const { method, path, summary } of server.running.routes) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary, path).toBe(
      summary,
    );
  }
  expect(paths['/auth/login'].post.requestBody.content['application/json'].schema.required).toEqual(
    ['email', 'password'],
  );
  expect((await get('/docs')).status).toBe(200);
});

test('a full disk is a 507, and a fault of ours is logged without the request’s values', async () => {
  const stderr = vi.spyOn(process.stderr, 'write').mockImplementation(() => true);
  onTestFinished(() => stderr.mockRestore());
  expect(await get('/full')).toMatchObject({
    status: 507,
    text: expect.stringContaining('disk is full'),
  });
  const { status, text } = await get('/bug?token=hunter2');
  const logged = stderr.mock.calls.join();
  expect([status, logged.includes('GET /bug')]).toEqual([500, true]);
  expect(text + logged).not.toContain('hunter2');
});

test('behind a proxy, only the address that the proxy added is believed', async () => {
  expect((await get('/ip', { 'x-forwarded-for': '192.0.2.1, 192.0.2.2' })).text).toBe('192.0.2.2');
});

test('a socket that does not begin with a good token is closed', async () => {
  expect(await (await server.as('nonsense').connect()).closed).toBe(4401);
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/realtime`);
  await once(socket, 'open');
  socket.send('hello');
  expect((await once(socket, 'close'))[0]).toBe(4401);
});

test('a write is announced to its own organisation only', async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const [mine, theirs] = [
    await (await server.addMember(owner, 'viewer')).connect(),
    await stranger.connect(),
  ];
  await owner.fetch('/playlists', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"name":"a"}',
  });
  await mine.next('changed', ({ resource }) => resource === 'playlists');
  server.services.realtime.toOrg(server.db, stranger.orgId, { type: 'last' });
  await theirs.next('last');
  expect(theirs.messages.map(({ type }) => type)).not.toContain('changed');
});

test('a client that never reads is dropped', async () => {
  const owner = await server.signUp();
  const { socket } = await owner.connect();
  onTestFinished(() => socket.terminate());
  socket.pause();
  const { realtime } = server.services;
  const flood = () => {
    realtime.toOrgHere(owner.orgId, { type: 'bulk', text: 'x'.repeat(2 ** 20) });
    return realtime.isWatchedHere(owner.orgId);
  };
  await expect.poll(flood).toBe(false);
});
