// The two pages that the server draws itself: sign-up, and the step from a mail into the phone app.
import { PHONE_SCHEME } from '@signage/core/accounts/api';
import type { FastifyInstance } from 'fastify';
import { html } from '../../platform/html';
import { openToAll } from '../../platform/http/openToAll';
import { protect } from '../../platform/pages/protect';
import { page } from './page';
import { SIGN_UP_PAGE, SIGN_UP_SCRIPT } from './signUp';

const HTML = 'text/html; charset=utf-8';

export async function servePages(http: FastifyInstance): Promise<void> {
  await openToAll(http, async (scope) => {
    await protect(scope);
    scope.get('/signup', (_, reply) => reply.type(HTML).send(SIGN_UP_PAGE));
    scope.get('/signup.js', (_, reply) => reply.type('text/javascript').send(SIGN_UP_SCRIPT));
    for (const kind of ['magic', 'reset']) {
      scope.get<{ Querystring: { token?: unknown } }>(`/open/${kind}`, ({ query }, reply) => {
        const path = `${kind}?token=${encodeURIComponent(String(query.token ?? ''))}`;
        return reply.type(HTML).header('cache-control', 'no-store').send(openAppPage(path));
      });
    }
  });
}

/** Showing it spends nothing, so a mail scanner that follows the link does no harm. */
function openAppPage(path: string): string {
  return page(
    'Open Signage',
    'Your link is ready, and works once.',
    html`<a class="button" href="${PHONE_SCHEME}://${path}">Open the app</a>
      <a class="button outlined" href="/app/${path}">Continue in this browser</a>`,
  );
}
