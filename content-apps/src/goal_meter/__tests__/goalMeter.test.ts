import { expect, test } from 'vitest';
import { refusalsOf, textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test('nearly there is not 100%', () => {
  expect(textOf(app, View, { current: 9999 })).toBe(
    '99% Community garden fund $9,999 of $10,000 $1 to go',
  );
});

test('a goal can be passed', () => {
  expect(textOf(app, View, { current: 12_000 })).toMatch(/^120% .* Goal reached!$/);
});

test('a target of nothing is refused', () => {
  expect(refusalsOf(app, { target: 0 })).toEqual(['Use a target above 0']);
});
