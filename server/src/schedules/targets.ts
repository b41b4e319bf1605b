// A rule's target: one type and id in the API, one of three columns in the table.
import type { RuleInput, TargetType } from '@signage/core/schedules/rule';
import { and, eq, sql } from 'drizzle-orm';
import { locations } from '../locations/tables';
import type { Db } from '../platform/database/db';
import { notFound } from '../platform/errors';
import { screens } from '../screens/tables';
import { tags } from '../tags/tables';
import { scheduleRules as rules } from './tables';

export type Target = Pick<RuleInput, 'target_type' | 'target_id'>;
export type TargetColumns = Record<'screen_id' | 'location_id' | 'tag_id', string | null>;

const OWNERS = {
  screen: [screens, 'Screen'],
  location: [locations, 'Location'],
  tag: [tags, 'Tag'],
} as const;

export const targetType = sql<TargetType>`case
  when ${rules.screen_id} is not null then 'screen'
  when ${rules.location_id} is not null then 'location'
  when ${rules.tag_id} is not null then 'tag'
  else 'organization' end`;

export const targetId = sql<
  string | null
>`coalesce(${rules.screen_id}, ${rules.location_id}, ${rules.tag_id})`;

/** As `targetId`, with the organisation's id in place of null. It has an index. */
export const targetKey = sql<string>`coalesce(${rules.screen_id}, ${rules.location_id}, ${rules.tag_id}, ${rules.org_id})`;

/** Answers 404 unless the target is the organisation's. */
export async function requireTarget(db: Db, orgId: string, target: Target): Promise<TargetColumns> {
  const { target_type: type, target_id: id } = target;
  const none = { screen_id: null, location_id: null, tag_id: null };
  if (type === 'organization') {
    if (id !== null && id !== orgId) throw notFound('Organisation');
    return none;
  }
  const [table, noun] = OWNERS[type];
  const exists =
    id !== null && (await db.$count(table, and(eq(table.org_id, orgId), eq(table.id, id))));
  if (!exists) throw notFound(noun);
  return { ...none, [`${type}_id`]: id };
}
