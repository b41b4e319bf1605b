// The items of a playlist, and their limits.
import { z } from 'zod';
import { date, id } from '../api/fields';
import { fit, itemType } from '../content/refs';

export const MAX_ITEMS = 200;
export const TOO_MANY_ITEMS = `A playlist can hold up to ${MAX_ITEMS} items`;
const MIN_DURATION_S = 3;
export const MAX_DURATION_S = 3600;
const STILL_DURATION_S = 10;

const DURATION_MESSAGE = 'A duration must be a whole number of seconds, from 3 to 3,600';

export const duration = z
  .int(DURATION_MESSAGE)
  .min(MIN_DURATION_S, DURATION_MESSAGE)
  .max(MAX_DURATION_S, DURATION_MESSAGE);

/** A video plays for its own length, held within the limits. Anything else has no length. */
export function defaultDuration(videoLength: number | null): number {
  return Math.min(MAX_DURATION_S, Math.max(MIN_DURATION_S, videoLength ?? STILL_DURATION_S));
}

export const itemInput = z
  .strictObject({
    /** Send a saved item's id back, and players keep their place across the save. */
    id: id.optional(),
    item_type: itemType,
    item_id: id,
    duration_s: duration.optional(),
    fit: fit.default('fit'),
    sound: z.boolean().default(false),
    start_date: date.nullable().default(null),
    end_date: date.nullable().default(null),
    /** Ignored, so that a fetched item can be sent back: the array's order decides. */
    position: z.int().optional(),
    playlist_id: z.string().optional(),
  })
  .refine((item) => !item.start_date || !item.end_date || item.start_date <= item.end_date, {
    path: ['end_date'],
    message: 'The last day cannot be before the first',
  });
export type ItemInput = z.output<typeof itemInput>;

// Matching 600 stored ids against the pattern would take a tenth of a save's time.
const storedId = z.string().meta({ format: 'uuid' });

export const playlistItem = z.object({
  id: storedId,
  playlist_id: storedId,
  position: z.int(),
  item_type: itemType,
  item_id: storedId,
  duration_s: z.int(),
  fit,
  sound: z.boolean(),
  start_date: z.string().nullable(),
  end_date: z.string().nullable(),
});
export type PlaylistItem = z.infer<typeof playlistItem>;

/** Positions count from 1: [3, 1, 2] puts the third item first. */
export function inOrder<T>(items: T[], positions: number[]): T[] {
  return positions.flatMap((at) => items[at - 1] ?? []);
}

/** How long an item stays on screen: a document's duration is per page. */
export function slotSeconds(duration_s: number, pageCount: number | null | undefined): number {
  return duration_s * (pageCount ?? 1);
}
