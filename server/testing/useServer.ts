import { afterAll } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

/** One server for a whole test file: `const server = await useServer();` at its top. */
export async function useServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
