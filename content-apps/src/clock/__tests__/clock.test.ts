import { expect, test } from 'vitest';
import { markupOf, textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test("shows the location's time and date", () => {
  const options = { at: '2027-01-06T15:05:09Z', timeZone: 'Asia/Tokyo' };
  expect(textOf(app, View, {}, options)).toBe('00:05 Thursday 7 January');
  const twelve = { hour_format: '12', show_seconds: true, show_date: false };
  expect(textOf(app, View, twelve, options)).toBe('12:05:09 am');
});

test('the hour hand moves between the hours', () => {
  const markup = markupOf(app, View, { face: 'analogue' }, { at: '2027-01-06T15:30:00Z' });
  expect(markup).toContain('y2="-48" transform="rotate(105)"');
});
