import { SourceError, type AppSource } from '../contract';
import { wallClock } from '../kit/time';
import type { Config } from './app';
import { SKIES, type Day, type Forecast, type Hour } from './forecast';
import { fromMetNorway } from './metNorway';
import { fromOpenMeteo } from './openMeteo';

const MILDEST_FIRST = Object.keys(SKIES);

/** A day takes the worst weather of its waking hours. */
function daysOf(hours: Hour[], timeZone: string): Day[] {
  const local = hours.map((hour) => ({ ...hour, ...wallClock(hour.at, timeZone) }));
  return [...new Set(local.map(({ date }) => date))].flatMap((date) => {
    const all = local.filter((each) => each.date === date);
    const [worst] = all
      .filter(({ hour }) => hour >= 7 && hour <= 21)
      .sort((a, b) => MILDEST_FIRST.indexOf(b.sky) - MILDEST_FIRST.indexOf(a.sky));
    const degrees = all.map(({ celsius }) => celsius);
    if (!worst) return [];
    return [{ date, high: Math.max(...degrees), low: Math.min(...degrees), sky: worst.sky }];
  });
}

export default {
  async load({ url, city }, context) {
    const address = url || context.weatherUrl;
    if (!address) {
      throw new SourceError('Enter a forecast server’s address. This server has none set');
    }
    const server = new URL(address);
    const from = /locationforecast/i.test(server.pathname) ? fromMetNorway : fromOpenMeteo;
    const forecast = await from(server, city, context);
    if (!forecast.hours.some(({ at }) => at > context.now)) {
      throw new SourceError(`This server has no forecast for ${city.name}`);
    }
    return { ...forecast, days: daysOf(forecast.hours, city.time_zone) };
  },
} satisfies AppSource<Config, Forecast>;
