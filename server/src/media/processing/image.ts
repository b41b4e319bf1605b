// Makes an image fit for screens: decoded in full, upright, sRGB, at most 4K, with no metadata.
import { MAX_MEGAPIXELS, STILL_DURATION_S } from '@signage/core/media/rules';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import type { Metadata, Sharp, SharpOptions } from 'sharp';
import { isJpeg } from './cameraPreview';
import { thumbnailOf } from './pictures';
import type { Picture, Processed, Work } from './work';
import { Refusal, damaged, scaleTo4k, scaled } from './work';

/** The JPEG decoder's warnings that mean lost pixels. Phones and scanners cause harmless ones. */
const LOST_PIXELS = /premature end|bad (huffman|arithmetic)|instead of RST/i;

const STILL_APNG =
  'Screens show only the first frame of an animated PNG. To animate it, export an MP4 or a WebP.';

async function decode<T>(
  file: string | Buffer,
  options: SharpOptions,
  encode: (image: Sharp) => Promise<T>,
): Promise<T> {
  const attempt = (failOn: SharpOptions['failOn']): Promise<T> =>
    encode(sharp(file, { ...options, failOn, autoOrient: true, limitInputPixels: false }));
  try {
    return await attempt('warning').catch((error: Error) => {
      if (LOST_PIXELS.test(error.message)) throw error;
      return attempt('error');
    });
  } catch {
    throw damaged('image');
  }
}

function checkPixels({ width, height, pages = 1 }: Metadata): void {
  if (width * height * pages <= MAX_MEGAPIXELS * 1e6) return;
  throw new Refusal(
    pages > 1
      ? `This animation is too large: the limit is ${MAX_MEGAPIXELS} megapixels over all its frames. Export it as an MP4 video.`
      : `This image is ${width} × ${height} pixels, and the limit is ${MAX_MEGAPIXELS} megapixels. Export it at a smaller size.`,
  );
}

async function encodeForScreens(image: Sharp, source: Metadata): Promise<Picture> {
  if ((source.pages ?? 1) > 1) {
    return { data: await image.webp({ quality: 85, effort: 2 }).toBuffer(), mime: 'image/webp' };
  }
  if (source.hasAlpha) return { data: await image.png().toBuffer(), mime: 'image/png' };
  // Designs keep their colour at full resolution, or small red text would smear.
  const photo = source.chromaSubsampling?.startsWith('4:2');
  const options = photo ? { quality: 88 } : { quality: 92, chromaSubsampling: '4:4:4' };
  return { data: await image.jpeg(options).toBuffer(), mime: 'image/jpeg' };
}

async function inspect(file: string | Buffer): Promise<Metadata> {
  const source = await decode(file, {}, (image) => image.metadata());
  checkPixels(source);
  return source;
}

/** Left to itself, sharp turns a 16-bit picture that has a profile into Display P3. */
function toSrgb(image: Sharp, { depth }: Metadata): Sharp {
  return depth === 'ushort' ? image.withIccProfile('srgb', { attach: false }) : image;
}

function decodeThumbnail(file: string | Buffer, source: Metadata): Promise<Picture> {
  return decode(file, {}, (image) => thumbnailOf(toSrgb(image, source), source.hasAlpha));
}

/** Only of a baseline JPEG, as cameras save: it decodes in little memory whatever its size. */
export async function thumbnailOfPhoto(file: Buffer): Promise<Picture | undefined> {
  if (!(await isJpeg(file))) return undefined;
  const source = await inspect(file);
  return source.isProgressive ? undefined : decodeThumbnail(file, source);
}

/** Of a video's frame that the app sent. Undefined if it is no such picture. */
export async function thumbnailOfFrame(frame: Buffer): Promise<Picture | undefined> {
  if (!/^image\/(jpeg|png|webp)$/.test((await fileTypeFromBuffer(frame))?.mime ?? ''))
    return undefined;
  return thumbnailOf(sharp(frame, { limitInputPixels: 4e7 })).catch(() => undefined);
}

export async function processImage(work: Work): Promise<Processed> {
  const source = await inspect(work.path);
  const size = source.autoOrient;
  const thumbnail = (await work.earlyThumbnail) ?? (await decodeThumbnail(work.path, source));

  const target = scaled(size, Math.min(1, scaleTo4k(size)));
  const encoding = decode(work.path, { animated: (source.pages ?? 1) > 1 }, (image) =>
    encodeForScreens(toSrgb(image, source).resize({ ...target, fit: 'fill' }), source),
  );
  // Its failure is thrown below, once the thumbnail is no longer being written.
  encoding.catch(() => {});
  await work.showThumbnail(thumbnail);
  const copy = await encoding;
  return {
    ...size,
    duration_s: STILL_DURATION_S,
    page_count: null,
    playable: [await work.keep(copy.data, copy.mime)],
    warning: work.mime === 'image/apng' ? STILL_APNG : null,
  };
}
