import type { AppSource } from '../contract';
import { fetchFeed } from '../formats/feed';
import type { Config } from './app';

export type Headlines = { title: string; items: { title: string; at: number | null }[] };

export default {
  async load({ url, count }, context) {
    const feed = await fetchFeed(url, context);
    const items = feed.items.filter(({ title }) => title).slice(0, count);
    return { title: feed.title, items: items.map(({ title, at }) => ({ title, at })) };
  },
} satisfies AppSource<Config, Headlines>;
