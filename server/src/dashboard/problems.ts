// What is wrong, worst and newest first. A location that is wholly down is one row.
import type { Page } from '@signage/core/api/page';
import type { LocationDown, Problem } from '@signage/core/dashboard/api';
import { sql, type SQL } from 'drizzle-orm';
import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { locations } from '../locations/tables';
import { instant } from '../platform/database/columns';
import { ANY } from '../platform/database/counts';
import type { Db } from '../platform/database/db';
import { paginate, type Window } from '../platform/database/paginate';
import { lookUp, reader } from '../platform/database/reader';
import { screenCounts, screens } from '../screens/tables';
import { isFailing } from '../screens/targets';
import { screenFields, screenJoins, withProblem } from '../screens/view';

/** Describes the subquery below for paging. No such table is stored. */
const problem = pgTable('problem', {
  rank: integer().notNull(),
  status_since: instant().notNull(),
  id: uuid().notNull(),
});
const ORDER = [problem.rank, problem.status_since, problem.id];

/** Mildest first. Locations that are down come above them all. */
const STATUSES = ['unpaired', 'attention', 'offline'] as const;
const DOWN_RANK = STATUSES.length + 1;

const read = reader({
  ...screenFields,
  kind: sql<'screen'>`'screen'`,
  rank: problem.rank,
  status_since: problem.status_since,
  id: problem.id,
  place: sql<Pick<LocationDown, 'name' | 'time_zone' | 'screen_count'> | null>`(
    select json_build_object('name', l.name, 'time_zone', l.time_zone, 'screen_count', screen_count)
    from ${locations} l where l.id = ${problem.id} and screen_count is not null)`,
});

const withScreens = sql`${lookUp(screens.id, problem.id)} ${screenJoins}`;

function locationsDown(orgId: string): SQL {
  return sql`
    select location_id, sum(count) as screen_count from ${screenCounts} offline
    where org_id = ${orgId} and tag_id = ${ANY} and status = 'offline' and location_id <> ${ANY}
    group by location_id
    having sum(count) > 1 and not exists (
      select from ${screens} up
      where up.location_id = offline.location_id and up.status in ('online', 'attention') offset 0)`;
}

function problems(orgId: string, locationId: string | undefined, window: Window): SQL {
  const { after = sql`true`, orderBy, first } = window;
  const there = locationId ? sql`and location_id = ${locationId}` : undefined;
  // A page from each status, so that each is read from its index and no further than needed.
  const ofStatus = STATUSES.map((status, index) => {
    const [rank, named] = [sql.raw(String(index + 1)), sql.raw(`'${status}'`)];
    return sql`(
      select * from (
        select ${rank} as rank, status_since, id, null::bigint as screen_count from ${screens}
        where org_id = ${orgId} and status = ${named} and ${isFailing} ${there}
          ${status === 'offline' ? sql`and location_id not in (select location_id from down)` : undefined}
      ) problem
      where ${after} order by status_since desc, id desc ${first})`;
  });
  return sql`(
    with down as (select * from (${locationsDown(orgId)}) all_down where ${sql.raw(String(!locationId))})
    select * from (
      select ${sql.raw(String(DOWN_RANK))} as rank, (
        select max(status_since) from ${screens}
        where location_id = down.location_id and status = 'offline') as status_since,
        location_id as id, screen_count
      from down
      union all ${sql.join(ofStatus, sql` union all `)}
    ) problem
    where ${after} ${orderBy} ${first}
  ) problem ${withScreens} ${orderBy}`;
}

export async function pageOfProblems(
  db: Db,
  orgId: string,
  { location_id, cursor }: { location_id?: string; cursor?: string },
): Promise<Page<Problem>> {
  const page = await paginate({ cursor, by: ORDER, descending: true }, (window) =>
    read(db, problems(orgId, location_id, window)),
  );
  const items = page.items.map((row): Problem => {
    const { id, status_since, place } = row;
    if (place) return { ...place, kind: 'location', id, status: 'offline', status_since };
    return withProblem(row);
  });
  return { ...page, items };
}
