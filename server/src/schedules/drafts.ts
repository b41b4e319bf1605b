// Puts an unsaved rule into plans, just as saving it would.
import type { ManifestRule, Plan } from '@signage/core/device/manifest';
import { DRAFT_ID, type DraftRule } from '@signage/core/schedules/rule';
import { oncePerPlan } from '@signage/core/schedules/screenPlans';
import { and, eq, gt } from 'drizzle-orm';
import { programmesOf, type Compiled } from '../content/programmes';
import { targetsOf, type Place } from '../manifests/plans';
import { found } from '../platform/errors';
import type { Services } from '../platform/services';
import { columnsOf, ruleWithId } from './rules';
import { scheduleRules as rules } from './tables';
import type { TargetColumns } from './targets';

export type Draft = {
  rule: ManifestRule;
  target: TargetColumns;
  programme: Compiled;
  /** The plan of a place once the draft is saved. */
  applyTo: (plan: Plan, place: Place) => Plan;
};

async function newerThan(
  { db }: Services,
  orgId: string,
  id: string | undefined,
): Promise<Set<string>> {
  if (!id) return new Set();
  const saved = found(await db.select().from(rules).where(ruleWithId(orgId, id)), 'Rule');
  const rows = await db
    .select({ id: rules.id })
    .from(rules)
    .where(and(eq(rules.org_id, orgId), gt(rules.sequence, saved.sequence)));
  return new Set(rows.map((row) => row.id));
}

export async function loadDraft(
  services: Services,
  orgId: string,
  { id, ...input }: DraftRule,
): Promise<Draft> {
  const { screen_id, location_id, tag_id, content_type, paused, ...fields } = await columnsOf(
    services.db,
    orgId,
    input,
  );
  const rule = { ...fields, id: id ?? DRAFT_ID };
  const newer = await newerThan(services, orgId, id);
  const programmes = await programmesOf(services, orgId, [rule.content_id]);
  const programme = found([...programmes.values()], 'Content');
  const target = screen_id ?? location_id ?? tag_id;

  // Remembered, so that places that shared a plan still do.
  const without = oncePerPlan((plan) => ({
    ...plan,
    rules: plan.rules.filter((other) => other.id !== rule.id),
  }));
  const within = oncePerPlan((plan) => {
    const others = plan.rules.filter((other) => other.id !== rule.id);
    const age = others.findLastIndex((other) => !newer.has(other.id)) + 1;
    const content = { ...plan.content, [rule.content_id]: programme.entry };
    return { ...plan, rules: others.toSpliced(age, 0, rule), content };
  });
  const applyTo = (plan: Plan, place: Place): Plan => {
    const reaches = target === null || targetsOf(place).includes(target);
    return reaches && !paused ? within(plan) : without(plan);
  };
  return { rule, target: { screen_id, location_id, tag_id }, programme, applyTo };
}
