// The apps that read an outside address.
import agenda from './agenda/app';
import bikeShare from './bike-share/app';
import bluesky from './bluesky/app';
import camera from './camera/app';
import chart from './chart/app';
import type { AppDefinition } from './contract';
import exchangeRates from './exchange-rates/app';
import leaderboard from './leaderboard/app';
import liveNumber from './live-number/app';
import mastodon from './mastodon/app';
import news from './news/app';
import photoFeed from './photo-feed/app';
import publicWarnings from './public-warnings/app';
import roomSign from './room-sign/app';
import rss from './rss/app';
import table from './table/app';
import weather from './weather/app';
import webPage from './web-page/app';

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
