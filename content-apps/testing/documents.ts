// Documents in the formats that apps read, written from each format's specification.
const iso = (ms) => new Date(ms).toISOString().replace('.000', '');
const tags = (fields) =>
  Object.entries(fields)
    .map(([name, value]) => (value === undefined ? '' : `<${name}>${value}</${name}>`))
    .join('');

/** An item's `xml` is put in as it stands; its other fields become elements. */
export function rss(title, items) {
  const body = items.map(({ xml = '', ...fields }) => `<item>${tags(fields)}${xml}</item>`);
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel><title>${title}</title>
${body.join('\n')}
</channel></rss>`;
}

export function atom(title, entries) {
  const body = entries.map((entry) => `<entry>${entry}</entry>`).join('\n');
  return `<feed xmlns="http://www.w3.org/2005/Atom"><title>${title}</title>${body}</feed>`;
}

/** Each event is its content lines. */
export function calendar(...events) {
  const lines = events.flatMap((event, index) => [
    'BEGIN:VEVENT',
    ...(event.some((line) => line.startsWith('UID')) ? [] : [`UID:event-${index}`]),
    ...event,
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}

export function meeting(title, start, minutes, ...more) {
  const stamp = iso(start - (start % 60_000)).replace(/[-:]/g, '');
  return [`SUMMARY:${title}`, `DTSTART:${stamp}`, `DURATION:PT${minutes}M`, ...more];
}

export function capAlert(identifier, alert, ...infos) {
  const head = { identifier, sender: 'met@example.com', sent: '2020-01-01T06:00:00-00:00' };
  const kind = { status: 'Actual', msgType: 'Alert', scope: 'Public' };
  const body = infos.map(({ area = 'North Coast', ...info }) => {
    const usual = { category: 'Met', event: 'Wind', severity: 'Moderate' };
    return `<info>${tags({ ...usual, ...info })}<area>${tags({ areaDesc: area })}</area></info>`;
  });
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">${tags({ ...head, ...kind, ...alert })}${body.join('')}</alert>`;
}

/** A week of hours from `start`; `hourOf(index)` gives [celsius, WMO code]. */
export function openMeteo(start, hourOf) {
  const hours = Array.from({ length: 168 }, (_, index) => index);
  return {
    utc_offset_seconds: 0,
    hourly: {
      time: hours.map((index) => start / 1000 + index * 3600),
      temperature_2m: hours.map((index) => hourOf(index)[0]),
      weather_code: hours.map((index) => hourOf(index)[1]),
      is_day: hours.map((index) => Number(index % 24 >= 6 && index % 24 < 20)),
    },
  };
}

export function mastodonStatus(content, at, more = {}) {
  return {
    created_at: iso(at),
    content,
    visibility: 'public',
    sensitive: false,
    spoiler_text: '',
    in_reply_to_id: null,
    reblog: null,
    account: { acct: 'library', display_name: 'Town Library :verified:' },
    media_attachments: [],
    ...more,
  };
}

export function blueskyEntry(text, at, more = {}) {
  const author = {
    did: 'did:web:museum.example',
    handle: 'museum.example',
    displayName: 'Harbour Museum',
  };
  return { post: { author, record: { text, createdAt: iso(at) }, indexedAt: iso(at), ...more } };
}

/** Puts a bike system on a feed server, and returns its index. Stations are [name, bikes, docks]. */
export function putGbfs(feeds, version, now, stations) {
  const third = version === 3;
  const file = (data) => ({
    last_updated: third ? iso(now) : Math.floor(now / 1000),
    ttl: 60,
    data,
  });
  const flag = (value) => (version === 1 ? Number(value) : value);
  const files = {
    station_information: stations.map(([text], index) => ({
      station_id: `s${index}`,
      name: third ? [{ text, language: 'en' }] : text,
    })),
    station_status: stations.map(([, bikes, docks, open = true], index) => ({
      station_id: `s${index}`,
      [third ? 'num_vehicles_available' : 'num_bikes_available']: bikes,
      num_docks_available: docks,
      is_installed: flag(true),
      is_renting: flag(open),
      is_returning: flag(open),
    })),
  };
  const listed = Object.entries(files).map(([name, rows]) => ({
    name,
    url: feeds.put(`/${name}.json`, file({ stations: rows })),
  }));
  return feeds.put('/gbfs.json', file(third ? { feeds: listed } : { en: { feeds: listed } }));
}
