// What the app's socket and the player's socket have in common.
import { SOCKET_CLOSE } from '@signage/core/realtime/api';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { ApiError } from '../errors';
import type { Log } from '../log';

const HELLO_TIMEOUT_MS = 10_000;
const MAX_UNREAD_BYTES = 4 * 2 ** 20;
const TRY_AGAIN_LATER = 1013;

const hello = z.object({ token: z.string() });

/** Sends JSON text. A client that has stopped reading is dropped, and refetches when it returns. */
export function sendText(socket: WebSocket, text: string): void {
  if (socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
  else socket.send(text);
}

type SocketRoute<T> = {
  path: string;
  /** An ApiError closes the socket: a 403 with 4403, any other with 4401; its code is the reason. */
  authenticate(token: string): Promise<T>;
  /** Called just after `{type: 'ready'}` is sent, and only while the socket is still open. */
  open(socket: WebSocket, who: T): void;
};

/** Serves a socket whose first message is `{token}`. */
export function mountSocket<T>(http: FastifyInstance, log: Log, route: SocketRoute<T>): void {
  http.get(route.path, { websocket: true, config: { access: 'public' } }, (socket) => {
    const deadline = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(deadline));
    socket.once('message', async (data) => {
      clearTimeout(deadline);
      try {
        const who = await route.authenticate(tokenIn(String(data)));
        if (socket.readyState !== socket.OPEN) return;
        socket.send('{"type":"ready"}');
        route.open(socket, who);
      } catch (err) {
        closeFor(socket, err, log);
      }
    });
  });
}

export function closeFor(socket: WebSocket, err: unknown, log: Log): void {
  if (err instanceof ApiError) {
    const { accessChanged, unauthenticated } = SOCKET_CLOSE;
    return socket.close(err.status === 403 ? accessChanged : unauthenticated, err.code);
  }
  log.warn({ err }, 'A socket could not be checked');
  socket.close(TRY_AGAIN_LATER);
}

function tokenIn(message: string): string {
  try {
    return hello.parse(JSON.parse(message)).token;
  } catch {
    throw new ApiError(400, 'token_expected', 'Send {"token": …} first');
  }
}
