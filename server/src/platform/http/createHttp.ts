// Fastify with everything that is not a feature.
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import Fastify, { errorCodes, type FastifyInstance } from 'fastify';
import { rawQuery } from '../database/db';
import { notFound } from '../errors';
import { servePages } from '../pages/pages';
import { mountRealtime } from '../realtime/route';
import type { Services } from '../services';
import { guardRoutes } from './access';
import { errorHandler } from './errorHandler';
import { serveOpenApi } from './openapi';

export async function createHttp(services: Services, distDir: string): Promise<FastifyInstance> {
  const { settings, log, db } = services;
  const { trustProxy } = settings;
  const http = Fastify({
    trustProxy:
      typeof trustProxy === 'string'
        ? trustProxy
        : trustProxy > 0 && ((_, hop) => hop < trustProxy),
    frameworkErrors: errorHandler(log),
    routerOptions: { maxParamLength: 1000 },
    // Drops a silent connection. A limit on the whole request would cut long uploads.
    connectionTimeout: 180_000,
  });
  http.setErrorHandler(errorHandler(log));
  http.setNotFoundHandler(() => Promise.reject(notFound('Address')));
  acceptOnlyJson(http);

  // Any origin may call: requests carry a token, never a cookie.
  await http.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
    maxAge: 86_400,
  });
  await http.register(websocket, {
    options: { maxPayload: 4096 },
    // Waiting for a goodbye from a player that has gone would hold up the shutdown.
    preClose(done) {
      for (const socket of http.websocketServer.clients) socket.terminate();
      http.websocketServer.close(() => done());
    },
  });
  guardRoutes(http, services);
  await serveOpenApi(http);
  await servePages(http, distDir);
  mountRealtime(http, services);

  http.get('/health', { config: { access: 'public' } }, async (_, reply) => {
    await rawQuery(db, 'select 1');
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
  return http;
}

/** Clients often label a request that has no body, so an empty one passes under any type. */
function acceptOnlyJson(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) => (body ? parseJson(request, body, done) : done(null)),
  );
  http.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) =>
    done(body.length > 0 ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null),
  );
}
