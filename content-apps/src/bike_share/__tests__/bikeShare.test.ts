import { expect, test } from 'vitest';
import { putGbfs } from '../../../testing/documents';
import { fetching, NOW } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

const STATIONS = [
  ['Quay', 1, 0],
  ['Quay Street', 9, 9],
  ['Musée', 4, 6, false],
];

test.each([1, 2, 3])(
  'reads version %i, and a station that is shut offers no bikes',
  async (version) => {
    const settings = { url: putGbfs(feeds, version, NOW, STATIONS), stations: ['quay', 'muse'] };
    expect(await read(settings)).toBe('Bikes nearby Quay 1 bike 0 docks Musée Closed');
    expect(await read(settings, { at: '2027-01-06T10:20:00Z' })).toContain('unavailable');
  },
);

test('refuses an unknown station and a feed that has stopped', async () => {
  const url = putGbfs(feeds, 2, NOW, STATIONS);
  await expect(load({ url, stations: ['Zoo'] })).rejects.toThrow('No station is called “Zoo”');
  await expect(load({ url }, { now: NOW + 3_600_000 })).rejects.toThrow('has not updated');
});
