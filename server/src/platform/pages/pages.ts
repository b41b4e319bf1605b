// The app's web build and the player, from `dist/`.
import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import files from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { ApiError, notFound } from '../errors';
import { openToAll } from '../http/openToAll';
import { allowFraming, OWN, protect } from './protect';

/** Decades, because a TV may have cached a file while its clock was years behind. */
const FOR_EVER = 'public, max-age=1000000000, immutable';
/** Without a service worker, only a long max-age lets a TV start its page while offline. */
const PLAYER_PAGE = 'public, max-age=1000000000';
const HASHED = /^(assets|_expo\/static)\//;

const ANY_SITE = ['http:', 'https:'];

export async function servePages(http: FastifyInstance, distDir: string): Promise<void> {
  await openToAll(http, async (scope) => {
    await protect(scope);
    const send = await serveFolder(scope, join(distDir, 'app'));
    for (const path of ['/', '/app']) scope.get(path, (_, reply) => reply.redirect('/app/'));
    scope.get<{ Params: { '*': string } }>('/app/*', ({ params }, reply) =>
      send(reply, extname(params['*']) ? params['*'] : 'index.html', 'no-cache'),
    );
  });

  await openToAll(http, async (scope) => {
    const media = [...OWN, ...ANY_SITE];
    // The page has one inline script, and its own policy narrows this to that script's hash.
    const scriptSrc = ["'self'", "'unsafe-inline'"];
    await protect(scope, { scriptSrc, imgSrc: media, mediaSrc: media, frameSrc: ANY_SITE });
    const send = await serveFolder(scope, join(distDir, 'player'));
    scope.get('/player', (_, reply) => send(reply, 'index.html', PLAYER_PAGE));
    scope.get<{ Params: { '*': string } }>('/player/*', ({ params }, reply) => {
      const file = params['*'] || 'index.html';
      // The app frames the preview from whichever origin it is served.
      if (file === 'preview.html') allowFraming(reply);
      reply.header('service-worker-allowed', '/player');
      return send(reply, file, file === 'index.html' ? PLAYER_PAGE : 'no-cache');
    });
  });
}

type Send = (reply: FastifyReply, file: string, caching: string) => FastifyReply;

async function serveFolder(scope: FastifyInstance, root: string): Promise<Send> {
  await scope.register(files, { root, serve: false, preCompressed: true, cacheControl: false });
  return (reply, file, caching) => {
    if (existsSync(join(root, file))) {
      return reply.header('cache-control', HASHED.test(file) ? FOR_EVER : caching).sendFile(file);
    }
    if (file !== 'index.html') throw notFound('File');
    throw new ApiError(404, 'not_built', 'This page has not been built. Run npm run build');
  };
}
