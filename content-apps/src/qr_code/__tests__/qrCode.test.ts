import { expect, test } from 'vitest';
import { markupOf, refusalsOf, scan } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test.each([
  ['example.com/menü?table=4', 'https://example.com/menü?table=4'],
  ['http://example.com:8080', 'http://example.com:8080'],
  ['tel:+15550100', 'tel:+15550100'],
])('%s scans as %s', async (link, scanned) => {
  expect(await scan(markupOf(app, View, { link }))).toBe(scanned);
});

test.each(['our menu', 'javascript:alert(1)', 'htp://example.com'])('refuses %s', (link) => {
  expect(refusalsOf(app, { link })).toEqual([expect.stringContaining('Use a link such as')]);
});
