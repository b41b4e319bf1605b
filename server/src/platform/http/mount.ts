// Serves a route that `core` declares: access, validation and the shape of the answer all follow.
import type { Route, RouteRequest, RouteResponse } from '@signage/core/api/route';
import type { RealtimeMessage } from '@signage/core/realtime/api';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { diskFull } from '../errors';
import type { Services } from '../services';
import type { CallerOf, Member } from './access';
import { validate } from './validate';

/** An answer sent as it stands: JSON that is already text, a stream, a 304. */
export class RawAnswer {
  constructor(
    readonly body: string | Buffer | NodeJS.ReadableStream | undefined,
    readonly headers: Record<string, string | number> = {},
    readonly status = 200,
  ) {}
}

export type Context<R extends Route> = RouteRequest<R> & {
  caller: CallerOf<R['access']>;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Answer<R extends Route> =
  (R extends { response: z.ZodType } ? RouteResponse<R> : unknown) | RawAnswer;

type Options = {
  /** In bytes. The default is 1 MiB. */
  bodyLimit?: number;
  /** For an editor's POST that changes nothing, so that other phones are not told to refetch. */
  quiet?: boolean;
};

export type Mount = <R extends Route>(
  route: R,
  handler: (context: Context<R>) => Promise<Answer<R>> | Answer<R>,
  options?: Options,
) => void;

const nothing = z.compile(z.strictObject({}).nullish());

/** The route's schemas as generated code, which checks several times faster. */
function compileSchemas({ params, query, body, response }: Route) {
  return {
    params: params && z.compile(params),
    query: query ? z.compile(query) : nothing,
    body: body ? z.compile(body) : nothing,
    response: response && z.compile(response),
  };
}

declare module 'fastify' {
  interface FastifyContextConfig {
    declared?: Route;
  }
}

export function createMount(http: FastifyInstance, { db, realtime, isOutOfRoom }: Services): Mount {
  return (route, handler, { bodyLimit, quiet } = {}) => {
    const { method, path, access, response } = route;
    const status = route.status ?? (response ? 200 : 204);
    const announces = !quiet && method !== 'GET' && /^(editor|owner)/.test(access);
    // What room is left on a full disk goes to heartbeats, signing in and deleting.
    const needsRoom = announces && method !== 'DELETE' && !path.endsWith('/delete');
    const changed: RealtimeMessage = { type: 'changed', resource: path.split('/')[1] ?? '' };
    let schemas: ReturnType<typeof compileSchemas> | undefined;

    http.route({
      method,
      url: path,
      bodyLimit,
      config: { access, declared: route },
      async handler(request, reply) {
        schemas ??= compileSchemas(route);
        if (needsRoom && isOutOfRoom()) throw diskFull();
        const context = {
          params: schemas.params && validate(schemas.params, request.params),
          query: validate(schemas.query, request.query),
          body: validate(schemas.body, request.body),
          caller: request.caller,
          request,
          reply,
        };
        const answer = await handler(context as unknown as Context<typeof route>);
        if (announces) realtime.toOrg(db, (request.caller as Member).orgId, changed);
        if (reply.sent) return reply;
        if (answer instanceof RawAnswer) {
          if (typeof answer.body === 'string') reply.type('application/json; charset=utf-8');
          return reply.code(answer.status).headers(answer.headers).send(answer.body);
        }
        // Parsing drops every key that the route does not declare, so a row can be returned whole.
        return reply.code(status).send(schemas.response?.parse(answer));
      },
    });
  };
}
