// Calls the server over real HTTP, with the types that `core` declares.
import { once } from 'node:events';
import type { ErrorBody } from '@signage/core/api/errors';
import type { Route, RouteInput, RouteResponse } from '@signage/core/api/route';
import { WebSocket } from 'ws';

type Input<R extends Route> = Partial<RouteInput<R>> & { headers?: Record<string, string> };
type LooseInput = {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  headers?: Record<string, string>;
};

export type Answer<T = unknown> = { status: number; headers: Headers; body: T & ErrorBody };

export type SocketMessage = { type: string; [key: string]: unknown };

export type TestSocket = {
  socket: WebSocket;
  messages: SocketMessage[];
  /** The earliest message of this type that no earlier `next` took and that passes `test`. */
  next<M = SocketMessage>(type: string, test?: (message: M) => unknown): Promise<M>;
  /** The close code. */
  closed: Promise<number>;
};

export type Client = {
  /** The answer's body. Throws unless the status is 2xx. */
  call<R extends Route>(route: R, input?: Input<R>): Promise<RouteResponse<R>>;
  /** The whole answer, whatever its status. The input is untyped, so it may be wrong on purpose. */
  send<R extends Route>(route: R, input?: LooseInput): Promise<Answer<RouteResponse<R>>>;
  /** `fetch` with this client's token, for a path on the server. */
  fetch(path: string, init?: RequestInit): Promise<Response>;
  /** Opens a socket, sends the token, and resolves on `ready` or on its closing. */
  connect(path?: string): Promise<TestSocket>;
};

const SOCKET_WAIT_MS = 20_000;

export function createClient(origin: () => string, token: () => string | undefined): Client {
  const request: Client['fetch'] = (path, init) => {
    const headers = new Headers(init?.headers);
    const bearer = token();
    if (bearer && !headers.has('authorization')) headers.set('authorization', `Bearer ${bearer}`);
    return fetch(new URL(path, origin()), { ...init, headers });
  };

  const send: Client['send'] = async (route, { params, query, body, headers } = {}) => {
    const path = route.path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(Object(params)[key]));
    const search = new URLSearchParams(
      Object.entries(query ?? {}).flatMap(([key, value]) =>
        value === undefined
          ? []
          : [value].flat().map((one): [string, string] => [key, String(one)]),
      ),
    );
    const response = await request(search.size ? `${path}?${search}` : path, {
      method: route.method,
      headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...headers },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text || undefined,
    };
  };

  return {
    fetch: request,
    send,
    async call(route, input) {
      const { status, body } = await send(route, input);
      if (status < 300) return body;
      throw new Error(`${route.method} ${route.path} answered ${status}: ${JSON.stringify(body)}`);
    },
    connect: (path = '/realtime') => openSocket(origin().replace('http', 'ws') + path, token()),
  };
}

async function openSocket(url: string, token: string | undefined): Promise<TestSocket> {
  const socket = new WebSocket(url);
  const messages: SocketMessage[] = [];
  const taken = new Set<SocketMessage>();
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  socket.setMaxListeners(0);
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => {});
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closed]);

  async function next<M>(type: string, test: (message: M) => unknown = () => true): Promise<M> {
    const signal = AbortSignal.timeout(SOCKET_WAIT_MS);
    for (;;) {
      const match = messages.find((one) => one.type === type && !taken.has(one) && test(one as M));
      if (match) {
        taken.add(match);
        return match as M;
      }
      await once(socket, 'message', { signal }).catch(() => {
        throw new Error(`No such ${type} came. Got: ${JSON.stringify(messages).slice(0, 2000)}`);
      });
    }
  }
  return { socket, messages, next, closed };
}
