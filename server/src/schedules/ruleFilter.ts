// The conditions behind the rule list's search and filters.
import type { RuleFilter } from '@signage/core/schedules/api';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { layouts } from '../layouts/tables';
import { locations } from '../locations/tables';
import { matches } from '../platform/database/search';
import { playlists } from '../playlists/tables';
import { screens } from '../screens/tables';
import { tags } from '../tags/tables';
import { scheduleRules as rules } from './tables';
import { targetId, targetType } from './targets';

const MAX_WORDS = 8;

function mentions(orgId: string, word: string): SQL | undefined {
  const named = (
    ...tables: (
      typeof playlists | typeof layouts | typeof screens | typeof locations | typeof tags
    )[]
  ): SQL =>
    sql.join(
      tables.map(
        (table) =>
          sql`select id from ${table} where ${and(eq(table.org_id, orgId), matches(table.folded_name, word))}`,
      ),
      sql` union all `,
    );
  return or(
    sql`${rules.content_id} in (${named(playlists, layouts)})`,
    sql`${targetId} in (${named(screens, locations, tags)})`,
  );
}

function reaches(orgId: string, which: SQL): SQL {
  return sql`(${targetId} is null or ${targetId} in (
    select unnest(array[id, location_id] || tag_ids) from ${screens}
    where ${and(eq(screens.org_id, orgId), which)}
  ))`;
}

export function matchingRules(orgId: string, filter: Omit<RuleFilter, 'state'>): SQL | undefined {
  const { q = '', target_type, target_id, content_id, screen_id, location_id } = filter;
  const words = q.split(/\s+/).filter(Boolean).slice(0, MAX_WORDS);
  return and(
    target_type && eq(targetType, target_type),
    target_id ? eq(targetId, target_id) : undefined,
    content_id ? eq(rules.content_id, content_id) : undefined,
    screen_id ? reaches(orgId, eq(screens.id, screen_id)) : undefined,
    location_id
      ? or(eq(rules.location_id, location_id), reaches(orgId, eq(screens.location_id, location_id)))
      : undefined,
    ...words.map((word) => mentions(orgId, word)),
  );
}
