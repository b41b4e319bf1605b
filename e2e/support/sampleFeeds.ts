// A local address, with believable data, for each app that reads one.
import sharp from 'sharp';
import {
  blueskyEntry,
  calendar,
  capAlert,
  mastodonStatus,
  meeting,
  openMeteo,
  putGbfs,
  rss,
} from '../../content-apps/testing/documents';
import { startFeedServer } from '../../content-apps/testing/feedServer';

const HOUR = 3_600_000;

const STORIES = [
  [
    'Night ferry returns to the islands',
    'Crossings resume on Monday, with a late boat home at weekends.',
  ],
  ['Market hall reopens after a year of repairs', 'Forty traders move back in this week.'],
  ['School choir wins the national final', 'The judges praised a song that the pupils wrote.'],
  ['New cycle bridge links the station and the park', 'It cuts ten minutes from the journey.'],
  ['Library to open on Sundays from March', 'Volunteers will run the reading room.'],
];

const TABLE = `Class,Studio,Starts,Places
Morning yoga,Garden room,07:30,4
Spin,Studio 2,09:00,12
Aqua fit,Small pool,10:15,0
Pilates,Studio 1,12:30,7
Circuits,Main hall,18:00,15`;

const SCORES = `Sales this month;
Team;Sales
Harbour;48.200,00 €
Old Town;51.950,50 €
Airport;48.200,00 €
Station;39.410,00 €
Riverside;27.080,00 €`;

const FIGURES =
  'Day,This week,Last week\nMon,320,280\nTue,410,350\nWed,380,390\nThu,520,430\nFri,640,560';

const PAGE = `<!doctype html><body style="margin:8vmin;font:6vmin sans-serif;color:#12303f">
<h1 style="font-size:12vmin;margin:0">Line 2</h1><p>Running to plan</p>
<progress value="0.7" style="width:100%;height:20vmin"></progress><p>1,260 of 1,800 units today</p>`;

/** Hills under a sky of the given colour. */
function landscape(sky) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1000">
    <rect width="1600" height="1000" fill="${sky}"/><circle cx="1020" cy="330" r="130" fill="#fff4d6"/>
    <path d="M0 640 380 330l360 330 260-170 600 260v250H0z" fill="#3d5a80"/>
    <path d="M0 760q400-130 800 0t800-30v270H0z" fill="#1f3b57"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** `configs` holds, by key, what to change in each app’s sample settings. Data is current at `now`. */
export async function startSampleFeeds(now = Date.now()) {
  const feeds = await startFeedServer();
  const { put, origin } = feeds;
  const [dawn, noon, dusk] = await Promise.all(
    ['#f6b88a', '#9fd3f0', '#c9a7d8'].map(async (sky, n) => put(`/${n}.jpg`, await landscape(sky))),
  );
  const feed = put(
    '/feed.xml',
    rss(
      'Harbour Echo',
      STORIES.map(([title, description], index) => ({
        title,
        description,
        pubDate: new Date(now - (index + 0.4) * HOUR).toUTCString(),
        xml: `<enclosure type="image/jpeg" url="${dawn}"/>`,
      })),
    ),
  );
  const hour = now - (now % HOUR);
  const events = put(
    '/events.ics',
    calendar(
      meeting('Design review', hour, 90, 'LOCATION:Boardroom'),
      meeting('Lunch and learn', hour + 3 * HOUR, 60, 'LOCATION:Kitchen'),
      meeting('Fire drill', hour + 23 * HOUR, 30, 'LOCATION:All floors'),
      meeting('Customer open day', hour + 48 * HOUR, 240, 'LOCATION:Main hall'),
    ),
  );
  const day = (index) => Math.floor(index / 24);
  put(
    '/v1/forecast',
    openMeteo(now - (now % (24 * HOUR)), (index) => [
      4 - day(index) + 4 * Math.sin(((index % 24) - 8) / 4),
      [2, 0, 61, 3, 95, 73, 45][day(index)],
    ]),
  );
  put('/api/v1/timelines/tag/reading', [
    mastodonStatus(
      '<p>Story time is back this Saturday at ten. Bring a cushion! #reading</p>',
      now - HOUR,
    ),
  ]);
  put('/xrpc/app.bsky.feed.getAuthorFeed', {
    feed: [
      blueskyEntry(
        'Our new gallery of coastal paintings opens today. Entry is free.',
        now - 2 * HOUR,
        {
          embed: { images: [{ fullsize: dusk }] },
        },
      ),
    ],
  });
  const gale = {
    headline: 'Gales on the coast this evening',
    instruction: 'Keep away from the sea front, and tie down anything loose.',
    severity: 'Severe',
    expires: new Date(hour + 12 * HOUR).toISOString(),
  };
  const stations = [
    ['Central Station', 14, 6],
    ['Market Square', 3, 17],
    ['Ferry Quay', 0, 20],
  ];
  const rates = { USD: 1.0912, GBP: 0.8431, JPY: 162.35 };

  const configs = {
    weather: { url: origin },
    rss: { url: feed },
    news: { urls: [feed] },
    photo_feed: { url: feed },
    mastodon: { url: `${origin}/tags/reading` },
    bluesky: { url: origin, handle: 'museum.example' },
    agenda: { url: events },
    room_sign: { url: events },
    table: { url: put('/classes.csv', TABLE), heading: 'Today’s classes' },
    leaderboard: { url: put('/scores.csv', SCORES) },
    chart: { url: put('/visitors.csv', FIGURES), heading: 'Visitors' },
    live_number: {
      url: put('/status.json', { car_park: { free: 42 } }),
      worse: 'lower',
      warn_at: 50,
    },
    public_warnings: { url: put('/cap.xml', capAlert('1', {}, gale)) },
    bike_share: { url: putGbfs(feeds, 3, now, stations), stations: stations.map(([name]) => name) },
    exchange_rates: {
      url: put('/rates.json', { base: 'EUR', date: new Date(now).toISOString(), rates }),
    },
    camera: { url: noon, caption: 'North car park' },
    web_page: { url: put('/line', PAGE, { 'content-type': 'text/html' }) },
  };
  return { ...feeds, configs };
}
