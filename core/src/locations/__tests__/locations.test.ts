import fc from 'fast-check';
import { expect, it } from 'vitest';
import { timeOf } from '../../schedules/calendar';
import { isOpen } from '../openingHours';
import { timeZone } from '../timeZone';

const fridayNight = [{ weekdays: [5], start_time: '18:00', end_time: '02:00' }];

it.each([
  ['2027-01-08T17:59:59-05:00', false],
  ['2027-01-08T18:00:00-05:00', true],
  ['2027-01-09T01:59:59-05:00', true],
  ['2027-01-09T02:00:00-05:00', false],
  ['2027-01-08T01:00:00-05:00', false],
  ['2027-07-09T18:00:00-04:00', true],
])('a New York bar that opens on Friday nights is open at %s: %s', (at, open) => {
  expect(isOpen(fridayNight, Date.parse(at), 'America/New_York')).toBe(open);
});

it('is closed exactly when the opposite hours are open', () => {
  const minutes = fc.uniqueArray(fc.nat(1439), { minLength: 2, maxLength: 2 });
  const zones = fc.constantFrom('Europe/London', 'Australia/Lord_Howe', 'Asia/Kathmandu');
  const daily = (start: number, end: number) => [
    { weekdays: [1, 2, 3, 4, 5, 6, 7], start_time: timeOf(start), end_time: timeOf(end) },
  ];
  fc.assert(
    fc.property(minutes, zones, fc.integer({ min: 1.7e12, max: 1.9e12 }), ([a, b], zone, ms) => {
      return isOpen(daily(a!, b!), ms, zone) !== isOpen(daily(b!, a!), ms, zone);
    }),
    { seed: 1 },
  );
});

it('takes a zone in any letter case, and refuses offsets and unknown names', () => {
  expect(timeZone.parse(' europe/london ')).toBe('Europe/London');
  expect(timeZone.parse('Asia/Kolkata')).toBe('Asia/Kolkata');
  for (const zone of ['+05:00', 'Mars/Olympus', '']) {
    expect(timeZone.safeParse(zone).success).toBe(false);
  }
});
