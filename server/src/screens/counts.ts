// The numbers on filter buttons and summary cards.
import type { ScreenCounts, ScreenFilter } from '@signage/core/screens/api';
import type { StatusCounts } from '@signage/core/screens/screen';
import type { SQL } from 'drizzle-orm';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Db } from '../platform/database/db';
import { screens } from './tables';
import { matchingFilter } from './targets';

async function countBy(
  db: Db,
  orgId: string,
  key: SQL<string>,
  filter: ScreenFilter,
): Promise<Record<string, number>> {
  const rows = await db
    .select({ key, count: count() })
    .from(screens)
    .where(and(eq(screens.org_id, orgId), matchingFilter(filter)))
    .groupBy(sql`1`);
  return Object.fromEntries(rows.map((row) => [row.key, row.count]));
}

export async function countByStatus(
  db: Db,
  orgId: string,
  filter: ScreenFilter,
): Promise<StatusCounts> {
  const counts = await countBy(db, orgId, sql`${screens.status}`, filter);
  return { online: 0, offline: 0, attention: 0, unpaired: 0, ...counts };
}

export function countByTag(
  db: Db,
  orgId: string,
  filter: ScreenFilter = {},
): Promise<Record<string, number>> {
  return countBy(db, orgId, sql`unnest(${screens.tag_ids})`, filter);
}

export async function countScreens(
  db: Db,
  orgId: string,
  filter: ScreenFilter,
): Promise<ScreenCounts> {
  const [total, by_status, by_location, by_tag] = await Promise.all([
    db.$count(screens, eq(screens.org_id, orgId)),
    countByStatus(db, orgId, { ...filter, status: undefined }),
    countBy(db, orgId, sql`${screens.location_id}`, { ...filter, location_id: undefined }),
    countByTag(db, orgId, { ...filter, tag_id: undefined }),
  ]);
  const matching = filter.status
    ? by_status[filter.status]
    : Object.values(by_status).reduce((sum, some) => sum + some);
  return { total, matching, by_status, by_location, by_tag };
}
