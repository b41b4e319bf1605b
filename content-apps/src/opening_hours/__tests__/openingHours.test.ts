import { expect, test } from 'vitest';
import { refusalsOf, textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

const EVERY_DAY = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const status = (at, settings = {}) => textOf(app, View, settings, { at, height: 120 });

test('says until when it is open, or when it opens', () => {
  expect(status('2027-01-06T07:59:00Z')).toBe('Closed Opens today at 08:00');
  expect(status('2027-01-06T08:00:00Z')).toBe('Open until 18:00');
  expect(status('2027-01-06T18:00:00Z')).toBe('Closed Opens tomorrow at 08:00');
  expect(status('2027-01-09T16:00:00Z')).toBe('Closed Opens Monday at 08:00');
});

test("Friday's hours run past midnight, even into a closed day", () => {
  const bar = {
    hours: [{ days: ['fri'], from: '18:00', until: '02:00' }],
    exceptions: [{ date: '2027-01-09' }],
  };
  expect(status('2027-01-09T01:00:00Z', bar)).toBe('Open until 02:00');
});

test('an exception replaces the usual hours', () => {
  const exceptions = [
    { date: '2027-01-06', note: 'Stocktake' },
    { date: '2027-01-07', from: '12:00', until: '15:00' },
  ];
  expect(textOf(app, View, { exceptions })).toContain(
    'Closed Opens tomorrow at 12:00 Today Stocktake Closed Thursday 12:00 – 15:00',
  );
  expect(refusalsOf(app, { exceptions: [{ date: '2027-01-06', from: '12:00' }] })).toHaveLength(1);
});

test('a place that is always open names no closing time until an exception', () => {
  const hours = [{ days: EVERY_DAY, from: '00:00', until: '00:00' }];
  expect(status('2027-01-06T10:00:00Z', { hours })).toBe('Open');
  expect(status('2027-01-06T10:00:00Z', { hours, exceptions: [{ date: '2027-01-09' }] })).toBe(
    'Open until Saturday at 00:00',
  );
});
