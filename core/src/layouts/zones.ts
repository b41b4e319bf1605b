// The zones of a layout, in canvas pixels.
import { z } from 'zod';
import { colour, id, text } from '../api/fields';
import type { ContentRef } from '../content/refs';
import { fit } from '../content/refs';

export const CANVASES = {
  landscape: { width: 1920, height: 1080 },
  portrait: { width: 1080, height: 1920 },
} as const;

export type Canvas = { width: number; height: number };
export type Box = { x: number; y: number; w: number; h: number };

export const MAX_ZONES = 20;
export const MIN_ZONE_SIDE = 40;
export const MAX_ZONE_TEXT = 1000;
export const FONT_SIZES = { min: 12, max: 600 };

const offset = z
  .int('Use a whole number')
  .min(0, 'Use 0 or more')
  .max(1920, 'This is off the canvas');
const side = offset.min(MIN_ZONE_SIDE, `Use ${MIN_ZONE_SIDE} or more`);

export const zone = z.strictObject({
  x: offset,
  y: offset,
  w: side,
  h: side,
  type: z.enum(['text', 'media', 'app']),
  /** The asset of a media zone, or the app instance of an app zone. */
  ref_id: id.nullable().default(null),
  text: text(MAX_ZONE_TEXT).nullable().default(null),
  color: colour.default('#ffffff'),
  background: z
    .string()
    .regex(/^#[0-9a-f]{6}([0-9a-f]{2})?$/i, 'Use a colour such as #0074a8')
    .nullable()
    .default(null),
  font_size: z
    .int()
    .min(FONT_SIZES.min, `Use ${FONT_SIZES.min} or more`)
    .max(FONT_SIZES.max, `Use ${FONT_SIZES.max} or less`)
    .default(72),
  align: z.enum(['left', 'center', 'right']).default('center'),
  bold: z.boolean().default(false),
  fit: fit.default('fit'),
});
export type Zone = z.output<typeof zone>;

type Problem = { path: (string | number)[]; message: string };

/** What is wrong with a canvas and its zones taken together. */
export function canvasProblems({ width, height, zones }: Canvas & { zones: Zone[] }): Problem[] {
  if (!Object.values(CANVASES).some((size) => size.width === width && size.height === height))
    return [{ path: ['width'], message: 'A canvas is 1920×1080 or 1080×1920' }];
  return zones.flatMap((each, index) => {
    const problems: Problem[] = [];
    const add = (field: keyof Zone, message: string): number =>
      problems.push({ path: ['zones', index, field], message });
    if (each.x + each.w > width) add('w', 'This zone runs past the right edge');
    if (each.y + each.h > height) add('h', 'This zone runs past the bottom edge');
    if (each.type !== 'text' && !each.ref_id) add('ref_id', 'Choose what this zone shows');
    return problems;
  });
}

export function refsOfZones(zones: Zone[]): ContentRef[] {
  return zones.flatMap(({ type, ref_id }) =>
    type === 'text' || !ref_id ? [] : [{ type: type === 'media' ? 'asset' : 'app', id: ref_id }],
  );
}

export function orientationOf({ width, height }: Canvas): keyof typeof CANVASES {
  return width > height ? 'landscape' : 'portrait';
}
