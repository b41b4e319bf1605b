// The web app as it is over HTTPS, where it has a service worker. 127.0.0.1 counts as that.
import { expect, onTestFinished, test } from 'vitest';
import { pushTokens } from '../server/src/alerts/tables';
import { button, openApp, openTab, see } from './support/app';
import { addSite } from './support/fleet';
import { startServer } from './support/server';

async function openKept(server) {
  const owner = await server.signUp();
  const [till] = await addSite(server, owner, 'High Street', ['Till']);
  const app = await openApp(server.url, owner.session, 'screens', {
    serviceWorkers: 'allow',
    permissions: ['notifications'],
  });
  await button(app, /^Till, Online/).waitFor();
  await app.evaluate(async () => void (await navigator.serviceWorker.ready));
  return { app, till: till! };
}

test('the app opens again with its lists when the server cannot be reached', async () => {
  const server = await startServer();
  const { app } = await openKept(server).finally(() => server.close());
  await app.waitForFunction(() => Object.values(localStorage).join().includes('Till'));
  const devtools = await app.context().newCDPSession(app);
  await devtools.send('Network.clearBrowserCache');

  await app.goto(`${server.url}/app/screens`);
  await button(app, /^Till, Online/).waitFor();
  await see(app, /last updated/i);
  expect(await app.evaluate(() => document.fonts.load('16px MaterialDesignIcons'))).toHaveLength(1);
});

test('it can go on a home screen, and a tapped notification opens its screen', async () => {
  const server = await startServer({ timers: false });
  onTestFinished(() => server.close());
  const { app, till } = await openKept(server);
  const devtools = await app.context().newCDPSession(app);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data!)).toMatchObject({ start_url: '/app/', display: 'standalone' });

  await openTab(app, 'Dashboard');
  await app.evaluate(() => Object.defineProperty(document, 'hidden', { value: true }));
  await expect.poll(() => server.db.$count(pushTokens)).toBe(1);
  await till.beat({ cache_ok: false });
  await server.runTimer('notify');

  const [worker] = app.context().serviceWorkers();
  const titles = async () => (await self.registration.getNotifications()).map((n) => n.title);
  await expect.poll(() => worker!.evaluate(titles)).toEqual(['Till needs attention']);
  await worker!.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  });
  await app.getByRole('heading', { name: 'Till' }).waitFor();
});
