import { expect, test } from 'vitest';
import { rss } from '../../../testing/documents';
import { fetching } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

const at = (hour) => `Wed, 06 Jan 2027 0${hour}:00:00 GMT`;
feeds.put('/quay.jpg', 'quay');
const urls = [
  feeds.put(
    '/a',
    rss('Echo', [
      { title: 'Award for the quay', pubDate: at(7), xml: '<media:thumbnail url="/quay.jpg"/>' },
      { title: 'Talks go on', description: 'The WÁR’s end is near', pubDate: at(9) },
      { title: 'Two crashes', pubDate: at(6) },
    ]),
  ),
  feeds.put(
    '/b',
    rss('Post', [
      {
        title: 'Ferry is back',
        description: 'From Monday.',
        pubDate: at(8),
        xml: '<enclosure type="image/jpeg" url="/gone.jpg"/>',
      },
      { title: 'Two crashes!', pubDate: at(5) },
    ]),
  ),
];

test('merges feeds, newest first and each story once', async () => {
  const { stories } = await load({ urls });
  expect(stories.map(({ by }) => by)).toEqual(['Echo', 'Post', 'Echo', 'Post']);
  expect(stories.map(({ picture }) => picture)).toEqual([
    undefined,
    undefined,
    'picture:quay',
    undefined,
  ]);
  expect(await read({ urls }, { after: 10 })).toBe('Post · 2 hours ago Ferry is back From Monday.');
});

test('blocks whole words in any case or accent, and word starts with a star', async () => {
  const { stories } = await load({ urls, blocked_words: ['war', 'crash*'] });
  expect(stories.map(({ text }) => text)).toEqual(['Ferry is back', 'Award for the quay']);
});

test('one feed that is down leaves the others playing', async () => {
  const down = `${feeds.origin}/down`;
  const data = await load({ urls: [urls[1], down] });
  expect(data.stories).toHaveLength(2);
  expect(data.warning).toBe('Feed 2 is left out. Answered 404');
  await expect(load({ urls: [down] })).rejects.toThrow('404');
});
