// SQL conditions on `screens`. None names the organisation: the caller adds that.
import type { ScreenFilter, ScreenSelection } from '@signage/core/screens/api';
import type { SQL } from 'drizzle-orm';
import { and, eq, sql } from 'drizzle-orm';
import { locations } from '../locations/tables';
import { among, amongFew } from '../platform/database/among';
import type { Db } from '../platform/database/db';
import type { Sparse } from '../platform/database/paginate';
import { matches } from '../platform/database/search';
import { notFound } from '../platform/errors';
import { screenSearch, screens } from './tables';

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
  return sql`(${among(screens.id, takeover.screen_ids)} or ${among(screens.location_id, takeover.location_ids)})`;
}

/** Not a parameter, so that a prepared statement can use the partial indexes. */
export const isFailing = sql`${screens.status} <> 'online'`;

/** The part of a filter that has an index in the list's order. */
export function inOrderedPart({ status, location_id }: ScreenFilter): SQL | undefined {
  return and(
    status && eq(screens.status, status),
    status && status !== 'online' ? isFailing : undefined,
    location_id
      ? sql`${screens.location_id} = ${location_id} and ${screens.folded_location} =
          (select folded_name from ${locations} where id = ${location_id})`
      : undefined,
  );
}

/** The rest of it. */
export function sparsePart(orgId: string, { q, tag_id }: ScreenFilter): Sparse | undefined {
  const test = searchTest({ q, tag_id });
  const found = and(
    eq(screenSearch.org_id, orgId),
    matches(screenSearch.words, q),
    tag_id ? sql`${screenSearch.tag_ids} @> array[${tag_id}::uuid]` : undefined,
  );
  const ids = sql`array(select screen_id from ${screenSearch} where ${found})`;
  return test && { test, lookup: sql`${screens.id} = any(${ids})` };
}

const words = sql`(${screens.folded_name} || ' ' || ${screens.folded_location})`;

function searchTest({ q, tag_id }: ScreenFilter): SQL | undefined {
  return and(tag_id ? withTag(tag_id) : undefined, matches(words, q));
}

export function matchingFilter(filter: ScreenFilter): SQL | undefined {
  return and(inOrderedPart(filter), searchTest(filter));
}

export function inSelection({ screen_ids, filter }: ScreenSelection): SQL | undefined {
  return screen_ids ? among(screens.id, screen_ids) : matchingFilter(filter ?? {});
}

/** 404 unless every one of these is the organisation's. */
export async function requireScreens(db: Db, orgId: string, ids: string[]): Promise<void> {
  const owned = await db.$count(screens, and(eq(screens.org_id, orgId), amongFew(screens.id, ids)));
  if (owned < new Set(ids).size) throw notFound('Screen');
}
