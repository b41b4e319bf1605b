// The whole server, as the command line and the tests start it.
import type { AddressInfo } from 'node:net';
import type { Route } from '@signage/core/api/route';
import type { FastifyInstance } from 'fastify';
import { FEATURES } from './features';
import { answerOperator } from './operator/socket';
import type { Clock } from './platform/clock';
import type { Database } from './platform/database/open';
import { codeOf, OperatorError } from './platform/errors';
import { createHttp } from './platform/http/createHttp';
import { createMount, type Mount } from './platform/http/mount';
import { openServices } from './platform/openServices';
import { DIST } from './platform/paths';
import type { Services } from './platform/services';
import type { Settings } from './platform/settings';

export type ServerOptions = {
  clock?: Clock;
  /** False leaves each timer to `services.timers.run`. */
  timers?: boolean;
  /** The folder that holds `app/` and `player/`. */
  distDir?: string;
  features?: typeof FEATURES;
};

export type Server = {
  services: Services;
  database: Database;
  http: FastifyInstance;
  port: number;
  /** Every route that was mounted. */
  routes: Route[];
  close(): Promise<void>;
};

/** How long requests under way get to finish. A cut upload resumes after the restart. */
const SHUTDOWN_GRACE_MS = 3000;

export async function startServer(
  settings: Settings,
  options: ServerOptions = {},
): Promise<Server> {
  const { clock, timers = true, distDir = DIST, features = FEATURES } = options;
  const opened = await openServices(settings, clock);
  const { services, database } = opened;
  let http: FastifyInstance | undefined;

  async function close(): Promise<void> {
    const cut = setTimeout(() => http?.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await http?.close();
    clearTimeout(cut);
    await opened.close();
  }

  try {
    http = await createHttp(services, distDir);
    const routes: Route[] = [];
    const serve = createMount(http, services);
    const mount: Mount = (route, ...rest) => {
      routes.push(route);
      serve(route, ...rest);
    };
    for (const feature of features) await feature.register({ services, mount, http });
    await services.jobs.start();

    const port = await listen(http, settings);
    settings.publicUrl = settings.publicUrl.replace(/:0$/, `:${port}`);
    if (timers) services.timers.start();
    database.lock?.onConnection((socket) => void answerOperator(opened, socket));
    return { services, database, http, port, routes, close };
  } catch (error) {
    await close();
    throw error;
  }
}

async function listen(http: FastifyInstance, { port, host }: Settings): Promise<number> {
  // After an outage every player reconnects at once.
  const on = (address: string) => http.listen({ port, host: address, backlog: 4096 });
  try {
    // `::` takes IPv4 too, but fails on a machine without IPv6.
    await (host ? on(host) : on('::').catch(() => on('0.0.0.0')));
  } catch (error) {
    if (codeOf(error) !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} is in use. Stop what is using it, or set PORT.`);
  }
  return (http.server.address() as AddressInfo).port;
}
