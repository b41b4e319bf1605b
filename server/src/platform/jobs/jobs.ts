// Durable background work. A job commits with the transaction that asks for it, and starts at once.
import { setTimeout as sleep } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import { rawQuery, type Db } from '../database/db';
import type { Database } from '../database/open';
import { defineEvent, type Events } from '../events/events';
import type { Log } from '../log';
import {
  createQueues,
  dueNames,
  LEASE_S,
  openBoss,
  renewLeases,
  requeue,
  retryAbandoned,
} from './queue';

type JobOptions = {
  /** Further attempts after a throw. */
  retries: number;
  /** The wait before the first retry. It doubles each time. */
  retryDelayS: number;
  /** How many run at once on each process. */
  concurrency: number;
};

/** `data` only carries the type. */
export type JobType<T extends object> = JobOptions & { name: string; data?: T };

export function defineJob<T extends object>(
  name: string,
  options: Partial<JobOptions> = {},
): JobType<T> {
  return { name, retries: 3, retryDelayS: 5, concurrency: 2, ...options };
}

/** `signal` aborts at shutdown. A job that then throws runs again after the next start. */
export type Attempt = { isLast: boolean; signal: AbortSignal };

export type Jobs = {
  /** Call it while the feature registers. A job may run twice, so make `handler` safe to repeat. */
  work<T extends object>(
    job: JobType<T>,
    handler: (data: T, attempt: Attempt) => Promise<unknown>,
  ): void;
  enqueue<T extends object>(db: Db, job: JobType<T>, data: T, delayS?: number): Promise<void>;
  /** Resolves once no job of this process's kinds is running here or ready to start. */
  idle(): Promise<void>;
  start(): Promise<void>;
  stop(): Promise<void>;
};

type Worker = {
  job: JobType<object>;
  handler(data: object, attempt: Attempt): Promise<unknown>;
  lanes: number;
  /** Counts wake-ups, so that one that comes during an empty fetch is not lost. */
  wakes: number;
};

const jobQueued = defineEvent<string>('job-queued');
/** Only delayed jobs and retries wait for this. */
const POLL_MS = 2000;
const SHUTDOWN_GRACE_MS = 5000;

export async function createJobs(database: Database, events: Events, log: Log): Promise<Jobs> {
  const { db } = database;
  const boss = await database.exclusively(() => openBoss(database, log));
  const workers = new Map<string, Worker>();
  const lanes = new Set<Promise<void>>();
  const activeIds = new Set<string>();
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const intervals: NodeJS.Timeout[] = [];
  const warn = (err: unknown) => log.warn({ err }, 'The job queue could not be reached');

  async function attempt(worker: Worker, job: PgBoss.JobWithMetadata<object>): Promise<void> {
    const isLast = job.retryCount >= job.retryLimit;
    try {
      await worker.handler(job.data, { isLast, signal });
    } catch (err) {
      if (signal.aborted) return requeue(db, [job.id]);
      log[isLast ? 'error' : 'warn']({ err, job: job.name, retrying: !isLast }, 'A job failed');
      if (!isLast) return void (await boss.fail(job.name, job.id));
    }
    // Not archived: a mail's data holds its sign-in link.
    await boss.deleteJob(job.name, job.id);
  }

  async function runLane(worker: Worker): Promise<void> {
    while (!signal.aborted) {
      const { wakes } = worker;
      const [job] = await boss.fetch<object>(worker.job.name, {
        batchSize: 1,
        includeMetadata: true,
      });
      if (job) {
        activeIds.add(job.id);
        const done = attempt(worker, job).finally(() => activeIds.delete(job.id));
        wake(worker.job.name);
        await done;
      } else if (wakes === worker.wakes) return;
    }
  }

  function wake(name: string): void {
    const worker = workers.get(name);
    if (!worker || intervals.length === 0 || signal.aborted) return;
    worker.wakes++;
    if (worker.lanes >= worker.job.concurrency) return;
    worker.lanes++;
    const lane = runLane(worker)
      .catch(warn)
      .finally(() => {
        worker.lanes--;
        lanes.delete(lane);
      });
    lanes.add(lane);
  }

  const poll = async () => (await dueNames(db)).forEach(wake);
  const renew = async () => activeIds.size > 0 && renewLeases(db, [...activeIds]);
  events.on(jobQueued, wake);

  return {
    work: (job, handler) => void workers.set(job.name, { job, handler, lanes: 0, wakes: 0 }),
    async enqueue(tx, job, data, delayS = 0) {
      const id = await boss.send(job.name, data, {
        db: { executeSql: (text, values) => rawQuery(tx, text, values) },
        // A job is due only after its start, and the embedded clock counts whole milliseconds.
        startAfter: `${delayS - 0.01} seconds`,
        expireInSeconds: LEASE_S,
        retryLimit: job.retries,
        retryDelay: job.retryDelayS,
        retryBackoff: true,
      });
      if (!id) throw new Error(`No feature works the job ${job.name}`);
      if (delayS === 0) events.publish(tx, jobQueued, job.name);
    },
    async idle() {
      for (await poll(); lanes.size > 0; await poll()) await Promise.all(lanes);
    },
    async start() {
      await database.exclusively(() => createQueues(boss, workers.keys()));
      if (database.lock) await retryAbandoned(db);
      intervals.push(
        setInterval(() => poll().catch(warn), POLL_MS),
        setInterval(() => renew().catch(warn), (LEASE_S * 1000) / 4),
      );
      await poll();
    },
    async stop() {
      shutdown.abort();
      intervals.forEach(clearInterval);
      await Promise.race([Promise.all(lanes), sleep(SHUTDOWN_GRACE_MS, null, { ref: false })]);
      if (activeIds.size > 0) await requeue(db, [...activeIds]).catch(warn);
      await boss.stop({ graceful: false });
    },
  };
}
