// Metrics get a port of their own, so that nothing that reaches the app can read them.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { codeOf, OperatorError } from '../platform/errors';
import type { Feature } from '../platform/feature';

export async function register(feature: Feature): Promise<void> {
  const { settings, log, onStop } = feature.services;
  const { metricsPort, metricsHost } = settings;
  if (metricsPort === undefined) return;
  const { collectMetrics } = await import('./collect');
  const registry = collectMetrics(feature);

  const server = createServer((request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    registry.metrics().then(
      (text) => response.writeHead(200, { 'content-type': registry.contentType }).end(text),
      (err: unknown) => {
        log.error({ err }, 'Metrics could not be collected');
        response.writeHead(500).end();
      },
    );
  });
  await once(server.listen(metricsPort, metricsHost), 'listening').catch((error: unknown) => {
    throw new OperatorError(
      `Cannot serve metrics on ${metricsHost}:${metricsPort} (${codeOf(error)}). Check METRICS_PORT and METRICS_HOST.`,
    );
  });
  onStop(() => {
    server.close();
    server.closeAllConnections();
  });
}
