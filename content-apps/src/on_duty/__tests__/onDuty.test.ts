import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

const shifts = [{ name: 'Porter', days: ['sun'], from: '22:00', until: '06:00' }];
const at = (instant) => textOf(app, View, { heading: '', shifts }, { at: instant });

test("Sunday's night shift is still in on Monday morning", () => {
  expect(at('2027-01-11T05:59:00Z')).toBe('Porter Until 06:00');
});

test('when nobody is in, it says who is next', () => {
  expect(at('2027-01-11T06:00:00Z')).toBe('Nobody is on duty Next: Porter, Sunday 22:00');
  expect(at('2027-01-10T05:00:00Z')).toBe('Nobody is on duty Next: Porter, Today 22:00');
});
