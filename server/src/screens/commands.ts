// Commands wait in the database until a socket or a heartbeat takes them, which happens once.
import type { CommandKind, DeviceCommand } from '@signage/core/device/api';
import type { Command, CommandState } from '@signage/core/screens/api';
import type { SQL } from 'drizzle-orm';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { devices } from '../devices/tables';
import { among } from '../platform/database/among';
import type { Db } from '../platform/database/db';
import { notFound } from '../platform/errors';
import type { Services } from '../platform/services';
import { announce, commandsChanged, commandsQueued } from './events';
import { commands, screens } from './tables';

const DELIVER_WITHIN_MS = 10 * 60_000;

// Not a parameter, so that a prepared statement can use the partial index.
const isQueued = sql`${commands.state} = 'queued'`;

/** Screens with no device are passed over. */
export async function queueCommands(
  { clock, events }: Services,
  tx: Db,
  orgId: string,
  where: SQL | undefined,
  kind: CommandKind,
): Promise<Command[]> {
  const created_at = clock.iso();
  const { rows } = await tx.execute<{ id: string; screen_id: string }>(sql`
    insert into ${commands} (screen_id, kind, state, created_at)
    select ${screens.id}, ${kind}, 'queued', ${created_at}
    from ${screens} join ${devices} on ${devices.screen_id} = ${screens.id}
    where ${and(eq(screens.org_id, orgId), where)}
    returning id, screen_id`);
  const ids = rows.map((row) => row.screen_id);
  events.publish(tx, commandsQueued, ids);
  events.publish(tx, commandsChanged, { orgId, ids });
  return rows.map((row) => ({ ...row, kind, state: 'queued', created_at }));
}

async function move({ events }: Services, db: Db, where: SQL | undefined, state: CommandState) {
  const rows = await db
    .update(commands)
    .set({ state })
    .from(screens)
    .where(and(eq(screens.id, commands.screen_id), where))
    .returning({
      id: commands.id,
      kind: commands.kind,
      sequence: commands.sequence,
      screen_id: commands.screen_id,
      org_id: screens.org_id,
    });
  const changed = rows.map(({ org_id, screen_id }) => ({ org_id, id: screen_id }));
  announce(events, db, commandsChanged, changed);
  return rows;
}

/** Marks these screens' waiting commands as delivered. Returns them by screen, oldest first. */
export async function takeCommands(
  services: Services,
  db: Db,
  screenIds: string[],
): Promise<Map<string, DeviceCommand[]>> {
  const isFresh = gt(commands.created_at, services.clock.iso(-DELIVER_WITHIN_MS));
  const waiting = and(isQueued, isFresh, among(commands.screen_id, screenIds));
  const rows = await move(services, db, waiting, 'delivered');
  const taken = new Map<string, DeviceCommand[]>();
  for (const { id, kind, screen_id } of rows.sort((a, b) => a.sequence - b.sequence)) {
    taken.set(screen_id, [...(taken.get(screen_id) ?? []), { id, kind }]);
  }
  return taken;
}

/** Safe to repeat: the first report stands. */
export async function finishCommand(
  services: Services,
  screenId: string,
  id: string,
  state: 'done' | 'failed',
): Promise<void> {
  const { db } = services;
  const itsOwn = and(eq(commands.id, id), eq(commands.screen_id, screenId));
  const isOpen = inArray(commands.state, ['queued', 'delivered']);
  const moved = await move(services, db, and(itsOwn, isOpen), state);
  if (moved.length === 0 && !(await db.$count(commands, itsOwn))) throw notFound('Command');
}

export async function failOverdueCommands(services: Services): Promise<void> {
  const isOverdue = lte(commands.created_at, services.clock.iso(-DELIVER_WITHIN_MS));
  await move(services, services.db, and(isQueued, isOverdue), 'failed');
}

/** What was meant for a screen's last device must not reach its next. */
export async function cancelCommands(services: Services, tx: Db, screenId: string): Promise<void> {
  await move(services, tx, and(isQueued, eq(commands.screen_id, screenId)), 'failed');
}
