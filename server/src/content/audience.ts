// Which screens have a playlist or layout in their manifest.
import type { SQL } from 'drizzle-orm';
import { sql } from 'drizzle-orm';
import { scheduleRules as rules, takeovers } from '../schedules/tables';
import { screens } from '../screens/tables';

const DAY_MS = 86_400_000;

/** Rules that can still play. Three days cover every time zone and a window past midnight. */
export function ruleIsLive(now: number): SQL {
  const earliest = new Date(now - 3 * DAY_MS).toISOString().slice(0, 10);
  return sql`(not ${rules.paused} and (${rules.end_date} is null or ${rules.end_date} >= ${earliest}))`;
}

export function takeoverIsLive(now: number): SQL {
  return sql`(${takeovers.ends_at} is null or ${takeovers.ends_at} > ${new Date(now).toISOString()})`;
}

/** A subquery of distinct `(content_id, screen_id)` pairs. */
export function audienceOf(orgId: string, programmeIds: string[], now: number): SQL {
  return sql`(
    with wanted as (select unnest(${sql.param(programmeIds)}::uuid[]) as id),
    r as (
      select distinct content_id, screen_id, location_id, tag_id from ${rules}
      where org_id = ${orgId} and content_id in (table wanted) and ${ruleIsLive(now)}
    ),
    t as (
      select * from ${takeovers}
      where org_id = ${orgId} and content_id in (table wanted) and ${takeoverIsLive(now)}
    ),
    s as not materialized (select * from ${screens} where org_id = ${orgId})
    select assigned_id as content_id, id as screen_id from s where assigned_id in (table wanted)
    union select content_id, screen_id from r where screen_id is not null
    union select content_id, s.id from r join s using (location_id)
    union select content_id, s.id from r join s on r.tag_id is not null and r.tag_id = any(s.tag_ids)
    union select content_id, s.id from r join s on num_nonnulls(r.screen_id, r.location_id, r.tag_id) = 0
    union select content_id, s.id from t join s
      on t.all_screens or s.id = any(t.screen_ids) or s.location_id = any(t.location_ids)
  )`;
}

/** A condition on `screens`. */
export function playsAnyOf(orgId: string, programmeIds: string[], now: number): SQL {
  return sql`${screens.id} in (select screen_id from ${audienceOf(orgId, programmeIds, now)} audience)`;
}
