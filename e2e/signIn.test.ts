import { accountRoutes } from '@signage/core/accounts/api';
import { teamRoutes } from '@signage/core/team/api';
import { afterAll, expect, test } from 'vitest';
import { button, fill, openApp, openTab, see, tap } from './support/app';
import { audit } from './support/audit';
import { startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

async function signIn(app, { email, password }) {
  await fill(app, 'Email', email);
  await fill(app, 'Password', password);
  await tap(app, 'Sign in');
}

const lastToken = async (email) => (await server.mailTo(email)).at(-1)!.token;

test('a wrong password says so and keeps what was typed; the right one lasts through a reload', async () => {
  const owner = await server.signUp();
  const app = await openApp(server.url, null);
  await see(app, 'Create account on the web');
  await audit(app, 'sign-in');
  await signIn(app, { email: ` ${owner.email.toUpperCase()}`, password: 'not this one' });
  await expect.poll(() => app.getByRole('alert').innerText()).toMatch(/password/i);

  await fill(app, 'Password', owner.password);
  await tap(app, 'Sign in');
  await see(app, 'Free trial: 7 days left');
  await app.reload();
  await see(app, 'Pair your first screen');
});

test('a magic link signs in once, and leaves no token in the address', async () => {
  const { email } = await server.signUp();
  const app = await openApp(server.url, null);
  await tap(app, 'Email me a magic link');
  await fill(app, 'Email', email);
  await tap(app, 'Send the link');
  await see(app, 'a link is on its way');
  const path = `magic?token=${await lastToken(email)}`;

  await app.goto(`${server.url}/app/${path}`);
  await see(app, 'Pair your first screen');
  expect(app.url()).toBe(`${server.url}/app/`);

  const again = await openApp(server.url, null, path);
  await expect.poll(() => again.getByRole('alert').innerText()).toMatch(/link/);
  expect(await button(again, 'Try again').count()).toBe(0);
  await tap(again, 'Back to sign in');
  await button(again, 'Sign in').waitFor();
});

test('a reset link sets a new password, and the other device returns to Sign in', async () => {
  const owner = await server.signUp();
  const other = await openApp(server.url, owner.session);
  await see(other, 'Pair your first screen');

  const app = await openApp(server.url, null);
  await tap(app, 'Forgot your password?');
  await fill(app, 'Email', owner.email);
  await tap(app, 'Send the link');
  await see(app, 'a link is on its way');
  await app.goto(`${server.url}/app/reset?token=${await lastToken(owner.email)}`);
  await fill(app, 'New password', 'short');
  await tap(app, 'Save and sign in');
  await see(app, 'Use at least 8 characters');
  await fill(app, 'New password', 'a much longer one');
  await tap(app, 'Save and sign in');
  await see(app, 'Pair your first screen');

  await button(other, 'Sign in').waitFor();
  await expect
    .poll(() => other.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Corner Café');
});

test('a confirmation link waits for sign-in', async () => {
  const person = { email: 'new@example.com', password: 'a long password' };
  await server.call(accountRoutes.signUp, { body: { ...person, organization_name: 'Bakery' } });
  const app = await openApp(server.url, null, `confirm?token=${await lastToken(person.email)}`);
  await signIn(app, person);
  await see(app, 'Your email is confirmed');
});

test('an invited viewer joins, sees no edit controls, and loses access when removed', async () => {
  const owner = await server.signUp();
  const email = `staff-${owner.email}`;
  await owner.call(teamRoutes.invite, { body: { email, role: 'viewer' } });
  const app = await openApp(server.url, null, `invite?token=${await lastToken(email)}`);
  await see(app, 'Join Corner Café');
  await audit(app, 'invitation');
  await fill(app, 'New password', 'a long password');
  await tap(app, 'Join');
  await openTab(app, 'Screens');
  await see(app, 'No screens yet');
  expect(await button(app, 'Pair screen').count()).toBe(0);

  const { items } = await owner.call(teamRoutes.members);
  await owner.call(teamRoutes.removeMember, {
    params: { id: items.find((member) => member.email === email)!.id },
  });
  await see(app, 'You are not in an organisation');
  await tap(app, 'Sign out');
  await button(app, 'Sign in').waitFor();
});

test('a dead invitation says so, and offers no retry', async () => {
  const app = await openApp(server.url, null, 'invite?token=used');
  await expect
    .poll(() => app.getByRole('alert').innerText())
    .toMatch(/expired or was already used/);
  expect(await button(app, 'Try again').count()).toBe(0);
});

test('an ended trial is read-only, and says so', async () => {
  const owner = await server.signUp({ plan: 'expired' });
  const app = await openApp(server.url, null);
  await signIn(app, owner);
  await see(app, 'Your trial has ended');
  await audit(app, 'trial-ended');
  await tap(app, 'Pair screen');
  await expect.poll(() => app.getByRole('dialog').innerText()).toContain('read-only');
});

test('an expired access token is renewed without a sign', async () => {
  const owner = await server.signUp();
  server.clock.advance(24 * 3600_000);
  await see(await openApp(server.url, owner.session), 'Free trial: 6 days left');
});

test('addresses and the browser’s Back follow the views, and Back asks before typed text is lost', async () => {
  const app = await openApp(server.url, (await server.signUp()).session);
  const path = () => new URL(app.url()).pathname;
  await openTab(app, 'More');
  await see(app, 'Schedules');
  await audit(app, 'more');
  await tap(app, /^Locations/);
  await tap(app, 'New location');
  await expect.poll(path).toBe('/app/locations/edit');

  await fill(app, 'Location name', 'Harbour');
  await app.goBack();
  await tap(app, 'Keep editing');
  expect(await app.getByLabel('Location name').inputValue()).toBe('Harbour');
  await expect.poll(path).toBe('/app/locations/edit');
  await app.goBack();
  await tap(app, 'Discard');
  await see(app, 'No locations yet');
  await expect.poll(path).toBe('/app/locations');

  await app.goBack();
  await see(app, 'Schedules');
  await app.goBack();
  await see(app, 'Pair your first screen');
});
