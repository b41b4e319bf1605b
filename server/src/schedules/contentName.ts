// The name of the playlist or layout that a column points at.
import { sql, type Column, type SQL } from 'drizzle-orm';
import { layouts } from '../layouts/tables';
import { lookUp } from '../platform/database/reader';
import { playlists } from '../playlists/tables';

export const joinContent = (id: Column): SQL =>
  sql`${lookUp(playlists.id, id)} ${lookUp(layouts.id, id)}`;

/** Needs `joinContent`. */
export const contentName = sql<string>`coalesce(${playlists.name}, ${layouts.name})`;
