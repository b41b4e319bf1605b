import { expect, test } from 'vitest';
import { markupOf, textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test('waits read in hours and minutes, and a closed service has none', () => {
  expect(textOf(app, View)).toContain(
    'Prescriptions No wait Blood tests 10 min Nurse 20 min Walk-in doctor 1 h 15 min X-ray Closed',
  );
});

test('a long wait is marked', () => {
  const markupAt = (minutes) => markupOf(app, View, { services: [{ name: 'Desk', minutes }] });
  expect(markupAt(30)).toContain('var(--app-bad)');
  expect(markupAt(29)).not.toContain('var(--app-bad)');
});

test('an offline screen shows no waits', () => {
  expect(textOf(app, View, {}, { online: false })).not.toContain('min');
});
