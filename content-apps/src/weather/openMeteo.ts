// Open-Meteo's forecast API.
import { z } from 'zod';
import type { SourceContext } from '../contract';
import { bodyJson, unixSeconds } from '../formats/text';
import type { City } from '../kit/fields';
import type { Forecast, Sky } from './forecast';

const series = z.array(z.number().nullable()).max(1000);
const answer = z.object({
  hourly: z.object({
    time: z.array(unixSeconds).max(1000),
    temperature_2m: series,
    weather_code: series,
    is_day: series,
  }),
});

/** WMO weather codes, by the first code of each run. */
// prettier-ignore
const CODES: [number, Sky][] = [
  [0, 'clear'], [2, 'partly_cloudy'], [3, 'cloudy'], [45, 'fog'], [51, 'rain'], [56, 'sleet'],
  [61, 'rain'], [66, 'sleet'], [71, 'snow'], [80, 'rain'], [85, 'snow'], [95, 'thunder'],
];

export async function fromOpenMeteo(
  url: URL,
  city: City,
  context: SourceContext,
): Promise<Omit<Forecast, 'days'>> {
  if (url.pathname === '/') url.pathname = '/v1/forecast';
  const query = {
    latitude: city.latitude.toFixed(4),
    longitude: city.longitude.toFixed(4),
    hourly: 'temperature_2m,weather_code,is_day',
    temperature_unit: 'celsius',
    timeformat: 'unixtime',
    timezone: city.time_zone,
    forecast_days: '7',
  };
  for (const [key, value] of Object.entries(query)) url.searchParams.set(key, value);
  const { hourly } = bodyJson(await context.fetch(url.href), answer, 'an Open-Meteo forecast');
  const hours = hourly.time.flatMap((seconds, index) => {
    const celsius = hourly.temperature_2m[index];
    const sky = CODES.findLast(([code]) => code <= (hourly.weather_code[index] ?? -1))?.[1];
    if (typeof celsius !== 'number' || !sky) return [];
    return [{ at: seconds * 1000, celsius, sky, night: hourly.is_day[index] === 0 }];
  });
  return { hours, credit: 'Weather data by Open-Meteo.com' };
}
