// A real server on a free loopback port, with a database of its own and a clock that tests move.
import type { Role } from '@signage/core/accounts/roles';
import type { Db } from '../src/platform/database/db';
import type { Services } from '../src/platform/services';
import { readSettings, type Environment } from '../src/platform/settings';
import { startServer, type Server, type ServerOptions } from '../src/server';
import { createAccount, type Account, type AccountOptions } from './accounts';
import { createClient, type Client } from './client';
import { createTestClock, type TestClock } from './clock';
import { readMail, type Mailed } from './mailbox';
import { createStorage, type Storage } from './storage';

export type { Account, Client };

export type TestServerOptions = Omit<ServerOptions, 'clock'> & {
  /** Settings, by their names in the environment. */
  env?: Environment;
  clock?: TestClock;
  /** Another server's, to run beside it on PostgreSQL. Its maker removes it. */
  storage?: Storage;
};

/** As a `Client`, it has no token. */
export type TestServer = Client & {
  readonly url: string;
  /** These three are new after each restart. */
  readonly running: Server;
  readonly services: Services;
  readonly db: Db;
  clock: TestClock;
  storage: Storage;
  /** The owner of a new organisation. */
  signUp(options?: AccountOptions): Promise<Account>;
  addMember(to: { orgId: string }, role: Role, email?: string): Promise<Account>;
  /** A client with this token, such as a device's. */
  as(token: string): Client;
  /** Timers run only this way, unless the server was started with `timers: true`. */
  runTimer(name: string): Promise<void>;
  /** Resolves once no job is running or ready to start. */
  jobsDone(): Promise<void>;
  mailTo(address: string): Promise<Mailed[]>;
  /** `stop` keeps the data, and `start` comes back on the same port. */
  stop(): Promise<void>;
  start(): Promise<void>;
  restart(): Promise<void>;
  /** Stops it and removes its data. */
  close(): Promise<void>;
};

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { env, clock = createTestClock(), storage = await createStorage(), ...rest } = options;
  const launch = (port: number) =>
    startServer(
      readSettings({
        HOST: '127.0.0.1',
        PORT: String(port),
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
        ...storage.env,
        ...env,
      }),
      { timers: false, ...rest, clock },
    );
  const removeStorage = async () => void (options.storage ?? (await storage.remove()));
  let running = await launch(0).catch(async (error: unknown) => {
    await removeStorage();
    throw error;
  });
  let stopped = false;
  const url = `http://127.0.0.1:${running.port}`;

  const server: TestServer = {
    ...createClient(
      () => url,
      () => undefined,
    ),
    url,
    clock,
    storage,
    get running() {
      return running;
    },
    get services() {
      return running.services;
    },
    get db() {
      return running.services.db;
    },
    signUp: (account = {}) => createAccount(server, account),
    addMember: ({ orgId }, role, email) => createAccount(server, { email }, { orgId, role }),
    as: (token) =>
      createClient(
        () => url,
        () => token,
      ),
    runTimer: (name) => running.services.timers.run(name),
    jobsDone: () => running.services.jobs.idle(),
    mailTo: (address) => readMail(running.services, address),
    async stop() {
      if (!stopped) await running.close();
      stopped = true;
    },
    async start() {
      running = await launch(running.port);
      stopped = false;
    },
    async restart() {
      await server.stop();
      await server.start();
    },
    async close() {
      await server.stop();
      await removeStorage();
    },
  };
  return server;
}
