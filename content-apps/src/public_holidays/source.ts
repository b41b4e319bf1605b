// Works out holidays on the server, where the large rule set stays, far enough ahead to last offline.
import { DAY_MS, addDays } from '@signage/core/schedules/calendar';
import { SourceError, type AppSource } from '../contract';
import type { Config } from './app';
import { COUNTRIES } from './countries';

/** `last_date` differs from `date` for a holiday of several days. */
export type Holiday = { name: string; date: string; last_date: string };

const names = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

function regionCode({ country, region }: Config, regions: Record<string, string>[]): string {
  const known = regions.flatMap((each) => Object.entries(each));
  const found = known.find((entry) => entry.some((name) => names.compare(name, region) === 0));
  if (found) return found[0];
  const choices = Object.values(regions[0] ?? {}).join(', ');
  throw new SourceError(
    choices
      ? `"${region}" is not a region of ${COUNTRIES[country]}. Use one of: ${choices}.`
      : `No regions are known for ${COUNTRIES[country]}. Leave the region empty.`,
  );
}

export default {
  async load(config, { now }) {
    // Loaded on first use, since it is slow to load and most servers never need it.
    const { default: Holidays } = await import('date-holidays');
    const calendar = new Holidays();
    const regions = [
      calendar.getStates(config.country, 'en') ?? {},
      calendar.getStates(config.country) ?? {},
    ];
    const state = config.region ? regionCode(config, regions) : undefined;
    calendar.init({ country: config.country, state }, { types: ['public'] });

    const year = new Date(now).getUTCFullYear();
    return [year - 1, year, year + 1, year + 2]
      .flatMap((each) => calendar.getHolidays(each, 'en'))
      .map(({ name, date, start, end }) => {
        const days = Math.max(1, Math.round((end.getTime() - start.getTime()) / DAY_MS));
        return { name, date: date.slice(0, 10), last_date: addDays(date.slice(0, 10), days - 1) };
      });
  },
} satisfies AppSource<Config, Holiday[]>;
