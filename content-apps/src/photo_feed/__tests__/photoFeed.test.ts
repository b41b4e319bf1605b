import { expect, test } from 'vitest';
import { rss } from '../../../testing/documents';
import { fetching } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

test('takes the widest Media RSS picture or a picture enclosure, and skips the rest', async () => {
  for (const name of ['small', 'large', 'enclosed']) feeds.put(`/${name}`, name);
  const sizes =
    '<media:content medium="image" url="/small" width="320"/><media:content medium="image" url="/large" width="2048"/>';
  const url = feeds.put(
    '/feed',
    rss('Photos', [
      { title: 'Dawn', xml: `<media:group>${sizes}</media:group>` },
      { title: 'Podcast', xml: '<enclosure type="audio/mpeg" url="/small"/>' },
      { title: 'Lost', xml: '<enclosure type="image/png" url="/lost"/>' },
      { title: 'Dusk', xml: '<enclosure type="image/jpeg" url="/enclosed"/>' },
    ]),
  );
  expect((await load({ url })).photos).toEqual([
    { caption: 'Dawn', picture: 'picture:large' },
    { caption: 'Dusk', picture: 'picture:enclosed' },
  ]);
  expect(await read({ url }, { after: 10 })).toBe('Dusk');
});

test('a feed of words alone is refused', async () => {
  const url = feeds.put('/words', rss('Words', [{ title: 'Only words' }]));
  await expect(load({ url })).rejects.toThrow('no pictures');
});
