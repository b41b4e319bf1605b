// Times and dates as a location's wall clock shows them, whatever zone the TV is set to.
import {
  addDays,
  DAY_MS,
  dayOf,
  weekdayOf as weekdayNumber,
} from '@signage/core/schedules/calendar';
import { wallTime, type WallTime } from '@signage/core/schedules/wallClock';

export { addDays, DAY_MS };

export type HourFormat = '24' | '12';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

// Making a formatter is slow, and views are drawn each second.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify(options);
  const made = formatters.get(key) ?? new Intl.DateTimeFormat('en-GB', options);
  formatters.set(key, made);
  return made;
}

/** `date` is `2027-02-14` and `time` is `09:30`, so both compare as text. */
export type WallClock = WallTime & { hour: number; minute: number; second: number };

export function wallClock(ms: number, timeZone: string): WallClock {
  const wall = wallTime(ms, timeZone);
  const [hour = 0, minute = 0] = wall.time.split(':').map(Number);
  return { ...wall, hour, minute, second: new Date(ms).getUTCSeconds() };
}

export const daysBetween = (from: string, to: string): number => dayOf(to) - dayOf(from);

export const weekdayOf = (date: string): Weekday =>
  WEEKDAYS[weekdayNumber(dayOf(date)) - 1] as Weekday;

/** A time of day such as `17:30`, as "17:30" or "5:30 pm". */
export function formatTimeOfDay(time: string, format: HourFormat): string {
  if (format === '24') return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

export function formatTime(ms: number, timeZone: string, format: HourFormat): string {
  return formatTimeOfDay(wallClock(ms, timeZone).time, format);
}

const DATE_STYLES = {
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
} as const;

/** A calendar date such as `2027-02-14`, by default as "Sunday 14 February". */
export function formatDate(date: string, style: keyof typeof DATE_STYLES = 'long'): string {
  return formatter({ timeZone: 'UTC', ...DATE_STYLES[style] })
    .format(Date.parse(date))
    .replace(',', '');
}

/** "Today", "Tomorrow", or else the date. */
export function formatDay(
  date: string,
  today: string,
  style: keyof typeof DATE_STYLES = 'short',
): string {
  return ['Today', 'Tomorrow'][daysBetween(today, date)] ?? formatDate(date, style);
}
