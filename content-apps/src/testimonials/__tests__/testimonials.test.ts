import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test('quotes take turns, each with its own stars and one pair of quotation marks', () => {
  const quotes = [{ text: 'Good', author: 'A guest', stars: 4 }, { text: '"Lovely"' }];
  const shown = [11, 12, 24].map((after) => textOf(app, View, { quotes }, { after }));
  expect(shown).toEqual(['★★★★☆ “Good” A guest', '“Lovely”', '★★★★☆ “Good” A guest']);
});
