// A draft's conflicts on every screen that it would reach.
import { LISTED_RULES, type ConflictReport } from '@signage/core/schedules/answers';
import { findConflicts, type Clash } from '@signage/core/schedules/conflicts';
import type { DraftRule } from '@signage/core/schedules/rule';
import { eq } from 'drizzle-orm';
import { locations } from '../locations/tables';
import type { Place } from '../manifests/plans';
import type { Db } from '../platform/database/db';
import type { Services } from '../platform/services';
import { reachedByRule } from '../screens/targets';
import { loadDraft } from './drafts';
import { barePlace, screenPlaces } from './places';
import { withPlans } from './planned';
import { rulesWithIds } from './ruleViews';
import type { TargetColumns } from './targets';

/** Stands in for the first screen of a target that has none yet. */
async function futureScreen(
  db: Db,
  orgId: string,
  { location_id, tag_id }: TargetColumns,
): Promise<Place> {
  if (location_id) return barePlace(db, orgId, location_id);
  const [somewhere] = await db
    .select({ zone: locations.time_zone })
    .from(locations)
    .where(eq(locations.org_id, orgId))
    .orderBy(locations.folded_name)
    .limit(1);
  // No location has the organisation's id, so no location's rules apply.
  const nowhere = { id: null, location_id: orgId, assigned_id: null };
  return { ...nowhere, tag_ids: tag_id ? [tag_id] : [], time_zone: somewhere?.zone ?? 'UTC' };
}

/** A paused draft is judged as it would play once resumed. */
export async function reportConflicts(
  services: Services,
  orgId: string,
  input: DraftRule,
): Promise<ConflictReport> {
  const { db, clock } = services;
  const now = clock.now();
  const draft = await loadDraft(services, orgId, { ...input, paused: false });
  const reached = await screenPlaces(db, orgId, reachedByRule(draft.target));
  const places: (Place & { name: string | null })[] =
    reached.length > 0
      ? reached
      : [{ ...(await futureScreen(db, orgId, draft.target)), name: null }];
  const { planned } = await withPlans(services, orgId, places, now, draft);
  const findings = findConflicts(draft.rule, planned, now);
  const worst = (findings.hidden_by[0] ?? findings.hides[0])?.rule_id ?? draft.rule.id;
  const sample = planned.find(({ plan }) => plan.rules.some(({ id }) => id === worst));

  const list = async (clashes: Clash[]): Promise<ConflictReport['hides']> => {
    const listed = new Map(clashes.slice(0, LISTED_RULES).map((clash) => [clash.rule_id, clash]));
    const rules = await rulesWithIds(services, orgId, [...listed.keys()]);
    const items = rules.flatMap((rule) => {
      const clash = listed.get(rule.id);
      return clash ? { ...clash, rule } : [];
    });
    return { count: clashes.length, items };
  };
  return {
    ...findings,
    screen_count: reached.length,
    sample_screen_id: sample?.id ?? null,
    hides: await list(findings.hides),
    hidden_by: await list(findings.hidden_by),
  };
}
