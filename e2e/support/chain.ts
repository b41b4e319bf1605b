// The demo's café chain, with its simulated players running, on a test server.
import { accountRoutes } from '@signage/core/accounts/api';
import { alertRoutes } from '@signage/core/alerts/api';
import { Client } from '../../server/src/demo/client';
import { startSample } from '../../server/src/demo/sample';
import type { TestServer } from './server';

export async function addChain(server: TestServer, screenCount: number) {
  const client = new Client(server.url);
  const login = { email: 'chain@example.com', password: 'a long enough password' };
  const players = await startSample(server.services, client, login, screenCount);
  const session = await server.call(accountRoutes.logIn, { body: login });
  const owner = server.as(session.access_token);
  // The chain's faults would otherwise bring toasts at moments that no test chose.
  await owner.call(alertRoutes.updateSettings, { body: { push: false } });
  const stop = () => {
    for (const player of players) player.stop();
    return client.close();
  };
  return { login, session, owner, players, stop };
}
