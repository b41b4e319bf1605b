import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test('each order stands on its side', () => {
  expect(textOf(app, View)).toBe('Preparing 43 45 46 47 Ready to collect 41 42 44');
});

test('an offline screen shows no orders, since they may have changed', () => {
  expect(textOf(app, View, {}, { online: false })).toBe(
    'Updates are paused. Please ask our staff.',
  );
});
