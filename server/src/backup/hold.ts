// While a backup runs, no process removes a stored file: its snapshot may still point at it.
import { rawQuery, type Db } from '../platform/database/db';
import type { Database } from '../platform/database/open';

const BACKUP_LOCK = 7_460_002;

/** The hold also ends with its connection, so a backup that is killed leaves none behind. */
export async function holdFiles({ pool, lock, db }: Database): Promise<() => Promise<unknown>> {
  const take = `select pg_advisory_lock_shared(${BACKUP_LOCK})`;
  if (lock) {
    // The embedded database's one connection cannot be set aside.
    await rawQuery(db, take);
    return () => rawQuery(db, `select pg_advisory_unlock_shared(${BACKUP_LOCK})`);
  }
  const holder = await pool.connect();
  const release = async (): Promise<void> => holder.release(true);
  await holder.query(take).catch((error: unknown) => release().then(() => Promise.reject(error)));
  return release;
}

/** Ask after seeing that a file is discarded: a backup that starts later sees that too. */
export async function areFilesHeld(db: Db): Promise<boolean> {
  const { rowCount } = await rawQuery(
    db,
    `select 1 from pg_locks l join pg_database d on d.oid = l.database
     where locktype = 'advisory' and classid = 0 and objid = ${BACKUP_LOCK}
       and datname = current_database()`,
  );
  return Boolean(rowCount);
}
