// Judges a file's type by its content.
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { AssetKind } from '@signage/core/media/rules';
import { MP4_FAMILY, checkFile } from '@signage/core/media/rules';
import { fileTypeFromFile } from 'file-type';
import { Refusal, damaged } from './work';

async function sniff(path: string): Promise<string> {
  const found = await fileTypeFromFile(path);
  if (found && found.ext !== 'xml') return found.mime;

  const head = (await buffer(createReadStream(path, { end: 1023 }))).toString('latin1');
  // PDF readers allow other bytes before the header, and some web tools write them.
  if (head.includes('%PDF-')) return 'application/pdf';
  // file-type names no PNG that ends before its first pixels.
  if (head.startsWith('\x89PNG')) throw damaged('image');
  if (/<(!doctype html|html|head|body)\b/i.test(head)) {
    throw new Refusal(
      'This is a web page, saved in place of the file. Open the file in a browser and download it again.',
    );
  }
  return '';
}

/** `detected` tells variants apart, such as an animated PNG. */
export async function identify(
  path: string,
  bytes: number,
): Promise<{ kind: AssetKind; mime: string; detected: string }> {
  const detected = await sniff(path);
  const verdict = checkFile({ name: '', mime: detected.replace(MP4_FAMILY, 'video/mp4'), bytes });
  if (!verdict.ok) throw new Refusal(verdict.message);
  return { kind: verdict.kind, mime: verdict.mime, detected };
}
