import { accountRoutes } from '@signage/core/accounts/api';
import { teamRoutes } from '@signage/core/team/api';
import { afterAll, expect, test } from 'vitest';
import { button, fill, openApp, openTab, see, tap } from './support/app';
import { audit } from './support/audit';
import { startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

const choose = (app, name) => app.getByRole('radio', { name }).last().tap();
const lastToken = async (email) => (await server.mailTo(email)).at(-1)!.token;

test('an owner invites someone, copies the link, sends it again and revokes it', async () => {
  const owner = await server.signUp();
  const app = await openApp(server.url, owner.session, 'team', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await tap(app, 'Invite');
  await fill(app, 'Email', 'night.shift');
  await tap(app, 'Send invitation');
  await see(app, 'Enter an email address such as');
  await audit(app, 'team-invite');
  await fill(app, 'Email', ' Night.Shift@Example.com ');
  await choose(app, /^Viewer/);
  await tap(app, 'Send invitation');

  const row = /^night\.shift@example\.com Viewer/;
  await button(app, row).waitFor();
  await audit(app, 'team');
  await tap(app, row);
  await audit(app, 'team-invitation');
  await tap(app, /^Copy link Give/);
  await see(app, 'Link copied');
  const link = new URL(await app.evaluate(() => navigator.clipboard.readText()));
  const body = { token: link.searchParams.get('token')! };
  expect(await server.call(teamRoutes.previewInvitation, { body })).toMatchObject({
    email: 'night.shift@example.com',
    role: 'viewer',
  });

  await tap(app, row);
  await tap(app, /^Send again/);
  await see(app, 'Invitation sent to');
  await expect.poll(() => server.mailTo('night.shift@example.com')).toHaveLength(2);

  await tap(app, row);
  await tap(app, /^Revoke/);
  await button(app, row).waitFor({ state: 'detached' });
  await expect(server.call(teamRoutes.previewInvitation, { body })).rejects.toThrow();
});

test('an owner changes roles and removes a member, and can leave once another owns', async () => {
  const owner = await server.signUp({ email: 'owner@example.com' });
  const manager = await server.addMember(owner, 'editor', 'manager@example.com');
  await server.addMember(owner, 'viewer', 'staff@example.com');
  const app = await openApp(server.url, owner.session, 'team', { colorScheme: 'dark' });
  const leave = async () => {
    await tap(app, /^owner@example\.com/);
    await tap(app, 'Leave organisation');
    await tap(app, 'Leave');
  };
  await leave();
  await see(app, 'Make someone else an owner first');

  await tap(app, /^staff@example\.com/);
  await audit(app, 'team-member');
  await tap(app, 'Remove from team');
  await tap(app, 'Remove');
  await button(app, /^staff@example\.com/).waitFor({ state: 'detached' });

  await tap(app, /^manager@example\.com/);
  await choose(app, /^Owner/);
  await button(app, 'manager@example.com Owner').waitFor();
  await leave();
  await see(app, 'You are not in an organisation');
  const { items } = await manager.call(teamRoutes.members, { query: {} });
  expect(items).toMatchObject([{ email: 'manager@example.com', role: 'owner' }]);
});

test('Settings renames and switches the organisation, and shows plan and permissions', async () => {
  const user = await server.signUp();
  const other = await server.signUp({ organizationName: 'Harbour Gym' });
  await other.call(teamRoutes.invite, { body: { email: user.email, role: 'viewer' } });
  const body = { token: await lastToken(user.email), password: user.password };
  await server.call(teamRoutes.acceptInvitation, { body });

  const app = await openApp(server.url, user.session, 'settings');
  await button(app, 'Plan Free trial: 7 days left').waitFor();
  await audit(app, 'settings');
  await tap(app, /^Organisation/);
  await tap(app, 'Rename organisation');
  await fill(app, 'Name', 'Corner Bakery');
  await tap(app, 'Save');
  await see(app, 'Corner Bakery · Owner');
  await tap(app, /^Plan/);
  await audit(app, 'settings-plan');
  await tap(app, /^Notifications Push/);
  await tap(app, /^Permissions/);
  await button(app, 'Sign out').scrollIntoViewIfNeeded();
  await see(app, 'No permission needed');
  await audit(app, 'settings-permissions');

  await tap(app, 'Switch organisation');
  await choose(app, /^Harbour Gym/);
  await see(app, 'Harbour Gym');
  await button(app, 'Switch organisation').waitFor({ state: 'detached' });
  await openTab(app, 'More');
  await tap(app, /^Settings/);
  await tap(app, 'Organisation Harbour Gym · Viewer');
  await button(app, 'Leave organisation').waitFor();
  expect(await button(app, 'Rename organisation').count()).toBe(0);
});

test('a user changes their password, and deletes their account with it', async () => {
  const { session, email, password } = await server.signUp();
  const app = await openApp(server.url, session, 'settings');
  await tap(app, /^Account/);
  await tap(app, 'Change password');
  await fill(app, 'Current password', 'not this one');
  await fill(app, 'New password', 'a brand new one');
  await tap(app, 'Save');
  await see(app, 'This is not your password');
  await audit(app, 'settings-password');
  await fill(app, 'Current password', password);
  await tap(app, 'Save');
  await see(app, 'Your password is changed');

  await tap(app, 'Delete account');
  await see(app, 'the only member of “Corner Café”');
  await audit(app, 'settings-delete');
  await fill(app, 'Password', 'a brand new one');
  await tap(app, 'Delete my account');
  await button(app, 'Sign in').waitFor();
  const body = { email, password: 'a brand new one' };
  await expect(server.call(accountRoutes.logIn, { body })).rejects.toThrow();
});

test('an account with no password is mailed a link to set one', async () => {
  const email = 'linked@example.com';
  await server.call(accountRoutes.signUp, {
    body: { email, password: 'typed by anyone', organization_name: 'Kiosk' },
  });
  await server.call(accountRoutes.requestMagicLink, { body: { email } });
  const body = { token: await lastToken(email) };
  const session = await server.call(accountRoutes.verifyMagicLink, { body });

  const app = await openApp(server.url, session, 'settings');
  await tap(app, /^Account/);
  await button(app, /^Set a password/).waitFor();
  await tap(app, 'Delete account');
  await see(app, 'Set a password first');
  await tap(app, 'Send the link');
  await see(app, `A link is on its way to ${email}`);
  await server.call(accountRoutes.resetPassword, {
    body: { token: await lastToken(email), password: 'chosen at last' },
  });
});
