// Times, lengths and sizes as people read them.
import { FORMER_NAMES } from '@signage/core/schedules/wallClock';
import humanizeDuration from 'humanize-duration';
import { DateTime, IANAZone, Settings } from 'luxon';
import { t } from './i18n';

type Instant = string | number;

const MINUTE = 60_000;

const brief = humanizeDuration.humanizer({
  language: 'brief',
  languages: { brief: { d: () => 'd', h: () => 'h', m: () => 'min', s: () => 's' } },
  units: ['d', 'h', 'm', 's'],
  delimiter: ' ',
  round: true,
});

const toMs = (at: Instant): number => new Date(at).getTime();

export function phoneZone(): string {
  return Settings.defaultZone.name;
}

/** "1 min 30 s" */
export function formatDuration(seconds: number): string {
  return brief(seconds * 1000, { largest: 2 });
}

/** How long it has been, in its largest unit: "5 min", "3 d". */
export function formatSince(at: Instant, now: number): string {
  return brief(Math.max(now - toMs(at), MINUTE), { largest: 1, units: ['d', 'h', 'm'] });
}

/** "just now", "5 min ago" */
export function formatAgo(at: Instant, now: number): string {
  return now - toMs(at) < MINUTE
    ? t('common.time.justNow')
    : t('common.time.ago', { span: formatSince(at, now) });
}

/** A calendar date (YYYY-MM-DD, the same in every zone) or the phone's date at an instant. */
export function formatDate(date: string): string {
  return DateTime.fromISO(date).toLocaleString(DateTime.DATE_MED);
}

/** Whether the phone's language writes 22 November as 11/22. */
export function writesMonthFirst(): boolean {
  const date = DateTime.fromObject({ month: 11, day: 22 }, { numberingSystem: 'latn' });
  return date.toLocaleString({ month: 'numeric', day: 'numeric' }).startsWith('11');
}

/** Whether the phone's language writes times with AM and PM. */
export function usesAmPm(): boolean {
  return !DateTime.fromObject({ hour: 13 }, { numberingSystem: 'latn' })
    .toLocaleString(DateTime.TIME_SIMPLE)
    .includes('13');
}

/** A time of day (HH:MM) on the phone's kind of clock: "18:30" or "6:30 PM". */
export function formatTime(time: string, { short = false } = {}): string {
  if (!usesAmPm()) return time;
  return DateTime.fromISO(time, { zone: 'utc', locale: 'en-US' }).toFormat(
    short && time.endsWith(':00') ? 'h\u00a0a' : 'h:mm\u00a0a',
  );
}

/** The time in a zone, with the date unless it is today, and the zone if the phone's differs. */
export function formatMoment(at: Instant, zone = phoneZone()): string {
  // A phone's zones are as old as its system.
  const known = IANAZone.create(zone).isValid ? zone : (FORMER_NAMES[zone] ?? 'UTC');
  const time = DateTime.fromMillis(toMs(at), { zone: known });
  return time.toLocaleString({
    hour: usesAmPm() ? 'numeric' : '2-digit',
    minute: '2-digit',
    ...(!time.hasSame(DateTime.now().setZone(known), 'day') && { month: 'short', day: 'numeric' }),
    ...(time.offset !== time.toLocal().offset && { timeZoneName: 'short' }),
  });
}

const COUNT_FORMAT = new Intl.NumberFormat();

export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** In units of 1,024, as the upload limits are. */
export function formatBytes(bytes: number): string {
  const units = ['B', 'KB', 'MB', 'GB', 'TB'];
  const power = Math.min(Math.floor(Math.log2(Math.max(bytes, 1)) / 10), units.length - 1);
  const value = bytes / 1024 ** power;
  return `${value.toLocaleString(undefined, { maximumFractionDigits: value < 10 ? 1 : 0 })} ${units[power]}`;
}
