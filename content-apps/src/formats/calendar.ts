// iCalendar (RFC 5545): the events in a span of days, with repeats and their exceptions worked out.
import ICAL from 'ical.js';
import { SourceError, type FetchedBody } from '../contract';
import type { CalendarEvent, Moment } from '../fetched/moments';
import { DAY_MS } from '../kit/time';
import { ZonedCalendar } from './calendarZones';
import { bodyText, shorten } from './text';
import { withinTime } from './timeLimit';

type Occurrence = { item: ICAL.Event; startDate: ICAL.Time; endDate: ICAL.Time };

const MAX_EVENTS = 1000;

const msOf = (time: ICAL.Time): number => time.toUnixTime() * 1000;
const keyword = (event: ICAL.Component, name: string): string =>
  String(event.getFirstPropertyValue(name) ?? '').toUpperCase();
const isPrivate = (event: ICAL.Component): boolean =>
  !['', 'PUBLIC'].includes(keyword(event, 'class'));
const valuesOf = <Value>(event: ICAL.Component, name: string): Value[] =>
  event.getAllProperties(name).flatMap((property) => property.getValues());

function momentOf(time: ICAL.Time): Moment {
  if (time.isDate) return `${time.toString()}T00:00`;
  return time.zone === ICAL.Timezone.localTimezone ? time.toString().slice(0, 16) : msOf(time);
}

/** An old daily or weekly series can start whole periods later, just before the span. */
function lateStart(
  { freq, interval, count }: ICAL.Recur,
  start: ICAL.Time,
  from: number,
): ICAL.Time {
  if (count || (freq !== 'DAILY' && freq !== 'WEEKLY')) return start;
  const days = interval * (freq === 'WEEKLY' ? 7 : 1);
  const periods = Math.floor((from - msOf(start)) / (days * DAY_MS)) - 2;
  return periods > 0 ? start.clone().adjust(periods * days, 0, 0, 0) : start;
}

/** DTSTART, each RDATE and what each RRULE gives, less each EXDATE. */
function startsOf({ component, startDate }: ICAL.Event, from: number, to: number): ICAL.Time[] {
  const starts = new Map([[msOf(startDate), startDate]]);
  for (const added of valuesOf<ICAL.Time | ICAL.Period>(component, 'rdate')) {
    const time = added instanceof ICAL.Period ? added.start : added;
    starts.set(msOf(time), time);
  }
  for (const rule of valuesOf<ICAL.Recur>(component, 'rrule')) {
    const repeats = rule.iterator(lateStart(rule, startDate, from));
    for (let time = repeats.next(); time && msOf(time) < to; time = repeats.next()) {
      if (msOf(time) >= from) starts.set(msOf(time), time.clone());
    }
  }
  const skipped = new Set(
    valuesOf<ICAL.Time>(component, 'exdate').map((it) => (it.isDate ? it.toString() : msOf(it))),
  );
  return [...starts.values()].filter(
    (time) => !skipped.has(msOf(time)) && !skipped.has(time.toString().slice(0, 10)),
  );
}

/** `series` shares a UID: the event itself, and those of its repeats that were changed. */
function occurrencesOf(series: ICAL.Component[], from: number, to: number): Occurrence[] {
  const exceptions = series
    .filter((it) => it.hasProperty('recurrence-id'))
    .map((it) => new ICAL.Event(it));
  const replaced = new Set(exceptions.map((it) => msOf(it.recurrenceId)));
  const whole = (item: ICAL.Event) => ({ item, startDate: item.startDate, endDate: item.endDate });
  const regular = series
    .filter((it) => !it.hasProperty('recurrence-id'))
    .flatMap((component) => {
      const event = new ICAL.Event(component, { exceptions });
      if (!event.isRecurring() && !exceptions.length) return [whole(event)];
      return startsOf(event, from - event.duration.toSeconds() * 1000, to)
        .filter((start) => !replaced.has(msOf(start)))
        .map((start) => event.getOccurrenceDetails(start));
    });
  return [...regular, ...exceptions.map(whole)];
}

function eventOf({ item, startDate, endDate }: Occurrence, hidden: boolean): CalendarEvent {
  const secret = hidden || isPrivate(item.component);
  return {
    title: secret ? null : shorten(item.summary ?? '', 120) || null,
    place: secret ? '' : shorten(item.location ?? '', 60),
    start: momentOf(startDate),
    end: momentOf(endDate),
    all_day: startDate.isDate,
    busy: keyword(item.component, 'transp') !== 'TRANSPARENT',
  };
}

function seriesIn(text: string): ICAL.Component[][] {
  // Spaces at a line's end mean something only where the next line continues it.
  const parsed = ICAL.parse(
    text
      .trim()
      .replace(/\r\n?/g, '\n')
      .replace(/(?<![ \t])[ \t]+\n(?![ \t])/g, '\n'),
  );
  const calendars = typeof parsed[0] === 'string' ? [parsed] : parsed;
  const byUid = new Map<unknown, ICAL.Component[]>();
  for (const calendar of calendars) {
    for (const event of new ZonedCalendar(calendar).getAllSubcomponents('vevent')) {
      const uid = event.getFirstPropertyValue('uid') ?? event;
      if (!byUid.has(uid)) byUid.set(uid, []);
      if (event.hasProperty('dtstart')) byUid.get(uid)?.push(event);
    }
  }
  return [...byUid.values()];
}

function eventsIn(text: string, from: number, to: number): CalendarEvent[] {
  return seriesIn(text)
    .flatMap((series) => {
      // A changed repeat of a private event stays private.
      const hidden = series.some((it) => !it.hasProperty('recurrence-id') && isPrivate(it));
      return occurrencesOf(series, from, to)
        .filter(({ startDate, endDate }) => msOf(endDate) >= from && msOf(startDate) < to)
        .filter(({ item }) => keyword(item.component, 'status') !== 'CANCELLED')
        .map((it) => ({ at: msOf(it.startDate), event: eventOf(it, hidden) }));
    })
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_EVENTS)
    .map(({ event }) => event);
}

/** A day's margin on both sides covers every location's today. */
export function readCalendar(body: FetchedBody, now: number, days: number): CalendarEvent[] {
  const text = bodyText(body);
  if (!/^\s*BEGIN:VCALENDAR/i.test(text)) {
    throw new SourceError('This address does not give a calendar. Use its iCalendar (.ics) link');
  }
  try {
    return withinTime(() => eventsIn(text, now - DAY_MS, now + (days + 1) * DAY_MS));
  } catch (error) {
    if (error instanceof SourceError) throw error;
    throw new SourceError(`This calendar is damaged: ${shorten((error as Error).message, 120)}`);
  }
}
