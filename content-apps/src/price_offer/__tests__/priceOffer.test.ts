import { expect, test } from 'vitest';
import { refusalsOf, textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test("the price shows through its last day on the location's calendar, and then not at all", () => {
  const settings = { ends_on: '2027-01-06' };
  const at = '2027-01-06T23:30:00Z';
  expect(textOf(app, View, settings, { at })).toContain('$17.50 Was $25 Save 30% Ends today');
  expect(textOf(app, View, settings, { at, timeZone: 'Europe/Paris' })).toBe(
    'Ask us about our latest offers',
  );
});

test('the saving is never overstated', () => {
  const euros = { price: 1000.5, was: 2000, currency: '€', price_format: 'comma' };
  expect(textOf(app, View, euros)).toContain('1.000,50 € Was 2.000 € Save 49%');
  expect(textOf(app, View, { price: 0.9, was: 1 })).toContain('Save 10%');
  expect(refusalsOf(app, { price: 25 })).toHaveLength(1);
});
