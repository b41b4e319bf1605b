import { expect, test } from 'vitest';
import { markupOf, textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

const city = (name, latitude, longitude, time_zone) => ({
  city: { name, country: name, latitude, longitude, time_zone },
});

test("London's longest day, in the city's zone wherever the screen is", () => {
  const options = { at: '2027-06-21T12:00:00Z', timeZone: 'America/Chicago' };
  expect(textOf(app, View, city('London', 51.5074, -0.1278, 'Europe/London'), options)).toMatch(
    /Sunrise 04:4[2-4] Sunset 21:2[0-2]/,
  );
});

test('days on which the sun never rises or never sets', () => {
  const tromso = city('Tromsø', 69.65, 18.96, 'Europe/Oslo');
  expect(textOf(app, View, tromso, { at: '2027-12-21T12:00:00Z' })).toContain('Polar night');
  expect(textOf(app, View, tromso, { at: '2027-06-21T12:00:00Z' })).toContain('Midnight sun');
});

test('the moon is new at the solar eclipse of August 2027, then waxes from the left in the south', () => {
  expect(textOf(app, View, {}, { at: '2027-08-02T10:00:00Z' })).toContain('0% lit New moon');
  const later = { at: '2027-08-06T10:00:00Z' };
  expect(textOf(app, View, {}, later)).toContain('Waxing crescent');
  expect(markupOf(app, View, {}, later)).not.toContain('scale(-1 1)');
  expect(markupOf(app, View, city('Sydney', -33.87, 151.21, 'Australia/Sydney'), later)).toContain(
    'scale(-1 1)',
  );
});
