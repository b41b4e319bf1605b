// When a location is open. Outside these hours its pushes wait.
import { z } from 'zod';
import { dayOf, minuteOf } from '../schedules/calendar';
import { endTime, startTime, weekdays } from '../schedules/rule';
import { wallTime } from '../schedules/wallClock';
import { opensOn, windowsOf } from '../schedules/windows';

/** As in a schedule rule, an end before the start crosses midnight. All day is 00:00–24:00. */
const openingWindow = z
  .strictObject({ weekdays, start_time: startTime, end_time: endTime })
  .refine((window) => window.start_time !== window.end_time, {
    path: ['end_time'],
    message: 'Choose a closing time that differs from the opening time',
  });

export const openingHours = z
  .array(openingWindow)
  .min(1, 'Add opening hours, or choose always open')
  .max(21, 'Use at most 21 sets of hours');
export type OpeningHours = z.infer<typeof openingHours>;

export function isOpen(hours: OpeningHours | null, ms: number, zone: string): boolean {
  if (!hours) return true;
  const { date, time } = wallTime(ms, zone);
  const minute = minuteOf(time);
  return hours
    .flatMap((window) => windowsOf({ ...window, start_date: '1970-01-01', end_date: null }))
    .some(
      (window) => opensOn(window, dayOf(date)) && window.start <= minute && minute < window.end,
    );
}
