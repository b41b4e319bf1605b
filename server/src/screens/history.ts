// A screen's past: commands, heartbeats and uptime. All of it is bounded.
import type { Page } from '@signage/core/api/page';
import { DAY_MS } from '@signage/core/schedules/calendar';
import type { Command, StoredHeartbeat, UptimeStrip } from '@signage/core/screens/api';
import { uptimeStrip } from '@signage/core/screens/uptime';
import { and, eq, lt } from 'drizzle-orm';
import { alerts } from '../alerts/tables';
import { heartbeats } from '../devices/tables';
import type { Db } from '../platform/database/db';
import { paginate } from '../platform/database/paginate';
import { found } from '../platform/errors';
import type { Services } from '../platform/services';
import { commands, screens } from './tables';

const ALERTS_KEPT_MS = 35 * DAY_MS;
const COMMANDS_KEPT_MS = 7 * DAY_MS;

export function commandsOf(db: Db, screenId: string, cursor?: string): Promise<Page<Command>> {
  return paginate({ cursor, by: [commands.sequence], descending: true }, (page) =>
    db
      .select()
      .from(commands)
      .where(and(eq(commands.screen_id, screenId), page.after))
      .orderBy(...page.order)
      .limit(page.limit),
  );
}

export function heartbeatsOf(
  db: Db,
  screenId: string,
  cursor?: string,
): Promise<Page<StoredHeartbeat>> {
  const by = [heartbeats.received_at, heartbeats.serial];
  return paginate({ cursor, by, descending: true }, (page) =>
    db
      .select()
      .from(heartbeats)
      .where(and(eq(heartbeats.screen_id, screenId), page.after))
      .orderBy(...page.order)
      .limit(page.limit),
  );
}

export async function uptimeOf(
  { db, clock }: Services,
  orgId: string,
  screenId: string,
): Promise<{ day: UptimeStrip; month: UptimeStrip }> {
  const rows = await db
    .select({ now: screens.status, created: screens.created_at, alert: alerts })
    .from(screens)
    .leftJoin(alerts, eq(alerts.screen_id, screens.id))
    .where(and(eq(screens.org_id, orgId), eq(screens.id, screenId)))
    .orderBy(alerts.sequence);
  const first = found(rows, 'Screen');
  // Older alerts are gone, but the oldest that is kept says what came before it.
  const changes = [
    { at: Date.parse(first.created), status: first.alert?.from_status ?? first.now },
    ...rows.flatMap(({ alert }) =>
      alert ? { at: Date.parse(alert.since), status: alert.to_status } : [],
    ),
  ];
  const end = clock.now();
  return {
    day: uptimeStrip(changes, { start: end - DAY_MS, end }, 48),
    month: uptimeStrip(changes, { start: end - 30 * DAY_MS, end }, 30),
  };
}

export async function pruneHistory({ db, clock }: Services): Promise<void> {
  await db.delete(alerts).where(lt(alerts.at, clock.iso(-ALERTS_KEPT_MS)));
  await db.delete(commands).where(lt(commands.created_at, clock.iso(-COMMANDS_KEPT_MS)));
}
