// Which process holds each player's socket, and which processes are alive. A killed one cannot
// say that its players have gone, so each checks in, and the others clear up after it.
import { randomUUID } from 'node:crypto';
import { OUTAGE_GRACE_MS } from '@signage/core/screens/status';
import type { SQL } from 'drizzle-orm';
import { and, eq, inArray, isNotNull, not, notInArray, or, sql } from 'drizzle-orm';
import { among } from '../platform/database/among';
import { batched } from '../platform/database/batched';
import { rawQuery } from '../platform/database/db';
import { only } from '../platform/errors';
import { perServer } from '../platform/services';
import { announce, screensChanged } from '../screens/events';
import { lockDevices } from '../screens/locks';
import { screens } from '../screens/tables';
import { devices, nodes } from './tables';

const CHECK_IN_MS = 4_000;

// With no process seen for a minute, the service was down, and heartbeats could not be received.
const CHECK_IN = `
  with gone as (
    delete from nodes where id <> $1 and seen_at < now() - interval '14 seconds' returning id
  )
  insert into nodes (id, seen_at, grace_until)
  select $1, now(), coalesce(max(grace_until), $2)
  from nodes where seen_at > now() - interval '1 minute'
  on conflict (id) do update set seen_at = excluded.seen_at, grace_until = excluded.grace_until
  returning grace_until, exists (select from gone) or not exists (select from nodes where id = $1) as changed`;

export type Presence = {
  start(): Promise<void>;
  set(deviceId: string, connected: boolean): void;
  /** Whether the service came back so lately that silence proves nothing. */
  inGrace(): Promise<boolean>;
};

export const presenceOf = perServer(({ db, clock, events, log, onStop }): Presence => {
  const self = randomUUID();
  const held = new Set<string>();
  const isOwn = eq(devices.node_id, self);
  let writeFailed = false;
  let stopped = false;

  async function setNode(nodeId: string | null, where: SQL | undefined): Promise<void> {
    const differs = sql`${devices.node_id} is distinct from ${nodeId}::uuid`;
    const rows = await db
      .update(devices)
      .set({ node_id: nodeId })
      .where(inArray(devices.id, lockDevices(db, and(where, differs))))
      .returning({
        id: devices.screen_id,
        org_id: sql<string | null>`(select org_id from ${screens} s where s.id = screen_id)`,
      });
    const paired = rows.flatMap(({ id, org_id }) => (id && org_id ? { id, org_id } : []));
    announce(events, db, screensChanged, paired);
  }

  /** Null stands for every device: this process's own, and those of processes that have gone. */
  const write = batched(async (ids: (string | null)[]) => {
    if (stopped) return [];
    try {
      if (ids.includes(null)) {
        const alive = db.select({ id: nodes.id }).from(nodes);
        const orphaned = and(isNotNull(devices.node_id), notInArray(devices.node_id, alive));
        await setNode(null, or(orphaned, and(isOwn, not(among(devices.id, held)))));
        await setNode(self, among(devices.id, held));
      } else {
        const changed = ids.filter((id) => id !== null);
        const here = changed.filter((id) => held.has(id));
        const left = changed.filter((id) => !held.has(id));
        if (here.length > 0) await setNode(self, among(devices.id, here));
        if (left.length > 0) await setNode(null, and(isOwn, among(devices.id, left)));
      }
    } catch (err) {
      writeFailed = true;
      log.warn({ err }, 'Could not record which players are connected');
    }
    return [];
  });

  async function checkIn(): Promise<boolean> {
    const { rows } = await rawQuery(db, CHECK_IN, [self, clock.iso(OUTAGE_GRACE_MS)]);
    const { grace_until, changed } = only(rows);
    if (changed || writeFailed) {
      writeFailed = false;
      await write(null);
    }
    const left = new Date(grace_until).getTime() - clock.now();
    // More than the whole grace is left only if the clock has been set back.
    return left > 0 && left <= OUTAGE_GRACE_MS;
  }

  return {
    inGrace: checkIn,
    set(deviceId, connected) {
      if (connected) held.add(deviceId);
      else held.delete(deviceId);
      void write(deviceId);
    },
    async start() {
      await checkIn();
      const warn = (err: unknown): void => log.warn({ err }, 'This process could not check in');
      const timer = setInterval(() => checkIn().catch(warn), CHECK_IN_MS);
      onStop(async () => {
        clearInterval(timer);
        held.clear();
        await write(null);
        stopped = true;
        await db.delete(nodes).where(eq(nodes.id, self));
      });
    },
  };
});
