import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

const settings = {
  dishes: [{ name: 'A' }, { name: 'B' }, { name: 'C' }],
  days: ['mon', 'tue', 'wed', 'thu', 'fri'],
};

test.each([
  ['2026-12-01', 'From Monday 4 January A'],
  ['2027-01-04', 'Today’s special A'],
  ['2027-01-08', 'Today’s special B'],
  ['2027-01-09', 'Monday’s special C'],
  ['2027-01-11', 'Today’s special C'],
  ['2027-01-12', 'Today’s special A'],
])('the cycle skips days without service: %s', (date, shown) => {
  expect(textOf(app, View, settings, { at: `${date}T12:00:00Z` })).toBe(shown);
});
