// Gathers what decides what plays in some places. Players and previews get the same plan.
import type { ManifestRule, Plan } from '@signage/core/device/manifest';
import { and, eq, sql } from 'drizzle-orm';
import { ruleIsLive, takeoverIsLive } from '../content/audience';
import type { Compiled } from '../content/programmes';
import { programmesOf } from '../content/programmes';
import { amongFew } from '../platform/database/among';
import { statement } from '../platform/database/db';
import { reader } from '../platform/database/reader';
import type { Services } from '../platform/services';
import { scheduleRules as rules, takeovers } from '../schedules/tables';
import { targetKey } from '../schedules/targets';

/** A screen, real or imagined. Without an id it stands for any screen at its location. */
export type Place = {
  id: string | null;
  location_id: string;
  tag_ids: string[];
  time_zone: string;
  assigned_id: string | null;
};

export type Plans = { plans: Plan[]; programmes: Map<string, Compiled> };

export const targetsOf = ({ id, location_id, tag_ids }: Place): string[] =>
  id ? [id, location_id, ...tag_ids] : [location_id, ...tag_ids];

const readRules = reader({
  target: targetKey,
  sequence: rules.sequence,
  id: rules.id,
  content_id: rules.content_id,
  start_date: rules.start_date,
  end_date: rules.end_date,
  start_time: rules.start_time,
  end_time: rules.end_time,
  weekdays: rules.weekdays,
  priority: rules.priority,
});

const selectTakeovers = statement((db) =>
  db
    .select()
    .from(takeovers)
    .where(
      and(eq(takeovers.org_id, sql.placeholder('orgId')), takeoverIsLive(sql.placeholder('now'))),
    )
    .orderBy(takeovers.sequence),
);

async function rulesByTarget({ db }: Services, orgId: string, places: Place[], now: number) {
  const targets = [orgId, ...new Set(places.flatMap(targetsOf))];
  const rows = await readRules(
    db,
    sql`${rules} where org_id = ${orgId} and ${amongFew(targetKey, targets)} and ${ruleIsLive(now)}`,
  );
  const byTarget = new Map<string, { sequence: number; rule: ManifestRule }[]>();
  for (const { target, sequence, ...rule } of rows) {
    const list = byTarget.get(target) ?? [];
    byTarget.set(target, list);
    list.push({ sequence, rule });
  }
  return byTarget;
}

function contentIdsOf(plan: Plan): string[] {
  const scheduled = [...plan.takeovers, ...plan.rules].map(({ content_id }) => content_id);
  return plan.assigned_id ? [plan.assigned_id, ...scheduled] : scheduled;
}

/**
 * One plan for each place, in order, with what could still play at `now` or later. Places that
 * nothing tells apart share one object.
 */
export async function plansFor(
  services: Services,
  orgId: string,
  places: Place[],
  now: number,
): Promise<Plans> {
  const [byTarget, running] = await Promise.all([
    rulesByTarget(services, orgId, places, now),
    selectTakeovers(services.db, { orgId, now }),
  ]);
  const reaches = running.map((row) => ({
    row,
    targets: new Set([...row.screen_ids, ...row.location_ids]),
  }));

  const named = new Set([...byTarget.keys(), ...reaches.flatMap(({ targets }) => [...targets])]);
  named.delete(orgId);

  const distinct = new Map<string, Plan>();
  const plans = places.map((place) => {
    const { time_zone, assigned_id } = place;
    const own = targetsOf(place).filter((target) => named.has(target));
    const key = `${time_zone} ${assigned_id} ${own}`;
    const plan = distinct.get(key) ?? {
      time_zone,
      assigned_id,
      takeovers: reaches
        .filter(({ row, targets }) => row.all_screens || own.some((target) => targets.has(target)))
        .map(({ row: { id, content_id, starts_at, ends_at } }) => ({
          id,
          content_id,
          starts_at,
          ends_at,
        })),
      rules: [orgId, ...own]
        .flatMap((target) => byTarget.get(target) ?? [])
        .sort((a, b) => a.sequence - b.sequence)
        .map(({ rule }) => rule),
      content: {},
    };
    distinct.set(key, plan);
    return plan;
  });

  const wanted = new Set([...distinct.values()].flatMap(contentIdsOf));
  const programmes = await programmesOf(services, orgId, [...wanted]);
  for (const plan of distinct.values()) {
    for (const id of contentIdsOf(plan)) {
      const entry = programmes.get(id)?.entry;
      if (entry) plan.content[id] = entry;
    }
  }
  return { plans, programmes };
}
