// `/openapi.json` and `/docs`, drawn from the routes that were mounted.
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { errorBody } from '@signage/core/api/errors';
import type { Access, Route } from '@signage/core/api/route';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { openToAll } from './openToAll';

const WHO: Record<Access, string> = {
  public: 'Needs no token.',
  device: 'For a player, with its device token.',
  user: 'For anyone signed in.',
  member: 'For any member, on any plan.',
  editor: 'For editors and owners, until the plan expires.',
  owner: 'For owners, until the plan expires.',
  owner_any_plan: 'For owners, on any plan.',
};

function describe(route: Route | undefined): FastifySchema {
  if (!route) return { hide: true };
  const { summary, access, path, params, query, body, response, status } = route;
  return {
    summary,
    description: WHO[access],
    tags: [path.split('/')[1] ?? ''],
    security: access === 'public' ? [] : [{ bearer: [] }],
    params,
    querystring: query,
    body,
    response: { [status ?? (response ? 200 : 204)]: response ?? z.null(), '4xx': errorBody },
  };
}

/** Call it before mounting any route. */
export async function serveOpenApi(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Signage API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (entry) =>
      jsonSchemaTransform({ ...entry, schema: describe(entry.route.config?.declared) }),
  });
  await openToAll(http, async (scope) => {
    scope.get('/openapi.json', () => http.swagger());
    await scope.register(swaggerUi, {
      routePrefix: '/docs',
      uiConfig: { layout: 'BaseLayout' },
      theme: { title: 'Signage API' },
    });
  });
}
