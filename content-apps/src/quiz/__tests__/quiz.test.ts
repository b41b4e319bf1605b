import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

const after = (seconds) => textOf(app, View, {}, { after: seconds });

test('the answer is marked only when the time is up', () => {
  expect(after(9)).toBe('Which planet has the shortest day? Jupiter Mars Mercury Venus');
  expect(after(10)).toBe('Which planet has the shortest day? ✓ Jupiter Mars Mercury Venus');
});

test("an open question's answer is not on screen before then", () => {
  expect(after(15)).toBe('How many hearts does an octopus have? ?');
  expect(after(25)).toBe('How many hearts does an octopus have? ✓ Three');
});
