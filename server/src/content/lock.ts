import { rawQuery, type Db, type Tx } from '../platform/database/db';

/**
 * Lets one transaction at a time change what an organisation's screens play. Without it, a pointer
 * could be added to content as it is deleted, or a screen moved while its old audience is told.
 * Take it before any row lock.
 */
export async function lockContent(tx: Tx, orgId: string): Promise<void> {
  await rawQuery(tx, 'select pg_advisory_xact_lock(hashtextextended($1, 0))', [orgId]);
}

/** The database holds back the queries of `work` until the lock is won, which saves a round trip. */
export function withContentLock<T>(
  db: Db,
  orgId: string,
  work: (tx: Tx) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    const [, result] = await Promise.all([lockContent(tx, orgId), work(tx)]);
    return result;
  });
}
