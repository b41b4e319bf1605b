// The conditions behind the rule list's search and filters.
import type { RuleFilter } from '@signage/core/schedules/api';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { layouts } from '../layouts/tables';
import { locations } from '../locations/tables';
import type { Sparse } from '../platform/database/paginate';
import { holds, wordsOf } from '../platform/database/search';
import { playlists } from '../playlists/tables';
import { screenSearch, screens } from '../screens/tables';
import { tags } from '../tags/tables';
import { scheduleRules as rules } from './tables';
import { targetKey, targetType } from './targets';

type Named = typeof playlists | typeof layouts | typeof locations | typeof tags;

function idsNamed(orgId: string, word: string, ...tables: Named[]): SQL {
  const selects = tables.map(
    (table) =>
      sql`select id from ${table} where org_id = ${orgId} and ${holds(table.folded_name, word)}`,
  );
  return sql.join(selects, sql` union all `);
}

/** Rules with every word in the name of their content or their target. */
export function mentioning(orgId: string, q: string | undefined): Sparse | undefined {
  const words = wordsOf(q).sort((a, b) => b.length - a.length);
  const [longest] = words;
  if (!longest) return undefined;
  const content = (word: string): SQL => idsNamed(orgId, word, playlists, layouts);
  const groups = (word: string): SQL => idsNamed(orgId, word, locations, tags);
  const mentions = words.map(
    (word) => sql`(${rules.content_id} in (${content(word)}) or ${targetKey} in (${groups(word)})
      or ${rules.screen_id} is not null and (
        select ${holds(screens.folded_name, word)} from ${screens} where id = ${rules.screen_id}))`,
  );
  const test = sql.join(mentions, sql` and `);
  const lookup = sql`(${rules.content_id} = any(array(${content(longest)}))
    or ${targetKey} = any(array(${groups(longest)} union all
      select screen_id from ${screenSearch}
      where org_id = ${orgId} and ${holds(screenSearch.words, longest)}))) and ${test}`;
  return { test, lookup };
}

/** Rules for every screen, for the screens that meet `which`, and for `target` itself. */
function reaches(orgId: string, which: SQL, target: string): SQL {
  return sql`${targetKey} = any(array[${orgId}::uuid, ${target}::uuid] || array(
    select distinct unnest(array[id, location_id] || tag_ids) from ${screens}
    where ${screens.org_id} = ${orgId} and ${which}))`;
}

/** Every part of the filter but its search and its state. */
export function aimedAs(orgId: string, filter: RuleFilter): SQL | undefined {
  const { target_type, target_id, content_id, screen_id, location_id } = filter;
  return and(
    target_type && eq(targetType, target_type),
    target_id ? eq(targetKey, target_id) : undefined,
    content_id ? eq(rules.content_id, content_id) : undefined,
    screen_id ? reaches(orgId, eq(screens.id, screen_id), screen_id) : undefined,
    location_id ? reaches(orgId, eq(screens.location_id, location_id), location_id) : undefined,
  );
}
