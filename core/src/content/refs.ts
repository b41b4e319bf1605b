// Pointers to content. Items go in playlists; programmes go on screens.
import { z } from 'zod';
import { id } from '../api/fields';

export const itemType = z.enum(['asset', 'layout', 'app']);
export type ItemType = z.infer<typeof itemType>;

export const programmeType = z.enum(['playlist', 'layout']);
export type ProgrammeType = z.infer<typeof programmeType>;

export const contentRef = z.strictObject({
  type: z.enum(['asset', 'app', 'layout', 'playlist']),
  id,
});
export type ContentRef = z.infer<typeof contentRef>;

export type ProgrammeRef = { type: ProgrammeType; id: string };

/** `fit` shows all of a picture, with bars; `fill` crops it to the edges. */
export const fit = z.enum(['fit', 'fill']);
export type Fit = z.infer<typeof fit>;

export const transition = z.enum(['cut', 'fade']);
export type Transition = z.infer<typeof transition>;
