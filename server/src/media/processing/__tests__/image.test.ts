import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { expect, test, vi } from 'vitest';
import { CARD, card, fixture, fromCamera, quartersOf } from '../../../../testing/mediaSamples';
import { cameraPreviewIn } from '../cameraPreview';
import { lookOf } from '../pictures';
import { run } from './run';

vi.setConfig({ testTimeout: 60_000 });

const noise = () =>
  sharp({
    create: {
      width: 640,
      height: 480,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  });

test.each([
  [1, 0, false],
  [2, 0, true],
  [3, 180, false],
  [4, 180, true],
  [5, 90, true],
  [6, 270, false],
  [7, 270, true],
  [8, 90, false],
])('M1: a photo with rotation tag %i comes out upright', async (orientation, angle, mirrored) => {
  const turned = await sharp(await card().png().toBuffer())
    .rotate(angle)
    .toBuffer();
  const stored = await sharp(turned).flop(mirrored).withMetadata({ orientation }).jpeg().toBuffer();
  const result = await run(stored);
  expect(result).toMatchObject({ width: 640, height: 480 });
  expect(await quartersOf(result.copy)).toEqual(CARD);
  expect(await quartersOf(result.thumbnail.data)).toEqual(CARD);

  expect(await cameraPreviewIn(stored)).toBeUndefined();
  const photo = await fromCamera(await sharp(turned).flop(mirrored).jpeg().toBuffer(), orientation);
  expect(await quartersOf((await cameraPreviewIn(photo))!.data)).toEqual(CARD);
});

test.each([
  [4032, 3024, 2880, 2160],
  [3024, 4032, 2160, 2880],
  [12000, 1000, 3840, 320],
  [9000, 2, 3840, 1],
])('%i × %i goes to screens at %i × %i, with no GPS data', async (w, h, width, height) => {
  const photo = card(w, h).withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });
  const result = await run(await photo.jpeg().toBuffer());
  const copy = await sharp(result.copy).metadata();
  expect([result.width, result.height, copy.width, copy.height]).toEqual([w, h, width, height]);
  expect(copy.exif).toBeUndefined();
});

test.each([
  ['a Display P3 JPEG', (image: Sharp) => image.withIccProfile('p3').jpeg()],
  ['a progressive JPEG', (image: Sharp) => image.jpeg({ progressive: true })],
  ['a 16-bit PNG', (image: Sharp) => image.toColourspace('rgb16').withIccProfile('srgb').png()],
  ['a 16-bit P3 PNG', (image: Sharp) => image.toColourspace('rgb16').withIccProfile('p3').png()],
  ['a lossless WebP', (image: Sharp) => image.webp({ lossless: true })],
])('%s keeps its colour in sRGB', async (_kind, save) => {
  const green = sharp({ create: { width: 8, height: 8, channels: 3, background: '#20c040' } });
  const { copy, thumbnail } = await run(await save(green).toBuffer());
  for (const picture of [copy, thumbnail.data]) {
    const pixel = await sharp(picture, { ignoreIcc: true }).raw().toBuffer();
    [0x20, 0xc0, 0x40].forEach((value, at) => expect(Math.abs(pixel[at]! - value)).toBeLessThan(8));
  }
});

test('transparency and animation reach the screen', async () => {
  const corner = await run(fixture('transparent-corner.png'));
  expect((await sharp(corner.copy).stats()).isOpaque).toBe(false);

  const source = await sharp(fixture('animated.webp')).metadata();
  const { pages, delay, loop } = await sharp((await run(fixture('animated.webp'))).copy).metadata();
  expect({ pages, delay, loop }).toEqual({ pages: source.pages, delay: source.delay, loop: 0 });
});

test('harmless oddities pass: a motion photo’s video, and stray bytes between markers', async () => {
  const photo = await card().jpeg().toBuffer();
  const scan = photo.indexOf(Buffer.from([0xff, 0xda]));
  for (const parts of [
    [photo, fixture('one-second.mp4')],
    [photo.subarray(0, scan), Buffer.from('junk'), photo.subarray(scan)],
  ]) {
    expect(await quartersOf((await run(Buffer.concat(parts))).copy)).toEqual(CARD);
  }
});

test.each(['jpeg', 'png', 'webp'] as const)('a %s cut at any point is refused', async (format) => {
  const whole = await noise().toFormat(format).toBuffer();
  for (const bytes of [30, whole.length / 2, whole.length * 0.98]) {
    await expect(run(whole.subarray(0, bytes))).rejects.toThrow(/incomplete or damaged/);
  }
});

test('a JPEG with zeros for its second half, or a missing middle, is refused', async () => {
  const whole = await noise().jpeg().toBuffer();
  const half = whole.length >> 1;
  const holed = Buffer.concat([whole.subarray(0, half / 2), whole.subarray(half)]);
  await expect(run(holed)).rejects.toThrow(/damaged/);
  await expect(run(whole.fill(0, half))).rejects.toThrow(/damaged/);
});

test('an image past the pixel limit is refused from its header', async () => {
  const png = await card(2, 2).png().toBuffer();
  png.writeUInt32BE(20_000, 16);
  png.writeUInt32BE(10_001, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  await expect(run(png)).rejects.toThrow(/20000 × 10001.*200 megapixels/);
});

test.each(['gif', 'tiff', 'avif'] as const)('a %s is refused by its content', async (format) => {
  await expect(run(await card(8, 8).toFormat(format).toBuffer())).rejects.toThrow(/not accepted/);
});

test('the look names the dominant colour and where the subject is', async () => {
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="200">
    <rect width="400" height="200" fill="#305070"/><circle cx="320" cy="60" r="25" fill="#f0a070"/></svg>`;
  const look = await lookOf(await sharp(Buffer.from(scene)).png().toBuffer());
  expect(look).toMatchObject({ colour: '#305070', transparent: false });
  expect(Math.hypot(look.subject.x - 0.8, look.subject.y - 0.3)).toBeLessThan(0.12);

  const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } });
  expect(await lookOf(await clear.png().toBuffer())).toEqual({
    colour: '#000000',
    subject: { x: 0.5, y: 0.5 },
    transparent: true,
  });
});
