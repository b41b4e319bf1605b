// A reverse proxy on loopback that caps bodies, counts what is uploaded, and can cut or hold uploads.
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

export async function startProxy(target: string, bodyCap = Infinity) {
  const port = Number(new URL(target).port);
  const proxy = {
    url: '',
    /** Bytes of uploads that were passed on. */
    passed: 0,
    /** Past this many, an upload's request meets `fault`. */
    limit: Infinity,
    fault: 'cut' as 'cut' | 'hold',
  };

  const server = createServer((incoming, outgoing) => {
    const { method, url: path, headers } = incoming;
    if (Number(headers['content-length']) > bodyCap) {
      return void incoming
        .resume()
        .on('end', () => outgoing.writeHead(413).end('<h1>Too large</h1>'));
    }
    const isUpload = 'upload-offset' in headers;
    if (isUpload && proxy.fault === 'cut' && proxy.passed >= proxy.limit)
      return void outgoing.destroy();
    const onward = request(
      { host: '127.0.0.1', port, method, path, headers, agent: false },
      (answer) => answer.pipe(outgoing.writeHead(answer.statusCode!, answer.headers)),
    );
    onward.on('error', () => outgoing.destroy());
    outgoing.on('close', () => onward.destroy());
    incoming.pipe(onward);
    if (!isUpload) return;
    incoming.on('data', (chunk: Buffer) => {
      proxy.passed += chunk.length;
      if (proxy.passed < proxy.limit) return;
      incoming.unpipe().pause();
      if (proxy.fault === 'cut') outgoing.destroy();
    });
  });
  server.on('upgrade', ({ url, headers }, socket) => {
    const onward = connect(port, '127.0.0.1');
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    onward.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    socket
      .on('error', () => onward.destroy())
      .pipe(onward.on('error', () => socket.destroy()))
      .pipe(socket);
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  proxy.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return proxy;
}
