// What comes before the tabs, which `everyView` cannot reach: the server's pages and the ways in.
import { teamRoutes } from '@signage/core/team/api';
import { afterAll, expect, test } from 'vitest';
import { fill, see, tap } from './support/app';
import { startServer } from './support/server';
import { fontSizeOf, LOOKS, startTour } from './support/tour';

const server = await startServer();
afterAll(() => server.close());

const lastToken = async (email) => (await server.mailTo(email)).at(-1)!.token;

test.each(LOOKS)('the server’s pages are whole and accessible: $look', async (look) => {
  const { page, check, found } = await startTour(server.url, null, look);
  await page.goto(`${server.url}/signup`);
  expect(await fontSizeOf(page.getByLabel('Email'))).toBe(look.fontSize);
  await check('sign-up');
  await tap(page, 'Start free trial');
  await page.locator('[aria-invalid=true]').first().waitFor();
  await check('sign-up-refused');
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(look.width);

  await page.goto(`${server.url}/open/magic?token=any`);
  await check('open-the-app');
  expect(found).toEqual([]);
});

test.each(LOOKS)('the ways in are whole and accessible: $look', async (look) => {
  const owner = await server.signUp();
  const { page, check, found } = await startTour(server.url, null, look);
  const open = async (path: string, wording: string | RegExp, name: string) => {
    await page.goto(`${server.url}/app/${path}`);
    await see(page, wording);
    await check(name);
  };

  await open('', 'Create account on the web', 'sign-in');
  await fill(page, 'Email', owner.email);
  await fill(page, 'Password', 'not this one');
  await tap(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await check('sign-in-refused');
  const label = page.getByText('Email', { exact: true }).last();
  const shrunk = await label.evaluate(
    (shown: HTMLElement) => shown.getBoundingClientRect().height / shown.offsetHeight,
  );
  expect((await fontSizeOf(label)) * shrunk).toBeCloseTo(0.75 * look.fontSize, 0);

  await tap(page, 'Forgot your password?');
  await tap(page, 'Send the link');
  await see(page, 'a link is on its way');
  await check('link-sent');
  await open(`reset?token=${await lastToken(owner.email)}`, 'Save and sign in', 'reset');
  await open('magic?token=used', 'Back to sign in', 'dead-link');
  await open('invite?token=used', /expired or was already used/, 'dead-invitation');

  const email = `${look.look}@example.com`;
  await owner.call(teamRoutes.invite, { body: { email, role: 'viewer' } });
  await open(`invite?token=${await lastToken(email)}`, 'Join Corner Café', 'invitation');
  await fill(page, 'New password', 'a long password');
  await tap(page, 'Join');
  await page.getByRole('navigation').waitFor();
  const { items } = await owner.call(teamRoutes.members);
  const { id } = items.find((member) => member.email === email)!;
  await owner.call(teamRoutes.removeMember, { params: { id } });
  await see(page, 'You are not in an organisation');
  await check('no-organisation');
  expect(found).toEqual([]);
});
