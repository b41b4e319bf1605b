// A player need not report its manifest version. The item that it names then shows whether it has
// the newest: an item that is in nothing it should play was replaced.
import { and, eq, ne } from 'drizzle-orm';
import { locations } from '../locations/tables';
import { plansFor } from '../manifests/plans';
import { among } from '../platform/database/among';
import type { Services } from '../platform/services';
import { screens } from '../screens/tables';
import type { Beats } from './heartbeatStore';
import { devices } from './tables';

/** By device, the versions that such players have newly shown themselves to hold. */
export async function inferVersions(
  services: Services,
  batch: Beats[],
): Promise<Map<string, number>> {
  const versions = new Map<string, number>();
  const items = new Map(
    batch
      .filter(({ latest }) => latest.manifest_version === undefined)
      .map(({ deviceId, latest }) => [deviceId, latest.playing_item_id]),
  );
  if (items.size === 0) return versions;

  const behind = await services.db
    .select({
      deviceId: devices.id,
      orgId: screens.org_id,
      version: screens.manifest_version,
      id: screens.id,
      location_id: screens.location_id,
      tag_ids: screens.tag_ids,
      assigned_id: screens.assigned_id,
      time_zone: locations.time_zone,
    })
    .from(devices)
    .innerJoin(screens, eq(screens.id, devices.screen_id))
    .innerJoin(locations, eq(locations.id, screens.location_id))
    .where(
      and(among(devices.id, items.keys()), ne(devices.applied_version, screens.manifest_version)),
    );

  for (const orgId of new Set(behind.map((screen) => screen.orgId))) {
    const places = behind.filter((screen) => screen.orgId === orgId);
    const { plans, programmes } = await plansFor(services, orgId, places, services.clock.now());
    places.forEach(({ deviceId, version }, index) => {
      const item = items.get(deviceId);
      const holds = (id: string): boolean => !!item && !!programmes.get(id)?.json.includes(item);
      if (!item || Object.keys(plans[index]?.content ?? {}).some(holds))
        versions.set(deviceId, version);
    });
  }
  return versions;
}
