// A route is declared once. The server mounts it, the app calls it and OpenAPI describes it.
import type { z } from 'zod';

/**
 * Who may call a route:
 * - `public`: anyone
 * - `device`: a player, by its device token
 * - `user`: anyone signed in, even without an organisation
 * - `member`: any role, on any plan
 * - `editor`, `owner`: that role or higher, while the plan has not expired
 * - `owner_any_plan`: an owner, even after expiry
 */
export type Access =
  'public' | 'device' | 'user' | 'member' | 'editor' | 'owner' | 'owner_any_plan';

export type Route = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each key of `params`. */
  path: string;
  summary: string;
  access: Access;
  /** Defaults to 200 with a `response` and 204 without. */
  status?: 201 | 202;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response?: z.ZodType;
};

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = { [K in Part & keyof R]: z.input<R[K]> };

/** What a handler receives, after validation and defaults. */
export type RouteRequest<R extends Route> = { [K in Part & keyof R]: z.output<R[K]> };

export type RouteResponse<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : undefined;

export function defineRoutes<const T extends Record<string, Route>>(routes: T): T {
  return routes;
}
