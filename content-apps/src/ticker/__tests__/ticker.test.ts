import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test('the messages run twice, so that the loop has no seam, behind one label', () => {
  const settings = { label: 'News', messages: ['One', 'Two'] };
  expect(textOf(app, View, settings, { height: 120 })).toBe('News One Two One Two');
});
