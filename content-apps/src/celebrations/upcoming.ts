// Which celebrations fall in a week.
import { addDays } from '@signage/core/schedules/calendar';
import { formatNumber, twoDigits } from '../kit/numbers';
import { WEEKDAYS, daysBetween, weekdayOf } from '../kit/time';
import type { Config } from './app';

export type Occasion = { name: string; label: string; date: string };

/** From this week's Monday on, earliest first. */
function upcoming(celebrations: Config['celebrations'], monday: string): Occasion[] {
  const thisYear = Number(monday.slice(0, 4));
  return celebrations
    .flatMap(({ name, occasion, day, month, year: first }) =>
      [thisYear, thisYear + 1].flatMap((year) => {
        // 29 February is kept on the 28th in other years.
        const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
        const date = `${year}-${twoDigits(month)}-${twoDigits(Math.min(day, lastDay))}`;
        if (date < monday || (first && year <= first)) return [];
        const anniversary = first
          ? `${formatNumber(year - first)}-year anniversary`
          : 'Anniversary';
        return [{ name, date, label: occasion === 'birthday' ? 'Birthday' : anniversary }];
      }),
    )
    .sort((a, b) => daysBetween(b.date, a.date));
}

/** Those from Monday to Sunday around `today`, and the first one after that. */
export function weekOf(
  celebrations: Config['celebrations'],
  today: string,
): { week: Occasion[]; next: Occasion | undefined } {
  const monday = addDays(today, -WEEKDAYS.indexOf(weekdayOf(today)));
  const all = upcoming(celebrations, monday);
  const week = all.filter(({ date }) => daysBetween(monday, date) < 7);
  return { week, next: all[week.length] };
}
