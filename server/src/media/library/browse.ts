// Lists, counts and shows assets.
import { assetRoutes, type AssetSort } from '@signage/core/media/api';
import { and, eq, sql, type Column } from 'drizzle-orm';
import { usesOf } from '../../content/uses';
import { paginate } from '../../platform/database/paginate';
import type { Feature } from '../../platform/feature';
import { assets } from '../tables';
import { fileUrl } from '../urls';
import { countAssets } from './counts';
import { filterOf, searchFor } from './filters';
import { pathTo } from './tree';
import { readAsset, viewsOf } from './views';

const ORDERS: Record<AssetSort, { by: Column[]; descending?: boolean }> = {
  newest: { by: [assets.created_at, assets.id], descending: true },
  oldest: { by: [assets.created_at, assets.id] },
  name: { by: [assets.folded_name, assets.id] },
  largest: { by: [assets.bytes, assets.id], descending: true },
};

export function mountBrowsing({ services, mount }: Feature): void {
  const { db } = services;

  mount(assetRoutes.list, ({ query, caller: { orgId } }) =>
    paginate(
      { cursor: query.cursor, ...ORDERS[query.sort] },
      ({ rowsOf, after, orderBy, first }) => {
        const where = and(filterOf(orgId, query), query.kind && eq(assets.kind, query.kind));
        const search = searchFor(query.q);
        const sparse = search && {
          test: search.test,
          lookup: sql`id = any(array(select id from ${search.among(and(where, after))} ${orderBy} ${first}))`,
        };
        return viewsOf(services, rowsOf(assets, where, sparse), orderBy);
      },
    ),
  );

  mount(assetRoutes.counts, ({ query, caller }) => countAssets(db, caller.orgId, query));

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
