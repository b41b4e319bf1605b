// Every route is sent malformed, oversized and wrongly typed input, in each of its fields.
import { errorBody } from '@signage/core/api/errors';
import { assetRoutes } from '@signage/core/media/api';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { factsOf, solidImage, TUS_PATCH, uploadAsset } from '../../testing/media';
import { arbitraryRequest, awkwardText } from '../../testing/routes/arbitrary';
import { mutations, nameOf, requestsFor } from '../../testing/routes/requests';
import { createWorld } from '../../testing/routes/world';
import { useServer } from '../../testing/useServer';
import { rateLimits } from '../platform/tables';

const server = await useServer();

const DRAWS = {
  seed: Number(process.env.INPUT_SEED ?? 1),
  numRuns: Number(process.env.INPUT_RUNS ?? 10),
  endOnFailure: true,
};
// A longer search needs longer: a run is up to 16 requests, one after another.
vi.setConfig({ testTimeout: 60_000 + DRAWS.numRuns * 10_000 });

const cursor = (...key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const ID = '00000000-0000-4000-8000-000000000000';

function junkFor(value, path) {
  const inAddress = !path.startsWith('.body');
  if (inAddress && typeof value === 'object') return [];
  if (path.endsWith('.cursor'))
    return ['%', cursor(1e300), cursor('\0', ID), cursor('0000-01-01T00:00:00Z', ID)];
  if (typeof value === 'number') return [-1, 0.5, 2 ** 31, 1e300, 'one', null];
  if (typeof value !== 'string')
    return [null, 'text', Array.isArray(value) ? [] : { constructor: 1, '\0': '\0' }];
  if (/^\d{4}-/.test(value))
    return ['0000', '9999', '2027-02-30'].map((start) => start + value.slice(start.length));
  return [
    '',
    'a\0b',
    "%_\\'",
    'x'.repeat(3000),
    'constructor',
    ...(inAddress ? [['a', 'b']] : ['\ud800', {}]),
  ];
}

function expectNoFault({ status, body }, what) {
  expect(status, `${what} gave ${JSON.stringify(body)}`.slice(0, 600)).toBeLessThan(500);
  if (status >= 400) expect(errorBody.safeParse(body).data?.message, what).toBeTruthy();
}

const routes = server.running.routes.filter(({ params, query, body }) => params || query || body);

test.each(routes.map((route) => [nameOf(route), route]))(
  '%s refuses bad input clearly',
  async (_, route) => {
    const world = await createWorld(server, 'shop');
    const client = route.access === 'device' ? world.device : world.owner;
    const requests = requestsFor(route, world, true);
    await server.db.delete(rateLimits);

    const tried = new Set();
    const firstTime = (path) => !tried.has(path) && tried.add(path);
    for (const request of requests) {
      for (const bad of mutations(request, (value, path) =>
        value !== undefined && firstTime(path) ? junkFor(value, path) : [],
      )) {
        expectNoFault(await client.send(route, bad), JSON.stringify(bad).slice(0, 400));
      }
    }
  },
);

test.each(routes.map((route) => [nameOf(route), route]))(
  '%s survives requests drawn from its schemas',
  async (_, route) => {
    const world = await createWorld(server, 'shop');
    const client = route.access === 'device' ? world.device : world.owner;
    await server.db.delete(rateLimits);
    const survives = fc.asyncProperty(arbitraryRequest(route, world), async (request) =>
      expectNoFault(await client.send(route, request), JSON.stringify(request).slice(0, 400)),
    );
    await fc.assert(survives, DRAWS);
  },
);

test('uploads and files survive bad addresses, headers and bytes', async () => {
  const { owner, device } = await createWorld(server, 'shop');
  const image = await solidImage('red');
  const { url, original_url } = await uploadAsset(owner, image);
  const signed = new URL(url, server.url);

  const text = awkwardText.map(encodeURIComponent);
  const count = fc.constantFrom('0', '1', '-1', '0.5', '1e9', '9'.repeat(400), 'NaN', '', '0, 1');
  const range = fc.tuple(count, count).map(([start, end]) => `bytes=${start}-${end}`);
  const odd = {
    'upload-offset': count,
    'upload-length': count,
    'upload-defer-length': count,
    'upload-metadata': text,
    'tus-resumable': text,
    'content-type': text,
    'x-forwarded-host': text,
    forwarded: text,
    'if-range': text,
    'if-none-match': text,
  };
  const header = fc.oneof(
    fc.record({ range }),
    ...Object.entries(odd).map(([name, value]) => fc.record({ [name]: value })),
  );
  const check = async (client, path, init) => {
    // One that hangs fails here, where the input that caused it is reported.
    const answer = await client.fetch(path, { ...init, signal: AbortSignal.timeout(60_000) });
    const what = `${init.method} ${path} gave ${await answer.text()}`;
    expect(answer.status, what.slice(0, 600)).toBeLessThan(500);
  };
  const draws = { ...DRAWS, numRuns: 4 * DRAWS.numRuns };

  const filePath = fc.oneof(
    fc.constantFrom(url, original_url, `/device/files/${signed.pathname.split('/').at(-1)}`),
    text.map((junk) => `/files/${junk}/${junk}${signed.search}`),
    text.map((junk) => `${url}&signature=${junk}&expires=${junk}`),
    fc
      .tuple(fc.constantFrom('uploads', 'app', 'player', 'docs'), text)
      .map((parts) => `/${parts.join('/')}`),
  );
  const reads = fc.asyncProperty(
    filePath,
    fc.constantFrom('GET', 'HEAD'),
    range,
    header,
    (path, method, range, more) =>
      check(path.startsWith('/device') ? device : owner, path, {
        method,
        headers: { range, ...more },
      }),
  );
  await fc.assert(reads, draws);

  const bytes = fc.uint8Array({ maxLength: 2 * image.data.length, size: 'max' });
  const writes = fc.asyncProperty(header, bytes, async (more, body) => {
    const { upload_url } = await owner.call(assetRoutes.create, { body: factsOf(image) });
    const headers = { ...TUS_PATCH, 'upload-offset': '0', ...more };
    await check(owner, upload_url, { method: 'PATCH', headers, body });
    await check(owner, upload_url, { method: 'HEAD', headers });
  });
  await fc.assert(writes, draws);
});

test('a body that is not JSON, or is too large or too deep, gets its own status', async () => {
  const { owner } = await createWorld(server, 'shop');
  const json = 'application/json';
  const cases = [
    [400, json, '{"name": '],
    [400, json, ''],
    [400, json, '{"name": "a", "__proto__": {}}'],
    [400, json, `{"name": ${'['.repeat(200_000)}${']'.repeat(200_000)}}`],
    [415, 'text/plain', '{"name": "a"}'],
    [415, 'application/x-www-form-urlencoded', 'name=a'],
    [413, json, JSON.stringify({ name: 'x'.repeat(2 ** 20) })],
  ];
  for (const [status, type, body] of cases) {
    const response = await owner.fetch('/organization', {
      method: 'PATCH',
      headers: { 'content-type': type },
      body,
    });
    expect(response.status, body.slice(0, 40)).toBe(status);
    expect(errorBody.parse(await response.json()).message).not.toBe('');
  }
  expect((await owner.fetch('/members/%zz')).status).toBe(400);
});
