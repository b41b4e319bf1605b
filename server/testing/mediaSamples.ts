// Makes the kinds of file that cameras, scanners and design tools do, and reads what became of them.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import type { Sharp } from 'sharp';

export const FIXTURES = join(import.meta.dirname, 'fixtures');
export const hasFfmpeg = spawnSync('ffmpeg', ['-version']).status === 0;

export const fixture = (name: string) => readFileSync(join(FIXTURES, 'everyday', name));

/** The test card: a red top-left quarter on blue. */
export function card(width = 640, height = 480): Sharp {
  const corner = { width: width / 2, height: height / 2, channels: 3, background: 'red' } as const;
  return sharp({ create: corner, limitInputPixels: false }).extend({
    right: width / 2,
    bottom: height / 2,
    background: 'blue',
  });
}

/** The colours of a picture's quarters as stored, heeding no rotation tag. */
export async function quartersOf(picture: Buffer): Promise<string[]> {
  const rgb = await sharp(picture)
    .flatten({ background: 'blue' })
    .resize(8, 8, { fit: 'fill' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return [9, 14, 41, 45].map((pixel) => {
    const lead = rgb[pixel * 3]! - rgb[pixel * 3 + 2]!;
    return lead > 60 ? 'red' : lead < -60 ? 'blue' : 'other';
  });
}
export const CARD = ['red', 'blue', 'blue', 'blue'];

/** Adds EXIF data as a camera writes it: a rotation tag, and a preview of 160 pixels, stored alike. */
export async function fromCamera(jpeg: Buffer, orientation = 1): Promise<Buffer> {
  const preview = await sharp(jpeg).resize(160).jpeg().toBuffer();
  const hex = (value: number, bytes: number) => value.toString(16).padStart(2 * bytes, '0');
  const main = `0001 0112000300000001${hex(orientation, 2)}0000 0000001a`;
  const small = `0002 020100040000000100000038 0202000400000001${hex(preview.length, 4)} 00000000`;
  const header = `ffd8 ffe1${hex(64 + preview.length, 2)} 457869660000 4d4d002a00000008 ${main} ${small}`;
  return Buffer.concat([Buffer.from(header.replaceAll(' ', ''), 'hex'), preview, jpeg.subarray(2)]);
}

/** Runs ffmpeg on some bytes. `args` end just before the output's name. */
export function ffmpeg(input: Buffer, args: string, output = 'out.mp4'): Buffer {
  const cwd = mkdtempSync(join(tmpdir(), 'signage-sample-'));
  try {
    writeFileSync(join(cwd, 'in'), input);
    execFileSync('ffmpeg', ['-v', 'error', ...args.split(' '), output], { cwd, stdio: 'pipe' });
    return readFileSync(join(cwd, output));
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

export const firstFrame = (video: Buffer) => ffmpeg(video, '-i in -frames:v 1', 'out.png');

const CARD_PAGE = '0 0 1 rg 0 0 640 480 re f 1 0 0 rg 0 240 320 240 re f';

/** A PDF of test cards. `text` is drawn on each in the font /F; `field` is a form field's entries. */
export function pdf({
  pages = 1,
  font = '<<>>',
  text = '',
  box = '640 480',
  glyph = '',
  field = '',
} = {}) {
  const stream = (content: string) => `<</Length ${content.length}>>stream\n${content}\nendstream`;
  const kids = Array.from({ length: pages }, (_, page) => `${page + 6} 0 R`);
  const objects = [
    `<</Type/Catalog/Pages 2 0 R${field && `/AcroForm<</Fields[5 0 R]/NeedAppearances true/DR<</Font<</F ${font}>>>>>>`}>>`,
    `<</Type/Pages/Count ${pages}/Kids[${kids.join(' ')}]/MediaBox[0 0 ${box}]/Resources<</Font<</F ${font}>>>>>>`,
    stream(`${CARD_PAGE} BT /F 20 Tf 1 g 340 20 Td ${text} ET`),
    stream(glyph),
    `<</Type/Annot/Subtype/Widget/F 4${field}>>`,
    ...kids.map(() => `<</Type/Page/Parent 2 0 R/Contents 3 0 R${field && '/Annots[5 0 R]'}>>`),
  ];
  let file = '%PDF-1.4\n';
  let xref = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    xref += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${file.length}\n%%EOF\n`;
  return Buffer.from(file + xref + trailer, 'latin1');
}

/** The header of a box that players skip, with which a small MP4 is padded to any size. */
export function paddingHeader(bytes: number): Buffer {
  const header = Buffer.from('....free');
  header.writeUInt32BE(bytes);
  return header;
}
