// Tells players that their manifest has changed.
import type { SQL } from 'drizzle-orm';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Db } from '../platform/database/db';
import type { Services } from '../platform/services';
import { manifestsChanged, screensChanged } from './events';
import { lockScreens } from './locks';
import { screens } from './tables';

/**
 * Raises the manifest version of the organisation's screens that meet `where`, and returns their
 * ids. Players and open apps are told after the commit. `set` changes them in the same statement.
 */
export async function touchScreens(
  { events }: Services,
  tx: Db,
  orgId: string,
  where?: SQL,
  set?: PgUpdateSetSource<typeof screens>,
): Promise<string[]> {
  const locked = lockScreens(tx, and(eq(screens.org_id, orgId), where));
  const update = tx
    .update(screens)
    .set({ ...set, manifest_version: sql`${screens.manifest_version} + 1` })
    .where(inArray(screens.id, locked))
    .returning({ id: screens.id });
  // One value, since each row of an answer costs more than its id does.
  const { rows } = await tx.execute<{ ids: string[] | null }>(
    sql`with touched as (${update.getSQL()}) select json_agg(id) as ids from touched`,
  );
  const ids = rows[0]?.ids ?? [];
  if (ids.length > 0) {
    events.publish(tx, manifestsChanged, ids);
    events.publish(tx, screensChanged, { orgId, ids });
  }
  return ids;
}
