// The data source of each app that reads an address. Only the server imports this.
import agenda from './agenda/source';
import bikeShare from './bike-share/source';
import bluesky from './bluesky/source';
import camera from './camera/source';
import chart from './chart/source';
import type { AppSource } from './contract';
import exchangeRates from './exchange-rates/source';
import leaderboard from './leaderboard/source';
import liveNumber from './live-number/source';
import mastodon from './mastodon/source';
import news from './news/source';
import photoFeed from './photo-feed/source';
import publicWarnings from './public-warnings/source';
import roomSign from './room-sign/source';
import rss from './rss/source';
import table from './table/source';
import weather from './weather/source';
import webPage from './web-page/source';

/** What a source may add to its data, for the server to act on. */
export type SourceNotes = {
  /** Something for the user to know, although the data is usable. */
  warning?: string;
  /** The data is not fetched again before this instant. */
  keep_until?: number;
};

export type AnySource = AppSource<Record<string, unknown>, SourceNotes>;

const sources = new Map<string, AppSource<never, object>>(
  Object.entries({
    weather,
    rss,
    news,
    'photo-feed': photoFeed,
    mastodon,
    bluesky,
    agenda,
    'room-sign': roomSign,
    table,
    leaderboard,
    chart,
    'live-number': liveNumber,
    'public-warnings': publicWarnings,
    'bike-share': bikeShare,
    'exchange-rates': exchangeRates,
    camera,
    'web-page': webPage,
  }),
);

/** The source takes only settings that its own app's schema has passed. */
export function findSource(key: string): AnySource | undefined {
  return sources.get(key) as AnySource | undefined;
}
