// "Show now": content that outranks every rule on some screens, for a time or until stopped.
import { z } from 'zod';
import { id, instant } from '../api/fields';
import { MAX_SELECTED_SCREENS } from '../screens/api';
import { contentFields } from './rule';

/** Running at once in one organisation. It is one page, so their list needs no cursor. */
export const MAX_TAKEOVERS = 50;
const MAX_TAKEOVER_MINUTES = 7 * 24 * 60;

const DURATION = 'Use a whole number of minutes, from 1 to 10,080 (a week)';
const ids = z.array(id).max(MAX_SELECTED_SCREENS, 'Choose fewer, or choose all screens');

export const takeoverInput = z
  .strictObject({
    ...contentFields,
    all_screens: z.boolean().default(false),
    screen_ids: ids.default([]),
    location_ids: ids.default([]),
    /** Null means until stopped. */
    duration_minutes: z
      .int(DURATION)
      .min(1, DURATION)
      .max(MAX_TAKEOVER_MINUTES, DURATION)
      .nullable(),
  })
  .superRefine(({ all_screens, screen_ids, location_ids }, context) => {
    if (all_screens !== screen_ids.length + location_ids.length > 0) return;
    const message = all_screens
      ? 'Choose either all screens or some of them'
      : 'Choose where to show it';
    context.addIssue({ code: 'custom', path: ['screen_ids'], message });
  });
export type TakeoverInput = z.output<typeof takeoverInput>;

export const takeover = z.object({
  id,
  ...contentFields,
  content_name: z.string(),
  all_screens: z.boolean(),
  screen_ids: z.array(id),
  location_ids: z.array(id),
  starts_at: instant,
  ends_at: instant.nullable(),
  screen_count: z.int(),
  /** Screens whose player holds its newest manifest. */
  confirmed_count: z.int(),
});
export type Takeover = z.infer<typeof takeover>;
