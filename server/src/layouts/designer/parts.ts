// The zones that arrangements are made of.
import { LINE_HEIGHT, countLines, largestFont } from '@signage/core/layouts/typeset';
import type { Box, Zone } from '@signage/core/layouts/zones';
import { zone } from '@signage/core/layouts/zones';
import type { Brief } from './brief';
import { cut, inset } from './geometry';
import type { AppPiece, Picture } from './materials';

/** A headline is made no smaller than this just to save a line. */
const GRAND = 104;
const BLANK = zone.parse({ x: 0, y: 0, w: 40, h: 40, type: 'text' });

export const appZone = (box: Box, app: AppPiece): Zone => ({
  ...BLANK,
  ...box,
  type: 'app',
  ref_id: app.id,
});
export const block = (box: Box, background: string): Zone => ({
  ...BLANK,
  ...box,
  text: '',
  background,
});

export function pictureZone(box: Box, { id, transparent }: Picture): Zone {
  const frame = transparent ? inset(box, Math.min(box.w, box.h) * 0.12) : box;
  return { ...BLANK, ...frame, type: 'media', ref_id: id, fit: transparent ? 'fit' : 'fill' };
}

/** As large as fits, less some size if that brings it to one line, or to three. */
function headlineSize(text: string, room: Box): number {
  let size = largestFont(text, room, 220);
  const least = Math.max(GRAND, size * 0.75);
  for (let single = size; single >= least; single -= 2)
    if (countLines(text, single, room.w) === 1) return single;
  while (size > GRAND && countLines(text, size, room.w) > 3) size -= 2;
  return size;
}

/** The headline and its detail, as one group in the middle of the box. */
export function words(brief: Brief, outer: Box, color: string, align: Zone['align']): Zone[] {
  const box = inset(outer, Math.min(outer.w * 0.1, 120), Math.min(outer.w, outer.h) * 0.11);
  const [headRoom, detailRoom] = cut(box, 'top', brief.detail ? 0.62 : 1);
  const headSize = headlineSize(brief.headline, headRoom);
  const lines = [{ text: brief.headline, font_size: headSize, bold: true, room: headRoom }];
  if (brief.detail) {
    const font_size = largestFont(brief.detail, detailRoom, headSize * 0.5);
    lines.push({ text: brief.detail, font_size, bold: false, room: detailRoom });
  }
  const sized = lines.map(({ room, ...line }) => {
    const needed =
      (countLines(line.text, line.font_size, box.w) + 0.4) * line.font_size * LINE_HEIGHT;
    return { ...line, h: Math.min(room.h, Math.max(40, Math.round(needed))) };
  });
  let y = box.y + Math.floor((box.h - sized.reduce((sum, { h }) => sum + h, 0)) / 2);
  return sized.map((line) => {
    y += line.h;
    return { ...BLANK, ...box, ...line, y: y - line.h, color, align };
  });
}
