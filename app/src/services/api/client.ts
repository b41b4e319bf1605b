// Calls a route as the signed-in user, renewing the access token when it has run out.
import { accountRoutes } from '@signage/core/accounts/api';
import type { Route, RouteInput, RouteResponse } from '@signage/core/api/route';
import { accountKey, setSession, useSession } from '../session';
import { ApiError } from './ApiError';
import { refreshResources } from './cache';
import { send, type SendOptions } from './send';

const ACCESS_CHANGED = ['role_forbids', 'plan_expired', 'no_organization'];

export function accessToken(): string | undefined {
  return useSession.getState().session?.access_token;
}

async function renew(refused: string | undefined): Promise<void> {
  // Another browser tab may have renewed it already.
  await useSession.persist.rehydrate();
  const { session } = useSession.getState();
  if (!session || session.access_token !== refused) return;
  const renewed = await send(accountRoutes.refresh, {
    body: { refresh_token: session.refresh_token },
  }).catch((error: unknown) => {
    if (error instanceof ApiError && error.code === 'session_ended') return null;
    throw error;
  });
  if (accessToken() === refused) setSession(renewed);
}

let renewal: Promise<void> | undefined;

/** Replaces a token that the server refused. Many callers share one refresh. */
export function renewToken(refused: string | undefined): Promise<void> {
  return (renewal ??= renew(refused).finally(() => (renewal = undefined)));
}

/** Throws `ApiError`. In a view, prefer `useApiQuery` to read and `save` to write. */
export async function call<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: SendOptions,
): Promise<RouteResponse<R>> {
  if (route.access === 'public') return send(route, input, options);
  const account = accountKey();
  const token = accessToken();
  try {
    return await send(route, input, { ...options, token });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (ACCESS_CHANGED.includes(error.code)) void refreshResources('me');
    if (error.status !== 401) throw error;
    await renewToken(token);
    if (!account || accountKey() !== account) throw error;
    return send(route, input, { ...options, token: accessToken() });
  }
}
