import { expect, test } from 'vitest';
import { fetching } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load } = await fetching(app, source, View);

const EXPECTED = {
  labels: ['Mon', 'Tue'],
  series: [
    { name: 'sales', values: [1.234, null] },
    { name: 'cost', values: [0.5, -2] },
  ],
};

test('CSV and JSON give the same series, with a gap for a missing value', async () => {
  const csv = feeds.put('/csv', 'day;sales;note;cost\nMon;1,234;ok;0,5\nTue;;shut;-2');
  const days = [
    { sales: 1.234, day: 'Mon', cost: 0.5 },
    { day: 'Tue', sales: null, cost: -2 },
  ];
  expect(await load({ url: csv })).toEqual(EXPECTED);
  expect(
    await load({ url: feeds.put('/json', { report: { days } }), path: 'report.days' }),
  ).toEqual(EXPECTED);
});

test('reads an object of values, and asks for the path to anything deeper', async () => {
  expect((await load({ url: feeds.put('/flat', { North: 3, South: 4 }) })).labels).toEqual([
    'North',
    'South',
  ]);
  await expect(load({ url: feeds.put('/deep', { days: [] }) })).rejects.toThrow('JSON path');
});

test.each([
  ['a total', 'day,sales,cost\nMon,1.234,0.5\nTue,,-2\nTotal,1.234,-1.5'],
  ['a row of units', 'day,sales,cost\n,kg,€\nMon,1.234,0.5\nTue,,-2'],
  ['the labels last', 'sales,cost,day\n1.234,0.5,Mon\n,-2,Tue'],
])('a sheet with %s gives the same chart', async (_, csv) => {
  expect(await load({ url: feeds.put('/sheet', csv) })).toEqual(EXPECTED);
});

test('years stay the labels beside a column of notes', async () => {
  const url = feeds.put('/years', 'year,sales,note\n2025,40,wet\n2026,31,dry\n2027,52,mild');
  expect(await load({ url })).toEqual({
    labels: ['2025', '2026', '2027'],
    series: [{ name: 'sales', values: [40, 31, 52] }],
  });
});
