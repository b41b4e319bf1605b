// Loads the rows behind some items, and behind the zones of any layouts among them.
import { and, eq } from 'drizzle-orm';
import { appInstances } from '../apps/tables';
import { layouts } from '../layouts/tables';
import { assets } from '../media/tables';
import { among } from '../platform/database/among';
import type { Db } from '../platform/database/db';

export type Library = {
  assets: Map<string, Awaited<ReturnType<typeof loadAssets>>[number]>;
  layouts: Map<string, typeof layouts.$inferSelect>;
  apps: Map<string, typeof appInstances.$inferSelect>;
};

const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

function loadAssets(db: Db, orgId: string, ids: Set<string>) {
  const { id, kind, name, playable, thumbnail_hash, duration_s, page_count, width, height } =
    assets;
  return db
    .select({ id, kind, name, playable, thumbnail_hash, duration_s, page_count, width, height })
    .from(assets)
    .where(and(eq(assets.org_id, orgId), among(id, ids)));
}

/** Ids that are not the organisation's are left out. */
export async function loadLibrary(db: Db, orgId: string, itemIds: string[]): Promise<Library> {
  const ids = new Set(itemIds);
  const layoutRows = await db
    .select()
    .from(layouts)
    .where(and(eq(layouts.org_id, orgId), among(layouts.id, ids)));
  for (const { ref_id } of layoutRows.flatMap(({ zones }) => zones)) if (ref_id) ids.add(ref_id);
  const appRows = await db
    .select()
    .from(appInstances)
    .where(and(eq(appInstances.org_id, orgId), among(appInstances.id, ids)));
  return {
    assets: byId(await loadAssets(db, orgId, ids)),
    layouts: byId(layoutRows),
    apps: byId(appRows),
  };
}
