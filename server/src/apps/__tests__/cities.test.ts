import { appRoutes } from '@signage/core/apps/api';
import { expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';

const owner = await (await useServer()).signUp();
const find = async (q) => (await owner.call(appRoutes.cities, { query: { q } })).items;

test('accents, case and "St" make no difference', async () => {
  expect((await find('ZURICH'))[0]).toMatchObject({ name: 'Zürich', time_zone: 'Europe/Zurich' });
  expect((await find('st. etienne'))[0]).toMatchObject({
    name: 'Saint-Étienne',
    country: 'France',
  });
  expect((await find('sao pau'))[0].name).toBe('São Paulo');
});

test('namesakes are offered largest first, and a country or state narrows them', async () => {
  const places = async (q) =>
    (await find(q)).map(({ region, country }) => `${region} ${country}`.trim());
  expect((await places('London')).slice(0, 2)).toEqual(['ENG United Kingdom', 'Canada']);
  expect(await places('Paris, tx')).toEqual(['TX United States']);
  expect(await find(' , ')).toEqual([]);
});
