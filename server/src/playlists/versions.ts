// Reads and writes the versions of playlists. Every change to one goes through `saveVersion`.
import { randomUUID } from 'node:crypto';
import { fold } from '@signage/core/api/search';
import type { Transition } from '@signage/core/content/refs';
import type { Playlist } from '@signage/core/playlists/api';
import { KEPT_VERSIONS } from '@signage/core/playlists/api';
import type { ItemInput } from '@signage/core/playlists/items';
import { and, eq, lte, sql } from 'drizzle-orm';
import { tellAudience } from '../content/changes';
import { recordUses } from '../content/holders';
import { among } from '../platform/database/among';
import type { Db, Tx } from '../platform/database/db';
import { conflict, found } from '../platform/errors';
import type { Services } from '../platform/services';
import { completeItems } from './items';
import { playlistVersions as versions, playlists } from './tables';

/** `userId` is null when a deletion elsewhere makes the version. */
export type Author = { orgId: string; userId: string | null };

type Draft = { name: string; transition?: Transition; items: ItemInput[] };

export const versionColumns = {
  id: playlists.id,
  name: versions.name,
  version: versions.version,
  transition: versions.transition,
  items: versions.items,
  updated_at: versions.saved_at,
};

export async function currentVersions(db: Db, orgId: string, ids: string[]): Promise<Playlist[]> {
  if (ids.length === 0) return [];
  return db
    .select(versionColumns)
    .from(playlists)
    .innerJoin(
      versions,
      and(eq(versions.playlist_id, playlists.id), eq(versions.version, playlists.version)),
    )
    .where(and(eq(playlists.org_id, orgId), among(playlists.id, ids)));
}

/** The caller holds `lockContent`. */
export async function createPlaylist(
  services: Services,
  tx: Tx,
  author: Author,
  draft: Draft,
): Promise<Playlist> {
  const id = randomUUID();
  const { name } = draft;
  const empty = {
    id,
    org_id: author.orgId,
    name,
    folded_name: '',
    version: 0,
    updated_at: services.clock.iso(),
  };
  await tx.insert(playlists).values({ ...empty, transition: 'cut' });
  return saveVersion(services, tx, author, { ...draft, id, version: 0 });
}

/** Saves the version after `draft.version`, which must be current. The caller holds `lockContent`. */
export async function saveVersion(
  services: Services,
  tx: Tx,
  { orgId, userId }: Author,
  draft: Draft & { id: string; version: number },
): Promise<Playlist> {
  const { id, name } = draft;
  const updated_at = services.clock.iso();
  const isThis = and(eq(playlists.org_id, orgId), eq(playlists.id, id));
  const [saved] = await tx
    .update(playlists)
    .set({
      name,
      folded_name: fold(name),
      transition: draft.transition,
      version: sql`${playlists.version} + 1`,
      revision: sql`${playlists.revision} + 1`,
      updated_at,
    })
    .where(and(isThis, eq(playlists.version, draft.version)))
    .returning({ version: playlists.version, transition: playlists.transition });
  if (!saved) {
    const current = found(await tx.select().from(playlists).where(isThis), 'Playlist');
    throw conflict(
      'stale_version',
      `Someone saved version ${current.version} of this playlist first`,
    );
  }

  const refs = draft.items.map((item) => ({ type: item.item_type, id: item.item_id }));
  await recordUses(tx, orgId, { type: 'playlist', id }, refs);
  const items = await completeItems(tx, orgId, draft.items);
  const pruned = tx
    .$with('pruned')
    .as(
      tx
        .delete(versions)
        .where(
          and(eq(versions.playlist_id, id), lte(versions.version, saved.version - KEPT_VERSIONS)),
        ),
    );
  await tx
    .with(pruned)
    .insert(versions)
    .values({ ...saved, playlist_id: id, name, items, saved_by: userId, saved_at: updated_at });
  await tellAudience(services, tx, orgId, [id]);
  return { ...saved, id, name, items, updated_at };
}
