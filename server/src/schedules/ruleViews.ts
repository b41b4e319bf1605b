// Reads rules as the API shows them, with the names of their content and target.
import type { Page } from '@signage/core/api/page';
import type { RuleFilter } from '@signage/core/schedules/api';
import type { RuleState, ScheduleRule } from '@signage/core/schedules/rule';
import { and, count, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { locations } from '../locations/tables';
import { among } from '../platform/database/among';
import type { Db } from '../platform/database/db';
import { paginate } from '../platform/database/paginate';
import { found } from '../platform/errors';
import type { Services } from '../platform/services';
import { screens } from '../screens/tables';
import { tags } from '../tags/tables';
import { contentName } from './contentName';
import { matchingRules } from './ruleFilter';
import { stateOfRule } from './ruleState';
import { scheduleRules as rules } from './tables';
import { targetId, targetType } from './targets';

export type Reader = Pick<Services, 'db' | 'clock'>;

function selectRules(db: Db, orgId: string, state: SQL<RuleState>, where: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(rules),
      target_type: targetType,
      target_id: targetId,
      target_name: sql<string | null>`coalesce(${screens.name}, ${locations.name}, ${tags.name})`,
      time_zone: locations.time_zone,
      content_name: contentName(rules.content_id),
      state,
    })
    .from(rules)
    .leftJoin(screens, eq(screens.id, rules.screen_id))
    .leftJoin(
      locations,
      eq(locations.id, sql`coalesce(${rules.location_id}, ${screens.location_id})`),
    )
    .leftJoin(tags, eq(tags.id, rules.tag_id))
    .where(and(eq(rules.org_id, orgId), where));
}

/** In the order of the ids, leaving out those that do not exist. */
export async function rulesWithIds(
  { db, clock }: Reader,
  orgId: string,
  ids: string[],
): Promise<ScheduleRule[]> {
  if (ids.length === 0) return [];
  const state = await stateOfRule(db, orgId, clock.now());
  const rows = await selectRules(db, orgId, state, among(rules.id, ids));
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
  const state = await stateOfRule(db, orgId, clock.now());
  const wanted = and(matchingRules(orgId, filter), filter.state && eq(state, filter.state));
  return paginate({ cursor, by: [rules.sequence], descending: true }, ({ after, order, limit }) =>
    selectRules(db, orgId, state, and(wanted, after))
      .orderBy(...order)
      .limit(limit),
  );
}

export async function countRules(
  { db, clock }: Reader,
  orgId: string,
  filter: RuleFilter,
): Promise<Record<RuleState, number>> {
  const rows = await db
    .select({ state: await stateOfRule(db, orgId, clock.now()), rules: count() })
    .from(rules)
    .where(and(eq(rules.org_id, orgId), matchingRules(orgId, filter)))
    .groupBy(sql`1`);
  const counts = { running: 0, upcoming: 0, ended: 0 };
  for (const row of rows) counts[row.state] = row.rules;
  return counts;
}
