// Calendar events as screens get them. One copy serves every location, whatever its zone.
import { wallClock } from '../kit/time';

/** An instant in milliseconds, or a time such as `2027-07-01T00:00` on the location's own clock. */
export type Moment = number | string;

export type CalendarEvent = {
  /** Null when it is private, or has none. */
  title: string | null;
  place: string;
  start: Moment;
  /** Exclusive. */
  end: Moment;
  all_day: boolean;
  busy: boolean;
};

export type CalendarData = { events: CalendarEvent[] };

/** As `2027-07-01T09:00`, which compares as text. */
function onWall(moment: Moment, timeZone: string): string {
  if (typeof moment === 'string') return moment;
  const { date, time } = wallClock(moment, timeZone);
  return `${date}T${time}`;
}

function hasCome(moment: Moment, now: number, timeZone: string): boolean {
  return typeof moment === 'number' ? moment <= now : moment <= onWall(now, timeZone);
}

export type LocalEvent = CalendarEvent & { from: string; until: string; started: boolean };

/** The events that have not ended, in the location's order. */
export function upcoming(events: CalendarEvent[], now: number, timeZone: string): LocalEvent[] {
  return events
    .filter(({ end }) => !hasCome(end, now, timeZone))
    .map((event) => ({
      ...event,
      from: onWall(event.start, timeZone),
      until: onWall(event.end, timeZone),
      started: hasCome(event.start, now, timeZone),
    }))
    .sort((a, b) => a.from.localeCompare(b.from) || Number(b.all_day) - Number(a.all_day));
}
