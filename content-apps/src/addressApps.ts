// The apps that read an outside address.
import agenda from './agenda/app';
import bikeShare from './bike_share/app';
import bluesky from './bluesky/app';
import camera from './camera/app';
import chart from './chart/app';
import type { AppDefinition } from './contract';
import exchangeRates from './exchange_rates/app';
import leaderboard from './leaderboard/app';
import liveNumber from './live_number/app';
import mastodon from './mastodon/app';
import news from './news/app';
import photoFeed from './photo_feed/app';
import publicWarnings from './public_warnings/app';
import roomSign from './room_sign/app';
import rss from './rss/app';
import table from './table/app';
import weather from './weather/app';
import webPage from './web_page/app';

export const addressApps: AppDefinition[] = [
  weather,
  rss,
  news,
  photoFeed,
  mastodon,
  bluesky,
  agenda,
  roomSign,
  table,
  leaderboard,
  chart,
  liveNumber,
  publicWarnings,
  bikeShare,
  exchangeRates,
  camera,
  webPage,
];
