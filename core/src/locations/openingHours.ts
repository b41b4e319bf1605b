// When a location is open. Outside these hours its pushes wait.
import { z } from 'zod';

const TIME = 'Use a time such as 09:00';

/** As in a schedule rule, an end before the start crosses midnight. All day is 00:00–24:00. */
const openingWindow = z
  .strictObject({
    weekdays: z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day').max(7),
    start_time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME),
    end_time: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, TIME),
  })
  .refine((window) => window.start_time !== window.end_time, {
    path: ['end_time'],
    message: 'Choose a closing time that differs from the opening time',
  });

export const openingHours = z
  .array(openingWindow)
  .min(1, 'Add opening hours, or choose always open')
  .max(21, 'Use at most 21 sets of hours');
export type OpeningHours = z.infer<typeof openingHours>;
