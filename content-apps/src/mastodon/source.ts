// Mastodon's public REST API, which needs no token.
import { z } from 'zod';
import { SourceError, type AppSource, type SourceContext } from '../contract';
import { MAX_STORIES, withPictures, type StoryData } from '../fetched/stories';
import { readHtml } from '../formats/markup';
import { bodyJson, shorten } from '../formats/text';
import type { Config } from './app';

const status = z.object({
  created_at: z.string(),
  content: z.string(),
  visibility: z.string(),
  sensitive: z.boolean(),
  spoiler_text: z.string(),
  in_reply_to_id: z.string().nullish(),
  reblog: z.unknown().optional(),
  account: z.object({ acct: z.string(), display_name: z.string() }),
  media_attachments: z.array(z.object({ type: z.string(), url: z.string().nullable() })),
});

async function timelineOf(address: string, context: SourceContext): Promise<string> {
  const { origin, pathname } = new URL(address);
  const tag = /\/tags\/([^/]+)\/?$/.exec(pathname)?.[1];
  if (tag) return `${origin}/api/v1/timelines/tag/${tag}?limit=40`;
  const name = /\/(?:@|users\/)([^/]+)\/?$/.exec(pathname)?.[1];
  if (!name) throw new SourceError('Use an address that ends in /@name or /tags/name');
  const found = await context.fetch(`${origin}/api/v1/accounts/lookup?acct=${name}`);
  const { id } = bodyJson(found, z.object({ id: z.string() }), 'a Mastodon account');
  const query = 'limit=40&exclude_replies=true&exclude_reblogs=true';
  return `${origin}/api/v1/accounts/${encodeURIComponent(id)}/statuses?${query}`;
}

export default {
  async load({ url }, context) {
    const body = await context.fetch(await timelineOf(url, context));
    const stories = bodyJson(body, z.array(status), 'Mastodon posts')
      .filter((post) => post.visibility === 'public' && !post.reblog && !post.in_reply_to_id)
      .filter((post) => !post.sensitive && !post.spoiler_text)
      .slice(0, MAX_STORIES)
      .map(({ account, content, created_at, media_attachments }) => ({
        // A name may hold :codes: that stand for the server's own emoji.
        by: shorten(account.display_name.replace(/:\w+:/g, ''), 50) || `@${account.acct}`,
        text: shorten(readHtml(content).text, 320),
        at: Date.parse(created_at) || null,
        picture: media_attachments.find(({ type }) => type === 'image')?.url ?? undefined,
      }))
      .filter(({ text, picture }) => text || picture);
    return { stories: await withPictures(stories, context) };
  },
} satisfies AppSource<Config, StoryData>;
