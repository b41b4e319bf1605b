// Loads the rows behind some items, and behind the zones of any layouts among them.
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { appInstances } from '../apps/tables';
import { layouts } from '../layouts/tables';
import { assets } from '../media/tables';
import { statement, type Db } from '../platform/database/db';

export type Library = {
  assets: Map<string, Awaited<ReturnType<typeof loadAssets>>[number]>;
  layouts: Map<string, typeof layouts.$inferSelect>;
  apps: Map<string, typeof appInstances.$inferSelect>;
};

const wanted = (table: typeof assets | typeof layouts | typeof appInstances): SQL | undefined =>
  and(
    eq(table.org_id, sql.placeholder('orgId')),
    sql`${table.id} = any(${sql.placeholder('ids')})`,
  );

const loadAssets = statement((db) => {
  const { id, kind, name, playable, thumbnail_hash, duration_s, page_count, width, height } =
    assets;
  return db
    .select({ id, kind, name, playable, thumbnail_hash, duration_s, page_count, width, height })
    .from(assets)
    .where(wanted(assets));
});
const loadLayouts = statement((db) => db.select().from(layouts).where(wanted(layouts)));
const loadApps = statement((db) => db.select().from(appInstances).where(wanted(appInstances)));

/** Ids that are not the organisation's are left out. */
export async function loadLibrary(db: Db, orgId: string, itemIds: string[]): Promise<Library> {
  const library: Library = { assets: new Map(), layouts: new Map(), apps: new Map() };
  // Most items are files, so the other tables are asked only for what is left.
  async function load<Row extends { id: string }>(
    into: Map<string, Row>,
    select: (db: Db, values: { orgId: string; ids: string[] }) => Promise<Row[]>,
    from: string[],
  ): Promise<string[]> {
    const ids = [...new Set(from)];
    if (ids.length > 0) for (const row of await select(db, { orgId, ids })) into.set(row.id, row);
    return ids.filter((id) => !into.has(id));
  }
  const others = await load(
    library.layouts,
    loadLayouts,
    await load(library.assets, loadAssets, itemIds),
  );
  const inZones = [...library.layouts.values()].flatMap(({ zones }) =>
    zones.flatMap((zone) => zone.ref_id ?? []),
  );
  await load(library.apps, loadApps, [
    ...others,
    ...(await load(library.assets, loadAssets, inZones)),
  ]);
  return library;
}
