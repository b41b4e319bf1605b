// The web build's service worker: it opens the app without a network, and passes on taps on
// notifications. `scripts/build-offline.js` bundles it with the list of the build's files.
import { addRoute, precache, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const BUILD_FILES: { url: string; revision: string | null }[];
declare const self: ServiceWorkerGlobalScope;

// The server's page comes first, so a new release shows at once.
const page = new NetworkOnly({
  networkTimeoutSeconds: 4,
  plugins: [
    {
      // A proxy answers for a server that is down.
      async fetchDidSucceed({ response }) {
        if (response.status >= 500) throw new Error(`The server answered ${response.status}`);
        return response;
      },
    },
    new PrecacheFallbackPlugin({ fallbackURL: 'index.html' }),
  ],
});

precache(BUILD_FILES);
registerRoute(new NavigationRoute(page));
addRoute();
void self.skipWaiting();

async function passOnTap(push: unknown): Promise<void> {
  const { scope } = self.registration;
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const app = windows.find(({ url }) => url.startsWith(scope));
  if (!app) return void (await self.clients.openWindow(`${scope}alerts`));
  app.postMessage(push);
  await app.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(passOnTap(event.notification.data));
});
