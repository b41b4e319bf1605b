// Arithmetic on windows. It works on the wall clock, so the answers hold in every zone and for
// any distance ahead.
import { DAY_MINUTES, dateOf, dayOf, minuteOf, timeOf, weekdayOf } from './calendar';
import type { WallTime } from './wallClock';
import { type DailyWindow, type Days, type Timing, opensOn } from './windows';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** The window with only the days on which it opens. Nothing if there are none. */
function trim(window: DailyWindow): DailyWindow[] {
  if (window.start >= window.end || window.first > window.last) return [];
  const opening = WEEK.map((index) => window.first + index).filter((day) => opensOn(window, day));
  const [first] = opening;
  if (first === undefined) return [];
  const last = Number.isFinite(window.last)
    ? WEEK.map((index) => window.last - index).find((day) => opensOn(window, day))
    : undefined;
  const weekdays = opening.map(weekdayOf).sort();
  return [{ ...window, first, last: last ?? Infinity, weekdays }];
}

const sharedDays = (a: Days, b: Days): Days => ({
  first: Math.max(a.first, b.first),
  last: Math.min(a.last, b.last),
});

/** Ranges that overlap or touch become one. */
function unite(ranges: Days[]): Days[] {
  const united: Days[] = [];
  for (const range of [...ranges].sort((a, b) => (a.first === b.first ? 0 : a.first - b.first))) {
    const previous = united.at(-1);
    if (previous && range.first <= previous.last + 1)
      previous.last = Math.max(previous.last, range.last);
    else united.push({ ...range });
  }
  return united;
}

/** Only on those days. */
export function during(windows: DailyWindow[], days: Days[]): DailyWindow[] {
  const ranges = unite(days);
  return windows.flatMap((window) =>
    ranges.flatMap((range) => trim({ ...window, ...sharedDays(window, range) })),
  );
}

/** Without the days on which they have already closed. */
export function remaining(windows: DailyWindow[], now: WallTime): DailyWindow[] {
  return windows.flatMap((window) => {
    const first = dayOf(now.date) + (window.end <= minuteOf(now.time) ? 1 : 0);
    return during([window], [{ first, last: Infinity }]);
  });
}

export function overlap(ours: DailyWindow[], theirs: DailyWindow[]): DailyWindow[] {
  return ours.flatMap((a) =>
    theirs.flatMap((b) =>
      trim({
        ...sharedDays(a, b),
        weekdays: a.weekdays.filter((weekday) => b.weekdays.includes(weekday)),
        start: Math.max(a.start, b.start),
        end: Math.min(a.end, b.end),
      }),
    ),
  );
}

const FAR_DAY = dayOf('2300-01-01');

/** Their total length, for comparing a part with its whole. They must not overlap each other. */
export function minutesIn(windows: DailyWindow[]): number {
  let minutes = 0;
  for (const { first, last, weekdays, start, end } of windows) {
    for (const weekday of weekdays) {
      const firstOfThem = first + ((weekday - weekdayOf(first) + 7) % 7);
      minutes += (Math.floor((Math.min(last, FAR_DAY) - firstOfThem) / 7) + 1) * (end - start);
    }
  }
  return minutes;
}

const isTailOf = (head: DailyWindow, tail: DailyWindow): boolean =>
  head.end === DAY_MINUTES &&
  tail.start === 0 &&
  tail.end < head.start &&
  tail.first === head.first + 1 &&
  tail.last === head.last + 1 &&
  tail.weekdays.length === head.weekdays.length &&
  head.weekdays.every((weekday) => tail.weekdays.includes((weekday % 7) + 1));

/** Worded as rules are, with the two halves of a night joined again. Soonest first. */
export function timingsOf(windows: DailyWindow[]): Timing[] {
  return windows
    .filter((window) => !windows.some((head) => isTailOf(head, window)))
    .sort((a, b) => a.first - b.first || a.start - b.start)
    .map((window) => ({
      start_date: dateOf(window.first),
      end_date: Number.isFinite(window.last) ? dateOf(window.last) : null,
      start_time: timeOf(window.start),
      end_time: timeOf((windows.find((tail) => isTailOf(window, tail)) ?? window).end),
      weekdays: window.weekdays,
    }));
}
