import Holidays from 'date-holidays';
import { expect, test } from 'vitest';
import { textOf } from '../../../testing/draw';
import app from '../app';
import { COUNTRIES } from '../countries';
import source from '../source';
import View from '../View';

const load = (country, region = '') =>
  source.load({ country, region }, { now: Date.parse('2027-01-06') });

test('data fetched once still gives the next holidays two years later', async () => {
  const options = { data: await load('IE'), at: '2028-12-25T09:00:00Z', online: false };
  expect(textOf(app, View, { count: 3 }, options)).toMatch(
    /Christmas Day Monday 25 December Today .* Tomorrow New Year.s Day Monday 1 January in 7 days Dates/,
  );
});

test('a region is found however it is typed, and adds its own days', async () => {
  const epiphany = expect.objectContaining({ date: '2027-01-06' });
  expect(await load('DE', 'baden wurttemberg')).toContainEqual(epiphany);
  expect(await load('DE', 'by')).toContainEqual(epiphany);
  expect(await load('DE')).not.toContainEqual(epiphany);
  await expect(load('GB', 'Kent')).rejects.toThrow(/Use one of: .*Scotland/);
});

test('a holiday of several days stays until its last', () => {
  const data = [{ name: 'Feast', date: '2027-01-05', last_date: '2027-01-07' }];
  expect(textOf(app, View, {}, { data })).toContain('Feast Tue 5 Jan to Thu 7 Jan Today');
});

test('every country on offer has rules', () => {
  expect(Object.keys(new Holidays().getCountries())).toEqual(
    expect.arrayContaining(Object.keys(COUNTRIES)),
  );
});
