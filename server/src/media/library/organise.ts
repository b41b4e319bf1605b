// Renames, moves and deletes assets.
import { fold } from '@signage/core/api/search';
import { assetRoutes } from '@signage/core/media/api';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { contentChanged } from '../../content/changes';
import { lockContent } from '../../content/lock';
import { releaseContent } from '../../content/release';
import { among } from '../../platform/database/among';
import { found, notFound } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import type { Services } from '../../platform/services';
import { assets } from '../tables';
import { requestCleanUp } from '../uploads/cleanUp';
import { announceAssets } from './live';
import { pathTo } from './tree';
import { readAsset } from './views';

function chosen(orgId: string, ids: string[]): SQL | undefined {
  return and(eq(assets.org_id, orgId), among(assets.id, ids));
}

function removeAssets(
  services: Services,
  orgId: string,
  wanted: string[],
  force = false,
): Promise<number> {
  return services.db.transaction(async (tx) => {
    await lockContent(tx, orgId);
    const rows = await tx.select({ id: assets.id }).from(assets).where(chosen(orgId, wanted));
    if (rows.length === 0) return 0;
    const ids = rows.map(({ id }) => id);
    const refs = ids.map((id) => ({ type: 'asset' as const, id }));
    await releaseContent(services, tx, orgId, refs, force);
    const twins = await tx
      .select({ id: assets.id })
      .from(assets)
      .where(among(assets.duplicate_of_id, ids));
    await tx.delete(assets).where(among(assets.id, ids));
    await requestCleanUp(services, tx);
    announceAssets(services, tx, orgId, [...ids, ...twins.map(({ id }) => id)]);
    return ids.length;
  });
}

export function mountOrganising({ services, mount }: Feature): void {
  const { db } = services;

  mount(assetRoutes.update, async ({ params, body, caller: { orgId } }) => {
    const { name, folder_id, duplicate_of } = body;
    await db.transaction(async (tx) => {
      await lockContent(tx, orgId);
      await pathTo(tx, orgId, folder_id);
      const rows = await tx
        .update(assets)
        .set({
          name: name ?? sql`name`,
          folded_name: name && fold(name),
          folder_id,
          duplicate_of_id: duplicate_of,
        })
        .where(chosen(orgId, [params.id]))
        .returning({ id: assets.id });
      const { id } = found(rows, 'Asset');
      if (name) await contentChanged(services, tx, orgId, [{ type: 'asset', id }]);
      announceAssets(services, tx, orgId, [id]);
    });
    return readAsset(services, orgId, params.id);
  });

  mount(assetRoutes.moveMany, ({ body: { asset_ids, folder_id }, caller: { orgId } }) =>
    db.transaction(async (tx) => {
      await lockContent(tx, orgId);
      await pathTo(tx, orgId, folder_id);
      const moved = await tx
        .update(assets)
        .set({ folder_id })
        .where(chosen(orgId, asset_ids))
        .returning({ id: assets.id });
      const ids = moved.map(({ id }) => id);
      announceAssets(services, tx, orgId, ids);
      return { count: ids.length };
    }),
  );

  mount(assetRoutes.remove, async ({ params, query, caller }) => {
    const count = await removeAssets(services, caller.orgId, [params.id], query.force);
    if (count === 0) throw notFound('Asset');
  });

  mount(assetRoutes.removeMany, async ({ body, query, caller }) => ({
    count: await removeAssets(services, caller.orgId, body.asset_ids, query.force),
  }));
}
