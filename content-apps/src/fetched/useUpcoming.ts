import { useMemo } from 'preact/hooks';
import type { ViewProps } from '../contract';
import { upcoming, type CalendarData, type LocalEvent } from './moments';

/** Worked out once a minute, since a long calendar is too slow for a TV to redo each second. */
export function useUpcoming({
  data,
  now,
  timeZone,
}: ViewProps<unknown, CalendarData>): LocalEvent[] {
  const minute = now - (now % 60_000);
  return useMemo(() => upcoming(data?.events ?? [], minute, timeZone), [data, minute, timeZone]);
}
