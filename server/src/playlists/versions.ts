// Reads the versions of playlists.
import type { Playlist } from '@signage/core/playlists/api';
import { inOrder } from '@signage/core/playlists/items';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { amongFew } from '../platform/database/among';
import { statement, type Db } from '../platform/database/db';
import { found } from '../platform/errors';
import { fromStored } from './items';
import { playlistVersions as versions, playlists, type StoredItem } from './tables';

/** SQL for a row of `playlist_versions`, whether it holds items or only their order. */
export const ITEM_COUNT = 'coalesce(cardinality(positions), json_array_length(items))';

/** The version whose row holds the items. */
const source = alias(versions, 'source');

const selectVersions = (db: Db, which: SQL | undefined) =>
  db
    .select({
      id: playlists.id,
      org_id: playlists.org_id,
      name: versions.name,
      version: versions.version,
      transition: versions.transition,
      items: sql<StoredItem[]>`${source.items}`,
      positions: versions.positions,
      updated_at: versions.saved_at,
    })
    .from(playlists)
    .innerJoin(versions, eq(versions.playlist_id, playlists.id))
    .innerJoin(
      source,
      and(
        eq(source.playlist_id, versions.playlist_id),
        eq(source.version, sql`coalesce(${versions.items_version}, ${versions.version})`),
      ),
    )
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

type Row = Omit<Playlist, 'items'> & { items: StoredItem[]; positions: number[] | null };

const whole = ({ items, positions, ...row }: Row): Playlist => ({
  ...row,
  items: fromStored(row.id, positions ? inOrder(items, positions) : items),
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
