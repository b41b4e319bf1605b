// Rules and times in plain words, on the location's clock.
import { addDays, dayOf, dateOf, weekdayOf } from '@signage/core/schedules/calendar';
import { EVERY_DAY } from '@signage/core/schedules/rule';
import { offsetAt, wallTime } from '@signage/core/schedules/wallClock';
import type { Timing } from '@signage/core/schedules/windows';
import { DateTime, Info } from 'luxon';
import { formatTime } from '../services/format';
import { t } from '../services/i18n';

export const DAY_PRESETS = {
  everyDay: EVERY_DAY,
  weekdays: [1, 2, 3, 4, 5],
  weekends: [6, 7],
};
export type DayPreset = keyof typeof DAY_PRESETS;
export const DAY_PRESET_NAMES = Object.keys(DAY_PRESETS) as DayPreset[];

export const presetOf = (weekdays: number[]): DayPreset | undefined =>
  DAY_PRESET_NAMES.find((name) => DAY_PRESETS[name].join() === weekdays.join());

export const weekdayName = (weekday: number, length: 'long' | 'short' = 'long'): string =>
  Info.weekdays(length, { locale: 'en' })[weekday - 1] ?? '';

/** A calendar date belongs to no zone, so it is read and written in UTC. */
export const writeDate = (date: string, pattern: string): string =>
  DateTime.fromISO(date, { zone: 'utc', locale: 'en' }).toFormat(pattern);

export const mondayOf = (date: string): string => addDays(date, 1 - weekdayOf(dayOf(date)));

export const datesFrom = (first: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => dateOf(dayOf(first) + index));

/** "8 January", with the year unless it is this one. */
export function sayDate(date: string, pattern = 'd MMMM'): string {
  const thisYear = date.startsWith(String(new Date().getFullYear()));
  return writeDate(date, thisYear ? pattern : `${pattern} yyyy`);
}

/** "6 to 16 January", "28 December 2026 to 3 January" */
export function sayDates(first: string, last: string, pattern?: string): string {
  const sameMonth = first.slice(0, 7) === last.slice(0, 7);
  const from = sameMonth ? writeDate(first, 'd') : sayDate(first, pattern);
  return t('schedules.words.range', { from, to: sayDate(last, pattern) });
}

/** "A, B and C"; or, out of a larger total, "A, B, C and 5 more". */
export function sayList(names: string[], total = names.length): string {
  if (total > names.length) {
    return t('schedules.andMore', { names: names.join(', '), count: total - names.length });
  }
  if (names.length < 2) return names.join();
  return t('schedules.words.and', { most: names.slice(0, -1).join(', '), last: names.at(-1) });
}

export const quoted = (name: string): string => t('schedules.quoted', { name });

function sayDays(weekdays: number[]): string {
  const preset = presetOf(weekdays);
  if (preset) return t(`schedules.words.${preset}`);
  const names = weekdays.map((weekday) => weekdayName(weekday));
  const unbroken = Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  return unbroken && weekdays.length > 2
    ? t('schedules.words.range', { from: names[0], to: names.at(-1) })
    : sayList(names.map((day) => t('schedules.words.everyOne', { day })));
}

export const endsNextDay = ({
  start_time,
  end_time,
}: Pick<Timing, 'start_time' | 'end_time'>): boolean =>
  end_time < start_time && end_time !== '00:00';

const isAllDay = ({ start_time, end_time }: Timing): boolean =>
  start_time === '00:00' && end_time === '24:00';

function sayWindow(timing: Timing): string {
  const { start_time, end_time } = timing;
  if (isAllDay(timing)) return t('schedules.words.allDay');
  const from = formatTime(start_time);
  const to = ['00:00', '24:00'].includes(end_time)
    ? t('schedules.words.midnight')
    : formatTime(end_time);
  return t(endsNextDay(timing) ? 'schedules.words.nextDay' : 'schedules.words.range', { from, to });
}

const isOneDay = ({ start_date, end_date, weekdays }: Timing): boolean =>
  start_date === end_date && weekdays.includes(weekdayOf(dayOf(start_date)));

/** "Weekdays 06:00 to 11:00" */
export function sayHours(timing: Timing): string {
  const window = sayWindow(timing);
  if (isOneDay(timing)) return `${sayDate(timing.start_date, 'cccc d MMMM')}, ${window}`;
  return [sayDays(timing.weekdays), window].join(isAllDay(timing) ? ', ' : ' ');
}

/** "Weekdays 06:00 to 11:00, from 8 January" */
export function sayTiming(timing: Timing): string {
  const { start_date, end_date } = timing;
  if (isOneDay(timing)) return sayHours(timing);
  const dates = end_date
    ? sayDates(start_date, end_date)
    : t('schedules.words.from', { date: sayDate(start_date) });
  return `${sayHours(timing)}, ${dates}`;
}

/** "London time". Null stands for a rule that spans locations. */
export function sayZone(zone: string | null): string {
  if (zone === null) return t('schedules.words.ownZones');
  // In Etc/GMT+5 and its kin the sign is the reverse of the usual one, so they are named in full.
  const city = zone.startsWith('Etc/') ? zone : zone.replace(/.*\//, '').replace(/_/g, ' ');
  return t('schedules.words.zone', { city });
}

/** "Fridays 22:00 to 02:00 the next day, from 8 January, London time" */
export const sayRule = (timing: Timing, zone: string | null): string =>
  `${sayTiming(timing)}, ${sayZone(zone)}`;

export const differsFromPhone = (zone: string, at: number): boolean =>
  offsetAt(at, zone) !== -new Date(at).getTimezoneOffset() * 60_000;

/** "11:00", "06:00 tomorrow" or "22:00 on Friday 8 January", with the zone if the phone's differs. */
export function sayMoment(at: string, zone: string, now: number): string {
  const { date, time: clock } = wallTime(Date.parse(at), zone);
  const time = formatTime(clock);
  const today = wallTime(now, zone).date;
  const later =
    date === addDays(today, 1)
      ? t('schedules.words.tomorrow', { time })
      : t('schedules.words.onDate', { time, date: sayDate(date, 'cccc d MMMM') });
  const moment = date === today ? time : later;
  return differsFromPhone(zone, Date.parse(at))
    ? t('schedules.words.inZone', { moment, zone: sayZone(zone) })
    : moment;
}
