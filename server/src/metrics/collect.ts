// What is measured. Requests are timed as they end, and the rest is read when it is asked for.
import { setTimeout as sleep } from 'node:timers/promises';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { rawQuery } from '../platform/database/db';
import type { Feature } from '../platform/feature';

/** A scrape must answer while the database does not, which is when it is most wanted. */
const QUERY_TIMEOUT_MS = 3000;

/** Each gives a `value` and its labels. They cover the installation, on whichever process. */
const QUERIES = [
  {
    name: 'signage_database_up',
    help: '1 if the database answered',
    labelNames: [],
    query: 'select 1 as value',
  },
  {
    name: 'signage_database_bytes',
    help: 'The size of the database',
    labelNames: [],
    query: 'select pg_database_size(current_database()) as value',
  },
  {
    name: 'signage_screens',
    help: 'Screens, by status',
    labelNames: ['status'],
    query: 'select status, count(*) as value from screens group by 1',
  },
  {
    name: 'signage_uploads',
    help: 'Uploads that are not ready, by state',
    labelNames: ['state'],
    query: `select state, count(*) as value from uploads
      where state <> 'ready' and asset_id is not null group by 1`,
  },
  {
    name: 'signage_jobs',
    help: 'Background jobs that are waiting or running',
    labelNames: ['queue', 'state'],
    query: `select name as queue, state, count(*) as value from pgboss.job
      where state <= 'active' group by 1, 2`,
  },
];

export function collectMetrics({ services: { db, files }, http }: Feature): Registry {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const durations = new Histogram({
    name: 'signage_request_seconds',
    help: 'Time to answer, by route pattern',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers,
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    // Never the address itself, which may hold a token and has endless values.
    const route = routeOptions.url ?? 'unknown';
    durations.observe({ method, route, status: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });

  const gauge = (name: string, help: string, read: () => number | Promise<number>): Gauge =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });
  gauge(
    'signage_sockets',
    'Open sockets of players and apps',
    () => http.websocketServer.clients.size,
  );
  gauge('signage_disk_spare_bytes', 'Room that is left for uploads', files.spareBytes);

  for (const { query, ...description } of QUERIES) {
    let asking: Promise<Record<string, string>[]> | undefined;
    new Gauge({
      ...description,
      registers,
      async collect() {
        // Scrapes share a question, so that a stalled database gathers no queue of them.
        asking ??= rawQuery(db, query)
          .then(
            ({ rows }) => rows,
            () => [],
          )
          .finally(() => (asking = undefined));
        const rows = await Promise.race([asking, sleep(QUERY_TIMEOUT_MS, [], { ref: false })]);
        this.reset();
        for (const { value, ...labels } of rows) this.set(labels, Number(value));
      },
    });
  }
  return registry;
}
