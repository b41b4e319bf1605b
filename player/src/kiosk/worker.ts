// The service worker. It answers for the player's page and code from what `release.ts` has stored,
// and keeps nothing itself, so it need not change from one release to the next.
type FetchEvent = Event & { request: Request; respondWith: (answer: Promise<Response>) => void };

function storedAs({ url, mode }: Request): string | null {
  const { origin, pathname } = new URL(url);
  if (origin !== location.origin) return null;
  if (mode === 'navigate') return /^\/player\/?$/.test(pathname) ? '/player' : null;
  return pathname.startsWith('/player/assets/') ? pathname : null;
}

addEventListener('fetch', (event) => {
  const { request } = event as FetchEvent;
  const key = storedAs(request);
  if (!key) return;
  const stored = caches.match(key, { ignoreVary: true }).catch(() => undefined);
  (event as FetchEvent).respondWith(stored.then((answer) => answer ?? fetch(request)));
});

export {};
