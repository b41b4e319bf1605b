// Tells players that their manifest has changed.
import type { SQL } from 'drizzle-orm';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Db } from '../platform/database/db';
import type { Services } from '../platform/services';
import { manifestsChanged, screensChanged } from './events';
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
  // Every writer of many screens locks them in this order, so that none deadlocks with another.
  const locked = tx
    .select({ id: screens.id })
    .from(screens)
    .where(and(eq(screens.org_id, orgId), where))
    .orderBy(screens.id)
    .for('no key update');
  const rows = await tx
    .update(screens)
    .set({ ...set, manifest_version: sql`${screens.manifest_version} + 1` })
    .where(inArray(screens.id, locked))
    .returning({ id: screens.id });
  const ids = rows.map((row) => row.id);
  if (ids.length > 0) {
    events.publish(tx, manifestsChanged, ids);
    events.publish(tx, screensChanged, { orgId, ids });
  }
  return ids;
}
