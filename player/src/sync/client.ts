// The player's requests. A captive portal or proxy may answer any of them, so a status alone is
// never believed: only this server's own `device_revoked` ends a pairing.
import type { RouteInput, RouteResponse } from '@signage/core/api/route';
import type { deviceRoutes } from '@signage/core/device/api';
import { Alarm } from './pacing';

type Routes = typeof deviceRoutes;
type Name = keyof Routes;

// Repeated here, and held to the declarations by their type, so that the player ships no schemas.
const ROUTES: { [N in Name]: [Routes[N]['method'], Routes[N]['path']] } = {
  register: ['POST', '/device/register'],
  manifest: ['GET', '/device/manifest'],
  programme: ['GET', '/device/content/:type/:id/:hash'],
  file: ['GET', '/device/files/:hash'],
  appData: ['GET', '/device/apps/:id/data'],
  deleted: ['POST', '/device/deleted'],
  heartbeat: ['POST', '/heartbeats'],
  finishCommand: ['POST', '/device/commands/:id'],
};

const SILENCE_MS = 30_000;
export const NOT_OUR_SERVER = 'something other than the signage server answered';

export class Refusal extends Error {
  constructor(
    readonly status: number,
    /** Absent when the answer was not the server's own. */
    readonly code: string | undefined,
  ) {
    super(`the server answered ${status}`);
  }
}

type Options = { headers?: Record<string, string>; signal?: AbortSignal };

/** Reads an answer. A long one calls `alive` as it arrives, to put off the time limit. */
type Reader<T> = (response: Response, alive: () => void) => Promise<T>;

export async function readJson<T>(response: Response): Promise<T> {
  if (!response.headers.get('content-type')?.includes('json')) throw new Error(NOT_OUR_SERVER);
  return response.json();
}

export class Client {
  constructor(
    readonly token: string | null,
    private readonly onRevoked: () => void = () => undefined,
  ) {}

  call<N extends Name>(
    name: N,
    input: RouteInput<Routes[N]>,
    options?: Options,
  ): Promise<RouteResponse<Routes[N]>> {
    return this.request<N, RouteResponse<Routes[N]>>(name, input, readJson, options);
  }

  async request<N extends Name, T>(
    name: N,
    input: RouteInput<Routes[N]>,
    read: Reader<T>,
    { headers, signal }: Options = {},
  ): Promise<T> {
    const [method, path] = ROUTES[name];
    const { params, body } = input as { params?: Record<string, string>; body?: unknown };
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const silence = new Alarm(abort);
    const alive = (): void => silence.set(SILENCE_MS);
    alive();
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
      const response = await fetch(
        path.replace(/:(\w+)/g, (_, key: string) => params?.[key] ?? ''),
        {
          method,
          // The browser's cache holds the player's own page, which media must not push out.
          cache: 'no-store',
          signal: controller.signal,
          body: JSON.stringify(body),
          headers: {
            ...(this.token && { authorization: `Bearer ${this.token}` }),
            ...(body !== undefined && { 'content-type': 'application/json' }),
            ...headers,
          },
        },
      );
      if (response.status >= 400) throw await this.refusalOf(response);
      return await read(response, alive);
    } catch (error) {
      if (controller.signal.aborted) throw new Error('the server stopped answering');
      // Also drops whatever is left of the answer.
      abort();
      throw error;
    } finally {
      silence.clear();
      signal?.removeEventListener('abort', abort);
    }
  }

  private async refusalOf(response: Response): Promise<Refusal> {
    const body = await readJson<{ code?: string } | null>(response).catch(() => null);
    if (response.status === 401 && body?.code === 'device_revoked') this.onRevoked();
    return new Refusal(response.status, body?.code);
  }
}
