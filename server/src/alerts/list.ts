// The list of alerts, and which of them each member has read.
import type { Alert } from '@signage/core/alerts/api';
import type { Page } from '@signage/core/api/page';
import type { SQL } from 'drizzle-orm';
import { and, desc, eq, gt, max, not, sql } from 'drizzle-orm';
import { locations } from '../locations/tables';
import { among } from '../platform/database/among';
import type { Db } from '../platform/database/db';
import { paginate } from '../platform/database/paginate';
import { notFound, only } from '../platform/errors';
import { screens } from '../screens/tables';
import { saveSettings, type Reader } from './settings';
import { alertReads, alerts } from './tables';

type Filter = { screen_id?: string; location_id?: string; unread?: boolean; cursor?: string };

function unreadBy({ member_id, read_through }: Reader): SQL {
  return sql`(${gt(alerts.sequence, read_through)} and not exists (
    select from ${alertReads} r where r.alert_id = ${alerts.id} and r.member_id = ${member_id}))`;
}

function select(db: Db, orgId: string, isUnread: SQL, where: SQL | undefined) {
  return db
    .select({
      id: alerts.id,
      sequence: alerts.sequence,
      screen_id: alerts.screen_id,
      screen_name: screens.name,
      location_id: locations.id,
      location_name: locations.name,
      time_zone: locations.time_zone,
      from_status: alerts.from_status,
      to_status: alerts.to_status,
      reason: alerts.reason,
      at: alerts.at,
      read: sql<boolean>`not ${isUnread}`,
    })
    .from(alerts)
    .innerJoin(screens, eq(screens.id, alerts.screen_id))
    .innerJoin(locations, eq(locations.id, screens.location_id))
    .where(and(eq(alerts.org_id, orgId), where))
    .orderBy(desc(alerts.sequence));
}

export function pageOfAlerts(
  db: Db,
  orgId: string,
  reader: Reader,
  { screen_id, location_id, unread, cursor }: Filter,
): Promise<Page<Alert>> {
  const isUnread = unreadBy(reader);
  const where = and(
    screen_id ? eq(alerts.screen_id, screen_id) : undefined,
    location_id ? eq(screens.location_id, location_id) : undefined,
    unread === undefined ? undefined : unread ? isUnread : not(isUnread),
  );
  return paginate({ cursor, by: [alerts.sequence], descending: true }, ({ after, limit }) =>
    select(db, orgId, isUnread, and(where, after)).limit(limit),
  );
}

/** Alerts that were written a moment ago, which nobody has read. */
export async function newAlerts(db: Db, orgId: string, ids: string[]): Promise<Alert[]> {
  const rows = await select(db, orgId, sql`true`, among(alerts.id, ids));
  return rows.map(({ sequence, ...alert }) => alert);
}

export async function countUnread(db: Db, orgId: string, reader: Reader): Promise<number> {
  return db.$count(alerts, and(eq(alerts.org_id, orgId), unreadBy(reader)));
}

export async function markRead(
  tx: Db,
  orgId: string,
  reader: Reader,
  ids: string[],
): Promise<void> {
  const wanted = new Set(ids);
  const owned = await tx.$count(alerts, and(eq(alerts.org_id, orgId), among(alerts.id, wanted)));
  if (owned < wanted.size) throw notFound('Alert');
  const rows = [...wanted].map((alert_id) => ({ alert_id, member_id: reader.member_id }));
  await tx.insert(alertReads).values(rows).onConflictDoNothing();
}

export async function markAllRead(tx: Db, orgId: string, { member_id }: Reader): Promise<void> {
  const { last } = only(
    await tx
      .select({ last: max(alerts.sequence) })
      .from(alerts)
      .where(eq(alerts.org_id, orgId)),
  );
  await saveSettings(tx, member_id, { read_through: last ?? 0 });
  await tx.delete(alertReads).where(eq(alertReads.member_id, member_id));
}
