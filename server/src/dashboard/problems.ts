// What is wrong, worst and newest first. A location that is wholly down is one row.
import type { Page } from '@signage/core/api/page';
import type { Problem } from '@signage/core/dashboard/api';
import { and, eq, sql } from 'drizzle-orm';
import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import type { Db } from '../platform/database/db';
import { paginate } from '../platform/database/paginate';
import { screens } from '../screens/tables';
import { matchingFilter } from '../screens/targets';
import { screensById } from '../screens/view';

/** Describes the subquery below for paging. No such table is stored. */
const problem = pgTable('problem', {
  rank: integer().notNull(),
  status_since: instant().notNull(),
  id: uuid().notNull(),
});

type Row = {
  rank: number;
  status_since: string;
  id: string;
  /** Set for a location. */
  place: { name: string; time_zone: string; screen_count: number } | null;
};

export async function pageOfProblems(
  db: Db,
  orgId: string,
  { location_id, cursor }: { location_id?: string; cursor?: string },
): Promise<Page<Problem>> {
  const by = [problem.rank, problem.status_since, problem.id];
  const page = await paginate({ cursor, by, descending: true }, async ({ after, order, limit }) => {
    const { rows } = await db.execute<Row>(sql`
      with failing as (
        select id, location_id, status, status_since from ${screens}
        where ${and(eq(screens.org_id, orgId), matchingFilter({ location_id }))}
          and status in ('offline', 'attention', 'unpaired')
      ), down as (
        select location_id, max(status_since) as status_since, count(*) as screen_count
        from failing where status = 'offline' and ${!location_id}
        group by location_id
        having count(*) > 1 and not exists (
          select from ${screens} up
          where up.location_id = failing.location_id and up.status in ('online', 'attention'))
      )
      select * from (
        select 4 as rank, status_since, location_id as id, (
          select json_build_object('name', name, 'time_zone', time_zone, 'screen_count', screen_count)
          from locations where id = location_id) as place
        from down
        union all
        select array_position('{unpaired,attention,offline}', status), status_since, id, null
        from failing where status <> 'offline' or location_id not in (select location_id from down)
      ) problem
      where ${after ?? sql`true`} order by ${sql.join(order, sql`, `)} limit ${limit}`);
    return rows.map((row) => ({ ...row, status_since: new Date(row.status_since).toISOString() }));
  });

  const screenIds = page.items.filter((row) => !row.place).map((row) => row.id);
  const byId = new Map((await screensById(db, orgId, screenIds)).map((row) => [row.id, row]));
  const items = page.items.flatMap(({ id, status_since, place }): Problem | [] => {
    if (place) return { ...place, kind: 'location', id, status: 'offline', status_since };
    const screen = byId.get(id);
    return screen?.problem ? { ...screen, kind: 'screen' } : [];
  });
  return { ...page, items };
}
