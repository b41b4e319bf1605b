// Questions about the tree of folders.
import type { Crumb } from '@signage/core/media/asset';
import { and, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/db';
import { found } from '../../platform/errors';
import { folders } from '../tables';

/** Null and `root` are the top level. Undefined is anywhere. */
export function inFolder(column: Column, folderId: string | null | undefined): SQL | undefined {
  if (folderId === undefined) return undefined;
  return folderId === null || folderId === 'root' ? isNull(column) : eq(column, folderId);
}

export function folderIs(orgId: string, id: string): SQL | undefined {
  return and(eq(folders.org_id, orgId), eq(folders.id, id));
}

/** A folder and those around it, outermost first. A 404 unless it is this organisation's. */
export async function pathTo(db: Db, orgId: string, id?: string | null): Promise<Crumb[]> {
  if (!id) return [];
  const { rows } = await db.execute<Crumb>(sql`
    with recursive path as (
      select id, name, parent_id, 0 as steps from folders where ${folderIs(orgId, id)}
      union all
      select f.id, f.name, f.parent_id, steps + 1 from folders f join path on f.id = path.parent_id
    )
    select id, name from path order by steps desc`);
  found(rows, 'Folder');
  return rows;
}

/** How many levels a folder spans, counting its own. */
export async function levelsIn(db: Db, id: string): Promise<number> {
  const { rows } = await db.execute<{ levels: number }>(sql`
    with recursive inside as (
      select ${id}::uuid as id, 1 as level
      union all
      select f.id, level + 1 from folders f join inside on f.parent_id = inside.id
    )
    select max(level) as levels from inside`);
  return found(rows, 'Folder').levels;
}
