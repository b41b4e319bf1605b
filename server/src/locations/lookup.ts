import { and, eq } from 'drizzle-orm';
import type { Db } from '../platform/database/db';
import { found } from '../platform/errors';
import { locations } from './tables';

/** What a screen stores of its location. 404 unless that is the organisation's. */
export async function requireLocation(
  db: Db,
  orgId: string,
  id: string,
): Promise<{ location_id: string; folded_location: string }> {
  const rows = await db
    .select({ location_id: locations.id, folded_location: locations.folded_name })
    .from(locations)
    .where(and(eq(locations.org_id, orgId), eq(locations.id, id)));
  return found(rows, 'Location');
}
