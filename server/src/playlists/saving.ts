// Writes the versions of playlists. The caller of each function holds `lockContent`.
import { randomUUID } from 'node:crypto';
import { fold } from '@signage/core/api/search';
import type { Transition } from '@signage/core/content/refs';
import type { Playlist, PlaylistHeading } from '@signage/core/playlists/api';
import { KEPT_VERSIONS } from '@signage/core/playlists/api';
import type { ItemInput } from '@signage/core/playlists/items';
import { tellAudience } from '../content/changes';
import { recordUses } from '../content/holders';
import { rawQuery, type Tx } from '../platform/database/db';
import { conflict, found, invalid } from '../platform/errors';
import type { Services } from '../platform/services';
import { fromStored, toStored } from './items';
import { playlists } from './tables';
import { currentVersions, ITEM_COUNT } from './versions';

/** `userId` is null when a deletion elsewhere makes the version. */
export type Author = { orgId: string; userId: string | null };

type Draft = { name: string; transition?: Transition; items: ItemInput[] };

/** The version to follow, which must be the current one. */
type Base = { id: string; version: number; name?: string; transition?: Transition };

type Saved = PlaylistHeading & { transition: Transition; item_count?: number };

// A version that has become too old stays for as long as a kept one needs its items.
const RAISE_VERSION = `
  with saved as (
    update playlists set name = coalesce($4, name), folded_name = coalesce($5, folded_name),
      transition = coalesce($6, transition), version = version + 1, revision = revision + 1,
      updated_at = $7
    where org_id = $1 and id = $2 and version = $3
    returning id, version, name, transition, updated_at
  ), pruned as (
    delete from playlist_versions
    where playlist_id = (select id from saved) and version <= $3 + 1 - ${KEPT_VERSIONS}
      and version is distinct from (select items_version from playlist_versions
        where playlist_id = $2 and version = $3 + 2 - ${KEPT_VERSIONS})
  )`;

const HEADING = 'playlist_id, version, name, transition, saved_at, saved_by';

const WITH_ITEMS = `${RAISE_VERSION}
  insert into playlist_versions (${HEADING}, items)
  select *, $8, $9 from saved
  returning version, name, transition`;

const WITH_ORDER = `${RAISE_VERSION}, base as (
    select coalesce(items_version, version) as items_version, positions, ${ITEM_COUNT} as item_count
    from playlist_versions where playlist_id = $2 and version = $3
  )
  insert into playlist_versions (${HEADING}, items_version, positions)
  select saved.*, $8, items_version,
    array(select coalesce(positions[place], place) from unnest($9::smallint[]) place)
  from saved, base
  returning version, name, transition, (select item_count from base)`;

async function addVersion(
  { clock }: Services,
  tx: Tx,
  { orgId, userId }: Author,
  { id, version, name, transition }: Base,
  [text, content]: [string, string],
): Promise<Saved> {
  const updated_at = clock.iso();
  const heading = [orgId, id, version, name, name && fold(name), transition, updated_at, userId];
  const [saved] = (await rawQuery(tx, text, [...heading, content])).rows;
  if (saved) return { ...saved, id, org_id: orgId, updated_at };
  const current = found(await currentVersions(tx, orgId, [id]), 'Playlist');
  throw conflict(
    'stale_version',
    `Someone saved version ${current.version} of this playlist first`,
  );
}

/** These are begun together, to share a round trip. A stale version rolls the others back. */
async function settle(saved: Promise<Saved>, ...consequences: Promise<void>[]): Promise<Saved> {
  // A stale draft may also hold a deleted item. That it is stale is what its author must hear.
  await Promise.allSettled([saved, ...consequences]);
  const heading = await saved;
  await Promise.all(consequences);
  return heading;
}

export async function saveVersion(
  services: Services,
  tx: Tx,
  author: Author,
  draft: Base & Draft,
): Promise<Playlist> {
  const { orgId } = author;
  const { id } = draft;
  const items = await toStored(tx, orgId, draft.items);
  const refs = items.map((item) => ({ type: item.item_type, id: item.item_id }));
  const saved = await settle(
    addVersion(services, tx, author, draft, [WITH_ITEMS, JSON.stringify(items)]),
    recordUses(tx, orgId, { type: 'playlist', id }, refs),
    tellAudience(services, tx, orgId, [id]),
  );
  return { ...saved, items: fromStored(id, items) };
}

/** The items are neither read nor written, which makes the commonest edit the quickest. */
export async function saveOrder(
  services: Services,
  tx: Tx,
  author: Author,
  { positions, ...base }: Base & { positions: number[] },
): Promise<PlaylistHeading> {
  const saved = await settle(
    addVersion(services, tx, author, base, [WITH_ORDER, `{${positions.join()}}`]),
    tellAudience(services, tx, author.orgId, [base.id]),
  );
  if (saved.item_count === positions.length) return saved;
  throw invalid(`List as many positions as there are items: ${saved.item_count}`, 'positions');
}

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
