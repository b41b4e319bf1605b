// What a server's features share. Several servers may live in one process, so state belongs in a
// feature's closure or in `perServer`, never in a module's variables.
import type { Clock } from './clock';
import type { Db } from './database/db';
import type { Events } from './events/events';
import type { Files } from './files/index';
import type { Jobs } from './jobs/jobs';
import type { Timers } from './jobs/timers';
import type { Keys } from './keys';
import type { Limits } from './limits';
import type { Log } from './log';
import type { Mail } from './mail/mail';
import type { Outbound } from './outbound/outbound';
import type { Realtime } from './realtime/realtime';
import type { Settings } from './settings';

export type Services = {
  settings: Settings;
  clock: Clock;
  log: Log;
  db: Db;
  events: Events;
  jobs: Jobs;
  timers: Timers;
  mail: Mail;
  realtime: Realtime;
  keys: Keys;
  limits: Limits;
  outbound: Outbound;
  files: Files;
  /** True while the embedded database's disk is full, and it lives on its reserve. */
  isOutOfRoom(): boolean;
  /** Runs at shutdown, after requests, timers and jobs have ended and before the database closes. */
  onStop(cleanUp: () => unknown): void;
};

/** Makes one value for each server, on first use: `const cacheOf = perServer(() => new Map())`. */
export function perServer<T>(create: (services: Services) => T): (services: Services) => T {
  const values = new WeakMap<Services, { value: T }>();
  return (services) => {
    let held = values.get(services);
    if (!held) values.set(services, (held = { value: create(services) }));
    return held.value;
  };
}
