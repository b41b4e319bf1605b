// Gathers what decides what plays in some places. Players and previews get the same plan.
import type { ManifestRule, Plan } from '@signage/core/device/manifest';
import { and, eq, sql } from 'drizzle-orm';
import { ruleIsLive, takeoverIsLive } from '../content/audience';
import type { Compiled } from '../content/programmes';
import { programmesOf } from '../content/programmes';
import { statement } from '../platform/database/db';
import type { Services } from '../platform/services';
import { scheduleRules as rules, takeovers } from '../schedules/tables';

/** A screen, real or imagined. Without an id it stands for any screen at its location. */
export type Place = {
  id: string | null;
  location_id: string;
  tag_ids: string[];
  time_zone: string;
  assigned_id: string | null;
};

export type Plans = { plans: Plan[]; programmes: Map<string, Compiled> };

const EVERY_SCREEN = '';
const targetsOf = (place: Place): string[] =>
  [place.id ?? [], place.location_id, place.tag_ids].flat();

const selectRules = statement((db) => {
  const { screen_id, location_id, tag_id, sequence, id, content_id, weekdays, priority } = rules;
  const { start_date, end_date, start_time, end_time } = rules;
  const target = sql<string | null>`coalesce(${screen_id}, ${location_id}, ${tag_id})`;
  const rule = { id, content_id, start_date, end_date, start_time, end_time, weekdays, priority };
  const wanted = sql`select unnest((select ${sql.placeholder('targets')}::uuid[]))`;
  return db
    .select({ target, sequence, rule })
    .from(rules)
    .where(
      and(
        eq(rules.org_id, sql.placeholder('orgId')),
        sql`(${target} is null or ${target} in (${wanted}))`,
        ruleIsLive(sql.placeholder('now')),
      ),
    );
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
  const targets = [...new Set(places.flatMap(targetsOf))];
  const rows = await selectRules(db, { orgId, now, targets });
  const byTarget = new Map<string, { sequence: number; rule: ManifestRule }[]>();
  for (const row of rows) {
    const key = row.target ?? EVERY_SCREEN;
    const list = byTarget.get(key) ?? [];
    byTarget.set(key, list);
    list.push(row);
  }
  return byTarget;
}

/** One plan for each place, in order, with what could still play at `now` or later. */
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

  const outlines = places.map((place) => {
    const own = targetsOf(place);
    const outline = {
      time_zone: place.time_zone,
      assigned_id: place.assigned_id,
      takeovers: reaches
        .filter(({ row, targets }) => row.all_screens || own.some((target) => targets.has(target)))
        .map(({ row: { id, content_id, starts_at, ends_at } }) => ({
          id,
          content_id,
          starts_at,
          ends_at,
        })),
      rules: [EVERY_SCREEN, ...own]
        .flatMap((target) => byTarget.get(target) ?? [])
        .sort((a, b) => a.sequence - b.sequence)
        .map(({ rule }) => rule),
    };
    const scheduled = [...outline.takeovers, ...outline.rules].map(({ content_id }) => content_id);
    return {
      outline,
      contentIds: place.assigned_id ? [place.assigned_id, ...scheduled] : scheduled,
    };
  });

  const programmes = await programmesOf(
    services,
    orgId,
    outlines.flatMap(({ contentIds }) => contentIds),
  );
  const plans = outlines.map(({ outline, contentIds }) => {
    const entries = contentIds.flatMap((id) => programmes.get(id)?.entry ?? []);
    return { ...outline, content: Object.fromEntries(entries.map((entry) => [entry.id, entry])) };
  });
  return { plans, programmes };
}
