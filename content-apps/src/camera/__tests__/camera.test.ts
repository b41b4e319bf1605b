import { expect, test } from 'vitest';
import { fetching } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

test('each refresh takes a new picture, and an old one is marked', async () => {
  let frame = 0;
  const settings = { url: feeds.put('/snapshot', () => `frame ${++frame}`), caption: 'Slipway' };
  expect([await load(settings), await load(settings)]).toEqual([
    { picture: 'picture:frame 1' },
    { picture: 'picture:frame 2' },
  ]);
  expect(await read(settings)).toBe('Slipway');
  expect(await read(settings, { at: '2027-01-06T10:02:00Z' })).toBe(
    'Slipway Updated 2 minutes ago',
  );
});
