// One HTTP request for a route that `core` declares.
import type { Route, RouteResponse } from '@signage/core/api/route';
import axios from 'axios';
import { checkConnection } from '../connection';
import { serverUrl } from '../server';
import { errorFromAnswer } from './ApiError';

export type Parts = { params?: unknown; query?: unknown; body?: unknown };
export type SendOptions = { signal?: AbortSignal; timeoutMs?: number };

function fillPath(path: string, params: unknown): string {
  return path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[key])),
  );
}

export async function send<R extends Route>(
  route: R,
  { params, query, body }: Parts,
  { signal, timeoutMs = 20_000, token }: SendOptions & { token?: string } = {},
): Promise<RouteResponse<R>> {
  const answer = await axios
    .request<unknown>({
      method: route.method,
      url: serverUrl(fillPath(route.path, params)),
      params: query,
      data: body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Content-Type': body === undefined ? false : 'application/json',
      },
      signal,
      timeout: timeoutMs,
      validateStatus: null,
    })
    .catch(() => {
      if (!signal?.aborted) checkConnection();
      throw errorFromAnswer(0, null);
    });
  // A captive portal answers 200 with a page of its own.
  if (answer.status >= 300 || (route.response && typeof answer.data !== 'object')) {
    throw errorFromAnswer(answer.status, answer.data);
  }
  return (route.response ? answer.data : undefined) as RouteResponse<R>;
}
