import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ACCEPTED_TYPES, checkFile } from '../rules';

const check = (name: string, mime: string, bytes = 1000) => checkFile({ name, mime, bytes });

describe('checkFile', () => {
  test('the limits are 50 MiB and 2 GiB, inclusive, and the message names them', () => {
    expect(check('a.pdf', 'application/pdf', 52_428_800).ok).toBe(true);
    expect(check('a.pdf', 'application/pdf', 52_428_801)).toMatchObject({
      status: 413,
      message: expect.stringContaining('50 MB'),
    });
    expect(check('a.mp4', 'video/mp4', 2_147_483_648).ok).toBe(true);
    expect(check('a.mp4', 'video/mp4', 2_147_483_649)).toMatchObject({
      status: 413,
      message: expect.stringContaining('2 GB'),
    });
  });

  test.each([
    ['photo', 'image/JPG', 'image/jpeg'],
    ['IMG_1.JPEG ', '', 'image/jpeg'],
    ['scan.PDF', 'application/octet-stream', 'application/pdf'],
    ['clip', 'video/mp4; codecs="avc1.64001f"', 'video/mp4'],
    ['converted.heic', 'image/jpeg', 'image/jpeg'],
  ])('takes %s, reported as "%s", for %s', (name, reported, mime) => {
    expect(check(name, reported)).toMatchObject({ ok: true, mime });
  });

  test.each([
    ['a.HEIC', '', /HEIC.*JPEG/],
    ['a.jpg', 'image/heif', /HEIC.*JPEG/],
    ['a.mov', 'video/quicktime', /MOV.*MP4/],
    ['a.mp4', 'video/webm', /MP4: renaming/],
    ['a.pptx', '', /PDF/],
    ['a.svg', 'image/svg+xml', /JPEG, PNG or WebP/],
    ['pdf', '', /JPEG, PNG or WebP/],
  ])('tells what to do with %s', (name, mime, advice) => {
    expect(check(name, mime)).toMatchObject({
      status: 415,
      message: expect.stringMatching(advice),
    });
  });

  test('a name never changes the verdict on a known type', () => {
    fc.assert(
      fc.property(fc.string(), fc.constantFrom(...ACCEPTED_TYPES), (name, { mime, kind }) => {
        expect(check(name, mime)).toEqual({ ok: true, mime, kind });
      }),
      { seed: 1 },
    );
  });
});
