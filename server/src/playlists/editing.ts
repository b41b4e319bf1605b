import { playlistRoutes as routes } from '@signage/core/playlists/api';
import type { Playlist } from '@signage/core/playlists/api';
import { MAX_ITEMS, TOO_MANY_ITEMS } from '@signage/core/playlists/items';
import { eq } from 'drizzle-orm';
import { withContentLock } from '../content/lock';
import { releaseContent } from '../content/release';
import type { Tx } from '../platform/database/db';
import { found, invalid } from '../platform/errors';
import type { Feature } from '../platform/feature';
import type { Member } from '../platform/http/access';
import { createPlaylist, saveOrder, saveVersion } from './saving';
import { playlists } from './tables';
import { currentVersions } from './versions';

export function mountEditing({ services, mount }: Feature): void {
  const { db } = services;

  function withPlaylist<T>(
    { orgId }: Member,
    id: string,
    work: (tx: Tx, playlist: Playlist) => Promise<T>,
  ): Promise<T> {
    return withContentLock(db, orgId, async (tx) =>
      work(tx, found(await currentVersions(tx, orgId, [id]), 'Playlist')),
    );
  }

  mount(routes.create, ({ caller, body }) =>
    withContentLock(db, caller.orgId, (tx) => createPlaylist(services, tx, caller, body)),
  );

  mount(routes.save, ({ caller, params, body }) =>
    withContentLock(db, caller.orgId, (tx) =>
      saveVersion(services, tx, caller, { ...body, ...params }),
    ),
  );

  mount(routes.reorder, ({ caller, params, body }) =>
    withContentLock(db, caller.orgId, (tx) =>
      saveOrder(services, tx, caller, { ...body, ...params }),
    ),
  );

  mount(routes.rename, ({ caller, params, body }) =>
    withPlaylist(caller, params.id, (tx, playlist) =>
      saveVersion(services, tx, caller, { ...playlist, ...body }),
    ),
  );

  mount(routes.append, ({ caller, params, body }) =>
    withPlaylist(caller, params.id, (tx, playlist) => {
      const items = [...playlist.items, ...body.items];
      if (items.length > MAX_ITEMS)
        throw invalid(`${TOO_MANY_ITEMS}, and this one has ${playlist.items.length}`, 'items');
      return saveVersion(services, tx, caller, { ...playlist, items });
    }),
  );

  mount(routes.duplicate, ({ caller, params, body }) =>
    withPlaylist(caller, params.id, (tx, { transition, items }) =>
      createPlaylist(services, tx, caller, {
        ...body,
        transition,
        items: items.map(({ id, ...item }) => item),
      }),
    ),
  );

  mount(routes.remove, ({ caller, params, query }) =>
    withPlaylist(caller, params.id, async (tx, { id }) => {
      await releaseContent(services, tx, caller.orgId, [{ type: 'playlist', id }], query.force);
      await tx.delete(playlists).where(eq(playlists.id, id));
    }),
  );
}
