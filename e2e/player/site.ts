// An organisation with one screen, run through the API, and the network that its player is on.
import { playlistRoutes } from '@signage/core/playlists/api';
import { ruleRoutes } from '@signage/core/schedules/api';
import { screenRoutes } from '@signage/core/screens/api';
import { eq } from 'drizzle-orm';
import type { Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { storeDerived } from '../../server/src/media/storedFiles';
import { assets, mediaFiles } from '../../server/src/media/tables';
import { solidImage, uploadAsset } from '../../server/testing/media';
import { addLocation } from '../../server/testing/players';
import { LAN_HOST, openWindow } from '../support/browser';
import { pairCodeOn } from '../support/player';
import type { TestServer } from '../support/server';
import { startNetwork } from './network';

export const TV = { viewport: { width: 480, height: 270 } };

export async function openSite(server: TestServer, time_zone = 'Europe/London') {
  const owner = await server.signUp({ plan: 'active' });
  const location = await addLocation(owner, { time_zone });
  const network = await startNetwork(server.url);
  onTestFinished(network.close);
  const params = { id: '' };
  let pictures = 0;

  const file = (name: string, data: Buffer, mime: string) =>
    uploadAsset(owner, { name, data, mime });
  /** An item may be an asset or `[asset, fields]`. */
  const itemsOf = (items) =>
    items.map((item) => {
      const [{ id }, fields] = [item].flat();
      return { item_type: 'asset', item_id: id, ...fields };
    });

  const site = {
    owner,
    network,
    params,
    origin: `http://${LAN_HOST}:${network.port}`,
    file,
    /** Each is a pixel wider than the last, so that no two share a hash. */
    picture: async (name: string, colour = 'green') =>
      file(name, (await solidImage(colour, name, 320 + pictures++, 180)).data, 'image/png'),
    /** Screens get it padded to this size. Making a real picture that large would take long. */
    async heavyPicture(name: string, size: number) {
      const { id } = await site.picture(name);
      const [{ upload_id }] = await server.db.select().from(assets).where(eq(assets.id, id));
      const data = Buffer.concat([(await solidImage('red')).data, Buffer.from(id)], size);
      const row = await storeDerived(
        server.services.files,
        { upload_id, role: 'screen', mime: 'image/png' },
        data,
      );
      await server.db.insert(mediaFiles).values(row);
      const playable = [{ hash: row.hash, bytes: row.bytes, mime: row.mime }];
      await server.db.update(assets).set({ playable }).where(eq(assets.id, id));
      return { id };
    },
    playlist: (items, fields = {}) =>
      owner.call(playlistRoutes.create, {
        body: { name: 'Playlist', items: itemsOf(items), ...fields },
      }),
    /** A playlist of one new picture. */
    poster: async (name: string) => site.playlist([await site.picture(name)]),
    /** Saves it with the items that it has, as `edit` changes them. */
    async edit({ id }, edit) {
      const { name, version, items } = await owner.call(playlistRoutes.get, { params: { id } });
      const body = { name, version, items: edit(items, (...added) => itemsOf(added)) };
      return owner.call(playlistRoutes.save, { params: { id }, body });
    },
    change: (body) => owner.call(screenRoutes.update, { params, body }),
    assign: ({ id }, assigned_type = 'playlist') => site.change({ assigned_type, assigned_id: id }),
    rule: ({ id }, start_time: string, end_time: string, fields = {}) =>
      owner.call(ruleRoutes.create, {
        body: {
          target_type: 'screen',
          target_id: params.id,
          content_type: 'playlist',
          content_id: id,
          start_date: '2020-01-01',
          start_time,
          end_time,
          ...fields,
        },
      }),
    screen: () => owner.call(screenRoutes.get, { params }),
    /** Waits until the phone would show this. */
    reports: (fields) => expect.poll(site.screen).toMatchObject(fields),
    async pair(page: Page) {
      const body = { pair_code: await pairCodeOn(page), name: 'Till', location_id: location.id };
      params.id = (await owner.call(screenRoutes.create, { body })).id;
      await site.reports({ status: 'online', up_to_date: true });
    },
    /** A paired player. With `stoppedAt`, its clock moves only when the test moves it. */
    async player({ stoppedAt, before, ...options } = {}) {
      const page = await openWindow({ ...TV, ...options });
      if (stoppedAt !== undefined) {
        await page.clock.install({ time: new Date(stoppedAt).getTime() - 3_600_000 });
        await page.clock.pauseAt(stoppedAt);
      }
      await before?.(page);
      await page.goto(`${site.origin}/player`);
      await site.pair(page);
      return page;
    },
  };
  return site;
}
