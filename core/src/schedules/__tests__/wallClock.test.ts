import { afterEach, expect, it, vi } from 'vitest';
import { instantAt, localDate, wallTime } from '../wallClock';
import { at } from './plans';

afterEach(() => vi.restoreAllMocks());

it('reads the first hour of a day as 00, on that day', () => {
  expect(wallTime(at('2027-02-13T11:05:00Z'), 'Pacific/Auckland')).toEqual({
    date: '2027-02-14',
    time: '00:05',
  });
  expect(localDate(at('2027-02-14T07:59:59.999Z'), 'America/Los_Angeles')).toBe('2027-02-13');
});

it.each([
  ['an ordinary time', 'Asia/Kathmandu', '2027-06-07', '09:00', '2027-06-07T03:15:00Z'],
  ['the end of a day', 'Pacific/Kiritimati', '2027-06-07', '24:00', '2027-06-07T10:00:00Z'],
  ['a repeated time', 'America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30:00Z'],
  ['a skipped time', 'America/New_York', '2027-03-14', '02:30', '2027-03-14T07:00:00Z'],
  ['a skipped midnight', 'America/Santiago', '2027-09-05', '00:00', '2027-09-05T04:00:00Z'],
])('finds the instant of %s', (_, zone, date, time, expected) => {
  expect(instantAt({ date, time }, zone)).toBe(at(expected));
});

it('knows a renamed zone on a browser that has only its former name', () => {
  const Real = Intl.DateTimeFormat;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid time zone');
    return new Real(locale, options);
  });
  expect(wallTime(at('2027-07-01T09:00:00Z'), 'Europe/Kyiv').time).toBe('12:00');
});
