// Uploading through the app, on good and bad connections.
import { randomBytes } from 'node:crypto';
import { assetRoutes } from '@signage/core/media/api';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { download, uploadAsset } from '../../server/testing/media';
import { CARD, fixture, quartersOf } from '../../server/testing/mediaSamples';
import { button, openApp, openTab, see, tap } from '../support/app';
import { audit } from '../support/audit';
import { startServer, type TestServer } from '../support/server';
import { assetsOf, MB, onDisk, pick, sample, sha256, statesOf, videoOf } from './library';
import { startProxy } from './proxy';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());
afterEach(() => void vi.unstubAllEnvs());

async function openMedia(origin = server.url) {
  const owner = await server.signUp();
  return { owner, page: await openApp(origin, owner.session, 'media') };
}

/** A video whose upload stops moving at about half way. */
async function halfSent() {
  const proxy = Object.assign(await startProxy(server.url), { limit: 18 * MB, fault: 'hold' });
  const { owner, page } = await openMedia(proxy.url);
  const video = videoOf(30 * MB);
  await pick(page, [onDisk('promo.mp4', video)]);
  await expect.poll(() => proxy.passed).toBeGreaterThanOrEqual(18 * MB);
  async function expectOnlyTheRest() {
    await expect.poll(() => statesOf(owner)).toEqual(['ready']);
    expect((await assetsOf(owner))[0]!.sha256).toBe(sha256(video));
    expect(proxy.passed).toBeLessThan(38 * MB);
  }
  return { proxy, owner, page, expectOnlyTheRest };
}

test('Acceptance 5: a 5 MB JPEG is ready, and a 60 MB PDF is refused with the size message', async () => {
  const proxy = await startProxy(server.url);
  const { owner, page } = await openMedia(proxy.url);
  await see(page, 'No media yet');
  await audit(page, 'media-empty');
  const raw = { width: 3000, height: 2000, channels: 3 } as const;
  const photo = await sharp(randomBytes(3000 * 2000 * 3), { raw })
    .jpeg({ quality: 90 })
    .toBuffer();
  expect(photo.length / MB).toBeCloseTo(5, 0);

  await pick(page, [
    onDisk('window.jpg', photo),
    onDisk('catalogue.pdf', Buffer.alloc(60 * MB, '%PDF-1.7\n')),
  ]);
  await see(page, 'The size limit for images and PDFs is 50 MB.');
  await button(page, 'window.jpg').waitFor();
  expect(await assetsOf(owner)).toMatchObject([{ name: 'window.jpg', state: 'ready' }]);
  expect(proxy.passed).toBe(photo.length);
  await audit(page, 'media-refused');
});

test('M2: dropped files keep names with accents, %, #, CJK and emoji, and are drawn', async () => {
  const { owner, page } = await openMedia();
  await see(page, 'No media yet');
  const name = 'Menú del día #1 (50% off) 菜单 🍜.jpeg';
  const dataTransfer = await page.evaluateHandle(
    ({ name, bytes }) => {
      const dropped = new DataTransfer();
      dropped.items.add(new File([new Uint8Array(bytes)], name, { type: 'image/jpeg' }));
      return dropped;
    },
    { name, bytes: [...fixture('IMG_0001.JPG')] },
  );
  await page.dispatchEvent('body', 'dragover', { dataTransfer });
  await see(page, 'Drop to upload to All media');
  await page.dispatchEvent('body', 'drop', { dataTransfer });

  await tap(page, name);
  const picture = page.getByRole('img', { name }).last();
  await expect
    .poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
  expect(await assetsOf(owner)).toMatchObject([{ name, state: 'ready' }]);
});

test('M3: 150 MB through a proxy capped at 100 MB is cut at 60%, and retry sends only the rest', async () => {
  const proxy = Object.assign(await startProxy(server.url, 100 * MB), { limit: 90 * MB });
  const { owner, page } = await openMedia(proxy.url);
  const video = videoOf(150 * MB);
  await pick(page, [onDisk('film.mp4', video)]);
  await see(page, 'Retry to send the rest.');
  await expect.poll(() => statesOf(owner)).toEqual(['failed']);
  await audit(page, 'media-cut');
  const held = (await assetsOf(owner))[0]!.upload!.received_bytes;
  expect(held).toBeGreaterThan(80 * MB);

  Object.assign(proxy, { passed: 0, limit: Infinity });
  await tap(page, 'Retry film.mp4');
  await expect.poll(() => statesOf(owner)).toEqual(['ready']);
  expect(proxy.passed).toBe(video.length - held);
  expect((await assetsOf(owner))[0]!.sha256).toBe(sha256(video));
});

test('behind a proxy that caps bodies at 1 MB, smaller chunks get through', async () => {
  const { owner, page } = await openMedia((await startProxy(server.url, MB)).url);
  await pick(page, [onDisk('clip.mp4', videoOf(3 * MB))]);
  await expect.poll(() => statesOf(owner)).toEqual(['ready']);
});

test('a reload in mid-upload carries on, on any tab, with only the rest', async () => {
  const { proxy, page, expectOnlyTheRest } = await halfSent();
  await page.locator('img[src^="data:image/jpeg"]').waitFor();
  await audit(page, 'media-uploading');
  await tap(page, /^Uploading/);
  await audit(page, 'media-queue');
  await tap(page, 'Close');
  await openTab(page, 'Screens');
  proxy.limit = Infinity;
  await page.reload();
  await expectOnlyTheRest();
});

test('an upload waits while offline, and resumes by itself', async () => {
  const proxy = Object.assign(await startProxy(server.url), { limit: 10 * MB });
  const { owner, page } = await openMedia(proxy.url);
  await pick(page, [onDisk('promo.mp4', videoOf(20 * MB))]);
  await expect.poll(() => proxy.passed).toBeGreaterThanOrEqual(10 * MB);
  await page.context().setOffline(true);
  await see(page, 'Offline. Edits are off');
  proxy.limit = Infinity;
  await page.context().setOffline(false);
  await expect.poll(() => statesOf(owner)).toEqual(['ready']);
});

test('a second window leaves an upload to the first, and takes over once that has closed', async () => {
  const { proxy, page, expectOnlyTheRest } = await halfSent();
  const second = await page.context().newPage();
  await second.goto(page.url());
  await button(second, /^promo\.mp4, \d+%/).waitFor();
  expect(await button(second, 'Cancel promo.mp4').count()).toBe(0);
  await page.close();
  proxy.limit = Infinity;
  await second.reload();
  await expectOnlyTheRest();
});

test('cancelling leaves nothing behind', async () => {
  const { owner, page } = await halfSent();
  await tap(page, 'Cancel promo.mp4');
  await see(page, 'No media yet');
  expect(await assetsOf(owner)).toEqual([]);
});

test('a damaged file says why, and an identical one is offered the existing asset', async () => {
  const owner = await server.signUp();
  const first = await uploadAsset(owner, { name: 'Logo.jpg', data: fixture('IMG_0001.JPG') });
  const page = await openApp(server.url, owner.session, 'media', {
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
  });
  await pick(page, [sample('half-copied.jpg'), sample('IMG_0001.JPG')]);
  await see(page, /incomplete or damaged/i);
  await see(page, 'already holds this file, as “Logo.jpg”');
  await audit(page, 'media-problems-small');
  await tap(page, 'Remove half-copied.jpg');
  await tap(page, 'Use existing');
  await page.getByRole('heading', { name: 'Logo.jpg' }).waitFor();
  await expect.poll(async () => (await assetsOf(owner)).map(({ id }) => id)).toEqual([first.id]);
});

test('files that were all refused are cleared with one tap', async () => {
  const { owner, page } = await openMedia();
  await pick(page, ['empty.jpg', 'needs-password.pdf', 'iphone.heic'].map(sample));
  await tap(page, '3 uploads need attention');
  await tap(page, 'Clear failed files');
  await see(page, 'No media yet');
  expect(await assetsOf(owner)).toEqual([]);
});

test('the app supplies the poster where the server has no ffmpeg', async () => {
  const { owner, page } = await openMedia();
  vi.stubEnv('PATH', '');
  const supplied = page.waitForResponse(/\/poster$/);
  await pick(page, [sample('one-second.mp4')]);
  const { id } = await (await supplied).json();
  const asset = await owner.call(assetRoutes.get, { params: { id } });
  expect(asset.needs_poster).toBe(false);
  expect(await quartersOf(await download(owner, asset.thumbnail_url))).toEqual(CARD);
});
