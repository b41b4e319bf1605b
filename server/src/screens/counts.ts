// The numbers on filter buttons and summary cards. Only those of a search are counted afresh.
import type { ScreenCounts, ScreenFilter } from '@signage/core/screens/api';
import type { StatusCounts } from '@signage/core/screens/screen';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { ANY, total } from '../platform/database/counts';
import type { Db } from '../platform/database/db';
import { fixed } from '../platform/database/reader';
import { only } from '../platform/errors';
import { screenCounts as counts, screens } from './tables';
import { sparsePart } from './targets';

const NO_SCREENS: StatusCounts = { online: 0, offline: 0, attention: 0, unpaired: 0 };
const sum = fixed(total(counts));

type Id = string | SQLWrapper;

/** A subquery for the number of screens at a location or with a tag. */
export function screenCount(
  orgId: Id,
  { location_id = ANY, tag_id = ANY }: { location_id?: Id; tag_id?: Id },
): SQL<number> {
  return sql`(select ${sum} from ${counts} where ${counts.org_id} = ${orgId}
    and ${counts.location_id} = ${location_id} and ${counts.tag_id} = ${tag_id})`;
}

/** A subquery for a JSON object of counts by `key`, which obey the rest of the filter. */
function breakdown(
  source: SQLWrapper,
  orgId: string,
  key: 'status' | 'location_id' | 'tag_id',
  filter: ScreenFilter,
): SQL {
  const chosen = (id: 'location_id' | 'tag_id'): SQL =>
    id === key ? sql`<> ${ANY}` : sql`= ${filter[id] ?? ANY}`;
  return sql`(select coalesce(json_object_agg(key, count), '{}') from (
    select ${sql.raw(key)} as key, sum(count) as count from ${source}
    where org_id = ${orgId} and location_id ${chosen('location_id')} and tag_id ${chosen('tag_id')}
      ${key !== 'status' && filter.status ? sql`and status = ${filter.status}` : undefined}
    group by 1 having sum(count) > 0) groups)`;
}

export async function countByStatus(
  db: Db,
  orgId: string,
  filter: Omit<ScreenFilter, 'q'>,
): Promise<StatusCounts> {
  const { rows } = await db.execute<{ found: Partial<StatusCounts> }>(
    sql`select ${breakdown(counts, orgId, 'status', filter)} as found`,
  );
  return { ...NO_SCREENS, ...only(rows).found };
}

/** What `screenCounts` would hold if there were only the screens that meet `where`. */
function countsOf(orgId: string, where: SQL): SQL {
  return sql`select ${orgId}::uuid as org_id, place as location_id, tag_id, status, count
    from (
      select location_id, tag_ids, status, count(*)::int from ${screens} where ${where} group by 1, 2, 3
    ) groups, unnest(array[location_id, ${ANY}]) place, unnest(tag_ids || ${ANY}) tag_id`;
}

export async function countScreens(
  db: Db,
  orgId: string,
  filter: ScreenFilter,
): Promise<ScreenCounts> {
  const search = sparsePart(orgId, { q: filter.q });
  const source = search ? sql`found` : counts;
  const { rows } = await db.execute<Omit<ScreenCounts, 'matching'>>(sql`
    ${search && sql`with found as (${countsOf(orgId, search.lookup)})`}
    select ${screenCount(orgId, {})} as total,
      ${breakdown(source, orgId, 'status', filter)} as by_status,
      ${breakdown(source, orgId, 'location_id', filter)} as by_location,
      ${breakdown(source, orgId, 'tag_id', filter)} as by_tag`);
  const found = only(rows);
  const by_status = { ...NO_SCREENS, ...found.by_status };
  const matching = filter.status
    ? by_status[filter.status]
    : Object.values(by_status).reduce((all, some) => all + some);
  return { ...found, matching, by_status };
}
