// Keeps the player's own page and code on the device, and moves to a newer build when the server
// has one. On plain HTTP they live in the browser's cache; on HTTPS also in Cache Storage, from
// which the service worker answers. The page is stored last, so it never lacks its files.
import { oneAtATime } from '../sync/pacing';
import { pageAddress, restartAtMostEvery } from './restart';

const PAGE = '/player';
const CHECK_MS = 600_000;
const RENEW_MS = 86_400_000;
const DOWNLOAD_MS = 300_000;

/** The build writes this into the page. */
export type Release = { version: string; files: string[] };

function releaseIn(page: Document): Release {
  const json = page.getElementById('release')?.textContent;
  if (!json) throw new Error('the server did not send the player’s page');
  return JSON.parse(json);
}

export const running = releaseIn(document);

async function fetchPage(cache: RequestCache, signal: AbortSignal): Promise<[Release, Response]> {
  const response = await fetch(pageAddress(), { cache, signal });
  const html = await response.clone().text();
  return [releaseIn(new DOMParser().parseFromString(html, 'text/html')), response];
}

async function store(release: Release, signal: AbortSignal): Promise<void> {
  const cache = isSecureContext ? await caches.open('player') : undefined;
  for (const file of release.files) {
    const response = await fetch(file, { signal });
    if (!response.ok || response.headers.get('content-type')?.includes('html')) {
      throw new Error(`the server did not send ${file}`);
    }
    // The browser keeps only an answer that was read to its end.
    await (cache ? cache.put(file, response) : response.blob());
  }
  // The browser drops its copy as soon as a reload begins, so a good one is left alone.
  let [stored, page] = await fetchPage('default', signal);
  if (stored.version !== release.version) [stored, page] = await fetchPage('reload', signal);
  if (stored.version !== release.version) throw new Error('the player changed meanwhile');
  await cache?.put(PAGE, page);
  const kept = new Set([PAGE, ...running.files, ...release.files]);
  for (const request of (await cache?.keys()) ?? []) {
    if (!kept.has(new URL(request.url).pathname)) await cache?.delete(request);
  }
}

let stored: { version: string; at: number } | undefined;

const update = oneAtATime(async () => {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), DOWNLOAD_MS);
  try {
    // Not stored: a captive portal's page must not take the place of the player's.
    const [release] = await fetchPage('no-store', limit.signal);
    const { version } = release;
    if (stored?.version !== version || performance.now() - stored.at > RENEW_MS) {
      await store(release, limit.signal);
      stored = { version, at: performance.now() };
    }
    // Servers that are being upgraded one by one would otherwise send the player to and fro.
    if (version !== running.version) restartAtMostEvery(CHECK_MS, 'update');
  } finally {
    clearTimeout(timer);
  }
});

/** A failure is left for the next check: the running player is unharmed by it. */
export function checkForUpdate(): void {
  update().catch(() => undefined);
}

/** Resolves once every app's view can be loaded offline. */
export async function keepViews(): Promise<void> {
  if (!stored) await update();
}

export function keepUpToDate(): void {
  navigator.serviceWorker?.register(`${PAGE}/sw.js`, { scope: PAGE }).catch(() => undefined);
  setInterval(checkForUpdate, CHECK_MS);
}
