import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test("the count turns at the location's midnight, and passes the record", () => {
  const settings = { event: 'a spill', date: '2027-01-05', record: 1 };
  const at = '2027-01-06T15:00:00Z';
  expect(textOf(app, View, settings, { at })).toBe('1 day since a spill Level with our record');
  expect(textOf(app, View, settings, { at, timeZone: 'Asia/Tokyo' })).toBe(
    '2 days since a spill A new record! The last was 1 day',
  );
});

test('never counts below zero', () => {
  expect(textOf(app, View, { date: '2030-01-01' })).toMatch(/^0 days .* Our record is 214 days$/);
});
