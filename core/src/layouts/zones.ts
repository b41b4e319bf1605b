// The zones of a layout, in canvas pixels.
import { z } from 'zod';
import { colour, id, text } from '../api/fields';
import { fit } from '../content/refs';

export const MAX_ZONES = 20;
export const MIN_ZONE_SIDE = 40;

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
  text: text(1000).nullable().default(null),
  color: colour.default('#ffffff'),
  background: z
    .string()
    .regex(/^#[0-9a-f]{6}([0-9a-f]{2})?$/i, 'Use a colour such as #0074a8')
    .nullable()
    .default(null),
  font_size: z.int().min(12, 'Use 12 or more').max(600, 'Use 600 or less').default(72),
  align: z.enum(['left', 'center', 'right']).default('center'),
  bold: z.boolean().default(false),
  fit: fit.default('fit'),
});
export type Zone = z.output<typeof zone>;
