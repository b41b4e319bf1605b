// Events, jobs and timers on one process.
import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';
import { defineEvent } from '../events/events';
import { defineJob } from '../jobs/jobs';

const said = defineEvent<string>('said');
const chore = defineJob<{ name: string }>('chore', { retries: 1, retryDelayS: 1, concurrency: 2 });
let heard = [];
let onChore;

const server = await useServer({
  env: { LOG_LEVEL: 'silent' },
  features: [
    {
      register({ services }) {
        services.events.on(said, () => Promise.reject(new Error('a faulty listener')));
        services.events.on(said, (word) => heard.push(word));
        services.jobs.work(chore, (data, attempt) => onChore(data.name, attempt));
      },
    },
  ],
});
const publish = (db, word) => server.services.events.publish(db, said, word);
const enqueue = (db, name) => server.services.jobs.enqueue(db, chore, { name });

test('an event arrives after its commit, and never after a rollback', async () => {
  await server.db.transaction(async (tx) => {
    publish(tx, 'outer');
    await tx.transaction(async (inner) => publish(inner, 'kept'));
    const undone = tx.transaction(async (inner) => {
      publish(inner, 'undone');
      await inner.execute(sql`select 1 / 0`);
    });
    await expect(undone).rejects.toThrow();
    expect(heard).toEqual([]);
  });
  const failed = server.db.transaction(async (tx) => {
    publish(tx, 'failed');
    tx.rollback();
  });
  await expect(failed).rejects.toThrow();
  expect(heard).toEqual(['outer', 'kept']);
});

test('a job commits or rolls back with its transaction', async () => {
  heard = [];
  onChore = async (name) => heard.push(name);
  await expect(
    server.db.transaction((tx) => enqueue(tx, 'dropped').then(() => tx.rollback())),
  ).rejects.toThrow();
  await server.db.transaction((tx) => enqueue(tx, 'kept'));
  await server.jobsDone();
  expect(heard).toEqual(['kept']);
});

test('jobs run side by side up to their limit', async () => {
  let open;
  const gate = new Promise((resolve) => (open = resolve));
  heard = [];
  onChore = (name) => heard.push(name) && gate;
  for (const name of 'abcde') await enqueue(server.db, name);
  await expect.poll(() => heard.length).toBe(2);
  open();
  await server.jobsDone();
  expect(heard.sort().join('')).toBe('abcde');
});

test('a failing job is retried, and told of its last attempt', async () => {
  heard = [];
  onChore = async (_, { isLast }) => {
    heard.push(isLast);
    throw new Error('again');
  };
  await enqueue(server.db, 'flaky');
  await expect.poll(() => heard).toEqual([false, true]);
});

test('a job cut short by a shutdown runs again at the next start', async () => {
  heard = [];
  onChore = async (name, { signal }) => {
    heard.push(name);
    if (heard.length > 1) return;
    await once(signal, 'abort');
    signal.throwIfAborted();
  };
  await enqueue(server.db, 'long');
  await expect.poll(() => heard).toEqual(['long']);
  await server.restart();
  await server.jobsDone();
  expect(heard).toEqual(['long', 'long']);
});

test('a timer never overlaps itself', async () => {
  heard = [];
  server.services.timers.every('slow', 1000, async () => {
    heard.push('in');
    await server.db.execute(sql`select 1`);
    heard.push('out');
  });
  await Promise.all([server.runTimer('slow'), server.runTimer('slow')]);
  expect(heard).toEqual(['in', 'out', 'in', 'out']);
});
