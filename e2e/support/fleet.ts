// An organisation's screens and content, made through the API.
import { playlistRoutes } from '@signage/core/playlists/api';
import { layoutRoutes } from '@signage/core/layouts/api';
import { screenRoutes } from '@signage/core/screens/api';
import { addLocation, pairScreen, type PairedPlayer } from '../../server/testing/players';
import { openPlayer, pairCodeOn } from './player';
import type { Account, TestServer } from './server';

/** A location whose screens are online. Their players speak only when a test tells them to. */
export async function addSite(
  server: TestServer,
  owner: Account,
  name: string,
  screenNames: string[],
): Promise<PairedPlayer[]> {
  const { id: locationId } = await addLocation(owner, { name });
  return Promise.all(
    screenNames.map(async (screenName) => {
      const player = await pairScreen(server, owner, { name: screenName, locationId });
      await player.beat();
      return player;
    }),
  );
}

/** The real player, paired. */
export async function addRealScreen(
  server: TestServer,
  owner: Account,
  name: string,
  locationId?: string,
) {
  const player = await openPlayer(server.url);
  const location_id = locationId ?? (await addLocation(owner)).id;
  const { id } = await owner.call(screenRoutes.create, {
    body: { pair_code: await pairCodeOn(player), name, location_id },
  });
  return { player, id };
}

/** A playlist whose one item shows its own name in large letters. */
export async function addTextPlaylist(owner: Account, name: string) {
  const zones = [{ x: 0, y: 0, w: 1920, h: 1080, type: 'text' as const, text: name }];
  const layout = await owner.call(layoutRoutes.create, {
    body: { name: `${name} board`, width: 1920, height: 1080, zones },
  });
  return owner.call(playlistRoutes.create, {
    body: { name, items: [{ item_type: 'layout', item_id: layout.id }] },
  });
}
