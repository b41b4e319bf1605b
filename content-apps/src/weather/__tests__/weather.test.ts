import { expect, test } from 'vitest';
import { openMeteo } from '../../../testing/documents';
import { fetching, NOW } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

const MIDNIGHT = Date.parse('2027-01-05T23:00:00Z');
feeds.put(
  '/v1/forecast',
  openMeteo(MIDNIGHT, (hour) => [hour < 24 ? -0.2 : hour % 24, hour === 36 ? 95 : 3]),
);

test('asks an Open-Meteo server for the city, and gives each day its range', async () => {
  const text = await read({ url: feeds.origin });
  expect(text).toMatch(/^0° Oslo Cloudy Thu 23° 0° Fri .* Open-Meteo\.com$/);
  expect(feeds.requests.at(-1).searchParams.get('latitude')).toBe('59.9127');
  expect(await read({ url: feeds.origin, units: 'fahrenheit' })).toMatch(/^32°/);
});

test('times in milliseconds are refused, not read as a far future', async () => {
  const url = feeds.put(
    '/ms',
    openMeteo(NOW * 1000, () => [0, 0]),
  );
  await expect(load({ url })).rejects.toThrow('hourly.time.0');
});

test('offline, it moves on through the forecast and tells its age', async () => {
  const settings = { url: feeds.origin };
  const text = await read(settings, { at: '2027-01-07T11:30:00Z', online: false });
  expect(text).toMatch(/^12° Oslo Thunderstorms .*Updated 25 hours ago/);
  expect(await read(settings, { at: '2027-02-01T00:00:00Z' })).toContain('out of date');
});

test('keeps to MET Norway’s terms: credit, 4 decimals, and no fetch before Expires', async () => {
  const step = (time, symbol_code) => ({
    time,
    data: {
      instant: { details: { air_temperature: -3.4 } },
      next_6_hours: { summary: { symbol_code } },
    },
  });
  const timeseries = [
    step('2027-01-06T10:00:00Z', 'lightsnowshowers_night'),
    step('2027-01-06T16:00:00Z', 'fair_day'),
  ];
  const expires = new Date(NOW + 3_000_000).toUTCString();
  const weatherUrl = feeds.put(
    '/weatherapi/locationforecast/2.0/compact',
    { properties: { timeseries } },
    { expires },
  );
  const city = { ...app.sample_config.city, latitude: 59.912731 };
  const data = await load({ city }, { weatherUrl });
  expect(feeds.requests.at(-1).search).toBe('?lat=59.9127&lon=10.7461');
  expect(data.hours[0]).toEqual({ at: NOW, celsius: -3.4, sky: 'snow', night: true });
  expect(data).toMatchObject({
    credit: 'Weather data from MET Norway',
    keep_until: NOW + 3_000_000,
  });
});

test('with no forecast server anywhere, it asks for one', async () => {
  await expect(load({})).rejects.toThrow('Enter a forecast server');
});
