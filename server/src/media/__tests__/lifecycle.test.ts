// What happens to an upload's files after its last byte: processing, replacing and cleaning up.
import { assetRoutes } from '@signage/core/media/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { eq } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import {
  download,
  factsOf,
  offsetOf,
  replaceAsset,
  sendBytes,
  sendPiece,
  settled,
  solidImage,
  tryUpload,
  uploadAsset,
} from '../../../testing/media';
import { CARD, fixture, hasFfmpeg, pdf, quartersOf } from '../../../testing/mediaSamples';
import { organizations } from '../../accounts/tables';
import { programmesOf } from '../../content/programmes';
import { uploads } from '../tables';
import { processJobs } from '../uploads/states';
import { storedFor, useMediaServer } from './mediaServer';

const server = await useMediaServer();
const owner = await server.signUp({ plan: 'active' });
afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});

async function start(file = { name: 'long.pdf', data: pdf({ pages: 12 }) }) {
  const { asset, upload_url } = await owner.call(assetRoutes.create, { body: factsOf(file) });
  await sendBytes(owner, upload_url, file.data);
  const params = { id: asset.id };
  const read = () => owner.call(assetRoutes.get, { params });
  return { ...asset, params, read, uploadId: upload_url.split('/').pop()! };
}

async function playedBy(playlistId: string) {
  const programmes = await programmesOf(server.services, owner.orgId, [playlistId]);
  return String(programmes.get(playlistId)!.json);
}
const hashIn = (url: string | null) => /[0-9a-f]{64}/.exec(String(url))![0];

test('processing that a restart cuts short starts again', async () => {
  const { id, read } = await start();
  await expect.poll(async () => (await read()).thumbnail_url).not.toBeNull();
  await server.restart();
  expect(await settled(owner, id)).toMatchObject({ state: 'ready', page_count: 12 });
});

test('a job that runs twice, at once or later, gives one result', async () => {
  const { id, uploadId, read } = await start();
  const again = () => server.services.jobs.enqueue(server.db, processJobs.image, { id: uploadId });
  await expect.poll(async () => (await read()).thumbnail_url).not.toBeNull();
  await again();
  const asset = await settled(owner, id);
  expect(asset).toMatchObject({ state: 'ready', page_count: 12 });
  await again();
  await server.jobsDone();
  expect(await read()).toEqual(asset);
  expect(await quartersOf(await download(server, asset.page_urls[11]!))).toEqual(CARD);
});

test('a passing fault in the store is retried unasked', async () => {
  vi.spyOn(server.services.files, 'write').mockRejectedValueOnce(new Error('Briefly away'));
  const { id, read } = await start(await solidImage('teal'));
  await server.jobsDone();
  expect((await read()).state).not.toBe('failed');
  expect((await settled(owner, id)).state).toBe('ready');
});

test('a lost job is queued again, and a file that keeps crashing the server is given up', async () => {
  const enqueue = vi.spyOn(server.services.jobs, 'enqueue').mockResolvedValue();
  const [lost, crashing] = [await start(await solidImage('red')), await start()];
  enqueue.mockRestore();

  await server.db.update(uploads).set({ runs: 3 }).where(eq(uploads.id, crashing.uploadId));
  await server.services.jobs.enqueue(server.db, processJobs.document, { id: crashing.uploadId });
  expect((await settled(owner, crashing.id)).failure_reason).toMatch(/could not process/);

  server.clock.advance(16 * 60_000);
  await server.runTimer('sweep-uploads');
  expect((await settled(owner, lost.id)).state).toBe('ready');
});

test('deleting an asset while it is processed leaves no file', async () => {
  const asset = await start({ name: 'long.pdf', data: pdf({ pages: 200 }) });
  await expect.poll(async () => (await asset.read()).thumbnail_url).not.toBeNull();
  await owner.call(assetRoutes.remove, { params: asset.params });
  expect(await storedFor(server, asset)).toEqual([]);
});

test('a refused file cannot be retried, but another can take its place', async () => {
  const { id, upload } = await tryUpload(owner, 'half-copied.jpg');
  expect(upload).toMatchObject({ retryable: false, received_bytes: 0 });
  expect(await owner.send(assetRoutes.retry, { params: { id } })).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('damaged') },
  });
  expect((await sendPiece(owner, upload!.url, 0, fixture('half-copied.jpg'))).status).toBe(409);
  expect(await replaceAsset(owner, id, 'IMG_0001.JPG')).toMatchObject({ state: 'ready' });
});

test('a replacement plays everywhere once it is ready, and the old file until then', async () => {
  const old = await uploadAsset(owner, await solidImage('navy', 'Menu.png'));
  const params = { id: old.id };
  const items = [{ item_type: 'asset' as const, item_id: old.id }];
  const playlist = await owner.call(playlistRoutes.create, { body: { name: 'Lunch', items } });

  const failed = await replaceAsset(owner, old.id, 'needs-password.pdf');
  expect(failed).toMatchObject({ state: 'ready', url: old.url, thumbnail_url: old.thumbnail_url });
  expect(failed.upload?.failure_reason).toMatch(/password/);
  expect((await owner.call(assetRoutes.cancelReplacement, { params })).upload).toBeNull();
  expect(await playedBy(playlist.id)).toContain(hashIn(old.url));
  await download(server, old.url);

  const replaced = await replaceAsset(owner, old.id, 'three-pages.pdf');
  expect(replaced).toMatchObject({ name: old.name, kind: 'document', page_count: 3, upload: null });
  expect(await playedBy(playlist.id)).toContain(hashIn(replaced.page_urls[2]!));
  expect(await storedFor(server, old)).toEqual([]);

  await owner.call(assetRoutes.update, { params, body: { name: 'Spring menu' } });
  expect(await playedBy(playlist.id)).toContain('Spring menu');
});

test('an identical file is recognised, and either copy outlives the other', async () => {
  const file = await solidImage('olive');
  const first = await uploadAsset(owner, file);
  const second = await uploadAsset(owner, { ...file, name: 'again.png' });
  const third = await uploadAsset(owner, file);
  expect(first.duplicate_of).toBeNull();
  expect(second.duplicate_of).toEqual({ id: first.id, name: first.name, folder_id: null });
  expect((await uploadAsset(await server.signUp(), file)).duplicate_of).toBeNull();

  const keep = { params: { id: third.id }, body: { duplicate_of: null } };
  expect((await owner.call(assetRoutes.update, keep)).duplicate_of).toBeNull();
  await owner.call(assetRoutes.remove, { params: { id: first.id } });
  expect(await storedFor(server, first)).toEqual([]);
  expect(await download(server, second.original_url)).toEqual(file.data);
});

test('without ffmpeg, the app gives a video its poster, and HEVC waits for ffmpeg', async () => {
  vi.stubEnv('PATH', '');
  const video = await uploadAsset(owner, 'one-second.mp4');
  expect(video.needs_poster).toBe(true);
  const params = { id: video.id };
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>');
  const refused = await owner.send(assetRoutes.setPoster, {
    params,
    body: { image: svg.toString('base64') },
  });
  expect(refused.status).toBe(400);
  const body = { image: fixture('IMG_0001.JPG').toString('base64') };
  const { needs_poster, thumbnail_url } = await owner.call(assetRoutes.setPoster, { params, body });
  expect(needs_poster).toBe(false);
  expect(await quartersOf(await download(server, thumbnail_url))).toEqual(CARD);

  const { id, failure_reason } = await tryUpload(owner, 'hevc.mp4');
  expect(failure_reason).toMatch(/HEVC/);
  vi.unstubAllEnvs();
  await owner.call(assetRoutes.retry, { params: { id } });
  expect((await settled(owner, id)).state).toBe(hasFfmpeg ? 'ready' : 'failed');
});

test('clean-up takes abandoned uploads and deleted organisations’ files, and no others', async () => {
  const file = await solidImage('plum');
  const { asset, upload_url } = await owner.call(assetRoutes.create, { body: factsOf(file) });
  await sendPiece(owner, upload_url, 0, file.data.subarray(0, 50));
  const params = { id: asset.id };
  await owner.call(assetRoutes.interrupt, { params });
  const leaver = await server.signUp();
  const theirs = await uploadAsset(leaver, file);
  await server.db.delete(organizations).where(eq(organizations.id, leaver.orgId));
  const unknown = { storage_path: `media/${crypto.randomUUID()}/original` };
  await server.services.files.write(unknown.storage_path, file.data);

  server.clock.advance(6 * 86_400_000);
  await server.runTimer('sweep-uploads');
  expect(await storedFor(server, asset)).toHaveLength(1);
  expect(await storedFor(server, theirs)).toEqual([]);
  server.clock.advance(2 * 86_400_000);
  await server.runTimer('sweep-uploads');
  expect(await storedFor(server, asset)).toEqual([]);
  expect(await storedFor(server, unknown)).toHaveLength(1);

  const retried = await owner.call(assetRoutes.retry, { params });
  await sendBytes(owner, retried.upload_url, file.data, await offsetOf(owner, retried.upload_url));
  expect((await settled(owner, asset.id)).state).toBe('ready');
});
