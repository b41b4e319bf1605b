import type { FastifyInstance } from 'fastify';
import type { Mount } from './http/mount';
import type { Services } from './services';

/** What each `<feature>/index.ts` gets, to register its routes, jobs, timers and listeners. */
export type Feature = {
  services: Services;
  mount: Mount;
  /** For sockets and byte streams. Give each route `config: { access }`, or it stays closed. */
  http: FastifyInstance;
};
