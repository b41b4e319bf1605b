import { expect, test } from 'vitest';
import { refusalsOf, textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test("gives each place's day and offset from the screen's location", () => {
  const text = textOf(app, View, {}, { at: '2027-01-06T20:00:00Z' });
  expect(text).toContain('New York 15:00 Today, −5 h');
  expect(text).toContain('London 20:00 Same time as here');
  expect(text).toContain('Mumbai 01:30 Tomorrow, +5:30 h');
});

test('follows the weeks in which only one side has changed its clocks', () => {
  expect(textOf(app, View, {}, { at: '2027-03-20T02:00:00Z' })).toContain(
    'New York 22:00 Yesterday, −4 h',
  );
});

test('refuses a zone that does not exist', () => {
  expect(refusalsOf(app, { places: [{ label: 'Base', time_zone: 'Mars/Olympus' }] })).toEqual([
    'Choose a time zone',
  ]);
});
