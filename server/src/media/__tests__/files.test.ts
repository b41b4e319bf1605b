import { assetRoutes } from '@signage/core/media/api';
import { expect, test } from 'vitest';
import { download, uploadAsset } from '../../../testing/media';
import { fixture } from '../../../testing/mediaSamples';
import { pairScreen, registerPlayer } from '../../../testing/players';
import { useMediaServer } from './mediaServer';

const DAY = 86_400_000;
const server = await useMediaServer();
const owner = await server.signUp({ plan: 'active' });
const photo = fixture('IMG_0001.JPG');
const asset = await uploadAsset(owner);
const original = asset.original_url!;

test.each([
  ['bytes=0-0', 206, 0, 1],
  ['bytes=100-', 206, 100, photo.length],
  ['bytes=-100', 206, photo.length - 100, photo.length],
  ['bytes=10-99999999', 206, 10, photo.length],
  ['bytes=-99999999', 200, 0, photo.length],
  ['bytes=0-1,5-6', 200, 0, photo.length],
  ['pages=1', 200, 0, photo.length],
])('Range: %s answers %i', async (range, status, start, end) => {
  const answer = await server.fetch(original, { headers: { range } });
  expect(answer.status).toBe(status);
  expect(answer.headers.get('content-range')).toBe(
    status === 206 ? `bytes ${start}-${end - 1}/${photo.length}` : null,
  );
  expect(Buffer.from(await answer.arrayBuffer())).toEqual(photo.subarray(start, end));
});

test('answers HEAD, a range past the end, and a cached copy', async () => {
  const { headers } = await server.fetch(original, { method: 'HEAD' });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-length': String(photo.length),
    'content-type': 'image/jpeg',
    'accept-ranges': 'bytes',
  });
  const past = await server.fetch(original, { headers: { range: `bytes=${photo.length}-` } });
  expect([past.status, past.headers.get('content-range')]).toEqual([
    416,
    `bytes */${photo.length}`,
  ]);
  const cached = { 'if-none-match': headers.get('etag')! };
  expect((await server.fetch(original, { headers: cached })).status).toBe(304);
});

test('an address that was altered is refused', async () => {
  const screenHash = /[0-9a-f]{64}/.exec(asset.url!)![0];
  for (const altered of [
    original.replace(/\?.*/, ''),
    original.replace('expires=', 'expires=9'),
    original.replace(asset.sha256!, screenHash),
  ]) {
    expect((await server.fetch(altered)).status).toBe(403);
  }
});

test('a player gets its own organisation’s screen copies, and no original', async () => {
  const path = `/device/files/${/[0-9a-f]{64}/.exec(asset.url!)![0]}`;
  const own = await pairScreen(server, owner);
  expect(await download(own, path)).toEqual(await download(server, asset.url));
  expect((await own.fetch(path, { headers: { range: 'bytes=5-' } })).status).toBe(206);
  expect((await own.fetch(`/device/files/${asset.sha256}`)).status).toBe(404);
  for (const other of [
    await registerPlayer(server),
    await pairScreen(server, await server.signUp()),
  ]) {
    expect((await other.fetch(path)).status).toBe(404);
  }
});

test('an address stays the same for a while, and then expires', async () => {
  const read = () => owner.call(assetRoutes.get, { params: { id: asset.id } });
  server.clock.set(Math.ceil(server.clock.now() / (7 * DAY)) * 7 * DAY);
  const { url, thumbnail_url } = await read();
  server.clock.advance(DAY - 3_600_000);
  expect(await read()).toMatchObject({ url, thumbnail_url });
  server.clock.advance(DAY);
  await download(server, url);
  server.clock.advance(4 * DAY);
  expect((await server.fetch(url!)).status).toBe(403);
  expect((await read()).thumbnail_url).toBe(thumbnail_url);
  server.clock.advance(9 * DAY);
  expect((await server.fetch(thumbnail_url!)).status).toBe(403);
});
