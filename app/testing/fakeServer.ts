// Answers the app's requests and sockets in Jest, where there is no network.
import type { Me, Session } from '@signage/core/accounts/api';
import axios from 'axios';

export type Request = {
  line: string;
  url: string;
  token?: string;
  body?: unknown;
  query?: unknown;
};
type Answer = [status: number, body?: unknown];
type Handler = (request: Request) => Answer | Promise<Answer>;

export const SESSION: Session = {
  access_token: 'access-1',
  refresh_token: 'refresh-1',
  user_id: 'user',
  organization_id: 'org',
  plan_status: 'active',
};

export const ME: Me = {
  user: { id: 'user', email: 'owner@example.com', email_confirmed: true },
  organization: {
    id: 'org',
    name: 'Corner Café',
    plan_status: 'active',
    trial_ends_at: '2027-01-08T00:00:00Z',
    trial_days_left: null,
    created_at: '2027-01-01T00:00:00Z',
  },
  role: 'owner',
  plan_status: 'active',
  organizations: [],
};

/** Handlers are keyed like `GET /me`. One that throws is a lost connection. Returns the requests. */
export function fakeServer(handlers: Record<string, Handler>): Request[] {
  const requests: Request[] = [];
  axios.defaults.adapter = async (config) => {
    const request = {
      line: `${config.method!.toUpperCase()} ${config.url!.replace(/^https?:\/\/[^/]+/, '')}`,
      url: config.url!,
      token: (config.headers.Authorization as string | undefined)?.replace('Bearer ', ''),
      body: config.data && JSON.parse(config.data),
      query: config.params,
    };
    requests.push(request);
    const [status, data] = (await handlers[request.line]?.(request)) ?? [
      404,
      { code: 'not_found', message: 'Not found' },
    ];
    return { status, data, statusText: '', headers: {}, config };
  };
  return requests;
}

class FakeSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  receive(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

/** Returns the sockets that the app opens from now on. */
export function fakeSockets(): FakeSocket[] {
  const sockets: FakeSocket[] = [];
  Object.assign(globalThis, {
    WebSocket: function () {
      sockets.push(new FakeSocket());
      return sockets.at(-1);
    },
  });
  return sockets;
}
