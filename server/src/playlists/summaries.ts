// The rows of the playlist list.
import type { Page } from '@signage/core/api/page';
import type { PlaylistSummary } from '@signage/core/playlists/api';
import { slotSeconds } from '@signage/core/playlists/items';
import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { audienceSizes } from '../content/audience';
import { cardsOf } from '../content/cards';
import { assets } from '../media/tables';
import { among } from '../platform/database/among';
import { paginate } from '../platform/database/paginate';
import { matches } from '../platform/database/search';
import type { Services } from '../platform/services';
import { perServer } from '../platform/services';
import { playlists } from './tables';
import { currentVersions } from './versions';

type Row = typeof playlists.$inferSelect;
type Digest = { item_count: number; loop_s: number; coverIds: string[] };

const COVER_SIZE = 4;
const EMPTY: Digest = { item_count: 0, loop_s: 0, coverIds: [] };

// A page can hold 10,000 items, so each revision's are read only once.
const digestsOf = perServer(() => new LRUCache<string, Digest>({ max: 20_000 }));

async function digest(services: Services, orgId: string, rows: Row[]): Promise<Digest[]> {
  const cache = digestsOf(services);
  const keys = new Map(rows.map(({ id, revision }) => [id, `${id}:${revision}`]));
  const unknown = [...keys].filter(([, key]) => !cache.has(key)).map(([id]) => id);
  const current = await currentVersions(services.db, orgId, unknown);
  if (current.length > 0) {
    const itemIds = new Set(current.flatMap(({ items }) => items.map((item) => item.item_id)));
    const documents = await services.db
      .select({ id: assets.id, pages: assets.page_count })
      .from(assets)
      .where(and(eq(assets.org_id, orgId), eq(assets.kind, 'document'), among(assets.id, itemIds)));
    const pages = new Map(documents.map((document) => [document.id, document.pages]));
    for (const { id, items } of current) {
      cache.set(keys.get(id) ?? id, {
        item_count: items.length,
        loop_s: items.reduce(
          (sum, item) => sum + slotSeconds(item.duration_s, pages.get(item.item_id)),
          0,
        ),
        coverIds: [...new Set(items.map((item) => item.item_id))].slice(0, COVER_SIZE),
      });
    }
  }
  return [...keys.values()].map((key) => cache.get(key) ?? EMPTY);
}

export async function listPlaylists(
  services: Services,
  orgId: string,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<PlaylistSummary>> {
  const page = await paginate(
    { cursor, by: [playlists.folded_name, playlists.id] },
    ({ after, order, limit }) =>
      services.db
        .select()
        .from(playlists)
        .where(and(eq(playlists.org_id, orgId), matches(playlists.folded_name, q), after))
        .orderBy(...order)
        .limit(limit),
  );
  const digests = await digest(services, orgId, page.items);
  const cards = await cardsOf(
    services,
    orgId,
    digests.flatMap(({ coverIds }) => coverIds),
  );
  const cardById = new Map(cards.map((card) => [card.id, card]));
  const counts = await audienceSizes(
    services.db,
    orgId,
    page.items.map(({ id }) => id),
    services.clock.now(),
  );
  const items = page.items.map((row, index) => {
    const { coverIds, ...totals } = digests[index] ?? EMPTY;
    const cover = coverIds.flatMap((id) => cardById.get(id) ?? []);
    return { ...row, ...totals, cover, screen_count: counts.get(row.id) ?? 0 };
  });
  return { ...page, items };
}
