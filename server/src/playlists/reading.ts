import { KEPT_VERSIONS, playlistRoutes as routes } from '@signage/core/playlists/api';
import type { Playlist, PlaylistDetail } from '@signage/core/playlists/api';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { playsAnyOf } from '../content/audience';
import { cardsOf } from '../content/cards';
import { found, notFound } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { screens } from '../screens/tables';
import { listPlaylists } from './summaries';
import { playlistVersions as versions, playlists } from './tables';
import { currentVersions, earlierVersion, ITEM_COUNT } from './versions';

export function mountReading({ services, mount }: Feature): void {
  const { db, clock } = services;
  const versionsOf = (orgId: string, id: string) =>
    and(eq(versions.playlist_id, playlists.id), eq(playlists.org_id, orgId), eq(playlists.id, id));

  async function withCards(orgId: string, playlist: Playlist): Promise<PlaylistDetail> {
    const cards = await cardsOf(
      services,
      orgId,
      playlist.items.map((item) => item.item_id),
    );
    return { ...playlist, cards };
  }

  mount(routes.list, ({ caller, query }) => listPlaylists(services, caller.orgId, query));

  mount(routes.get, async ({ caller: { orgId }, params: { id } }) => {
    const playlist = found(await currentVersions(db, orgId, [id]), 'Playlist');
    const audience = await playsAnyOf(db, orgId, [id], clock.now());
    const shapes = await db
      .select({ orientation: screens.orientation, screens: count() })
      .from(screens)
      .where(and(eq(screens.org_id, orgId), audience))
      .groupBy(screens.orientation);
    const counts = { landscape: 0, portrait: 0 };
    for (const shape of shapes) counts[shape.orientation] = shape.screens;
    return { ...(await withCards(orgId, playlist)), screens: counts };
  });

  mount(routes.versions, async ({ caller, params }) => {
    const { version, name, saved_at } = versions;
    const item_count = sql<number>`${sql.raw(ITEM_COUNT)}`;
    const items = await db
      .select({ version, name, saved_at, item_count, saved_by: users.email })
      .from(versions)
      .innerJoin(playlists, versionsOf(caller.orgId, params.id))
      .leftJoin(users, eq(users.id, versions.saved_by))
      .orderBy(desc(version))
      .limit(KEPT_VERSIONS);
    if (items.length === 0) throw notFound('Playlist');
    return { items, next_cursor: null };
  });

  mount(routes.version, async ({ caller: { orgId }, params }) =>
    withCards(orgId, await earlierVersion(db, orgId, params)),
  );
}
