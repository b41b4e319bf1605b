// Mail, webhooks and other work that was promised and not yet done. It starts afresh on a restore.
import type PgBoss from 'pg-boss';
import { rawQuery, type Db } from '../platform/database/db';
import type { Database } from '../platform/database/open';
import { createQueues, openBoss } from '../platform/jobs/queue';
import type { Log } from '../platform/log';
import { contentOf, entriesUnder, JOBS } from './archive';
import { batchesOf, unpack } from './rows';

const WAITING = `
  select json_build_object('name', name, 'data', data, 'retryLimit', retry_limit,
    'retryDelay', retry_delay, 'retryBackoff', retry_backoff,
    'expireInSeconds', extract(epoch from expire_in)::int) as row
  from pgboss.job where state <= 'active' order by created_on`;

export async function* dumpJobs(tx: Db): AsyncIterable<Buffer> {
  // Data that an earlier version restored has no queue until its server has started.
  const queue = await rawQuery(tx, `select 1 where to_regclass('pgboss.job') is not null`);
  if (queue.rowCount) yield* batchesOf(tx, WAITING);
}

/** Call it with the schema's lock held. It replaces whatever was waiting. */
export async function loadJobs(database: Database, log: Log, file: string): Promise<void> {
  const boss = await openBoss(database, log);
  try {
    await rawQuery(database.db, 'delete from pgboss.job');
    for await (const entry of entriesUnder(file, JOBS)) {
      const jobs = await unpack<PgBoss.JobInsert>(await contentOf(entry));
      await createQueues(
        boss,
        jobs.map(({ name }) => name),
      );
      await boss.insert(jobs);
    }
  } finally {
    await boss.stop({ graceful: false });
  }
}
