// pg-boss on our own pool, and the few questions about its table that it has no call for.
import PgBoss from 'pg-boss';
import { rawQuery, type Db } from '../database/db';
import type { Database } from '../database/open';
import type { Log } from '../log';

/** A running job's lease is renewed, so a job may take hours, yet a dead process's is soon retried. */
export const LEASE_S = 60;

/** It may change the schema, as `createQueues` may, so call both inside `exclusively`. */
export async function openBoss({ db, pool }: Database, log: Log): Promise<PgBoss> {
  async function executeSql(text: string, values?: unknown[]) {
    if (values) return rawQuery(db, text, values);
    // A script brings its own BEGIN, which a failure would leave open.
    const client = await pool.connect();
    try {
      return await client.query(text);
    } catch (error) {
      await client.query('rollback');
      throw error;
    } finally {
      client.release();
    }
  }
  const boss = new PgBoss({ db: { executeSql }, schedule: false, maintenanceIntervalSeconds: 30 });
  boss.on('error', (err) => log.warn({ err }, 'The job queue could not be maintained'));
  return boss.start();
}

export async function createQueues(boss: PgBoss, names: Iterable<string>): Promise<void> {
  const known = new Set((await boss.getQueues()).map((queue) => queue.name));
  for (const name of new Set(names)) if (!known.has(name)) await boss.createQueue(name);
}

/** The names of jobs that are ready to start. */
export async function dueNames(db: Db): Promise<string[]> {
  const { rows } = await rawQuery(
    db,
    `select distinct name from pgboss.job where state < 'active' and start_after < now()`,
  );
  return rows.map((row) => row.name);
}

export async function renewLeases(db: Db, ids: string[]): Promise<void> {
  await rawQuery(
    db,
    `update pgboss.job set started_on = now() where id = any($1) and state = 'active'`,
    [ids],
  );
}

/** Puts jobs that were cut short back in line, without counting the attempt. */
export async function requeue(db: Db, ids: string[]): Promise<void> {
  await rawQuery(
    db,
    `update pgboss.job set state = 'retry', started_on = null where id = any($1) and state = 'active'`,
    [ids],
  );
}

/** After a crash of the only process. The attempt counts, in case the job was the cause. */
export async function retryAbandoned(db: Db): Promise<void> {
  await rawQuery(
    db,
    `update pgboss.job set state = 'retry' where state = 'active' and retry_count < retry_limit`,
  );
}
