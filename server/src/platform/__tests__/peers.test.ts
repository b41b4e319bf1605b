// Several servers on one PostgreSQL.
import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@signage/core/accounts/api';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../testing/server';
import { createStorage, ON_POSTGRES } from '../../../testing/storage';
import { FEATURES } from '../../features';
import { rawQuery } from '../database/db';
import { defineEvent } from '../events/events';
import { connectPeers } from '../events/peers';

describe.runIf(ON_POSTGRES)('three servers started at once', () => {
  const listed = defineEvent<string[]>('listed');
  const heard = [[], [], []];
  let ticks = [];
  let storage, servers;

  beforeAll(async () => {
    storage = await createStorage();
    servers = await Promise.all(
      heard.map((mine, index) => {
        const register = ({ services }) => {
          services.events.on(listed, (ids) => mine.push(ids));
          services.timers.every('tick', 20, async () => ticks.push(index));
        };
        return startTestServer({ storage, timers: true, features: [...FEATURES, { register }] });
      }),
    );
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await storage.remove();
  });

  test('10,000 ids, and equal events, reach each server once and in order', async () => {
    const [{ db, services }] = servers;
    const sent = [Array.from({ length: 10_000 }, () => randomUUID()), ['é😀'], ['é😀']];
    await db.transaction(async (tx) =>
      sent.forEach((ids) => services.events.publish(tx, listed, ids)),
    );
    await expect.poll(() => heard.map((events) => events.length)).toEqual([3, 3, 3]);
    expect(heard).toEqual([sent, sent, sent]);
  });

  test('a token from one works on another, until it is signed out on a third', async () => {
    const { token, session } = await servers[0].signUp();
    const elsewhere = servers[1].as(token);
    const socket = await elsewhere.connect();
    await servers[0].as(token).call(accountRoutes.renameOrganization, { body: { name: 'New' } });
    await socket.next('changed', ({ resource }) => resource === 'organization');

    await servers[2].call(accountRoutes.logOut, { body: { refresh_token: session.refresh_token } });
    expect([await socket.closed, (await elsewhere.send(accountRoutes.me)).status]).toEqual([
      4401, 401,
    ]);
  });

  test('rate limits are shared', async () => {
    const limit = { name: 'shared', max: 2, windowMs: 60_000 };
    const uses = await Promise.allSettled(
      servers.map(({ services }) => services.limits.take(limit, 'me')),
    );
    expect(uses.flatMap(({ reason }) => reason?.status ?? [])).toEqual([429]);
  });

  test('lost connections heal, and open apps are told to refetch', async () => {
    const owner = await servers[1].signUp();
    const socket = await owner.connect();
    await rawQuery(
      servers[0].db,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = 'signage-events'`,
    );
    await socket.next('resync');
    servers[0].services.realtime.toUser(servers[0].db, owner.userId, { type: 'hello' });
    await socket.next('hello');
  });

  test('timers that fall due together take turns on the connection', async () => {
    const warned = vi.spyOn(process, 'emitWarning');
    const peers = await connectPeers(storage.env.DATABASE_URL, servers[0].services.log);
    const led = await Promise.all(['a', 'b', 'c'].map(peers.leads)).finally(peers.close);
    expect(led).toEqual([true, true, true]);
    expect(warned).not.toHaveBeenCalled();
  });

  test('a timer runs on one server, and moves when that one stops', async () => {
    async function runners() {
      ticks = [];
      await expect.poll(() => ticks.length).toBeGreaterThan(10);
      return [...new Set(ticks)];
    }
    const first = await runners();
    await servers[first[0]].stop();
    const second = await runners();
    expect([first.length, second.length]).toEqual([1, 1]);
    expect(second).not.toEqual(first);
  });

  test('a database from a newer version is refused', async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await servers[0].start();
    await rawQuery(
      servers[0].db,
      `insert into drizzle.__drizzle_migrations (hash, created_at) values ('', 9e15)`,
    );
    await expect(servers[1].start()).rejects.toThrow('newer version');
  });
});
