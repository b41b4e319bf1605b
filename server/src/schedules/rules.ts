// Creates, changes and deletes rules, and tells the screens that they reach.
import {
  MAX_RULES,
  inputOf,
  ruleInput,
  type RuleInput,
  type ScheduleRule,
} from '@signage/core/schedules/rule';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { withContentLock } from '../content/lock';
import { requireContent } from '../content/lookup';
import { total } from '../platform/database/counts';
import type { Db } from '../platform/database/db';
import { conflict, found, only } from '../platform/errors';
import { validate } from '../platform/http/validate';
import type { Services } from '../platform/services';
import { reachedByRule } from '../screens/targets';
import { touchScreens } from '../screens/touch';
import { getRule } from './ruleViews';
import { ruleCounts, scheduleRules as rules } from './tables';
import { requireTarget, type Target, type TargetColumns } from './targets';

type Columns = Omit<RuleInput, keyof Target> & TargetColumns;

export const ruleWithId = (orgId: string, id: string): SQL | undefined =>
  and(eq(rules.org_id, orgId), eq(rules.id, id));

/** Answers 404 unless its target and content are the organisation's. */
export async function columnsOf(db: Db, orgId: string, input: RuleInput): Promise<Columns> {
  const { target_type, target_id, ...rest } = input;
  const target = await requireTarget(db, orgId, input);
  await requireContent(db, orgId, [{ type: input.content_type, id: input.content_id }]);
  return { ...rest, ...target };
}

export async function createRule(
  services: Services,
  orgId: string,
  input: RuleInput,
): Promise<ScheduleRule> {
  const { db, clock } = services;
  return withContentLock(db, orgId, async (tx) => {
    const [columns, held] = await Promise.all([
      columnsOf(tx, orgId, input),
      tx
        .select({ count: total(ruleCounts) })
        .from(ruleCounts)
        .where(eq(ruleCounts.org_id, orgId)),
    ]);
    if (only(held).count >= MAX_RULES) {
      const most = MAX_RULES.toLocaleString('en');
      throw conflict(
        'too_many_rules',
        `An organisation can have ${most} rules. Delete some that have ended`,
      );
    }
    const values = { ...columns, org_id: orgId, created_at: clock.iso() };
    const { id } = only(await tx.insert(rules).values(values).returning({ id: rules.id }));
    const [rule] = await Promise.all([
      getRule({ db: tx, clock }, orgId, id),
      input.paused || touchScreens(services, tx, orgId, reachedByRule(columns)),
    ]);
    return rule;
  });
}

export async function changeRule(
  services: Services,
  orgId: string,
  id: string,
  changes: Partial<RuleInput>,
): Promise<ScheduleRule> {
  const { db, clock } = services;
  return withContentLock(db, orgId, async (tx) => {
    const saved = await getRule({ db: tx, clock }, orgId, id);
    const fields = inputOf(saved);
    // An id means nothing under another type of target.
    if (changes.target_type && changes.target_type !== saved.target_type) fields.target_id = null;
    const columns = await columnsOf(tx, orgId, validate(ruleInput, { ...fields, ...changes }));
    await tx.update(rules).set(columns).where(eq(rules.id, id));
    const before = { [`${saved.target_type}_id`]: saved.target_id };
    await touchScreens(services, tx, orgId, or(reachedByRule(before), reachedByRule(columns)));
    return getRule({ db: tx, clock }, orgId, id);
  });
}

export async function deleteRule(services: Services, orgId: string, id: string): Promise<void> {
  await withContentLock(services.db, orgId, async (tx) => {
    const rule = found(await tx.delete(rules).where(ruleWithId(orgId, id)).returning(), 'Rule');
    if (!rule.paused) await touchScreens(services, tx, orgId, reachedByRule(rule));
  });
}
