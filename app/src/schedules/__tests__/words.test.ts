import { Settings } from 'luxon';
import { sayMoment, sayRule } from '../words';

beforeAll(() => void (Settings.defaultLocale = 'en-GB'));

const NOW = Date.parse('2027-01-06T12:00:00Z');
beforeAll(() => jest.useFakeTimers({ now: NOW }));

const friday = {
  start_date: '2027-01-08',
  end_date: null,
  start_time: '22:00',
  end_time: '02:00',
  weekdays: [5],
};

test.each([
  [{}, 'Fridays 22:00 to 02:00 the next day, from 8 January, London time'],
  [
    { end_time: '00:00', weekdays: [6, 7] },
    'Weekends 22:00 to midnight, from 8 January, London time',
  ],
  [
    { start_time: '00:00', end_time: '24:00', weekdays: [2, 3, 4], end_date: '2027-01-28' },
    'Tuesday to Thursday, all day, 8 to 28 January, London time',
  ],
  [
    { end_time: '23:00', weekdays: [1, 3, 5], end_date: '2028-02-29' },
    'Mondays, Wednesdays and Fridays 22:00 to 23:00, 8 January to 29 February 2028, London time',
  ],
  [{ end_date: '2027-01-08' }, 'Friday 8 January, 22:00 to 02:00 the next day, London time'],
])('reads %j back as a sentence', (fields, sentence) => {
  expect(sayRule({ ...friday, ...fields }, 'Europe/London')).toBe(sentence);
});

test('words a moment by the location’s day, and names a zone that is not the phone’s', () => {
  // It is 01:45 on 7 January there.
  const say = (at) => sayMoment(at, 'Pacific/Chatham', NOW);
  expect(say('2027-01-06T16:15:00Z')).toBe('06:00 (Chatham time)');
  expect(say('2027-01-07T16:15:00Z')).toBe('06:00 tomorrow (Chatham time)');
  expect(say('2027-01-08T16:15:00Z')).toBe('06:00 on Saturday 9 January (Chatham time)');
});
