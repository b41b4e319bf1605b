import fc from 'fast-check';
import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import { linesOf, setMenu } from '../columns';
import View from '../View';

test('a sold-out item stays on the menu without its price', () => {
  expect(textOf(app, View)).toContain('Cheese toastie 7.00 Cinnamon bun Sold out Lemon cake');
});

test('every item is set once, in order, under its heading, and no column overflows', () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 12 });
  const property = fc.property(
    sizes,
    fc.integer({ min: 2, max: 22 }),
    fc.integer({ min: 1, max: 4 }),
    (counts, lines, across) => {
      const sections = counts.map((length, section) => ({
        name: `${section}`,
        items: Array.from({ length }, (_, item) => item),
      }));
      const entries = (parts) =>
        parts.flatMap(({ name, items }) => items.map((item) => `${name}/${item}`));
      const pages = setMenu(sections, lines, across);
      expect(entries(pages.flat(2))).toEqual(entries(sections));
      expect(Math.max(...pages.flat().map(linesOf))).toBeLessThanOrEqual(lines);
      expect(Math.max(...pages.map((page) => page.length))).toBeLessThanOrEqual(across);
    },
  );
  fc.assert(property, { seed: 1 });
});
