// Every writer of many rows locks screens before devices, each in the order of their ids, so that
// none deadlocks with another. Both functions can be awaited, or used as a subquery.
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { devices } from '../devices/tables';
import type { Db } from '../platform/database/db';
import { screens } from './tables';

type Locked = PromiseLike<{ id: string }[]> & SQLWrapper;

function lock(tx: Db, table: typeof screens | typeof devices, where: SQL | undefined): Locked {
  return tx
    .select({ id: table.id })
    .from(table)
    .where(where)
    .orderBy(table.id)
    .for('no key update');
}

export const lockScreens = (tx: Db, where: SQL | undefined): Locked => lock(tx, screens, where);
export const lockDevices = (tx: Db, where: SQL | undefined): Locked => lock(tx, devices, where);
