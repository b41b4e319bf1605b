import { expect, test } from 'vitest';
import { fetching } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

const url = feeds.put('/status', { sites: [{ 'free beds': '1204.56', name: 'North' }] });
const settings = { url, path: '$.sites[0]["free beds"]', label: 'Beds', unit: 'free', decimals: 1 };

test('follows the path, and says when a limit is reached', async () => {
  expect(await read(settings)).toBe('Beds 1,204.6 free');
  expect(await read({ ...settings, warn_at: 1000, alert_at: 2000 })).toContain('Getting high');
  expect(await read({ ...settings, worse: 'lower', alert_at: 1204.56 })).toContain('Very low');
});

test('an old number shows its age, and is then hidden', async () => {
  expect(await read(settings, { at: '2027-01-06T10:15:00Z' })).toContain(
    'free Updated 15 minutes ago',
  );
  expect(await read(settings, { at: '2027-01-06T10:16:00Z' })).toMatch(
    /^Live information is unavailable/,
  );
});

test('a wrong path says what is there', async () => {
  await expect(load({ url, path: 'sites.0.constructor' })).rejects.toThrow(
    'it has: free beds, name',
  );
  await expect(load({ url, path: 'sites.0.name' })).rejects.toThrow('"North", not to a number');
});
