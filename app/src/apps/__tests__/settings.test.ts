import { catalogue } from '@signage/content-apps/catalogue';
import { blankOf, describe as describeSettings, errorOf } from '../settings/schema';
import { summaryOf } from '../settings/summary';
import { typedNumber } from '../settings/typedNumber';

test.each(catalogue)('an empty $key form is refused only in words written for users', (app) => {
  const { error } = app.schema.safeParse(blankOf(describeSettings(app.schema)));
  expect(error?.issues.filter(({ message }) => /^(Invalid|Too|Unrec)/.test(message)) ?? []).toEqual(
    [],
  );
});

test('a number is read with either decimal mark, and never guessed', () => {
  const typed = ['2,5', '2.', '-.5', '12 000', '1,500', '0.125', 'x', ' '];
  expect(typed.map((text) => typedNumber(text, false))).toEqual([
    2.5,
    2,
    -0.5,
    12000,
    '1,500',
    0.125,
    'x',
    undefined,
  ]);
  expect(typedNumber('1.500', true)).toBe(1500);
});

test('the error of a setting called "message" is not taken for its group’s', () => {
  expect(errorOf({ message: { message: 'Fill this in' } })).toBeUndefined();
});

test('a folded entry gives its days, its span of time and its date in words', () => {
  const app = catalogue.find(({ key }) => key === 'opening_hours');
  const { hours, exceptions } = describeSettings(app.schema).properties;
  const times = { from: '08:00', until: '18:00' };
  expect(summaryOf(hours.items, { days: ['mon', 'tue'], ...times })).toEqual([
    'Mon, Tue',
    '08:00–18:00',
  ]);
  expect(summaryOf(exceptions.items, { date: '2199-12-25', note: 'Shut' })).toEqual([
    '25 December 2199',
    'Shut',
  ]);
});
