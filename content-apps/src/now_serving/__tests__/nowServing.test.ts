import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test("the newest call leads, and replaces that counter's earlier one", () => {
  const calls = [
    { ticket: '1', counter: 'Desk A' },
    { ticket: '2', counter: 'Desk B' },
    { ticket: '3', counter: 'desk a' },
  ];
  expect(textOf(app, View, { calls })).toBe('Now serving 3 desk a 2 Desk B');
});

test('no ticket shows before the first call or while offline', () => {
  expect(textOf(app, View, { calls: [] })).toBe('Please wait to be called');
  expect(textOf(app, View, {}, { online: false })).toMatch(/^Updates are paused/);
});
