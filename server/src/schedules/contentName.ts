import { sql, type Column, type SQL } from 'drizzle-orm';
import { layouts } from '../layouts/tables';
import { playlists } from '../playlists/tables';

/** The name of the playlist or layout that a column points at. */
export function contentName(id: Column): SQL<string> {
  return sql`coalesce(
    (select p.name from ${playlists} p where p.id = ${id}),
    (select l.name from ${layouts} l where l.id = ${id})
  )`;
}
