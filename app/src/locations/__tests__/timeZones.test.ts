import { timeZone } from '@signage/core/locations/timeZone';
import { findZones } from '../timeZones';

const found = (search, first = 'Europe/London') => findZones(search, first).map(({ id }) => id);

test.each([
  ['sao paulo', 'America/Sao_Paulo'],
  ['ZÜRICH', 'Europe/Zurich'],
  ['mumbai', 'Asia/Kolkata'],
  ['America/New_York', 'America/New_York'],
  ['utc', 'UTC'],
])('%j finds %s', (search, zone) => expect(found(search)).toContain(zone));

test('the phone’s own zone comes first, even under an old name', () => {
  expect(found('', 'Asia/Calcutta')[0]).toBe('Asia/Calcutta');
});

test('its neighbours come next', () => {
  expect(found('').slice(1, 4)).toEqual(['Europe/Dublin', 'Europe/Guernsey', 'Europe/Isle_of_Man']);
});

test('the server accepts every zone on offer', () => {
  expect(found('').length).toBeGreaterThan(300);
  expect(found('').filter((zone) => !timeZone.safeParse(zone).success)).toEqual([]);
});
