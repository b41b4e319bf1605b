import { once } from 'node:events';
import { accountRoutes } from '@signage/core/accounts/api';
import { teamRoutes } from '@signage/core/team/api';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';
import { rawQuery } from '../database/db';

const received = [];
let refusals = 0;
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _, done) =>
    done(password === 'p@ss' ? null : new Error('Wrong'), { user: username }),
  onRcptTo: (_address, _session, done) =>
    done(refusals-- > 0 ? Object.assign(new Error('Later'), { responseCode: 451 }) : null),
  async onData(stream, { envelope }, done) {
    received.push({
      ...(await simpleParser(stream)),
      recipients: envelope.rcptTo.map(({ address }) => address),
    });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((resolve) => smtp.close(resolve)));
const server = await useServer({
  env: { SMTP_URL: `smtp://signs:p%40ss@127.0.0.1:${smtp.server.address().port}` },
});

async function mailFor(address) {
  await expect.poll(() => received.at(-1)?.recipients).toEqual([address]);
  const mail = received.pop();
  return { ...mail, token: /token=([\w-]+)/.exec(mail.text)[1] };
}

test('magic-link and reset mails arrive, and their links work', async () => {
  const { email } = await server.signUp();
  await server.call(accountRoutes.requestMagicLink, { body: { email } });
  await server.call(accountRoutes.verifyMagicLink, {
    body: { token: (await mailFor(email)).token },
  });
  await server.call(accountRoutes.requestReset, { body: { email } });
  const { token, html } = await mailFor(email);
  expect(html).toContain(`href="${server.url}/app/reset?token=${token}"`);
  await server.call(accountRoutes.resetPassword, { body: { token, password: 'a new password' } });
});

test('an organisation’s name stays text in an invitation’s headers and HTML', async () => {
  const owner = await server.signUp({
    organizationName: '<a href="x">Café</a>\r\nBcc: spy@example.com',
  });
  await owner.call(teamRoutes.invite, { body: { email: 'guest@example.com', role: 'editor' } });
  const { subject, headers, html, text, token } = await mailFor('guest@example.com');
  expect(subject).toMatch(/^Join <a href="x">Café<\/a>\s+Bcc: spy@example.com on Signage$/);
  expect(headers.has('bcc')).toBe(false);
  expect(html.match(/<a\s/g)).toHaveLength(1);
  expect(text).toContain('<a href="x">Café</a>');
  await server.call(teamRoutes.acceptInvitation, { body: { token, password: 'a long password' } });
  await mailFor('guest@example.com');
});

test('a refused mail is kept through a restart, sent later, and then forgotten', async () => {
  const { email } = await server.signUp();
  refusals = 1;
  await server.call(accountRoutes.requestMagicLink, { body: { email } });
  await server.jobsDone();
  expect(received).toEqual([]);

  await server.restart();
  await rawQuery(server.db, `update pgboss.job set start_after = now() - interval '1s'`);
  await mailFor(email);
  await server.jobsDone();
  expect((await rawQuery(server.db, 'select data from pgboss.job')).rows).toEqual([]);
});
