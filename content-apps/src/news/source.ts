import { fold } from '@signage/core/api/search';
import type { AppSource } from '../contract';
import { MAX_STORIES, withPictures, type Story, type StoryData } from '../fetched/stories';
import { fetchFeed } from '../formats/feed';
import type { Config } from './app';

// These scripts put no spaces between words.
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

const wordsOf = (text: string): string =>
  fold(text)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();

/** Whole words match, so that "war" leaves "award" and "warm" alone. */
function isBlocked({ text, detail }: Story, blocked: string[]): boolean {
  const words = ` ${wordsOf(`${text} ${detail}`)} `;
  return blocked.some((entry) => {
    const phrase = wordsOf(entry);
    const needle = UNSPACED.test(entry) ? phrase : ` ${phrase}${entry.endsWith('*') ? '' : ' '}`;
    return phrase !== '' && words.includes(needle);
  });
}

export default {
  async load({ urls, blocked_words }, context) {
    const results = await Promise.allSettled(urls.map((url) => fetchFeed(url, context)));
    const feeds = results.flatMap((result) =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
    const failed = results.find((result) => result.status === 'rejected');
    if (failed && !feeds.length) throw failed.reason;

    const newestFirst = feeds
      .flatMap((feed) =>
        feed.items.map(({ title, summary, at, picture }) => ({
          by: feed.title,
          text: title,
          detail: summary,
          at,
          picture,
        })),
      )
      .filter((story) => story.text && !isBlocked(story, blocked_words))
      .sort((a, b) => (b.at ?? 0) - (a.at ?? 0));
    const unique = [...new Map(newestFirst.map((story) => [wordsOf(story.text), story])).values()];
    return {
      stories: await withPictures(unique.slice(0, MAX_STORIES), context),
      warning:
        failed && `Feed ${results.indexOf(failed) + 1} is left out. ${failed.reason.message}`,
    };
  },
} satisfies AppSource<Config, StoryData>;
