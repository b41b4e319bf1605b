import { SOCKET_CLOSE } from '@signage/core/realtime/api';
import { QueryObserver } from '@tanstack/react-query';
import { fakeServer, fakeSockets, SESSION } from '../../../testing/fakeServer';
import { queryClient } from '../api/cache';
import { useConnection } from '../connection';
import { openRealtime } from '../realtime/socket';
import { setSession } from '../session';

let sockets;
let close;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  setSession(SESSION);
  sockets = fakeSockets();
  close = openRealtime();
});
afterEach(() => {
  close();
  queryClient.clear();
});

async function showQuery(resource) {
  const queryFn = jest.fn(async () => []);
  new QueryObserver(queryClient, { queryKey: [resource], queryFn }).subscribe(() => undefined);
  await jest.advanceTimersByTimeAsync(0);
  queryFn.mockClear();
  return queryFn;
}

test('backs off after each drop, says so, and refetches on return', async () => {
  const screens = await showQuery('screens');
  for (const wait of [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const opened = sockets.length;
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersByTime(wait - 1);
    expect(sockets).toHaveLength(opened);
    jest.advanceTimersByTime(1);
    expect(sockets).toHaveLength(opened + 1);
  }
  expect(useConnection.getState().live).toBe('dropped');
  sockets.at(-1).receive({ type: 'ready' });
  expect(useConnection.getState().live).toBe('live');
  expect(screens).toHaveBeenCalledTimes(1);
});

test('replaces a socket that has gone silent', () => {
  sockets[0].receive({ type: 'ready' });
  jest.advanceTimersByTime(50_000);
  expect(sockets).toHaveLength(1);
  jest.advanceTimersByTime(6000);
  expect(sockets).toHaveLength(2);
});

test('comes back with a new token after its own was refused', async () => {
  fakeServer({ 'POST /auth/refresh': () => [200, { ...SESSION, access_token: 'access-2' }] });
  sockets[0].onclose({ code: SOCKET_CLOSE.unauthenticated });
  await jest.advanceTimersByTimeAsync(500);
  sockets[1].onopen();
  expect(sockets[1].send).toHaveBeenCalledWith('{"token":"access-2"}');
});

test('a burst of changes refetches its own resource twice, and no other', async () => {
  const [tags, screens] = [await showQuery('tags'), await showQuery('screens')];
  for (let sent = 0; sent < 100; sent++) sockets[0].receive({ type: 'changed', resource: 'tags' });
  await jest.advanceTimersByTimeAsync(5000);
  expect(tags).toHaveBeenCalledTimes(2);
  expect(screens).not.toHaveBeenCalled();
});
