import { lte } from 'drizzle-orm';
import type { Feature } from '../platform/feature';
import { mountLinkRoutes } from './linkRoutes';
import { mountMeRoutes } from './meRoutes';
import { servePages } from './pages/index';
import { mountPasswordRoutes } from './passwordRoutes';
import { links, sessions } from './tables';

export async function register(feature: Feature): Promise<void> {
  const { db, clock, timers } = feature.services;
  mountPasswordRoutes(feature);
  mountLinkRoutes(feature);
  mountMeRoutes(feature);
  await servePages(feature.http);

  timers.every('prune-sessions', 3_600_000, async () => {
    await db.delete(sessions).where(lte(sessions.expires_at, clock.iso()));
    await db.delete(links).where(lte(links.expires_at, clock.iso()));
  });
}
