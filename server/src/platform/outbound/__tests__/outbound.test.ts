// Every request here, refused or not, is aimed at one of this file's two servers.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { createOutbound } from '../outbound';

async function serve(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => server.close().closeAllConnections());
  return server.address().port;
}

let unlistedRequests = 0;
const unlistedPort = await serve((_request, response) => response.end(`${++unlistedRequests}`));
const port = await serve(async (request, response) => {
  const { pathname, searchParams } = new URL(request.url, origin);
  if (pathname === '/to') response.writeHead(302, { location: searchParams.get('a') }).end();
  else if (pathname === '/loop') response.writeHead(301, { location: '/loop' }).end();
  else if (pathname === '/drip') response.write('never ends');
  else if (pathname === '/packed') {
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(11 << 20)));
  } else if (pathname === '/echo') {
    response.end(JSON.stringify({ ...request.headers, body: await text(request) }));
  } else response.writeHead(404).end();
});
const origin = `http://127.0.0.1:${port}`;
const outbound = createOutbound({
  allowHosts: [`127.0.0.1:${port}`],
  contact: 'help@example.com',
  resolve: async () => [{ address: '127.0.0.1', family: 4 }],
});
const json = (reply) => JSON.parse(Buffer.from(reply.bytes).toString());

test('follows a redirect, names its operator and sends the address’s credentials', async () => {
  const reply = await outbound.get(`http://cam:p%40ss@127.0.0.1:${port}/to?a=/echo`);
  expect(reply.url).toBe(`${origin}/echo`);
  expect(json(reply)).toMatchObject({
    'user-agent': 'signage/1 (help@example.com)',
    authorization: `Basic ${btoa('cam:p@ss')}`,
  });
});

test('posts JSON, and never to where a redirect points', async () => {
  const sent = json(await outbound.post(`${origin}/echo`, '{"a":1}'));
  expect(sent).toMatchObject({ 'content-type': 'application/json', body: '{"a":1}' });
  await expect(outbound.post(`${origin}/to?a=/echo`, '{}')).rejects.toThrow('(302)');
});

test('refuses an unlisted loopback server by number, by name and through a redirect', async () => {
  for (const host of ['127.0.0.1', 'feed.test']) {
    const address = `http://${host}:${unlistedPort}/`;
    await expect(outbound.get(address)).rejects.toThrow(`${host} is on a private network`);
    await expect(outbound.post(address, '{}')).rejects.toThrow('private network');
    await expect(outbound.get(`${origin}/to?a=${address}`)).rejects.toThrow('private network');
  }
  expect(unlistedRequests).toBe(0);
});

test('says which limit was passed', async () => {
  await expect(outbound.get(`${origin}/loop`)).rejects.toThrow('more than 5 times');
  await expect(outbound.get(`${origin}/packed`)).rejects.toThrow('larger than 10 MB');
  await expect(outbound.get(`${origin}/drip`, { timeoutMs: 200 })).rejects.toThrow('too long');
});

test('a failure names the host, and not the secret in the path', async () => {
  await expect(outbound.get(`${origin}/private-key`)).rejects.toThrow(
    /^127\.0\.0\.1 has nothing at this address \(404\)$/,
  );
});
