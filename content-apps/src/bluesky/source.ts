// The AT Protocol's app.bsky.feed.getAuthorFeed, which needs no token.
import { z } from 'zod';
import type { AppSource } from '../contract';
import { MAX_STORIES, withPictures, type StoryData } from '../fetched/stories';
import { bodyJson, shorten } from '../formats/text';
import type { Config } from './app';

const labels = z.array(z.object({ val: z.string(), neg: z.boolean().optional() })).default([]);
const media = z.object({ images: z.array(z.object({ fullsize: z.string() })).optional() });
const entry = z.object({
  /** Present on a repost. */
  reason: z.unknown().optional(),
  post: z.object({
    author: z.object({ handle: z.string(), displayName: z.string().optional(), labels }),
    record: z.object({ text: z.string(), createdAt: z.string() }),
    embed: media.extend({ media: media.optional() }).optional(),
    labels,
  }),
});

/** A screen cannot blur or ask, so any label keeps a post off it. `bot` only marks automation. */
const inForce = (all: z.output<typeof labels>): string[] =>
  all.filter(({ val, neg }) => !neg && val !== 'bot').map(({ val }) => val);

export default {
  async load({ url, handle }, context) {
    const request = new URL('/xrpc/app.bsky.feed.getAuthorFeed', url);
    const actor = /\/profile\/([^/?#]+)/.exec(handle)?.[1] ?? handle.replace(/^@/, '');
    request.search = String(
      new URLSearchParams({ actor, filter: 'posts_no_replies', limit: '50' }),
    );
    const body = await context.fetch(request.href);
    const { feed } = bodyJson(body, z.object({ feed: z.array(entry) }), 'Bluesky posts');
    const posts = feed.filter(({ reason }) => !reason).map(({ post }) => post);

    const [accountLabel] = posts.flatMap(({ author }) => inForce(author.labels));
    if (accountLabel) {
      const reason =
        accountLabel === '!no-unauthenticated'
          ? 'asks to be shown only to people who are signed in'
          : `is labelled “${shorten(accountLabel, 40)}”`;
      return { stories: [], warning: `This account ${reason}, so screens show none of its posts` };
    }
    const stories = posts
      .filter((post) => !inForce(post.labels).length)
      .slice(0, MAX_STORIES)
      .map(({ author, record, embed }) => ({
        by: shorten(author.displayName || `@${author.handle}`, 50),
        text: shorten(record.text, 320),
        at: Date.parse(record.createdAt) || null,
        picture: (embed?.media ?? embed)?.images?.[0]?.fullsize,
      }))
      .filter(({ text, picture }) => text || picture);
    return { stories: await withPictures(stories, context) };
  },
} satisfies AppSource<Config, StoryData>;
