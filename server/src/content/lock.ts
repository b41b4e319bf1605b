import { sql } from 'drizzle-orm';
import type { Db, Tx } from '../platform/database/db';

/**
 * Lets one transaction at a time change what an organisation's screens play. Without it, a pointer
 * could be added to content as it is deleted, or a screen moved while its old audience is told.
 * Take it before any row lock.
 */
export async function lockContent(tx: Tx, orgId: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${orgId}, 0))`);
}

export function withContentLock<T>(
  db: Db,
  orgId: string,
  work: (tx: Tx) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    await lockContent(tx, orgId);
    return work(tx);
  });
}
