// Thumbnails, and what the layout designer needs to know of a picture.
import sharp from 'sharp';
import type { Sharp } from 'sharp';
import type { Look } from '../tables';
import type { Picture } from './work';

// Each file is read once or twice, so a cache would only hold memory and deleted files.
sharp.cache(false);

/** Sharp in a three-column grid, and small enough that a 12 MP JPEG decodes at an eighth. */
const THUMBNAIL_SIDE = 440;
const LOOK_SIDE = 96;

export async function thumbnailOf(image: Sharp, transparent = false): Promise<Picture> {
  image.resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true });
  return transparent
    ? { data: await image.webp({ quality: 80, effort: 1 }).toBuffer(), mime: 'image/webp' }
    : { data: await image.jpeg({ quality: 80 }).toBuffer(), mime: 'image/jpeg' };
}

/** The mean of the commonest of 512 colour bins. Pixels that show through do not count. */
function dominantColour(rgba: Buffer): string {
  const bins = new Map<number, number[]>();
  let commonest: number[] = [];
  for (let at = 0; at < rgba.length; at += 4) {
    if (rgba.readUInt8(at + 3) < 128) continue;
    const key = rgba.readUIntBE(at, 3) & 0xe0e0e0;
    const bin = bins.get(key) ?? [];
    bins.set(key, bin);
    if (bin.push(at) > commonest.length) commonest = bin;
  }
  const mean = (channel: number): number =>
    Math.round(
      commonest.reduce((sum, at) => sum + rgba.readUInt8(at + channel), 0) / commonest.length,
    );
  return `#${Buffer.from([0, 1, 2].map(mean)).toString('hex')}`;
}

export async function lookOf(thumbnail: Buffer): Promise<Look> {
  const raw = { width: LOOK_SIDE, height: LOOK_SIDE, channels: 4 } as const;
  const rgba = await sharp(thumbnail)
    .resize(LOOK_SIDE, LOOK_SIDE, { fit: 'fill' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  // The point of attention is reported only by a crop.
  const { info } = await sharp(rgba, { raw })
    .resize(LOOK_SIDE, LOOK_SIDE / 2, { position: 'attention' })
    .toBuffer({ resolveWithObject: true });
  const { attentionX = 0, attentionY = 0 } = info;
  // A plain picture has no such point, which comes back as its corner.
  const plain = attentionX === 0 && attentionY === 0;
  const share = (position: number): number => (plain ? 0.5 : +(position / LOOK_SIDE).toFixed(2));

  return {
    colour: dominantColour(rgba),
    subject: { x: share(attentionX), y: share(attentionY) },
    transparent: rgba.some((value, at) => at % 4 === 3 && value < 128),
  };
}
