import { expect, test } from 'vitest';
import { refusalsOf, textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

const on = (date, celebrations) =>
  textOf(app, View, { heading: '', celebrations }, { at: `${date}T12:00:00Z` });

test('a week runs across New Year; anniversaries count years and birthdays give no age', () => {
  const celebrations = [
    { name: 'Shop', occasion: 'anniversary', day: 2, month: 1, year: 2017 },
    { name: 'Chef', day: 29, month: 12, year: 1965 },
    { name: 'Porter', day: 4, month: 1 },
  ];
  expect(on('2026-12-31', celebrations)).toBe(
    'Chef Birthday Tuesday Shop 10-year anniversary Saturday',
  );
});

test('29 February is kept every year, and 30 February is refused', () => {
  const leapling = [{ name: 'Chef', day: 29, month: 2 }];
  expect(on('2027-02-28', leapling)).toBe('Chef Birthday Today');
  expect(on('2027-03-01', leapling)).toBe('Nothing this week Next: Chef, Tuesday 29 February');
  expect(refusalsOf(app, { celebrations: [{ name: 'Chef', day: 30, month: 2 }] })).toEqual([
    'That month has no such day',
  ]);
});
