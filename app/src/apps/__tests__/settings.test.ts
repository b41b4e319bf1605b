import { catalogue } from '@signage/content-apps/catalogue';
import { blankOf, describe as describeSettings, errorOf } from '../settings/schema';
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
