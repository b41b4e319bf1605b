import { expect, test } from 'vitest';
import { markupOf, refusalsOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test('markup in a message stays text, and its line breaks are kept', () => {
  const markup = markupOf(app, View, { message: '<b>Sale</b>\nToday' });
  expect(markup).toContain('&lt;b>Sale&lt;/b>\nToday');
  expect(markup).toContain('white-space:pre-line');
});

test('a message of spaces is refused', () => {
  expect(refusalsOf(app, { message: '  ' })).toEqual(['Fill this in']);
});
