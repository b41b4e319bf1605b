// Whether content exists, whatever its kind.
import type { ContentRef } from '@signage/core/content/refs';
import { and, eq, sql } from 'drizzle-orm';
import { appInstances } from '../apps/tables';
import { layouts } from '../layouts/tables';
import { assets } from '../media/tables';
import { among } from '../platform/database/among';
import type { Db } from '../platform/database/db';
import { ApiError } from '../platform/errors';
import { playlists } from '../playlists/tables';

const TABLES = { asset: assets, app: appInstances, layout: layouts, playlist: playlists };

export const NOUNS = { asset: 'file', app: 'app', layout: 'layout', playlist: 'playlist' };

export const keyOf = ({ type, id }: ContentRef): string => `${type}:${id}`;

/** Those of the ids that the organisation has, each with its kind. */
export async function findContent(db: Db, orgId: string, ids: string[]): Promise<ContentRef[]> {
  if (ids.length === 0) return [];
  const selects = Object.entries(TABLES).map(
    ([type, table]) =>
      sql`select ${type}::text as type, id from ${table} where ${and(eq(table.org_id, orgId), among(table.id, ids))}`,
  );
  return (await db.execute<ContentRef>(sql.join(selects, sql` union all `))).rows;
}

/** Answers 404 unless the organisation has all of it. */
export async function requireContent(db: Db, orgId: string, refs: ContentRef[]): Promise<void> {
  const existing = new Set(
    (
      await findContent(
        db,
        orgId,
        refs.map(({ id }) => id),
      )
    ).map(keyOf),
  );
  const missing = refs.find((ref) => !existing.has(keyOf(ref)));
  if (missing) {
    const message = `That ${NOUNS[missing.type]} was not found. It may have been deleted`;
    throw new ApiError(404, 'not_found', message);
  }
}
