// Clears the way for deleting a screen, location or tag, so that nothing is left aimed at nothing.
import { and, eq, sql } from 'drizzle-orm';
import { takeoverIsLive } from '../content/audience';
import { layouts } from '../layouts/tables';
import type { Tx } from '../platform/database/db';
import { conflict } from '../platform/errors';
import type { Services } from '../platform/services';
import { playlists } from '../playlists/tables';
import { contentName } from '../schedules/contentName';
import { scheduleRules as rules, takeovers } from '../schedules/tables';

type Target = { type: 'screen' | 'location' | 'tag'; id: string };

/**
 * Answers 409 with the rules and takeovers aimed at it, unless forced. The caller holds the content
 * lock, and then deletes the target, which takes its rules with it.
 */
export async function releaseTarget(
  { clock, realtime }: Services,
  tx: Tx,
  orgId: string,
  { type, id }: Target,
  force: boolean | undefined,
): Promise<void> {
  const itsRules = await tx
    .select({
      id: rules.id,
      name: sql<string>`concat(${contentName}, ', ', ${rules.start_time}, '–', ${rules.end_time})`,
    })
    .from(rules)
    .leftJoin(playlists, eq(playlists.id, rules.content_id))
    .leftJoin(layouts, eq(layouts.id, rules.content_id))
    .where(and(eq(rules.org_id, orgId), eq(rules[`${type}_id`], id)));

  const ofOrg = eq(takeovers.org_id, orgId);
  const targets = sql`${takeovers.screen_ids} || ${takeovers.location_ids}`;
  const namesIt = and(ofOrg, sql`${id}::uuid = any(${targets})`);
  const running = await tx
    .select({ id: takeovers.id })
    .from(takeovers)
    .where(and(namesIt, takeoverIsLive(clock.now())));

  const used_by = [
    ...itsRules.map((rule) => ({ ...rule, type: 'schedule_rule' as const })),
    ...running.map((takeover) => ({ ...takeover, type: 'takeover' as const, name: 'Show now' })),
  ];
  if (used_by.length > 0 && !force) {
    throw conflict('in_use', `Content is still scheduled for this ${type}`, { used_by });
  }

  await tx
    .update(takeovers)
    .set({
      screen_ids: sql`array_remove(${takeovers.screen_ids}, ${id}::uuid)`,
      location_ids: sql`array_remove(${takeovers.location_ids}, ${id}::uuid)`,
    })
    .where(namesIt);
  await tx
    .delete(takeovers)
    .where(and(ofOrg, eq(takeovers.all_screens, false), sql`cardinality(${targets}) = 0`));
  if (itsRules.length > 0)
    realtime.toOrg(tx, orgId, { type: 'changed', resource: 'schedule-rules' });
  if (running.length > 0) realtime.toOrg(tx, orgId, { type: 'changed', resource: 'takeovers' });
}
