// Against real SMTP and HTTP servers on loopback, each of which refuses its first message.
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { alertRoutes } from '@signage/core/alerts/api';
import { eq } from 'drizzle-orm';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it } from 'vitest';
import { fleetOf, MINUTE } from '../../../testing/fleet';
import { useServer } from '../../../testing/useServer';
import { users } from '../../accounts/tables';

const mails = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, _session, done) {
    const count = mails.push(await simpleParser(stream));
    done(count === 1 ? Object.assign(new Error('Try later'), { responseCode: 451 }) : null);
  },
});
const posts = [];
const http = createServer(async (request, response) => {
  const post = { json: await text(request), signature: request.headers['x-signage-signature'] };
  if (request.url === '/gone') response.writeHead(404).end();
  else response.writeHead(posts.push(post) === 1 ? 503 : 204).end();
});
await Promise.all(
  [smtp.server, http].map((each) => once(each.listen(0, '127.0.0.1'), 'listening')),
);
afterAll(() => [smtp, http].forEach((each) => each.close()));

const origin = `http://127.0.0.1:${http.address().port}`;
const server = await useServer({
  env: {
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    FETCH_ALLOW_HOSTS: '127.0.0.1',
  },
});

it('retries an email and a signed webhook until they arrive, across a restart', async () => {
  const fleet = await fleetOf(server);
  await fleet.owner.call(alertRoutes.updateSettings, { body: { email: true } });
  const { secret } = await fleet.owner.call(alertRoutes.setWebhook, {
    body: { url: `${origin}/hook` },
  });
  const till = await fleet.online({ name: 'Café <b>till</b>' });
  await fleet.pass(6 * MINUTE);
  await server.jobsDone();
  expect((await fleet.owner.call(alertRoutes.webhook)).last_error).toContain('503');

  await server.restart();
  await expect.poll(() => [mails.length, posts.length], { timeout: 50_000 }).toEqual([2, 2]);
  expect(mails[1]).toMatchObject({
    subject: 'Café <b>till</b> is offline',
    to: { text: fleet.owner.email },
  });
  expect(mails[1].html).not.toContain('<b>till');
  expect(mails[1].text).toContain(`/app/screens/${till.screenId}`);

  expect(posts[1]).toEqual(posts[0]);
  const { json, signature } = posts[1];
  expect(signature).toBe(`sha256=${createHmac('sha256', secret!).update(json).digest('hex')}`);
  expect(JSON.parse(json)).toMatchObject({
    event: 'screens.offline',
    screens: [{ id: till.screenId }],
  });
  await expect
    .poll(() => fleet.owner.call(alertRoutes.webhook))
    .toMatchObject({ last_error: null });
}, 120_000);

it('says why a test of the webhook failed, and hides the webhook from editors', async () => {
  const owner = await server.signUp();
  await owner.call(alertRoutes.setWebhook, { body: { url: `${origin}/gone` } });
  expect((await owner.call(alertRoutes.testWebhook)).last_error).toContain('404');
  expect((await (await server.addMember(owner, 'editor')).send(alertRoutes.webhook)).status).toBe(
    403,
  );
  await owner.call(alertRoutes.removeWebhook);
  expect((await owner.call(alertRoutes.webhook)).url).toBeNull();
});

it('refuses to save a loopback address that the operator has not listed', async () => {
  const body = { url: `${origin.replace('127.0.0.1', '[::ffff:127.0.0.1]')}/hook` };
  const answer = await (await server.signUp()).send(alertRoutes.setWebhook, { body });
  expect(answer).toMatchObject({ status: 400, body: { fields: { url: expect.any(String) } } });
});

it('mails alerts only to an address that has been confirmed', async () => {
  const owner = await server.signUp();
  await server.db.update(users).set({ confirmed_at: null }).where(eq(users.id, owner.userId));
  const answer = await owner.send(alertRoutes.updateSettings, { body: { email: true } });
  expect(answer).toMatchObject({ status: 409, body: { code: 'email_unconfirmed' } });
});
