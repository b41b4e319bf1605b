// Which screens have a playlist or layout in their manifest.
import type { Placeholder, SQL } from 'drizzle-orm';
import { and, eq, or, sql } from 'drizzle-orm';
import { among, amongFew } from '../platform/database/among';
import { total } from '../platform/database/counts';
import { statement, type Db } from '../platform/database/db';
import { scheduleRules as rules, takeovers } from '../schedules/tables';
import { screens } from '../screens/tables';
import { assignmentCounts } from './tables';

const instantOf = (now: number | Placeholder): SQL => sql`to_timestamp(${now}::float8 / 1000)`;

/** Rules that can still play. Three days cover every time zone and a window past midnight. */
export function ruleIsLive(now: number | Placeholder): SQL {
  const earliest = sql`(${instantOf(now)} at time zone 'UTC')::date - 3`;
  return sql`(not ${rules.paused} and (${rules.end_date} is null or ${rules.end_date} >= ${earliest}))`;
}

export function takeoverIsLive(now: number | Placeholder): SQL {
  return sql`(${takeovers.ends_at} is null or ${takeovers.ends_at} > ${instantOf(now)})`;
}

/** A programme is assigned somewhere, or scheduled on all screens or on the target with this id. */
type Booking = {
  content_id: string;
  kind: 'assigned' | 'all' | 'screen' | 'location' | 'tag';
  target: string;
};

// Read apart from the screens, since one query for both takes longer to plan than to run.
const bookingsOf = statement((db) => {
  const now = sql.placeholder('now');
  const wanted = sql`org_id = ${sql.placeholder('orgId')} and ${amongFew(sql`content_id`, sql.placeholder('ids'))}`;
  return db.select({
    content_id: sql<string>`content_id`,
    kind: sql<Booking['kind']>`kind`,
    target: sql<string>`target`,
  }).from(sql`(
      select content_id, coalesce(screen_id, location_id, tag_id) as target,
        case when screen_id is not null then 'screen' when location_id is not null then 'location'
          when tag_id is not null then 'tag' else 'all' end as kind
      from ${rules} where ${wanted} and ${ruleIsLive(now)}
      union
      select content_id, target, case when all_screens then 'all'
        when target = any(location_ids) then 'location' else 'screen' end
      from ${takeovers} left join unnest(screen_ids || location_ids) target on true
      where ${wanted} and ${takeoverIsLive(now)}
      union
      select content_id, null, 'assigned'
      from (select org_id, assigned_id as content_id, count from ${assignmentCounts}) assigned
      where ${wanted} group by content_id having sum(count) > 0
    ) bookings`);
});

export const NO_SCREEN = sql`false`;

/** A condition on `screens`. The caller adds the organisation. */
export async function playsAnyOf(
  db: Db,
  orgId: string,
  ids: string[],
  now: number,
): Promise<SQL | undefined> {
  const bookings = await bookingsOf(db, { orgId, ids, now });
  if (bookings.length === 0) return NO_SCREEN;
  if (bookings.some(({ kind }) => kind === 'all')) return undefined;
  const meets = (kind: Booking['kind'], condition: (targets: string[]) => SQL): SQL | undefined => {
    const targets = bookings.flatMap((booking) => (booking.kind === kind ? booking.target : []));
    return targets.length > 0 ? condition(targets) : undefined;
  };
  return or(
    amongFew(screens.assigned_id, ids),
    meets('screen', (targets) => among(screens.id, targets)),
    meets('location', (targets) => among(screens.location_id, targets)),
    meets('tag', (targets) => sql`${screens.tag_ids} && ${sql.param(targets)}::uuid[]`),
  );
}

const countAssigned = statement((db) =>
  db
    .select({ id: assignmentCounts.assigned_id, screens: total(assignmentCounts) })
    .from(assignmentCounts)
    .where(eq(assignmentCounts.org_id, sql.placeholder('orgId')))
    .groupBy(assignmentCounts.assigned_id),
);

/** Screens that a booking reaches, and that do not also have its programme assigned. */
async function countBooked(db: Db, orgId: string, bookings: Booking[]) {
  if (bookings.length === 0) return [];
  const through = (kind: Booking['kind'], meets: SQL): SQL => sql`
    select content_id, ${screens.id} from booking join ${screens} on kind = ${kind} and ${meets}
    where ${and(eq(screens.org_id, orgId), sql`assigned_id is distinct from content_id`)}`;
  const { rows } = await db.execute<{ id: string; screens: number }>(sql`
    with booking as (
      select * from json_to_recordset(${JSON.stringify(bookings)})
        as b(content_id uuid, kind text, target uuid))
    select content_id as id, count(*)::int as screens from (
      ${through('screen', sql`target = ${screens.id}`)}
      union ${through('location', sql`target = location_id`)}
      union ${through('tag', sql`target = any(tag_ids)`)}
    ) reached group by content_id`);
  return rows;
}

/** How many screens each of these programmes has. */
export async function audienceSizes(
  db: Db,
  orgId: string,
  ids: string[],
  now: number,
): Promise<Map<string, number>> {
  const [assigned, bookings] = await Promise.all([
    countAssigned(db, { orgId }),
    bookingsOf(db, { orgId, ids, now }),
  ]);
  const everywhere = new Set(bookings.flatMap((b) => (b.kind === 'all' ? b.content_id : [])));
  const partial = bookings.filter((b) => b.kind !== 'assigned' && !everywhere.has(b.content_id));
  const sizes = new Map(ids.map((id) => [id, 0]));
  for (const { id, screens: size } of [...assigned, ...(await countBooked(db, orgId, partial))]) {
    if (id && sizes.has(id)) sizes.set(id, (sizes.get(id) ?? 0) + size);
  }
  const fleet = assigned.reduce((sum, group) => sum + group.screens, 0);
  for (const id of everywhere) sizes.set(id, fleet);
  return sizes;
}
