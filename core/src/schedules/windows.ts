// A rule's timing as windows that stay within one day: one that crosses midnight becomes two.
import type { DateRange } from '../content/programme';
import type { ManifestRule } from '../device/manifest';
import { DAY_MINUTES, dayOf, minuteOf, weekdayOf } from './calendar';

export type Timing = Pick<
  ManifestRule,
  'start_date' | 'end_date' | 'start_time' | 'end_time' | 'weekdays'
>;

/** Both days are included. An open end is infinite. */
export type Days = { first: number; last: number };

/** From minute `start` up to `end`, on those of its days that are among `weekdays`. */
export type DailyWindow = Days & { weekdays: number[]; start: number; end: number };

export const daysOf = ({ start_date, end_date }: DateRange): Days => ({
  first: start_date === null ? -Infinity : dayOf(start_date),
  last: end_date === null ? Infinity : dayOf(end_date),
});

export const holds = (days: Days, day: number): boolean => days.first <= day && day <= days.last;

export const opensOn = (window: DailyWindow, day: number): boolean =>
  holds(window, day) && window.weekdays.includes(weekdayOf(day));

export function windowsOf(timing: Timing): DailyWindow[] {
  const { first, last } = daysOf(timing);
  const { weekdays } = timing;
  const start = minuteOf(timing.start_time);
  const end = minuteOf(timing.end_time);
  if (start < end) return [{ first, last, weekdays, start, end }];
  const head = { first, last, weekdays, start, end: DAY_MINUTES };
  if (end === 0) return [head];
  const nextDays = weekdays.map((weekday) => (weekday % 7) + 1);
  return [head, { first: first + 1, last: last + 1, weekdays: nextDays, start: 0, end }];
}
