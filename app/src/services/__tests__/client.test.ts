import { accountRoutes } from '@signage/core/accounts/api';
import { fakeServer, ME, SESSION } from '../../../testing/fakeServer';
import { queryClient } from '../api/cache';
import { call } from '../api/client';
import { setSession, useSession } from '../session';

const RENEWED = { ...SESSION, access_token: 'access-2', refresh_token: 'refresh-2' };
const needsRenewedToken = ({ token }) =>
  token === RENEWED.access_token
    ? [200, ME]
    : [401, { code: 'unauthenticated', message: 'Sign in' }];
const me = () => call(accountRoutes.me, {});

beforeEach(() => setSession(SESSION));
afterEach(() => queryClient.clear());

test('many 401s at once cause one refresh', async () => {
  const requests = fakeServer({
    'GET /me': needsRenewedToken,
    'POST /auth/refresh': () => [200, RENEWED],
  });
  expect(await Promise.all(Array.from({ length: 20 }, me))).toEqual(Array(20).fill(ME));
  expect(requests.filter(({ line }) => line === 'POST /auth/refresh')).toHaveLength(1);
});

test.each([
  ['a lost connection', () => Promise.reject(new Error('offline'))],
  ['a server error', () => [503, { code: 'unavailable', message: 'Try later' }]],
  ['a proxy’s own 401', () => [401, '<html>Log in to the Wi-Fi</html>']],
  ['a captive portal’s 200', () => [200, '<html>Welcome</html>']],
])('%s during a refresh does not sign out', async (_, refresh) => {
  fakeServer({ 'GET /me': needsRenewedToken, 'POST /auth/refresh': refresh });
  await expect(me()).rejects.toThrow();
  expect(useSession.getState().session).toEqual(SESSION);
});

test('a refused refresh signs out and empties the cache', async () => {
  queryClient.setQueryData(['screens'], ['private']);
  fakeServer({
    'GET /me': needsRenewedToken,
    'POST /auth/refresh': () => [401, { code: 'session_ended', message: 'Sign in' }],
  });
  await expect(me()).rejects.toThrow();
  expect(useSession.getState().session).toBeNull();
  expect(queryClient.getQueryData(['screens'])).toBeUndefined();
});

test('a request is not repeated in another organisation', async () => {
  const requests = fakeServer({
    'GET /me': needsRenewedToken,
    'POST /auth/refresh': () => [200, { ...RENEWED, organization_id: 'other' }],
  });
  await expect(me()).rejects.toThrow();
  expect(requests.filter(({ line }) => line === 'GET /me')).toHaveLength(1);
});
