// How many assets of each kind a view of the library holds.
import type { AssetCounts, AssetCountsQuery } from '@signage/core/media/api';
import type { AssetKind } from '@signage/core/media/rules';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { ANY, total } from '../../platform/database/counts';
import type { Db } from '../../platform/database/db';
import { assetCounts, assets } from '../tables';
import { filterOf, placeOf, searchFor, type Search } from './filters';

function keptCounts(orgId: string, query: AssetCountsQuery): SQL {
  const where = and(
    eq(assetCounts.org_id, orgId),
    eq(assetCounts.place, placeOf(orgId, query) ?? ANY),
    query.state && eq(assetCounts.state, query.state),
  );
  return sql`select kind, ${total(assetCounts)} as count from ${assetCounts} where ${where} group by kind`;
}

/** For a word that most names hold, reading a few rows reaches `limit` sooner than the index. */
function matchingKinds(where: SQL | undefined, { test, among }: Search, limit?: number): SQL {
  const found = sql`select kind from ${among(where)}`;
  if (limit === undefined) return found;
  return sql`
    with near as (
      select kind from (select kind, folded_name from ${assets} where ${where} limit ${2 * limit}) ${assets}
      where ${test} limit ${limit})
    select kind from near where (select count(*) from near) = ${limit}
    union all (${found} where (select count(*) from near) < ${limit} limit ${limit})`;
}

export async function countAssets(
  db: Db,
  orgId: string,
  query: AssetCountsQuery,
): Promise<AssetCounts> {
  const search = searchFor(query.q);
  const { rows } = await db.execute<{ kind: AssetKind; count: number }>(
    search
      ? sql`select kind, count(*)::int as count
          from (${matchingKinds(filterOf(orgId, query), search, query.search_limit)}) matching group by kind`
      : keptCounts(orgId, query),
  );
  const counts = { image: 0, video: 0, document: 0, total: 0 };
  for (const { kind, count } of rows) counts.total += counts[kind] = count;
  return counts;
}
