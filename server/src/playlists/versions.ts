// Reads and writes the versions of playlists. Every change to one goes through `saveVersion`.
import { randomUUID } from 'node:crypto';
import { fold } from '@signage/core/api/search';
import type { Transition } from '@signage/core/content/refs';
import type { Playlist } from '@signage/core/playlists/api';
import { KEPT_VERSIONS } from '@signage/core/playlists/api';
import type { ItemInput } from '@signage/core/playlists/items';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { tellAudience } from '../content/changes';
import { recordUses } from '../content/holders';
import { amongFew } from '../platform/database/among';
import { rawQuery, statement, type Db, type Tx } from '../platform/database/db';
import { conflict, found } from '../platform/errors';
import type { Services } from '../platform/services';
import { fromStored, toStored } from './items';
import { playlistVersions as versions, playlists, type StoredItem } from './tables';

/** `userId` is null when a deletion elsewhere makes the version. */
export type Author = { orgId: string; userId: string | null };

type Draft = { name: string; transition?: Transition; items: ItemInput[] };

const selectVersions = (db: Db, which: SQL | undefined) =>
  db
    .select({
      id: playlists.id,
      org_id: playlists.org_id,
      name: versions.name,
      version: versions.version,
      transition: versions.transition,
      items: versions.items,
      updated_at: versions.saved_at,
    })
    .from(playlists)
    .innerJoin(versions, eq(versions.playlist_id, playlists.id))
    .where(and(eq(playlists.org_id, sql.placeholder('orgId')), which));

const selectCurrent = statement((db) =>
  selectVersions(
    db,
    and(amongFew(playlists.id, sql.placeholder('ids')), eq(versions.version, playlists.version)),
  ),
);

const selectEarlier = statement((db) =>
  selectVersions(
    db,
    and(eq(playlists.id, sql.placeholder('id')), eq(versions.version, sql.placeholder('version'))),
  ),
);

const whole = (row: Omit<Playlist, 'items'> & { items: StoredItem[] }): Playlist => ({
  ...row,
  items: fromStored(row.id, row.items),
});

export async function currentVersions(db: Db, orgId: string, ids: string[]): Promise<Playlist[]> {
  return ids.length === 0 ? [] : (await selectCurrent(db, { orgId, ids })).map(whole);
}

export async function earlierVersion(
  db: Db,
  orgId: string,
  which: { id: string; version: number },
): Promise<Playlist> {
  return whole(found(await selectEarlier(db, { orgId, ...which }), 'Version'));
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

const ADD_VERSION = `
  with saved as (
    update playlists set name = $4, folded_name = $5, transition = coalesce($6, transition),
      version = version + 1, revision = revision + 1, updated_at = $7
    where org_id = $1 and id = $2 and version = $3
    returning id, version, name, transition, updated_at
  ), pruned as (
    delete from playlist_versions
    where playlist_id = (select id from saved) and version = $3 + 1 - ${KEPT_VERSIONS}
  )
  insert into playlist_versions (playlist_id, version, name, transition, saved_at, saved_by, items)
  select *, $8, $9 from saved
  returning version, transition`;

type Revised = Draft & { id: string; version: number };

async function addVersion(
  tx: Tx,
  { orgId, userId }: Author,
  { id, name, version, transition }: Revised,
  items: StoredItem[],
  updated_at: string,
): Promise<Playlist> {
  const heading = [orgId, id, version, name, fold(name), transition, updated_at, userId];
  const [saved] = (await rawQuery(tx, ADD_VERSION, [...heading, JSON.stringify(items)])).rows;
  if (saved) return whole({ ...saved, id, org_id: orgId, name, items, updated_at });
  const current = found(await currentVersions(tx, orgId, [id]), 'Playlist');
  throw conflict(
    'stale_version',
    `Someone saved version ${current.version} of this playlist first`,
  );
}

/** Saves the version after `draft.version`, which must be current. The caller holds `lockContent`. */
export async function saveVersion(
  services: Services,
  tx: Tx,
  author: Author,
  draft: Revised,
): Promise<Playlist> {
  const { orgId } = author;
  const { id } = draft;
  const items = await toStored(tx, orgId, draft.items);
  const refs = items.map((item) => ({ type: item.item_type, id: item.item_id }));
  // Begun together, to share a round trip. A stale version rolls the others back.
  const saved = addVersion(tx, author, draft, items, services.clock.iso());
  const consequences = Promise.all([
    recordUses(tx, orgId, { type: 'playlist', id }, refs),
    tellAudience(services, tx, orgId, [id]),
  ]);
  // A stale draft may also hold a deleted item. That it is stale is what its author must hear.
  await Promise.allSettled([saved, consequences]);
  const playlist = await saved;
  await consequences;
  return playlist;
}
