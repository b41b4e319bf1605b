// Statuses, alerts and pushes, on a clock that the tests move.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { pushTokens } from '../server/src/alerts/tables';
import { pairScreen } from '../server/testing/players';
import { button, openApp, see, tap, text } from './support/app';
import { audit } from './support/audit';
import { screenshot } from './support/browser';
import { addSite } from './support/fleet';
import { startServer } from './support/server';

const server = await startServer({ timers: false, env: { FETCH_ALLOW_HOSTS: '127.0.0.1' } });
afterAll(() => server.close());

/** Lets minutes pass while only these players keep reporting. */
async function pass(minutes, ...beats) {
  for (let passed = 0; passed < minutes * 4; passed++) {
    server.clock.advance(15_000);
    if (passed % 4 === 3) await Promise.all(beats.map((beat) => beat()));
    await server.runTimer('sweep');
    await server.runTimer('notify');
  }
}

/** The app announces its push token once its socket is up. */
async function openLive(owner, path = '') {
  const app = await openApp(server.url, owner.session, path);
  await expect
    .poll(() => server.db.$count(pushTokens, eq(pushTokens.user_id, owner.userId)))
    .toBe(1);
  return app;
}

test('Acceptance 3: six silent minutes make a screen offline, with an alert and a push', async () => {
  const owner = await server.signUp();
  await addSite(server, owner, 'High Street', ['Till']);
  const app = await openLive(owner);
  await button(app, '1 Online').waitFor();

  await Promise.all([see(app, 'Till is offline'), pass(6)]);
  await button(app, '1 Offline').waitFor();
  await button(app, /^Till, Offline.*Not responding/).waitFor();
  await screenshot(app, 'push');

  await tap(app, /^Alerts, \d+ unread/);
  await button(app, /^Unread, Till went offline/).waitFor();
  await see(app, 'Notifications on this device');
  await audit(app, 'alerts');
  await tap(app, 'Mark all as read');
  await tap(app, /^Till went offline/);
  await see(app, 'Check its power and its network');
});

test('Acceptance 4: 200 MB free needs attention, and says why', async () => {
  const owner = await server.signUp();
  const [till] = await addSite(server, owner, 'High Street', ['Till']);
  const app = await openLive(owner, 'screens');
  await button(app, /^Till, Online/).waitFor();
  await till!.beat({ storage_free_mb: 200, errors: ['menu.mp4 stopped playing'] });
  await tap(app, /^Till, Attention.*Low storage: 200 MB free/);
  await see(app, /Low storage: 200 MB free\s+menu.mp4 stopped playing/);
  await audit(app, 'screen-attention');
});

test('S6: without colour, every status has its own word and icon; a location that is down is one row', async () => {
  const owner = await server.signUp();
  await addSite(server, owner, 'Harbour', ['Door', 'Bar', 'Terrace']);
  const [menu, till] = await addSite(server, owner, 'High Street', ['Menu', 'Till', 'Window']);
  await pass(6, menu!.beat, () => till!.beat({ storage_free_mb: 200 }));
  await pairScreen(server, owner, { name: 'Kitchen', locationId: till!.locationId });

  const app = await openApp(server.url, owner.session);
  const rows = [
    /^Harbour, Offline.*3 screens/,
    /^Window, Offline/,
    /^Till, Attention/,
    /^Kitchen, Unpaired/,
  ];
  for (const row of rows) expect((await button(app, row).boundingBox())!.y).toBeLessThan(700);
  expect(await text(app, 'Terrace').count()).toBe(0);
  await audit(app, 'dashboard');

  await app.addStyleTag({ content: 'html { filter: grayscale(1) }' });
  await screenshot(app, 'dashboard-greyscale');
  const cards = await Promise.all(
    ['1 Online', '4 Offline', '1 Attention', '1 Unpaired'].map((name) =>
      button(app, name).innerText(),
    ),
  );
  // Each card's first line is its icon's glyph.
  expect(new Set(cards.map((card) => card.split('\n')[0])).size).toBe(4);

  await tap(app, '4 Offline');
  await button(app, /^Terrace, Offline/).waitFor();
  expect(await button(app, /^Menu,/).count()).toBe(0);
  await tap(app, 'Back');
  await tap(app, 'All locations');
  await app.getByRole('radio', { name: /^Harbour/ }).tap();
  await button(app, '3 Offline').waitFor();

  const small = await openApp(server.url, owner.session, '', {
    viewport: { width: 320, height: 568 },
    colorScheme: 'dark',
  });
  await button(small, rows[0]!).waitFor();
  await audit(small, 'dashboard-small-dark');
});

test('a viewer mutes a location: its alerts are listed, and only the other’s are pushed', async () => {
  const owner = await server.signUp();
  const [door] = await addSite(server, owner, 'Harbour', ['Door']);
  const [till] = await addSite(server, owner, 'High Street', ['Till']);
  const app = await openLive(await server.addMember(owner, 'viewer'), 'alerts');
  await tap(app, 'Notification settings');
  await tap(app, /^Muted locations/);
  await app.getByRole('checkbox', { name: 'Harbour' }).tap();
  await app.getByRole('checkbox', { name: 'Harbour', checked: true }).waitFor();
  await tap(app, 'Close');
  await audit(app, 'notification-settings');
  expect(await button(app, /^Webhook/).count()).toBe(0);
  await tap(app, 'Back');

  await door!.beat({ cache_ok: false });
  await server.runTimer('notify');
  await button(app, /Door needs attention/).waitFor();
  expect(await app.getByRole('alert').count()).toBe(0);
  await till!.beat({ cache_ok: false });
  await server.runTimer('notify');
  await app.getByRole('alert').getByText('Till needs attention').waitFor();
  await tap(app, 'Open');
  await app.getByRole('heading', { name: 'Till' }).waitFor();
});

test('an owner turns on email, and sets and tests a webhook', async ({ onTestFinished }) => {
  const posted = [];
  const receiver = createServer((request, answer) => answer.end(() => posted.push(request.url)));
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void receiver.close());
  const owner = await server.signUp();
  const app = await openApp(server.url, owner.session, 'notifications');
  const email = app.getByRole('switch', { name: /^Email/ });
  const before = await email.isChecked();
  await email.tap();
  await expect.poll(() => email.isChecked()).toBe(!before);
  expect(await (await owner.fetch('/notification-settings')).json()).toMatchObject({
    email: !before,
  });

  await tap(app, /^Webhook/);
  await app.getByLabel('Address').fill('not an address');
  await tap(app, 'Save');
  await see(app, 'starts with https://');
  await app
    .getByLabel('Address')
    .fill(`http://127.0.0.1:${(receiver.address() as AddressInfo).port}/hook`);
  await tap(app, 'Save');
  await tap(app, /^Webhook.*\/hook/);
  await tap(app, 'Send a test');
  await see(app, 'The test was delivered');
  expect(posted).toHaveLength(1);
});
