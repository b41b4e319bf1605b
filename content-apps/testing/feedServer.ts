// A web server on loopback that serves whatever a test puts on it.
import { once } from 'node:events';
import { createServer } from 'node:http';

export async function startFeedServer() {
  const pages = new Map();
  const requests = [];
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, origin);
    requests.push(url);
    const page = pages.get(url.pathname);
    if (!page) return response.writeHead(404).end();
    const body = typeof page.body === 'function' ? await page.body(url) : page.body;
    const raw = typeof body === 'string' || body instanceof Uint8Array;
    response.writeHead(200, page.headers).end(raw ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const host = `127.0.0.1:${server.address().port}`;
  const origin = `http://${host}`;

  return {
    /** For FETCH_ALLOW_HOSTS. */
    host,
    origin,
    requests,
    /** `body` is text, bytes, a JSON value, or a function of the URL that gives one. */
    put(path, body, headers = {}) {
      pages.set(path, { body, headers });
      return origin + path;
    },
    remove: (path) => pages.delete(path),
    close: () => server.close().closeAllConnections(),
  };
}
