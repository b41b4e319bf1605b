// What the clock on a location's wall reads. Uses only `Intl.DateTimeFormat#format`, since older
// TV browsers lack `formatToParts` and `hourCycle`.
import { DAY_MS, MINUTE_MS, dateOf, dayOf, minuteOf, timeOf } from './calendar';

/** What a browser whose zone data predates these names calls the same clock. */
export const FORMER_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const formats = new Map<string, Intl.DateTimeFormat>();

function createFormat(zone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  } catch (error) {
    const former = FORMER_NAMES[zone];
    if (!former) throw error;
    return createFormat(former);
  }
}

/** Milliseconds by which the wall clock is ahead of UTC. */
export function offsetAt(ms: number, zone: string): number {
  const format = formats.get(zone) ?? createFormat(zone);
  formats.set(zone, format);
  const whole = Math.floor(ms / 1000) * 1000;
  const parts = format.format(whole).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = parts.map(Number);
  // Without `hourCycle`, many engines call the first hour of a day 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - whole;
}

export type WallTime = { date: string; time: string };

export function wallTime(ms: number, zone: string): WallTime {
  const wall = ms + offsetAt(ms, zone);
  const day = Math.floor(wall / DAY_MS);
  return { date: dateOf(day), time: timeOf(Math.floor((wall - day * DAY_MS) / MINUTE_MS)) };
}

export const localDate = (ms: number, zone: string): string => wallTime(ms, zone).date;

/**
 * Instants from `start` up to `end` that lie in one local day, with no clock change between them.
 * The wall clock then reads the time since `midnight`.
 */
export type Stretch = { start: number; end: number; day: number; midnight: number };

/** Cuts a span at each local midnight and each clock change. */
export function* stretches(from: number, to: number, zone: string): Generator<Stretch> {
  let start = from;
  let offset = offsetAt(from, zone);
  while (start < to) {
    const day = Math.floor((start + offset) / DAY_MS);
    const midnight = day * DAY_MS - offset;
    let end = Math.min(to, midnight + DAY_MS);
    if (offsetAt(end, zone) !== offset) {
      for (let before = start; end - before > 1;) {
        const middle = Math.floor((before + end) / 2);
        if (offsetAt(middle, zone) === offset) before = middle;
        else end = middle;
      }
      offset = offsetAt(end, zone);
    }
    yield { start, end, day, midnight };
    start = end;
  }
}

/** The first instant at which the wall clock reads this time or, if it skips it, a later one. */
export function instantAt({ date, time }: WallTime, zone: string): number {
  const wall = dayOf(date) * DAY_MS + minuteOf(time) * MINUTE_MS;
  for (const { start, end, day, midnight } of stretches(wall - DAY_MS, wall + DAY_MS, zone)) {
    const instant = midnight + wall - day * DAY_MS;
    if (instant < end) return Math.max(start, instant);
  }
  throw new RangeError(`No such time: ${date} ${time}`);
}
