// The data source of each app that has one. Only the server imports this.
import agenda from './agenda/source';
import bikeShare from './bike_share/source';
import bluesky from './bluesky/source';
import camera from './camera/source';
import chart from './chart/source';
import type { AppSource } from './contract';
import exchangeRates from './exchange_rates/source';
import leaderboard from './leaderboard/source';
import liveNumber from './live_number/source';
import mastodon from './mastodon/source';
import news from './news/source';
import photoFeed from './photo_feed/source';
import publicHolidays from './public_holidays/source';
import publicWarnings from './public_warnings/source';
import roomSign from './room_sign/source';
import rss from './rss/source';
import table from './table/source';
import weather from './weather/source';
import webPage from './web_page/source';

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
    photo_feed: photoFeed,
    mastodon,
    bluesky,
    agenda,
    room_sign: roomSign,
    table,
    leaderboard,
    chart,
    live_number: liveNumber,
    public_warnings: publicWarnings,
    bike_share: bikeShare,
    exchange_rates: exchangeRates,
    camera,
    public_holidays: publicHolidays,
    web_page: webPage,
  }),
);

/** The source takes only settings that its own app's schema has passed. */
export function findSource(key: string): AnySource | undefined {
  return sources.get(key) as AnySource | undefined;
}
