// When a place is open, from its usual week and its exceptions.
import { DAY_MINUTES, dateOf } from '@signage/core/schedules/calendar';
import { spanOn, spansOn } from '../kit/weekly';
import type { Span } from '../kit/weekly';
import type { Config } from './app';

/** How far ahead the next opening or closing is looked for. */
const HORIZON_DAYS = 120;

/** The hours that begin on a date. Exceptions replace that day's usual hours. */
export function hoursOn({ hours, exceptions }: Config, date: string): Span[] {
  const special = exceptions.filter((exception) => exception.date === date);
  if (!special.length) return spansOn(date, hours);
  return special
    .flatMap(({ from, until }) => (from && until ? [spanOn(date, from, until)] : []))
    .sort((a, b) => a.start - b.start);
}

/** `changesAt` is a wall-clock minute, or null if nothing changes within the horizon. */
export function statusAt(
  config: Config,
  minute: number,
): { open: boolean; changesAt: number | null } {
  const today = Math.floor(minute / DAY_MINUTES);
  let closesAt: number | null = null;
  for (let day = today - 1; day < today + HORIZON_DAYS; day++) {
    for (const { start, end } of hoursOn(config, dateOf(day))) {
      if (end <= minute) continue;
      // Hours that touch or overlap are one opening.
      if (start <= (closesAt ?? minute)) closesAt = Math.max(closesAt ?? end, end);
      else return { open: closesAt !== null, changesAt: closesAt ?? start };
    }
  }
  const endless = closesAt !== null && closesAt >= (today + HORIZON_DAYS) * DAY_MINUTES;
  return { open: closesAt !== null, changesAt: endless ? null : closesAt };
}
