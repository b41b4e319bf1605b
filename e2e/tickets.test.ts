import { screenRoutes } from '@signage/core/screens/api';
import { supportRoutes } from '@signage/core/support/api';
import { afterAll, expect, test } from 'vitest';
import { answerTicket } from '../server/src/support/desk';
import { button, fill, openApp, openTab, see, tap, text } from './support/app';
import { audit } from './support/audit';
import { LAN_HOST } from './support/browser';
import { addSite } from './support/fleet';
import { startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

const ticketsOf = async (user) => (await user.call(supportRoutes.list, { query: {} })).items;
const stored = (app) => app.evaluate(() => Object.keys(localStorage).join(' '));
const sent = (app) => see(app, /^Sent$/);

/** Loses each new ticket on its way there, or its reply on the way back. */
function loseTickets(app, { arrives = false } = {}) {
  return app.route('**/tickets', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    if (arrives) await route.fetch();
    await route.abort();
  });
}

test('a viewer writes about a screen over plain HTTP, and the answer appears', async () => {
  const owner = await server.signUp();
  await addSite(server, owner, 'High Street', ['Till']);
  const viewer = await server.addMember(owner, 'viewer');
  const app = await openApp(server.url.replace('127.0.0.1', LAN_HOST), viewer.session, 'support');
  await tap(app, 'Send');
  await see(app, 'Write a message');
  await audit(app, 'support-empty');

  await fill(app, 'Message', 'It flickers every few minutes. <b>Help</b>');
  await tap(app, /^Screen \(optional\)/);
  await app.getByRole('radio', { name: /^Till/ }).tap();
  await button(app, 'Screen (optional): Till').waitFor();
  await tap(app, 'Send');
  await sent(app);
  const [ticket] = await ticketsOf(owner);
  expect(ticket).toMatchObject({ user_id: viewer.userId, screen_name: 'Till' });

  await answerTicket(server.services, ticket!.id, 'Try another HDMI cable.');
  await see(app, 'Try another HDMI cable.');
  await see(app, '<b>Help</b>');
  await audit(app, 'support');
  await see(await openApp(server.url, owner.session, 'support'), `From ${viewer.email}`);
});

test('written offline, a message survives a restart and the deletion of its screen', async () => {
  const owner = await server.signUp();
  await addSite(server, owner, 'High Street', ['Till']);
  const [{ id }] = (await owner.call(screenRoutes.list, { query: {} })).items;
  const app = await openApp(server.url, owner.session, `support?screen_id=${id}`);
  await button(app, 'Screen (optional): Till').waitFor();
  await see(app, 'No messages yet');

  await app.context().setOffline(true);
  await fill(app, 'Message', 'The till screen is black.');
  await tap(app, 'Send when online');
  await see(app, 'Waiting to send');
  await audit(app, 'support-offline');
  await app.goto('about:blank');
  expect(await ticketsOf(owner)).toEqual([]);

  await owner.call(screenRoutes.remove, { params: { id } });
  await app.context().setOffline(false);
  await app.goto(`${server.url}/app/support`);
  await sent(app);
  await expect.poll(() => stored(app)).not.toContain('ticket:');
  expect(await ticketsOf(owner)).toMatchObject([
    { message: 'The till screen is black.', screen_id: null },
  ]);
});

test('a ticket whose reply is lost is sent again, and there is still only one', async () => {
  const owner = await server.signUp();
  const app = await openApp(server.url, owner.session, 'support');
  await loseTickets(app, { arrives: true });
  await fill(app, 'Message', 'Is there a portrait mode?');
  await tap(app, 'Send');
  await sent(app);
  expect(await text(app, 'Waiting to send').count()).toBe(0);
  expect(await stored(app)).toContain('ticket:');

  await app.unrouteAll({ behavior: 'wait' });
  await app.reload();
  await expect.poll(() => stored(app)).not.toContain('ticket:');
  expect(await ticketsOf(owner)).toHaveLength(1);
});

test('an unsent message waits for its writer while someone else is signed in', async () => {
  const owner = await server.signUp();
  const viewer = await server.addMember(owner, 'viewer');
  const app = await openApp(server.url, viewer.session, 'support');
  const openMore = async (name) => {
    await openTab(app, 'More');
    await tap(app, name);
  };
  const signIn = async ({ email, password }) => {
    await fill(app, 'Email', email);
    await fill(app, 'Password', password);
    await tap(app, 'Sign in');
  };
  await loseTickets(app);
  await fill(app, 'Message', 'From the morning shift');
  await tap(app, 'Send');
  await see(app, 'The server cannot be reached');
  await tap(app, 'Back');
  await tap(app, /^Settings/);
  await tap(app, 'Sign out');
  await see(app, 'A message to support is not sent yet');
  await tap(app, 'Sign out');
  await button(app, 'Sign in').waitFor();
  await app.unrouteAll({ behavior: 'wait' });

  await signIn(owner);
  await openMore(/^Support/);
  await see(app, 'No messages yet');
  await tap(app, 'Back');
  await tap(app, /^Settings/);
  await tap(app, 'Sign out');
  await button(app, 'Sign in').waitFor();
  expect(await ticketsOf(owner)).toEqual([]);

  await signIn(viewer);
  await expect.poll(() => ticketsOf(owner)).toMatchObject([{ user_id: viewer.userId }]);
});

test('after the trial, "Request activation" opens a ticket', async () => {
  const owner = await server.signUp({ plan: 'expired' });
  const app = await openApp(server.url, owner.session, 'settings', {
    viewport: { width: 320, height: 568 },
  });
  await tap(app, 'Request activation');
  await tap(app, 'Send request');
  await sent(app);
  await see(app, 'You have asked for activation');
  await audit(app, 'support-expired');
  expect(await ticketsOf(owner)).toMatchObject([
    { message: 'Please activate the plan of Corner Café.' },
  ]);
});
