// MET Norway's Locationforecast 2.0. Its terms ask for credit, 4 decimals and caching to `Expires`.
import { z } from 'zod';
import type { SourceContext } from '../contract';
import { bodyJson } from '../formats/text';
import type { City } from '../kit/fields';
import type { Forecast, Sky } from './forecast';

const period = z.object({ summary: z.object({ symbol_code: z.string() }) }).optional();
const step = z.object({
  time: z.iso.datetime({ offset: true }),
  data: z.object({
    instant: z.object({ details: z.object({ air_temperature: z.number() }) }),
    next_1_hours: period,
    next_6_hours: period,
  }),
});
const answer = z.object({ properties: z.object({ timeseries: z.array(step).max(1000) }) });

/** A symbol such as `lightsnowshowersandthunder_day` takes the first word that it holds. */
// prettier-ignore
const WORDS: [string, Sky][] = [
  ['thunder', 'thunder'], ['sleet', 'sleet'], ['snow', 'snow'], ['rain', 'rain'], ['fog', 'fog'],
  ['partlycloudy', 'partly_cloudy'], ['cloudy', 'cloudy'], ['fair', 'clear'], ['clearsky', 'clear'],
];

export async function fromMetNorway(
  url: URL,
  city: City,
  context: SourceContext,
): Promise<Omit<Forecast, 'days'>> {
  url.pathname = url.pathname.replace(/\/2\.0\/?$/, '/2.0/compact');
  url.searchParams.set('lat', city.latitude.toFixed(4));
  url.searchParams.set('lon', city.longitude.toFixed(4));
  const body = await context.fetch(url.href);
  const { timeseries } = bodyJson(body, answer, 'a MET Norway forecast').properties;
  const hours = timeseries.flatMap(({ time, data }) => {
    const symbol = (data.next_1_hours ?? data.next_6_hours)?.summary.symbol_code ?? '';
    const sky = WORDS.find(([word]) => symbol.includes(word))?.[1];
    const celsius = data.instant.details.air_temperature;
    return sky ? [{ at: Date.parse(time), celsius, sky, night: symbol.endsWith('_night') }] : [];
  });
  const keep_until = Date.parse(body.headers.get('expires') ?? '') || undefined;
  return { hours, credit: 'Weather data from MET Norway', keep_until };
}
