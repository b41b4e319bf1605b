// Lists, counts and shows assets.
import { assetRoutes, type AssetFilter, type AssetSort } from '@signage/core/media/api';
import { and, count, eq, type Column, type SQL } from 'drizzle-orm';
import { usesOf } from '../../content/uses';
import { paginate } from '../../platform/database/paginate';
import { matches } from '../../platform/database/search';
import type { Feature } from '../../platform/feature';
import { assets } from '../tables';
import { fileUrl } from '../urls';
import { inFolder, pathTo } from './tree';
import { readAsset, readAssets } from './views';

const ORDERS: Record<AssetSort, { by: Column[]; descending?: boolean }> = {
  newest: { by: [assets.created_at, assets.id], descending: true },
  oldest: { by: [assets.created_at, assets.id] },
  name: { by: [assets.folded_name, assets.id] },
  largest: { by: [assets.bytes, assets.id], descending: true },
};

function matching({ folder_id, q, state }: AssetFilter): SQL | undefined {
  return and(
    inFolder(assets.folder_id, folder_id),
    matches(assets.folded_name, q),
    state && eq(assets.state, state),
  );
}

export function mountBrowsing({ services, mount }: Feature): void {
  const { db } = services;

  mount(assetRoutes.list, ({ query, caller }) =>
    paginate({ cursor: query.cursor, ...ORDERS[query.sort] }, (window) => {
      const where = and(matching(query), query.kind && eq(assets.kind, query.kind), window.after);
      return readAssets(services, caller.orgId, where, window);
    }),
  );

  mount(assetRoutes.counts, async ({ query, caller }) => {
    const rows = await db
      .select({ kind: assets.kind, assets: count() })
      .from(assets)
      .where(and(eq(assets.org_id, caller.orgId), matching(query)))
      .groupBy(assets.kind);
    const counts = { image: 0, video: 0, document: 0, total: 0 };
    for (const row of rows) counts.total += counts[row.kind] = row.assets;
    return counts;
  });

  mount(assetRoutes.get, async ({ params, caller: { orgId } }) => {
    const asset = await readAsset(services, orgId, params.id);
    const [path, used_by, [document]] = await Promise.all([
      pathTo(db, orgId, asset.folder_id),
      usesOf(services, db, orgId, [{ type: 'asset', id: asset.id }]),
      asset.page_count
        ? db.select({ pages: assets.playable }).from(assets).where(eq(assets.id, asset.id))
        : [],
    ]);
    const page_urls = (document?.pages ?? []).map(({ hash }) => fileUrl(services, orgId, hash));
    return { ...asset, path, used_by, page_urls };
  });
}
