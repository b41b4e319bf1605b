// The list of alerts, and which of them each member has read.
import type { Alert } from '@signage/core/alerts/api';
import type { Page } from '@signage/core/api/page';
import type { SQL } from 'drizzle-orm';
import { and, eq, gt, max, not, sql } from 'drizzle-orm';
import { locations } from '../locations/tables';
import { among } from '../platform/database/among';
import { total } from '../platform/database/counts';
import type { Db } from '../platform/database/db';
import { paginate } from '../platform/database/paginate';
import { lookUp, reader as readerFor } from '../platform/database/reader';
import { notFound, only } from '../platform/errors';
import { screens } from '../screens/tables';
import { saveSettings, type Reader } from './settings';
import { ALERTS_PER_BLOCK, alertCounts, alertReads, alerts } from './tables';

type Filter = { screen_id?: string; location_id?: string; unread?: boolean; cursor?: string };

function unreadBy({ member_id, read_through }: Reader): SQL {
  return sql`(${gt(alerts.sequence, read_through)} and is_news and not exists (
    select from ${alertReads} r where r.alert_id = ${alerts.id} and r.member_id = ${member_id}))`;
}

const readAlerts = readerFor({
  id: alerts.id,
  org_id: alerts.org_id,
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
  read: sql<boolean>`not is_unread`,
});

const places = sql`${lookUp(screens.id, alerts.screen_id)} ${lookUp(locations.id, screens.location_id)}`;

export function pageOfAlerts(
  db: Db,
  orgId: string,
  reader: Reader,
  { screen_id, location_id, unread, cursor }: Filter,
): Promise<Page<Alert>> {
  const isUnread = unreadBy(reader);
  const where = and(
    eq(alerts.org_id, orgId),
    screen_id ? eq(alerts.screen_id, screen_id) : undefined,
    unread === undefined ? undefined : unread ? isUnread : not(isUnread),
  );
  const there = sql`select id from ${screens} where location_id = ${location_id}`;
  const sparse = location_id
    ? {
        test: sql`(${alerts.screen_id} in (${there})) is true`,
        lookup: sql`${alerts.screen_id} = any(array(${there}))`,
      }
    : undefined;
  return paginate({ cursor, by: [alerts.sequence], descending: true }, ({ rowsOf, orderBy }) =>
    readAlerts(
      db,
      sql`${rowsOf(alerts, where, sparse)} ${places},
        lateral (select ${isUnread} as is_unread) state ${orderBy}`,
    ),
  );
}

/** Alerts that were written a moment ago, which nobody has read. */
export async function newAlerts(db: Db, orgId: string, ids: string[]): Promise<Alert[]> {
  const rows = await readAlerts(
    db,
    sql`${alerts} ${places}, lateral (select is_news as is_unread) state
      where ${alerts.org_id} = ${orgId} and ${among(alerts.id, ids)} order by sequence desc`,
  );
  return rows.map(({ sequence, ...alert }) => alert);
}

/** The rest of the block that `read_through` is in and all later ones, less those read singly. */
export async function countUnread(db: Db, orgId: string, reader: Reader): Promise<number> {
  const { member_id, read_through } = reader;
  const nextBlock = Math.floor(read_through / ALERTS_PER_BLOCK) + 1;
  const { rows } = await db.execute<{ count: number }>(sql`select (
    (select count(*) from ${alerts} where org_id = ${orgId} and is_news
      and sequence > ${read_through} and sequence < ${nextBlock * ALERTS_PER_BLOCK})
    + (select ${total(alertCounts)} from ${alertCounts} where org_id = ${orgId} and block >= ${nextBlock})
    - (select count(*) from ${alertReads} where member_id = ${member_id}
      and (select sequence from ${alerts} where id = alert_id and is_news) > ${read_through})
  )::int as count`);
  return only(rows).count;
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
