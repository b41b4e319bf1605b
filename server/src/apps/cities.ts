// Finding a city by the start of its name. The list is loaded by the first search.
import { once } from 'node:events';
import { PAGE_SIZE } from '@signage/core/api/page';
import type { CityMatch } from '@signage/core/apps/api';
import { perServer, type Services } from '../platform/services';
import { startWorker } from '../platform/startWorker';
import { cityKey } from './cityKey';

const countries = new Intl.DisplayNames('en', { type: 'region' });

const linesOf = perServer(
  async (): Promise<string> => (await once(startWorker('apps/cities'), 'message'))[0],
);

function* linesStarting(lines: string, start: string): Generator<string> {
  for (let at = lines.indexOf(`\n${start}`); at >= 0; at = lines.indexOf(`\n${start}`, at + 1)) {
    yield lines.slice(at + 1, lines.indexOf('\n', at + 1));
  }
}

/** `q` is a name, and after a comma perhaps a country or state: "Paris, TX". */
export async function findCities(services: Services, q: string): Promise<CityMatch[]> {
  const [wanted = '', within = ''] = q.split(',').map(cityKey);
  if (!wanted) return [];
  const lines = await linesOf(services);
  const { default: zoneAt } = await import('@photostructure/tz-lookup');
  const found = new Map<string, CityMatch>();
  // Whole names come before longer ones, however small the place.
  for (const start of [`${wanted}\t`, wanted]) {
    for (const line of linesStarting(lines, start)) {
      if (found.size === PAGE_SIZE) break;
      const [, name = '', code = '', countryCode = '', ...figures] = line.split('\t');
      const [population = 0, longitude = 0, latitude = 0] = figures.map(Number);
      const country = countries.of(countryCode) ?? countryCode;
      // Most countries' regions have only a number here, which tells a reader nothing.
      const region = /^[A-Z]+$/.test(code) ? code : '';
      if (![country, countryCode, region].some((it) => cityKey(it).startsWith(within))) continue;
      const time_zone = zoneAt(latitude, longitude);
      found.set(line, { name, region, country, population, latitude, longitude, time_zone });
    }
  }
  return [...found.values()];
}
