import type { PairedManifest } from '@signage/core/device/manifest';
import { eq, sql } from 'drizzle-orm';
import { locations } from '../locations/tables';
import { amongFew } from '../platform/database/among';
import { statement } from '../platform/database/db';
import type { Services } from '../platform/services';
import { screens } from '../screens/tables';
import { plansFor } from './plans';

const selectPlaces = statement((db) => {
  const { id, org_id, name, rotation, location_id, tag_ids, assigned_id, manifest_version } =
    screens;
  return db
    .select({
      id,
      org_id,
      name,
      rotation,
      location_id,
      tag_ids,
      assigned_id,
      manifest_version,
      time_zone: locations.time_zone,
    })
    .from(screens)
    .innerJoin(locations, eq(locations.id, location_id))
    .where(amongFew(id, sql.placeholder('screenIds')));
});

/** One for each id, in order; undefined for a screen that is gone. */
export async function buildManifests(
  services: Services,
  screenIds: string[],
): Promise<(PairedManifest | undefined)[]> {
  // The version is read first, so a manifest is never older than the version it carries.
  const rows = await selectPlaces(services.db, { screenIds });

  const manifests = new Map<string, PairedManifest>();
  for (const orgId of new Set(rows.map((row) => row.org_id))) {
    const places = rows.filter((row) => row.org_id === orgId);
    const { plans } = await plansFor(services, orgId, places, services.clock.now());
    places.forEach((screen, index) => {
      const plan = plans[index];
      const heading = {
        screen_id: screen.id,
        version: screen.manifest_version,
        name: screen.name,
        rotation: screen.rotation,
      };
      if (plan) manifests.set(screen.id, { state: 'paired', ...heading, ...plan });
    });
  }
  return screenIds.map((screenId) => manifests.get(screenId));
}
