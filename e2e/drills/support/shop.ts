// An organisation made through the API, as its owner would make it.
import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@signage/core/accounts/api';
import { alertRoutes, type Alert } from '@signage/core/alerts/api';
import { locationRoutes } from '@signage/core/locations/api';
import { screenRoutes } from '@signage/core/screens/api';
import sharp from 'sharp';
import { Client as PlayerClient } from '../../../server/src/demo/client';
import { SimulatedPlayer } from '../../../server/src/demo/simulatedPlayer';
import { PASSWORD } from '../../../server/testing/accounts';
import { createClient } from '../../../server/testing/client';
import { everyPage } from '../../../server/testing/tallies';
import { atEnd, startWebhook } from './site';

export type Shop = Awaited<ReturnType<typeof openShop>>;
export type Paired = { id: string; player: SimulatedPlayer };

export async function openShop(origin: string) {
  const login = { email: `${randomUUID()}@example.com`, password: PASSWORD };
  let token: string | undefined = undefined;
  const through = (address: string, other?: string) =>
    createClient(
      () => address,
      () => other ?? token,
    );
  const api = through(origin);
  const body = { ...login, organization_name: 'Corner Café' };
  token = (await api.call(accountRoutes.signUp, { body })).access_token;
  const webhook = await startWebhook();
  await api.call(alertRoutes.setWebhook, { body: { url: webhook.url } });

  const pools = new Map<string, PlayerClient>();
  atEnd(() => Promise.all([...pools.values()].map((pool) => pool.close())));

  return {
    api,
    login,
    through,
    posts: webhook.posts,
    async signIn() {
      token = (await api.call(accountRoutes.logIn, { body: login })).access_token;
    },
    async addLocation(name: string) {
      return (await api.call(locationRoutes.create, { body: { name, time_zone: 'UTC' } })).id;
    },
    /** A screen that is online, and whose player has not opened its socket. */
    async pair(name: string, location_id: string, address = origin): Promise<Paired> {
      if (!pools.has(address)) pools.set(address, new PlayerClient(address));
      const player = await SimulatedPlayer.register(pools.get(address)!);
      atEnd(() => player.stop());
      const { id } = await api.call(screenRoutes.create, {
        body: { pair_code: player.pairCode, name, location_id },
      });
      await player.sync();
      return { id, player };
    },
    /** By screen: the statuses that its alerts went to, oldest first. */
    async histories() {
      const histories: Record<string, Alert['to_status'][]> = {};
      for (const alert of await everyPage((query) => api.call(alertRoutes.list, { query }))) {
        (histories[alert.screen_id] ??= []).unshift(alert.to_status);
      }
      return histories;
    },
  };
}

/** A PNG that does not compress, so that it is about three bytes a pixel. */
export function noise(bytes: (count: number) => Buffer, side: number): Promise<Buffer> {
  const raw = { width: side, height: side, channels: 3 } as const;
  return sharp(bytes(side * side * 3), { raw })
    .png()
    .toBuffer();
}
