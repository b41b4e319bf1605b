// Field schemas that many features share. Their messages are shown to users as they stand.
import { z } from 'zod';

export const id = z.uuid('This is not a valid id').toLowerCase();
export const idParams = z.strictObject({ id });
export const instant = z.iso.datetime('Use a UTC time such as 2027-02-14T09:00:00Z');
export const date = z.iso
  .date('Use a date such as 2027-02-14')
  .refine((value) => value >= '1970' && value < '2200', 'Use a date from 1970 to 2199');
export const colour = z.string().regex(/^#[0-9a-f]{6}$/i, 'Use a colour such as #0074a8');
export const orientation = z.enum(['landscape', 'portrait']);
export type Orientation = z.infer<typeof orientation>;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|\p{Surrogate}/u;

/** Trimmed text, which may be empty. */
export function text(max: number): z.ZodString {
  return z
    .string('Enter some text')
    .trim()
    .max(max, `Use at most ${max} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'This contains a character that cannot be saved');
}

export const name = text(80).min(1, 'Enter a name');

/** `true` or `false` in a query string. */
export const flag = z.stringbool();
