// The small picture that a camera puts in a photo's EXIF data, at the very start of the file.
import readExif from 'exif-reader';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { thumbnailOf } from './pictures';
import type { Picture } from './work';

/** Offsets count from after the label `Exif\0\0`. */
const LABEL_BYTES = 6;
/** By rotation tag, from 1: whether to mirror it, and then how far to turn it. */
const MIRRORED = [2, 4, 5, 7];
const DEGREES = [0, 0, 180, 180, 270, 90, 90, 270];

export async function isJpeg(file: Buffer): Promise<boolean> {
  return (await fileTypeFromBuffer(file))?.mime === 'image/jpeg';
}

/** Undefined if there is none. Throws if it is damaged, or the headers run past `head`. */
export async function cameraPreviewIn(head: Buffer): Promise<Picture | undefined> {
  if (!(await isJpeg(head))) return undefined;
  const { exif, orientation = 1 } = await sharp(head, { failOn: 'none' }).metadata();
  if (!exif) return undefined;
  const tags = readExif(exif).Thumbnail;
  const start = LABEL_BYTES + (tags?.JPEGInterchangeFormat ?? 0);
  const jpeg = exif.subarray(start, start + (tags?.JPEGInterchangeFormatLength ?? 0));
  if (!(await isJpeg(jpeg))) return undefined;
  const preview = sharp(jpeg, { limitInputPixels: 1e6 });
  return thumbnailOf(
    preview.flop(MIRRORED.includes(orientation)).rotate(DEGREES[orientation - 1] ?? 0),
  );
}
