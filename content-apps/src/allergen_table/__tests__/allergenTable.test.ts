import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test.each([
  [1920, 1080],
  [1080, 1920],
  [480, 270],
  [1920, 120],
])('a blank never reads as "free from" at %i×%i', (width, height) => {
  const text = textOf(app, View, { dishes: [{ name: 'Soup' }] }, { width, height });
  expect(text).toContain('Soup No allergen information: please ask');
  expect(text).toContain('Not listed does not mean free from');
});

test('"contains" outranks "may contain"', () => {
  const dishes = [{ name: 'Cake', contains: ['milk'], may_contain: ['milk', 'eggs'] }];
  expect(textOf(app, View, { dishes })).toContain('Cake ○ ● ● Contains');
  expect(textOf(app, View, { dishes }, { width: 600 })).toContain(
    'Cake Contains milk May contain eggs',
  );
});
