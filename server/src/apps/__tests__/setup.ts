// A server that may fetch from one local feed server, and an organisation on it.
import { appRoutes } from '@signage/core/apps/api';
import { afterAll } from 'vitest';
import { startFeedServer } from '../../../../content-apps/testing/feedServer';
import { useServer } from '../../../testing/useServer';

export async function useApps() {
  const feeds = await startFeedServer();
  afterAll(feeds.close);
  const env = { FETCH_ALLOW_HOSTS: feeds.host, WEATHER_URL: feeds.origin };
  const server = await useServer({ env });
  const owner = await server.signUp({ plan: 'active' });
  const create = (app_key, config, name = app_key) =>
    owner.send(appRoutes.create, { body: { app_key, name, config } });
  const fetchesOf = (path) => feeds.requests.filter(({ pathname }) => pathname === path).length;
  return { feeds, env, server, owner, create, fetchesOf };
}
