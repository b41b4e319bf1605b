// Keeps `/realtime` open: it backs off after a drop, and refetches what was missed on return.
import { REALTIME_PING_MS, SOCKET_CLOSE } from '@signage/core/realtime/api';
import { AppState } from 'react-native';
import { queryClient, refreshAll, refreshResources } from '../api/cache';
import { accessToken, renewToken } from '../api/client';
import { checkConnection, setOnline, useConnection } from '../connection';
import { serverUrl } from '../server';
import { deliver, type Message } from './messages';
import { refreshSoon } from './refreshSoon';

const HANDSHAKE_MS = 10_000;
const SILENCE_MS = REALTIME_PING_MS * 2 + 5000;

/** Doubles up to 30 s. The spread keeps phones from returning to a restarted server all at once. */
function backoffMs(failures: number): number {
  return Math.min(500 * 2 ** failures, 30_000) * (0.5 + Math.random() / 2);
}

function keepCacheFresh(message: Message): void {
  if (message.type === 'ready' || message.type === 'resync') void refreshAll();
  if (message.type !== 'changed') return;
  // Names and counts cross resources, so any other view refetches when it is next shown.
  void queryClient.invalidateQueries({ refetchType: 'none' });
  refreshSoon(message.resource);
}

/** Returns a function that closes it for good. */
export function openRealtime(): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const after = (ms: number, task: () => void): void => {
    clearTimeout(timer);
    timer = setTimeout(task, ms);
  };

  const hangUp = (): void => {
    clearTimeout(timer);
    if (socket) socket.onopen = socket.onmessage = socket.onclose = null;
    socket?.close();
    socket = undefined;
  };

  const drop = (): void => {
    hangUp();
    // One quick retry goes unmentioned, so a renewed token does not flash a notice.
    useConnection.setState({ live: failures === 0 ? 'connecting' : 'dropped' });
    checkConnection();
    after(backoffMs(failures++), connect);
  };

  function connect(): void {
    hangUp();
    const token = accessToken();
    const opened = (socket = new WebSocket(serverUrl('/realtime').replace(/^http/, 'ws')));
    after(HANDSHAKE_MS, drop);
    opened.onopen = () => opened.send(JSON.stringify({ token }));
    opened.onmessage = ({ data }: MessageEvent<string>) => {
      after(SILENCE_MS, drop);
      const message = JSON.parse(data) as Message;
      if (message.type === 'ready') {
        failures = 0;
        useConnection.setState({ live: 'live' });
        setOnline(true);
      }
      keepCacheFresh(message);
      deliver(message);
    };
    opened.onclose = ({ code }) => {
      if (code === SOCKET_CLOSE.unauthenticated) renewToken(token).catch(() => undefined);
      if (code === SOCKET_CLOSE.accessChanged) void refreshResources('me');
      drop();
    };
  }

  const stopWatchingNetwork = useConnection.subscribe((now, before) => {
    if (now.online && !before.online && now.live !== 'live') connect();
    // A socket can look open long after its network has gone.
    if (!now.online && before.online && now.live === 'live') drop();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    void refreshAll();
    if (!socket) connect();
  });
  connect();

  return () => {
    stopWatchingNetwork();
    foreground.remove();
    hangUp();
    useConnection.setState({ live: 'connecting' });
  };
}
