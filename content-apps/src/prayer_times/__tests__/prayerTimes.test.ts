import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import { timetable } from '../timetable';
import View from '../View';

const city = (name, latitude, longitude, time_zone) => ({
  name,
  country: name,
  latitude,
  longitude,
  time_zone,
});
const raleigh = {
  city: city('Raleigh', 35.775, -78.6336, 'America/New_York'),
  method: 'NorthAmerica',
  madhab: 'hanafi',
};

test("lists the day's times in the city's zone, and counts down to the next prayer", () => {
  expect(textOf(app, View, raleigh, { at: '2015-07-12T16:00:00Z' })).toContain(
    'Dhuhr in 1 h 21 min Fajr 04:42 Sunrise 06:08 Dhuhr 13:21 Asr 18:22 Maghrib 20:32 Isha 21:57',
  );
});

test("after Isha the next prayer is tomorrow's Fajr, and sunrise is never called one", () => {
  expect(textOf(app, View, raleigh, { at: '2015-07-13T03:00:00Z' })).toContain('Fajr in 5 h');
  expect(textOf(app, View, raleigh, { at: '2015-07-12T09:00:00Z' })).toContain('Dhuhr in');
});

test('Umm al-Qura puts Isha two hours after Maghrib in Ramadan', () => {
  const makkah = {
    city: city('Makkah', 21.42, 39.83, 'Asia/Riyadh'),
    method: 'UmmAlQura',
    madhab: 'shafi',
  };
  const gap = (date) => {
    const [maghrib, isha] = timetable(makkah, date).slice(-2);
    return (isha.at - maghrib.at) / 60_000;
  };
  expect([gap('2027-01-06'), gap('2027-02-20')]).toEqual([90, 120]);
});

test('has all its times under the midnight sun, and on the right day beside the date line', () => {
  const config = { method: 'MuslimWorldLeague', madhab: 'shafi' };
  expect(
    timetable({ ...config, city: city('Tromsø', 69.65, 18.96, 'Europe/Oslo') }, '2027-06-21'),
  ).toHaveLength(6);
  const dhuhr = timetable(
    { ...config, city: city('Apia', -13.83, -171.77, 'Pacific/Apia') },
    '2027-01-06',
  )[2];
  expect(new Date(dhuhr.at).toISOString()).toMatch(/^2027-01-05T23:/);
});
