// An organisation with an open app, and shorthands for tests of its screens.
import { alertRoutes } from '@signage/core/alerts/api';
import type { CommandKind } from '@signage/core/device/api';
import { layoutRoutes } from '@signage/core/layouts/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { screenRoutes, type ScreenChanges } from '@signage/core/screens/api';
import { OUTAGE_GRACE_MS } from '@signage/core/screens/status';
import { pairScreen } from './players';
import type { Account, TestServer } from './server';

export const MINUTE = 60_000;

type Named = { screenId: string };
type PairOptions = Parameters<typeof pairScreen>[2];

/** Listens as this user. The function returns the titles of the pushes since its last call. */
export async function pushesTo(server: TestServer, user: Account) {
  const app = await user.connect();
  async function pushes(): Promise<string[]> {
    // Messages keep their order, so once this one has come, so has every earlier push.
    server.services.realtime.toUser(server.db, user.userId, { type: 'marker' });
    await app.next('marker');
    return app.messages
      .splice(0)
      .flatMap(({ type, title }) => (type === 'push' ? String(title) : []));
  }
  return { app, pushes };
}

export async function fleetOf(server: TestServer) {
  server.clock.advance(OUTAGE_GRACE_MS);
  const owner = await server.signUp({ plan: 'active' });
  const pair = (options?: PairOptions) => pairScreen(server, owner, options);
  return {
    owner,
    ...(await pushesTo(server, owner)),
    pair,
    async online(options?: PairOptions) {
      const player = await pair(options);
      await player.beat();
      return player;
    },
    /** Moves the clock, then sweeps. */
    async pass(ms: number) {
      server.clock.advance(ms);
      await server.runTimer('sweep');
    },
    get: ({ screenId: id }: Named) => owner.call(screenRoutes.get, { params: { id } }),
    change: ({ screenId: id }: Named, body: ScreenChanges) =>
      owner.call(screenRoutes.update, { params: { id }, body }),
    command: ({ screenId: id }: Named, kind: CommandKind) =>
      owner.call(screenRoutes.sendCommand, { params: { id }, body: { kind } }),
    /** The statuses that its alerts went to, oldest first. */
    async changes({ screenId: screen_id }: Named) {
      const { items } = await owner.call(alertRoutes.list, { query: { screen_id } });
      return items.map((alert) => alert.to_status).reverse();
    },
    /** Holds one layout, named after it. */
    async playlist(name: string) {
      const zones = [{ x: 0, y: 0, w: 1920, h: 1080, type: 'text' as const, text: name }];
      const layout = await owner.call(layoutRoutes.create, {
        body: { name: `${name} layout`, width: 1920, height: 1080, zones },
      });
      const items = [{ item_type: 'layout' as const, item_id: layout.id }];
      return owner.call(playlistRoutes.create, { body: { name, items } });
    },
  };
}
