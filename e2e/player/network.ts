// What lies between a player and the server: a proxy on loopback that tests can make misbehave.
// Playwright's own routing would not do, since it turns off the browser's cache.
import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { Transform } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** Answers a request itself by returning true. `pass` sends it on, through `filter` if given. */
export type Meddler = (
  incoming: IncomingMessage,
  answer: ServerResponse,
  pass: (filter?: Transform) => true,
) => boolean | undefined;

export async function startNetwork(serverUrl: string) {
  const port = Number(new URL(serverUrl).port);
  const open = new Set<Socket>();
  const network = {
    port: 0,
    meddle: undefined as Meddler | undefined,
    sockets: true,
    /** Those that were sent on to the server. */
    heartbeats: [],
    fileRequests: [] as { hash: string; range?: string }[],
    /** Drops every connection, and from now on meddles in this way. */
    become(meddle: Meddler | undefined, { sockets = !meddle } = {}) {
      Object.assign(network, { meddle, sockets });
      for (const socket of open) socket.destroy();
    },
    close() {
      network.become(down);
      proxy.close();
    },
  };

  const proxy = createServer(async (incoming, answer) => {
    const body = await buffer(incoming).catch(() => Buffer.alloc(0));
    const { url: path = '', method, headers } = incoming;
    function pass(filter?: Transform): true {
      if (path === '/heartbeats' && body.length > 0) network.heartbeats.push(JSON.parse(`${body}`));
      if (isFile(incoming))
        network.fileRequests.push({ hash: path.slice(-64), range: headers.range });
      request({ host: '127.0.0.1', port, path, method, headers, agent: false }, (reply) => {
        answer.writeHead(reply.statusCode!, { ...reply.headers, connection: 'keep-alive' });
        pipeline(filter ? [reply, filter, answer] : [reply, answer]).catch(() => reply.destroy());
      })
        .on('error', () => answer.destroy())
        .end(body);
      return true;
    }
    if (!network.meddle?.(incoming, answer, pass)) pass();
  });
  proxy.on('connection', (socket) => open.add(socket.on('close', () => open.delete(socket))));
  proxy.on('upgrade', ({ url, headers }, socket) => {
    if (!network.sockets) return void socket.destroy();
    const upstream = connect(port, '127.0.0.1');
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    pipeline(socket, upstream, socket).catch(() => upstream.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  network.port = (proxy.address() as AddressInfo).port;
  return network;
}

export const isFile = ({ url = '' }: IncomingMessage) => url.startsWith('/device/files/');

export const down: Meddler = (_, answer) => Boolean(answer.destroy());

export const captivePortal: Meddler = (_, answer) =>
  Boolean(answer.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Sign in to Wi-Fi</h1>'));

export const proxyLogin: Meddler = (_, answer) =>
  Boolean(answer.writeHead(401, { 'content-type': 'application/json' }).end('{"code":"login"}'));

/** Sends each file up to this byte, and then nothing, without closing. */
export const stallFilesAfter =
  (bytes: number): Meddler =>
  (incoming, _, pass) => {
    let left = bytes - Number(incoming.headers.range?.match(/\d+/) ?? 0);
    const transform = function (chunk, _encoding, next) {
      this.push(chunk.subarray(0, left));
      if ((left -= chunk.length) > 0) next();
    };
    return isFile(incoming) && pass(new Transform({ transform }));
  };

export const damageFiles: Meddler = (incoming, _, pass) =>
  isFile(incoming) &&
  pass(new Transform({ transform: (chunk, _encoding, next) => next(null, chunk.reverse()) }));
