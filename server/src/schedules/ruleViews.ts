// Reads rules as the API shows them, with the names of their content and target.
import type { Page } from '@signage/core/api/page';
import type { RuleFilter } from '@signage/core/schedules/api';
import type { RuleState, ScheduleRule } from '@signage/core/schedules/rule';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { locations } from '../locations/tables';
import { amongFew } from '../platform/database/among';
import { paginate } from '../platform/database/paginate';
import { fixed, lookUp, reader } from '../platform/database/reader';
import { found } from '../platform/errors';
import type { Services } from '../platform/services';
import { screens } from '../screens/tables';
import { tags } from '../tags/tables';
import { contentName, joinContent } from './contentName';
import { aimedAs, mentioning } from './ruleFilter';
import { inState, isOnEdge, readClocks, stateByDates, stateOfRule } from './ruleState';
import type { Clocks } from './ruleState';
import { ruleCounts, scheduleRules as rules } from './tables';
import { targetId, targetType } from './targets';

type Reader = Pick<Services, 'db' | 'clock'>;

const { screen_id, location_id, tag_id, ...shown } = getTableColumns(rules);
const readRules = reader({
  ...shown,
  target_type: targetType,
  target_id: targetId,
  target_name: sql<string | null>`coalesce(${screens.name}, ${locations.name}, ${tags.name})`,
  time_zone: locations.time_zone,
  content_name: contentName,
  state: sql<RuleState>`judged.state`,
});

const names = fixed(sql`
  ${lookUp(screens.id, screen_id)}
  ${lookUp(locations.id, sql`coalesce(${location_id}, ${screens.location_id})`)}
  ${lookUp(tags.id, tag_id)}
  ${joinContent(rules.content_id)}`);

const joins = (clocks: Clocks): SQL =>
  sql`${names}, lateral (select ${stateOfRule(clocks)} as state) judged`;

/** In the order of the ids, leaving out those that do not exist. */
export async function rulesWithIds(
  { db, clock }: Reader,
  orgId: string,
  ids: string[],
): Promise<ScheduleRule[]> {
  if (ids.length === 0) return [];
  const clocks = await readClocks(db, orgId, clock.now());
  const where = and(eq(rules.org_id, orgId), amongFew(rules.id, ids));
  const rows = await readRules(db, sql`${rules} ${joins(clocks)} where ${where}`);
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function getRule(reader: Reader, orgId: string, id: string): Promise<ScheduleRule> {
  return found(await rulesWithIds(reader, orgId, [id]), 'Rule');
}

export async function listRules(
  { db, clock }: Reader,
  orgId: string,
  { cursor, ...filter }: RuleFilter & { cursor?: string },
): Promise<Page<ScheduleRule>> {
  const clocks = await readClocks(db, orgId, clock.now());
  const where = and(eq(rules.org_id, orgId), aimedAs(orgId, filter));
  const search = mentioning(orgId, filter.q);
  const state = filter.state && inState(clocks, filter.state);
  const sparse =
    search && state
      ? {
          test: sql`${state.test} and ${search.test}`,
          lookup: sql`${state.test} and ${search.lookup}`,
        }
      : (search ?? state);
  return paginate({ cursor, by: [rules.sequence], descending: true }, ({ rowsOf, orderBy }) =>
    readRules(db, sql`${rowsOf(rules, where, sparse)} ${joins(clocks)} ${orderBy}`),
  );
}

export async function countRules(
  { db, clock }: Reader,
  orgId: string,
  filter: RuleFilter,
): Promise<Record<RuleState, number>> {
  const clocks = await readClocks(db, orgId, clock.now());
  const narrowed = and(aimedAs(orgId, filter), mentioning(orgId, filter.q)?.lookup);
  const onEdge = isOnEdge(clocks);
  const settled = sql`union all
    select ${stateByDates(clocks)}, count from ${ruleCounts}
    where org_id = ${orgId} and ${onEdge} is not true`;
  const { rows } = await db.execute<{ state: RuleState; count: number }>(sql`
    select state, sum(count)::int as count from (
      select ${stateOfRule(clocks)} as state, 1 as count from ${rules}
      where org_id = ${orgId} and ${narrowed ?? sql`${onEdge} ${settled}`}
    ) parts group by 1`);
  const counts = { running: 0, upcoming: 0, ended: 0 };
  for (const { state, count } of rows) counts[state] = count;
  return counts;
}
