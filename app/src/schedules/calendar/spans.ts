// The dates that a day, a week or a month of the calendar holds.
import { addDays, dayOf } from '@signage/core/schedules/calendar';
import { DateTime } from 'luxon';
import { datesFrom, mondayOf, sayDate, sayDates, writeDate } from '../words';

export const SPANS = ['day', 'week', 'month'] as const;
export type Span = (typeof SPANS)[number];

export const step = (date: string, span: Span, by: number): string =>
  DateTime.fromISO(date, { zone: 'utc' })
    .plus({ [span]: by })
    .toISODate() ?? date;

/** The whole weeks around a span. A day fetches its week, so that its neighbours open at once. */
export function weeksAround(date: string, span: Span): { from: string; to: string } {
  const first = span === 'month' ? `${date.slice(0, 8)}01` : date;
  const last = span === 'month' ? addDays(step(first, 'month', 1), -1) : date;
  return { from: mondayOf(first), to: addDays(mondayOf(last), 6) };
}

export function datesOf(date: string, span: Span): string[] {
  const { from, to } = weeksAround(date, span);
  return span === 'day' ? [date] : datesFrom(from, dayOf(to) - dayOf(from) + 1);
}

export function titleOf(date: string, span: Span): string {
  if (span === 'day') return sayDate(date, 'ccc d MMMM');
  if (span === 'month') return writeDate(date, 'MMMM yyyy');
  const { from, to } = weeksAround(date, span);
  return sayDates(from, to, 'd MMM');
}
