import { expect, test } from 'vitest';
import { fetching } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

const rates = { USD: 1.25, JPY: '160' };
const url = feeds.put('/rates', { base: 'EUR', date: '2027-01-05', rates });

test('shows the rates with their own date, against any base', async () => {
  expect(await read({ url, base: 'usd', currencies: ['eur', 'JPY'] })).toBe(
    'Exchange rates 1 USD buys EUR 0.80000 JPY 128.00 For 1 USD, on 5 January 2027',
  );
});

test('refuses a missing currency, and rates with no date', async () => {
  await expect(load({ url, currencies: ['CHF'] })).rejects.toThrow('no rate for CHF');
  await expect(load({ url: feeds.put('/undated', { base: 'EUR', rates }) })).rejects.toThrow(
    'no “date”',
  );
});

test('the base may have any case and outer spaces, but must be a currency code', async () => {
  const from = (base) =>
    load({ url: feeds.put('/base', { base, date: '2027-01-05', rates }), currencies: ['USD'] });
  expect((await from(' eur ')).base).toBe('EUR');
  await expect(from('Euro')).rejects.toThrow('see “base”');
});
