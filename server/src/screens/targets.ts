// SQL conditions on `screens`. None names the organisation: the caller adds that.
import { fold } from '@signage/core/api/search';
import type { ScreenFilter, ScreenSelection } from '@signage/core/screens/api';
import type { SQL } from 'drizzle-orm';
import { and, eq, or, sql } from 'drizzle-orm';
import { among } from '../platform/database/among';
import type { Db } from '../platform/database/db';
import { matches } from '../platform/database/search';
import { notFound } from '../platform/errors';
import { screens } from './tables';

export const withIds = (ids: string[]): SQL => among(screens.id, ids);

const withTag = (tagId: string): SQL => sql`${tagId}::uuid = any(${screens.tag_ids})`;

/** The screens that a rule reaches. A rule with no target reaches all. */
export function reachedByRule(rule: {
  screen_id?: string | null;
  location_id?: string | null;
  tag_id?: string | null;
}): SQL {
  if (rule.screen_id) return eq(screens.id, rule.screen_id);
  if (rule.location_id) return eq(screens.location_id, rule.location_id);
  return rule.tag_id ? withTag(rule.tag_id) : sql`true`;
}

export function reachedByTakeover(takeover: {
  all_screens: boolean;
  screen_ids: string[];
  location_ids: string[];
}): SQL {
  if (takeover.all_screens) return sql`true`;
  return sql`(${withIds(takeover.screen_ids)} or ${among(screens.location_id, takeover.location_ids)})`;
}

export function matchingFilter({ q, status, location_id, tag_id }: ScreenFilter): SQL | undefined {
  const words = fold(q ?? '').split(/\s+/);
  return and(
    status && eq(screens.status, status),
    location_id ? eq(screens.location_id, location_id) : undefined,
    tag_id ? withTag(tag_id) : undefined,
    ...words.map((word) =>
      or(matches(screens.folded_name, word), matches(screens.folded_location, word)),
    ),
  );
}

export function inSelection({ screen_ids, filter }: ScreenSelection): SQL | undefined {
  return screen_ids ? withIds(screen_ids) : matchingFilter(filter ?? {});
}

/** 404 unless every one of these is the organisation's. */
export async function requireScreens(db: Db, orgId: string, ids: string[]): Promise<void> {
  const owned = await db.$count(screens, and(eq(screens.org_id, orgId), withIds(ids)));
  if (owned < new Set(ids).size) throw notFound('Screen');
}
