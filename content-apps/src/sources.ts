// Each app's data source, if it has one, and the seconds between fetches. Only the server imports this.
import type { AppSource } from './contract';

/** What a source may add to its data, for the server to act on. */
export type SourceNotes = {
  /** Something for the user to know, although the data is usable. */
  warning?: string;
  /** The data is not fetched again before this instant. */
  keep_until?: number;
};

export type AnySource = AppSource<Record<string, unknown>, SourceNotes> & { refresh_s: number };

/** A source's code and parsers load with its first fetch, in the thread that runs it. */
function every(
  refresh_s: number,
  open: () => Promise<{ default: AppSource<never, object> }>,
): AnySource {
  return {
    refresh_s,
    load: async (config, context) => (await open()).default.load(config as never, context),
  };
}

const sources = new Map(
  Object.entries({
    agenda: every(600, () => import('./agenda/source')),
    bike_share: every(60, () => import('./bike_share/source')),
    bluesky: every(300, () => import('./bluesky/source')),
    camera: every(15, () => import('./camera/source')),
    chart: every(300, () => import('./chart/source')),
    exchange_rates: every(3600, () => import('./exchange_rates/source')),
    leaderboard: every(120, () => import('./leaderboard/source')),
    live_number: every(30, () => import('./live_number/source')),
    mastodon: every(300, () => import('./mastodon/source')),
    news: every(900, () => import('./news/source')),
    photo_feed: every(3600, () => import('./photo_feed/source')),
    public_holidays: every(86_400, () => import('./public_holidays/source')),
    public_warnings: every(120, () => import('./public_warnings/source')),
    room_sign: every(120, () => import('./room_sign/source')),
    rss: every(600, () => import('./rss/source')),
    table: every(300, () => import('./table/source')),
    weather: every(1800, () => import('./weather/source')),
    web_page: every(3600, () => import('./web_page/source')),
  }),
);

/** The source takes only settings that its own app's schema has passed. */
export function findSource(key: string): AnySource | undefined {
  return sources.get(key);
}
