import { accountRoutes as routes } from '@signage/core/accounts/api';
import { DAY_MS } from '@signage/core/accounts/roles';
import { SOCKET_CLOSE } from '@signage/core/realtime/api';
import { beforeEach, describe, expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';
import { rateLimits } from '../../platform/tables';

const server = await useServer();
beforeEach(async () => void (await server.db.delete(rateLimits)));

const signUp = (email, password = 'first password') =>
  server.send(routes.signUp, { body: { email, password, organization_name: 'Bäckerei Ø' } });
const logIn = (email, password) => server.send(routes.logIn, { body: { email, password } });
const refresh = ({ refresh_token }) => server.send(routes.refresh, { body: { refresh_token } });
const me = (session) => server.as(session.access_token).send(routes.me);

describe('sign-up', () => {
  test('makes an owner with a trial of 7 × 24 hours', async () => {
    const { status, body: session } = await signUp('  Trial@Example.COM ');
    expect([status, session.plan_status]).toEqual([201, 'trial']);
    const { user, role, organization } = (await me(session)).body;
    expect(user).toMatchObject({ email: 'trial@example.com', email_confirmed: false });
    expect([role, organization.name, organization.trial_days_left]).toEqual([
      'owner',
      'Bäckerei Ø',
      7,
    ]);
    expect(Date.parse(organization.trial_ends_at) - Date.parse(organization.created_at)).toBe(
      7 * DAY_MS,
    );
    expect((await logIn('TRIAL@example.com ', 'first password')).status).toBe(200);
  });

  test('one address makes one account, even twice at once', async () => {
    const answers = await Promise.all([signUp('twice@example.com'), signUp('TWICE@example.com')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('names each faulty field', async () => {
    const { body } = await server.send(routes.signUp, {
      body: { email: 'a@b, c@d', password: 'short', organization_name: ' ' },
    });
    expect(Object.keys(body.fields)).toEqual(['email', 'password', 'organization_name']);
  });

  test('is refused after 30 in an hour from one address', async () => {
    await signUp('thirtieth@example.com');
    await server.db.update(rateLimits).set({ count: 29 });
    expect((await signUp('last@example.com')).status).toBe(201);
    expect((await signUp('over@example.com')).status).toBe(429);
  });
});

describe('passwords', () => {
  test('a wrong one and an unknown address get the same answer', async () => {
    const { email } = await server.signUp();
    const [wrong, unknown] = [
      await logIn(email, 'nope'),
      await logIn('nobody@example.com', 'nope'),
    ];
    expect([wrong.status, wrong.body.message]).toEqual([401, 'Wrong email or password']);
    expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
  });

  test('an accent matches however the keyboard encodes it', async () => {
    await signUp('accent@example.com', 'caf\u00e9 au lait');
    expect((await logIn('accent@example.com', 'cafe\u0301 au lait')).status).toBe(200);
  });

  test('a burst of guesses gets ten tries, then waits a quarter of an hour', async () => {
    const { email, password } = await server.signUp();
    const answers = await Promise.all(
      Array.from({ length: 14 }, (_, n) => logIn(email, `guess ${n}`)),
    );
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
    const refused = await logIn(email, password);
    expect([refused.status, Number(refused.headers.get('retry-after')) > 0]).toEqual([429, true]);
    server.clock.advance(15 * 60_000);
    expect((await logIn(email, password)).status).toBe(200);
    expect((await server.db.select().from(rateLimits)).map(({ count }) => count)).toEqual([10, 10]);
  });

  test('changing it keeps this session and ends the others', async () => {
    const owner = await server.signUp();
    const other = (await logIn(owner.email, owner.password)).body;
    const change = (current_password) =>
      owner.send(routes.changePassword, {
        body: { current_password, password: 'second password' },
      });
    expect((await change('nope')).body.fields).toHaveProperty('current_password');
    expect((await change(owner.password)).status).toBe(204);
    expect([(await owner.send(routes.me)).status, (await me(other)).status]).toEqual([200, 401]);
    expect((await logIn(owner.email, owner.password)).status).toBe(401);
    expect((await logIn(owner.email, 'second password')).status).toBe(200);
  });
});

describe('sessions', () => {
  test('an access token lasts 15 minutes, and a refresh replaces both tokens', async () => {
    const { session } = await server.signUp();
    server.clock.advance(15 * 60_000);
    expect((await me(session)).status).toBe(401);
    const renewed = (await refresh(session)).body;
    expect(renewed.refresh_token).not.toBe(session.refresh_token);
    expect((await me(renewed)).status).toBe(200);
  });

  test('a refresh whose reply was lost can be repeated, days later or many at once', async () => {
    const { session } = await server.signUp();
    await refresh(session);
    server.clock.advance(3 * DAY_MS);
    const answers = await Promise.all([refresh(session), refresh(session), refresh(session)]);
    expect(new Set(answers.map(({ body }) => body.refresh_token)).size).toBe(1);
    expect((await refresh(answers[0].body)).status).toBe(200);
  });

  test('a token used after its successor ends the session', async () => {
    const { session } = await server.signUp();
    const newest = (await refresh((await refresh(session)).body)).body;
    expect((await refresh(session)).body.code).toBe('session_ended');
    expect([(await refresh(newest)).status, (await me(newest)).status]).toEqual([401, 401]);
  });

  test('90 idle days end a session', async () => {
    const { session } = await server.signUp();
    server.clock.advance(90 * DAY_MS);
    expect((await refresh(session)).status).toBe(401);
  });

  test('an altered token, or one of the other kind, is refused', async () => {
    const [mine, theirs] = [await server.signUp(), await server.signUp()];
    for (const token of [
      mine.token.replace(mine.orgId, theirs.orgId),
      mine.session.refresh_token,
    ]) {
      expect((await server.as(token).send(routes.me)).status).toBe(401);
    }
    expect((await refresh({ refresh_token: mine.token })).status).toBe(401);
  });

  test('signing out ends both tokens and closes the socket', async () => {
    const owner = await server.signUp();
    const { closed } = await owner.connect();
    await server.call(routes.logOut, { body: { refresh_token: owner.session.refresh_token } });
    expect([(await owner.send(routes.me)).status, (await refresh(owner.session)).status]).toEqual([
      401, 401,
    ]);
    expect(await closed).toBe(SOCKET_CLOSE.unauthenticated);
  });

  test('tokens outlive a restart', async () => {
    const { session } = await server.signUp();
    await server.restart();
    expect([(await me(session)).status, (await refresh(session)).status]).toEqual([200, 200]);
  });
});
