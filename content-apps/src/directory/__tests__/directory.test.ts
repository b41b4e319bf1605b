import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test('names sort as people expect, whatever their case, accents or numbers', () => {
  const entries = ['Unit 10', 'zinc', 'Étoile', 'Unit 2'].map((name) => ({ name }));
  expect(textOf(app, View, { heading: '', entries })).toBe('Étoile Unit 2 Unit 10 zinc');
});

test('a long directory shows every entry once as its pages turn', () => {
  const entries = Array.from({ length: 40 }, (_, index) => ({ name: `Unit${index}` }));
  const page = (after) => textOf(app, View, { heading: '', entries }, { after });
  expect([0, 8, 16].map(page).join(' ')).toBe(entries.map(({ name }) => name).join(' '));
  expect(page(24)).toBe(page(0));
});
