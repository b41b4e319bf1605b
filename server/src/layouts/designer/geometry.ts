// Cutting and measuring boxes.
import type { Box, Canvas } from '@signage/core/layouts/zones';

export type Side = 'left' | 'right' | 'top' | 'bottom';
export const SIDES: Side[] = ['left', 'right', 'top', 'bottom'];

export const areaOf = (box: Box): number => box.w * box.h;

/** Takes `share` of a box from one side. Returns that part, then the rest. */
export function cut(box: Box, side: Side, share: number): [Box, Box] {
  const [start, length] =
    side === 'left' || side === 'right' ? (['x', 'w'] as const) : (['y', 'h'] as const);
  const size = Math.round(box[length] * share);
  const leading = side === 'left' || side === 'top';
  const first = leading ? size : box[length] - size;
  const before = { ...box, [length]: first };
  const after = { ...box, [start]: box[start] + first, [length]: box[length] - first };
  return leading ? [before, after] : [after, before];
}

/** Equal parts along the longer side. */
export function divide(box: Box, count: number): Box[] {
  if (count <= 1) return [box];
  const [first, rest] = cut(box, box.w >= box.h ? 'left' : 'top', 1 / count);
  return [first, ...divide(rest, count - 1)];
}

export function inset(box: Box, across: number, down = across): Box {
  const [x, y] = [Math.round(across), Math.round(down)];
  return { x: box.x + x, y: box.y + y, w: box.w - 2 * x, h: box.h - 2 * y };
}

/** The largest box of a shape in the middle of another. */
export function shapedIn(box: Box, { width, height }: Canvas): Box {
  const scale = Math.min(box.w / width, box.h / height);
  return inset(box, (box.w - width * scale) / 2, (box.h - height * scale) / 2);
}

export function overlap(a: Box, b: Box): number {
  const across = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
  const down = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
  return Math.max(0, across) * Math.max(0, down);
}
