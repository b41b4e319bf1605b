import { expect, test } from 'vitest';
import { blueskyEntry } from '../../../testing/documents';
import { fetching, NOW } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

const PATH = '/xrpc/app.bsky.feed.getAuthorFeed';

test('shows the author’s own posts, less those with a label in force', async () => {
  const images = [{ fullsize: feeds.put('/hull', 'hull') }];
  feeds.put(PATH, {
    feed: [
      blueskyEntry('Labelled', NOW, { labels: [{ val: 'graphic-media' }] }),
      { ...blueskyEntry('Reposted', NOW), reason: { $type: 'app.bsky.feed.defs#reasonRepost' } },
      blueskyEntry('Cleared', NOW, {
        labels: [{ val: 'spam', neg: true }],
        embed: { media: { images } },
      }),
    ],
  });
  const { stories } = await load({ url: feeds.origin, handle: '@museum.example' });
  expect(stories).toEqual([
    { by: 'Harbour Museum', text: 'Cleared', at: NOW, picture: 'picture:hull' },
  ]);
  expect(feeds.requests.find(({ pathname }) => pathname === PATH).search).toContain(
    'actor=museum.example',
  );
});

test('an account that opts out of public view is not shown', async () => {
  const author = { handle: 'shy.example', labels: [{ val: '!no-unauthenticated' }] };
  feeds.put(PATH, { feed: [blueskyEntry('Hello', NOW, { author })] });
  expect((await load({ url: feeds.origin })).warning).toContain('signed in');
  expect(await read({ url: feeds.origin })).toBe('No posts to show On Bluesky');
});
