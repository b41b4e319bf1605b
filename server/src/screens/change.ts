// Renames, moves, rotates, tags and assigns any number of screens in one statement.
import { fold } from '@signage/core/api/search';
import { MAX_TAGS_PER_SCREEN, type ScreenChanges } from '@signage/core/screens/api';
import type { SQL } from 'drizzle-orm';
import { and, eq, sql } from 'drizzle-orm';
import { lockContent } from '../content/lock';
import { requireContent } from '../content/lookup';
import { requireLocation } from '../locations/lookup';
import { among } from '../platform/database/among';
import type { Tx } from '../platform/database/db';
import { invalid, notFound } from '../platform/errors';
import type { Services } from '../platform/services';
import { tags } from '../tags/tables';
import { screens } from './tables';
import { touchScreens } from './touch';

/** Returns the ids of the screens that were changed. */
export async function changeScreens(
  services: Services,
  tx: Tx,
  orgId: string,
  where: SQL | undefined,
  changes: ScreenChanges,
): Promise<string[]> {
  const { name, location_id, rotation, assigned_type: type, assigned_id = null } = changes;
  await lockContent(tx, orgId);
  if (assigned_id && (type === 'playlist' || type === 'layout')) {
    await requireContent(tx, orgId, [{ type, id: assigned_id }]);
  }
  const ids = await touchScreens(services, tx, orgId, where, {
    rotation,
    tag_ids: await changedTags(tx, orgId, changes),
    ...(name && { name, folded_name: fold(name) }),
    ...(type && { assigned_type: type, assigned_id }),
    ...(location_id && (await requireLocation(tx, orgId, location_id))),
  });
  const hasTooMany = sql`cardinality(${screens.tag_ids}) > ${MAX_TAGS_PER_SCREEN}`;
  if (changes.add_tag_ids && (await tx.$count(screens, and(among(screens.id, ids), hasTooMany)))) {
    throw invalid(`A screen can have up to ${MAX_TAGS_PER_SCREEN} tags`, 'add_tag_ids');
  }
  return ids;
}

async function changedTags(
  tx: Tx,
  orgId: string,
  { tag_ids, add_tag_ids, remove_tag_ids }: ScreenChanges,
): Promise<SQL | undefined> {
  const named = [tag_ids, add_tag_ids, remove_tag_ids].filter((ids) => ids !== undefined);
  if (named.length === 0) return undefined;
  const wanted = new Set(named.flat());
  const owned = await tx.$count(tags, and(eq(tags.org_id, orgId), among(tags.id, wanted)));
  if (owned < wanted.size) throw notFound('Tag');
  const list = (ids: string[] = []): SQL => sql`${sql.param(ids)}::uuid[]`;
  return sql`array(
    select unnest(${tag_ids ? list(tag_ids) : screens.tag_ids} || ${list(add_tag_ids)})
    except select unnest(${list(remove_tag_ids)}) order by 1)`;
}
