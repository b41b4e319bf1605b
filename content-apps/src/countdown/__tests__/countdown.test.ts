import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

const at = (instant, settings = {}) =>
  textOf(app, View, { heading: '', ...settings }, { at: instant });

test('a daily countdown shows its message for a while, then starts again', () => {
  expect(at('2027-01-06T15:58:30Z')).toBe('01 hour 01 minute 30 seconds');
  expect(at('2027-01-06T17:59:59Z')).toBe('Happy hour is on');
  expect(at('2027-01-06T18:00:00Z')).toBe('23 hours 00 minutes 00 seconds');
  expect(at('2027-01-07T00:15:00Z', { time: '23:30' })).toBe('Happy hour is on');
});

test('counts real time across a clock change', () => {
  expect(at('2027-03-27T17:00:00Z', { date: '2027-03-29' })).toMatch(/^01 day 23 hours/);
});

test('a dated countdown in a named zone ends at that instant and stays ended', () => {
  const launch = { date: '2027-01-06', time_zone: 'Asia/Tokyo' };
  expect(at('2027-01-06T07:59:59Z', launch)).toBe('00 hours 00 minutes 01 second');
  expect(at('2027-02-01T00:00:00Z', launch)).toBe('Happy hour is on');
});
