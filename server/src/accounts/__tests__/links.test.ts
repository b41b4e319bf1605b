import { accountRoutes as routes } from '@signage/core/accounts/api';
import { expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';

const server = await useServer({ env: { PUBLIC_URL: 'https://signs.example.com/' } });
const password = 'typed at sign-up';

const signUp = (email) =>
  server.call(routes.signUp, { body: { email, password, organization_name: 'Shop' } });
const logIn = (email, password) => server.send(routes.logIn, { body: { email, password } });
const verify = ({ token }) => server.send(routes.verifyMagicLink, { body: { token } });
const me = (session) => server.as(session.access_token).send(routes.me);

async function mailed(route, email, client = undefined) {
  await server.call(route, { body: { email, client } });
  return (await server.mailTo(email)).at(-1);
}

test('a magic link is built from PUBLIC_URL, works once, and leaves a confirmed password alone', async () => {
  const owner = await server.signUp();
  const mail = await mailed(routes.requestMagicLink, owner.email);
  expect(mail.link).toBe(`https://signs.example.com/app/magic?token=${mail.token}`);
  const answers = await Promise.all([verify(mail), verify(mail)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect((await logIn(owner.email, owner.password)).status).toBe(200);
});

test('a magic link expires after 15 minutes', async () => {
  const mail = await mailed(routes.requestMagicLink, (await server.signUp()).email);
  server.clock.advance(15 * 60_000);
  expect((await verify(mail)).body.code).toBe('link_invalid');
});

test('a phone’s link opens a page that leads into the app, and spends nothing', async () => {
  const mail = await mailed(routes.requestMagicLink, (await server.signUp()).email, 'phone');
  const { pathname, search } = new URL(mail.link);
  expect(await (await server.fetch(pathname + search)).text()).toContain(
    `href="signage://magic?token=${mail.token}"`,
  );
  expect((await verify(mail)).status).toBe(200);
  expect(await (await server.fetch('/open/magic?token="><b>')).text()).not.toContain('<b>');
});

test('asking for a link does not show whether the address has an account', async () => {
  const { email } = await server.signUp();
  for (const address of [email, 'nobody@example.com']) {
    const statuses = [];
    for (let n = 0; n < 11; n++) {
      const route = n % 2 ? routes.requestReset : routes.requestMagicLink;
      statuses.push((await server.send(route, { body: { email: address } })).status);
    }
    expect(statuses).toEqual([...Array(10).fill(204), 429]);
  }
  expect(await server.mailTo('nobody@example.com')).toEqual([]);
});

test('a reset sets the password, and ends every session and link', async () => {
  const owner = await server.signUp();
  const magic = await mailed(routes.requestMagicLink, owner.email);
  const reset = await mailed(routes.requestReset, owner.email);
  const use = ({ token }) =>
    server.send(routes.resetPassword, { body: { token, password: 'a new password' } });
  expect([(await use(magic)).status, (await verify(reset)).status]).toEqual([400, 400]);

  expect((await me((await use(reset)).body)).status).toBe(200);
  expect([
    (await use(reset)).status,
    (await verify(magic)).status,
    (await owner.send(routes.me)).status,
  ]).toEqual([400, 400, 401]);
  expect((await logIn(owner.email, 'a new password')).status).toBe(200);
});

test('a confirmation works only for its own user, signed in, and keeps the password', async () => {
  const session = await signUp('new@example.com');
  const [{ token }] = await server.mailTo('new@example.com');
  const confirm = async (client) =>
    (await client.send(routes.confirmEmail, { body: { token } })).status;
  expect([
    await confirm(server),
    await confirm(await server.signUp()),
    (await verify({ token })).status,
  ]).toEqual([401, 400, 400]);
  expect(await confirm(server.as(session.access_token))).toBe(204);

  await verify(await mailed(routes.requestMagicLink, 'new@example.com'));
  expect((await me(session)).body.user).toMatchObject({
    email_confirmed: true,
    has_password: true,
  });
});

test('whoever signed up with another’s address loses it when the mailbox is proved', async () => {
  const squatter = await signUp('victim@example.com');
  const spare = await server.as(squatter.access_token).call(routes.handOver);
  await server.jobsDone();
  const rightful = (await verify(await mailed(routes.requestMagicLink, 'victim@example.com'))).body;

  expect((await me(rightful)).body.user).toMatchObject({
    email_confirmed: true,
    has_password: false,
  });
  expect((await me(squatter)).status).toBe(401);
  expect((await verify(spare)).status).toBe(400);
  expect((await logIn('victim@example.com', password)).status).toBe(401);
});

test('the sign-up page’s handover signs in without proving the mailbox', async () => {
  const session = await signUp('handed@example.com');
  const inApp = (await verify(await server.as(session.access_token).call(routes.handOver))).body;
  expect((await me(inApp)).body.user).toMatchObject({ email_confirmed: false, has_password: true });
});
