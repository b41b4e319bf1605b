import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { assetRoutes, type MediaMessage } from '@signage/core/media/api';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { createClient } from '../../../testing/client';
import {
  TUS,
  TUS_PATCH,
  download,
  offsetOf,
  sendBytes,
  sendPiece,
  settled,
  uploadAsset,
} from '../../../testing/media';
import { card, fixture, fromCamera, paddingHeader, pdf } from '../../../testing/mediaSamples';
import { ON_POSTGRES } from '../../../testing/storage';
import { startTestServer } from '../../../testing/server';
import { storedFor, useMediaServer } from './mediaServer';

const server = await useMediaServer();
const owner = await server.signUp({ plan: 'active' });
const photo = fixture('IMG_0001.JPG');
afterEach(() => vi.restoreAllMocks());

async function begin(bytes = photo.length, name = 'photo.jpg') {
  const target = await owner.call(assetRoutes.create, { body: { name, mime: '', bytes } });
  const params = { id: target.asset.id };
  const read = () => owner.call(assetRoutes.get, { params });
  return { ...target.asset, url: target.upload_url, params, read };
}

/** Promises the rest of a file, sends only `part`, and leaves the connection open. */
async function sendPart(url: string, part: Buffer, promised: number) {
  const patch = request(new URL(url, server.url), {
    method: 'PATCH',
    agent: false,
    headers: {
      ...TUS_PATCH,
      authorization: `Bearer ${owner.token}`,
      'upload-offset': 0,
      'content-length': promised,
    },
  });
  patch.on('error', () => {});
  await new Promise((resolve) => patch.write(part, resolve));
  return patch;
}

test('Acceptance 5: a 5 MB JPEG is ready, and a 60 MB PDF gets the size message', async () => {
  const data = Buffer.concat([photo, Buffer.alloc(5e6 - photo.length)]);
  expect(await uploadAsset(owner, { name: 'a.jpg', data })).toMatchObject({ bytes: 5e6 });
  const body = { name: 'a.pdf', mime: 'application/pdf', bytes: 60e6 };
  const refused = await owner.send(assetRoutes.create, { body });
  expect([refused.status, refused.body.message]).toEqual([413, expect.stringContaining('50 MB')]);
});

test('M4: 2,147,483,648 bytes are accepted, and a byte more is refused before any is sent', async () => {
  vi.spyOn(server.services.files, 'spareBytes').mockResolvedValue(1e12);
  const { bytes, url } = await begin(2 ** 31, 'film.mp4');
  expect(bytes).toBe(2 ** 31);
  const head = await owner.fetch(url, { method: 'HEAD', headers: TUS });
  expect(head.headers.get('upload-length')).toBe('2147483648');

  const body = { name: 'longer.mp4', mime: 'video/mp4', bytes: 2 ** 31 + 1 };
  expect((await owner.send(assetRoutes.create, { body })).status).toBe(413);
  expect((await owner.call(assetRoutes.list, { query: { q: 'longer' } })).items).toEqual([]);
});

test('a PDF that is called a video is held to the limit for PDFs', async () => {
  const data = Buffer.concat([pdf(), Buffer.alloc(51 * 2 ** 20)]);
  const { url, id } = await begin(data.length, 'film.mp4');
  await sendBytes(owner, url, data);
  expect((await settled(owner, id)).failure_reason).toContain('50 MB');
});

test('M3: 150 MB through a proxy that caps bodies at 100 MB, cut at 60%', async () => {
  const film = fixture('one-second.mp4');
  const padding = 150e6 - film.length;
  const data = Buffer.concat([film, paddingHeader(padding), randomBytes(padding - 8)]);
  let passed = 0;
  let cutAt = 90e6;
  const proxy = createServer((incoming, outgoing) => {
    if (Number(incoming.headers['content-length']) > 100e6) return outgoing.writeHead(413).end();
    const { method, headers } = incoming;
    const onward = request(new URL(incoming.url!, server.url), { method, headers }, (answer) =>
      answer.pipe(outgoing.writeHead(answer.statusCode!, answer.headers)),
    );
    onward.on('error', () => outgoing.destroy());
    incoming.pipe(onward);
    incoming.on('data', (chunk) => (passed += chunk.length) > cutAt && onward.destroy());
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const origin = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const viaProxy = createClient(
    () => origin,
    () => owner.token,
  );

  try {
    const { url, id, params } = await begin(data.length, 'film.mp4');
    await expect(sendBytes(viaProxy, url, data)).rejects.toThrow();
    expect((await owner.call(assetRoutes.interrupt, { params })).state).toBe('failed');

    const { upload_url } = await owner.call(assetRoutes.retry, { params });
    const offset = await offsetOf(viaProxy, upload_url);
    expect(offset).toBeGreaterThan(81e6);
    [passed, cutAt] = [0, Infinity];
    await sendBytes(viaProxy, upload_url, data, offset);
    expect(passed).toBe(data.length - offset);

    const asset = await settled(owner, id);
    expect(asset.sha256).toBe(createHash('sha256').update(data).digest('hex'));
    expect((await download(server, asset.original_url)).equals(data)).toBe(true);
  } finally {
    proxy.close().closeAllConnections();
  }
}, 180_000);

test('a client that comes back takes over from its own hung request', async () => {
  const data = Buffer.concat([photo, Buffer.alloc(10e6)]);
  const { url, id, read } = await begin(data.length);
  const hung = await sendPart(url, data.subarray(0, 9e6), data.length);
  await expect.poll(async () => (await read()).upload!.received_bytes).toBeGreaterThan(0);

  await sendBytes(owner, url, data, await offsetOf(owner, url));
  hung.destroy();
  expect((await download(server, (await settled(owner, id)).original_url)).equals(data)).toBe(true);
});

test('an upload fails after 2 idle minutes, and carries on after a restart', async () => {
  const { url, id, read } = await begin();
  await sendPiece(owner, url, 0, photo.subarray(0, 1000));
  server.clock.advance(100_000);
  await server.runTimer('sweep-uploads');
  expect((await read()).state).toBe('uploading');
  server.clock.advance(21_000);
  await server.runTimer('sweep-uploads');
  expect(await read()).toMatchObject({
    state: 'failed',
    failure_reason: expect.stringContaining('Retry'),
    upload: { received_bytes: 1000, retryable: true },
  });

  await server.restart();
  await sendPiece(owner, url, await offsetOf(owner, url), photo.subarray(1000, 2000));
  expect(await read()).toMatchObject({ state: 'uploading', failure_reason: null });
  await sendBytes(owner, url, photo, 2000);
  expect(await download(server, (await settled(owner, id)).original_url)).toEqual(photo);
});

test('a wrong offset or too many bytes change nothing, and a lost last reply is harmless', async () => {
  const { url, id, params } = await begin();
  expect((await sendPiece(owner, url, 5, photo.subarray(5))).status).toBe(409);
  expect((await sendPiece(owner, url, 0, Buffer.concat([photo, photo]))).status).toBe(413);
  const racing = await Promise.all([1, 2, 3].map(() => sendPiece(owner, url, 0, photo)));
  expect(racing.map(({ status }) => status).filter((status) => status >= 500)).toEqual([]);
  await sendBytes(owner, url, photo, await offsetOf(owner, url));
  await settled(owner, id);

  expect((await owner.call(assetRoutes.interrupt, { params })).state).toBe('ready');
  const { upload_url, asset } = await owner.call(assetRoutes.retry, { params });
  expect(await offsetOf(owner, upload_url)).toBe(photo.length);
  expect(await download(server, asset.original_url)).toEqual(photo);
});

test('only an editor of its organisation can send to an upload', async () => {
  const { url } = await begin();
  const others = [server, await server.addMember(owner, 'viewer'), await server.signUp()];
  const answers = await Promise.all(others.map((other) => sendPiece(other, url, 0, photo)));
  expect(answers.map(({ status }) => status)).toEqual([401, 403, 404]);
  expect(await offsetOf(owner, url)).toBe(0);
});

test('each step reaches open apps, the thumbnail before the asset is ready', async () => {
  const socket = await owner.connect();
  const data = fixture('three-pages.pdf');
  const { url, id, params } = await begin(data.length, 'menu.pdf');
  const seen = (test: (asset: MediaMessage['assets'][0]) => unknown) =>
    socket.next<MediaMessage>('assets', ({ assets }) => assets.some((a) => a.id === id && test(a)));

  await sendPiece(owner, url, 0, data.subarray(0, data.length / 2));
  await seen((asset) => asset.state === 'uploading' && asset.upload?.progress === 0.5);
  await sendBytes(owner, url, data, data.length / 2);
  await seen((asset) => asset.state === 'processing' && asset.thumbnail_url);
  await seen((asset) => asset.state === 'ready' && asset.page_count === 3);
  await owner.call(assetRoutes.remove, { params });
  await socket.next<MediaMessage>('assets', (message) => message.deleted_ids.includes(id));
  socket.socket.close();
});

test('a camera’s preview shows from the first bytes, and gives way to the result', async () => {
  const whole = await fromCamera(
    await card(4000, 3000).jpeg({ quality: 100, optimiseCoding: false }).toBuffer(),
  );
  const widthOf = async (url: string | null) =>
    (await sharp(await download(owner, url)).metadata()).width;

  for (const data of [whole, whole.subarray(0, 160_000)]) {
    const { url, id, read } = await begin(data.length);
    await sendPiece(owner, url, 0, data.subarray(0, 140_000));
    expect(await widthOf((await read()).thumbnail_url)).toBe(160);
    await sendBytes(owner, url, data, 140_000);
    const { state, thumbnail_url } = await settled(owner, id);
    if (data === whole) expect([state, await widthOf(thumbnail_url)]).toEqual(['ready', 440]);
    else expect([state, thumbnail_url]).toEqual(['failed', null]);
  }
});

test('a full disk is refused at every step, harms nothing, and can be retried', async () => {
  const stored = await uploadAsset(owner);
  const { url, id, params, read } = await begin();
  await sendPiece(owner, url, 0, photo.subarray(0, 1000));
  const { files } = server.services;
  const full = expect.stringContaining('disk is full');

  const room = vi.spyOn(files, 'spareBytes').mockResolvedValue(100);
  const body = { name: 'b.jpg', mime: '', bytes: 1000 };
  expect(await owner.send(assetRoutes.create, { body })).toMatchObject({ status: 507 });
  const answer = await sendPiece(owner, url, 1000, photo.subarray(1000));
  expect([answer.status, await answer.json()]).toEqual([
    507,
    { code: 'storage_full', message: full },
  ]);
  expect(await read()).toMatchObject({ failure_reason: full, upload: { received_bytes: 1000 } });
  room.mockRestore();

  vi.spyOn(files, 'write').mockRejectedValueOnce(Object.assign(new Error(), { code: 'ENOSPC' }));
  await sendBytes(owner, url, photo, 1000);
  expect(await settled(owner, id)).toMatchObject({ state: 'failed', failure_reason: full });

  await owner.call(assetRoutes.retry, { params });
  expect((await settled(owner, id)).state).toBe('ready');
  expect(await download(server, stored.original_url)).toEqual(photo);
});

test('an upload that is cancelled midway leaves no file', async () => {
  const upload = await begin(20e6);
  const patch = await sendPart(upload.url, Buffer.alloc(9e6), 20e6);
  await expect.poll(async () => (await upload.read()).upload!.received_bytes).toBeGreaterThan(0);
  await owner.call(assetRoutes.remove, { params: upload.params });
  const closed = new Promise((resolve) => patch.once('response', resolve).once('close', resolve));
  patch.end(Buffer.alloc(11e6));
  await closed;
  await expect.poll(() => storedFor(server, upload)).toEqual([]);
});

test.runIf(ON_POSTGRES)('an upload begun on one process ends on another', async () => {
  const { s3Endpoint: S3_ENDPOINT, s3Bucket: S3_BUCKET } = server.services.settings;
  const { storage, clock } = server;
  const other = await startTestServer({ storage, clock, env: { S3_ENDPOINT, S3_BUCKET } });
  try {
    const { url, id } = await begin();
    await sendPiece(owner, url, 0, photo.subarray(0, 1000));
    const there = other.as(owner.token);
    await sendBytes(there, url, photo, await offsetOf(there, url));
    expect(await download(other, (await settled(owner, id)).original_url)).toEqual(photo);
  } finally {
    await other.close();
  }
});
