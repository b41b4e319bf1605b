import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test.each([
  [0, '1 Wet your hands and add soap 5 s'],
  [5, '2 Scrub palms, backs, thumbs and nails 20 s'],
  [24, '2 Scrub palms, backs, thumbs and nails 1 s'],
  [25, '3 Rinse under running water 5 s'],
  [35, '1 Wet your hands and add soap 5 s'],
])('each step lasts its own time: after %i s', (after, shown) => {
  expect(textOf(app, View, { heading: '' }, { after })).toBe(shown);
});
