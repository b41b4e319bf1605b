import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

const guests = [
  { name: 'Auditors', date: '2027-01-06' },
  { name: 'Choir', date: '2027-01-07' },
];

test("greets only the guests of the location's day", () => {
  const at = '2027-01-06T20:00:00Z';
  expect(textOf(app, View, { guests }, { at })).toBe('Welcome Wednesday 6 January Auditors');
  expect(textOf(app, View, { guests }, { at, timeZone: 'Asia/Tokyo' })).toBe(
    'Welcome Thursday 7 January Choir',
  );
});

test('with nobody expected, the greeting stands alone', () => {
  expect(textOf(app, View, { guests }, { at: '2027-01-08T09:00:00Z' })).toBe(
    'Welcome Friday 8 January',
  );
});
