// Hours that repeat each week, as spans of wall-clock minutes since 1970.
import { DAY_MINUTES, dayOf, minuteOf } from '@signage/core/schedules/calendar';
import { wallTime } from '@signage/core/schedules/wallClock';
import { weekdayOf } from './time';
import type { Weekday } from './time';

export type Span = { start: number; end: number };
export type WeeklyHours = { days: Weekday[]; from: string; until: string };

export function wallMinute(ms: number, timeZone: string): number {
  const { date, time } = wallTime(ms, timeZone);
  return dayOf(date) * DAY_MINUTES + minuteOf(time);
}

/** An end that is not after the start falls on the next day. */
export function spanOn(date: string, from: string, until: string): Span {
  const midnight = dayOf(date) * DAY_MINUTES;
  return {
    start: midnight + minuteOf(from),
    end: midnight + minuteOf(until) + (until <= from ? DAY_MINUTES : 0),
  };
}

/** The hours that begin on a date, earliest first. */
export function spansOn<Hours extends WeeklyHours>(date: string, week: Hours[]): (Hours & Span)[] {
  return week
    .filter(({ days }) => days.includes(weekdayOf(date)))
    .map((hours) => ({ ...hours, ...spanOn(date, hours.from, hours.until) }))
    .sort((a, b) => a.start - b.start);
}
