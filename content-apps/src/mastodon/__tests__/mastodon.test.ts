import { expect, test } from 'vitest';
import { mastodonStatus } from '../../../testing/documents';
import { fetching, NOW } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

const statuses = [
  mastodonStatus('<p>Spoiler</p>', NOW, { spoiler_text: 'The ending' }),
  mastodonStatus('<p>Not for all</p>', NOW, { sensitive: true }),
  mastodonStatus('<p>Quiet</p>', NOW, { visibility: 'unlisted' }),
  mastodonStatus('<p>A reply</p>', NOW, { in_reply_to_id: '7' }),
  mastodonStatus('<p>Tea &amp; books</p><p><a>#<span>reading</span></a></p>', NOW - 300_000),
];

test('shows an account’s public posts, and skips content warnings', async () => {
  feeds.put('/api/v1/accounts/lookup', (url) => ({
    id: url.search === '?acct=library' ? '42' : '0',
  }));
  feeds.put('/api/v1/accounts/42/statuses', statuses);
  const url = `${feeds.origin}/@library`;
  expect((await load({ url })).stories).toHaveLength(1);
  expect(await read({ url })).toBe('Town Library · 5 minutes ago Tea & books #reading On Mastodon');
});

test('follows a hashtag', async () => {
  feeds.put('/api/v1/timelines/tag/reading', statuses);
  expect(await read({ url: `${feeds.origin}/tags/reading` })).toContain('Tea & books');
  await expect(load({ url: feeds.origin })).rejects.toThrow('/@name or /tags/name');
});
