// The real server for browser tests: it serves the built app and player, and its timers run.
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../server/testing/server';

export type { Account, TestServer } from '../../server/testing/server';

export function startServer(options: TestServerOptions = {}): Promise<TestServer> {
  return startTestServer({ timers: true, ...options });
}
