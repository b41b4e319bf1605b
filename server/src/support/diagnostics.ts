// What support would otherwise have to ask about a screen.
import { and, eq } from 'drizzle-orm';
import { devices } from '../devices/tables';
import { locations } from '../locations/tables';
import type { Db } from '../platform/database/db';
import { found } from '../platform/errors';
import { screens } from '../screens/tables';

export async function diagnose(
  db: Db,
  orgId: string,
  screenId: string,
): Promise<{ screen_name: string; diagnostics: string }> {
  const {
    screens: screen,
    locations: location,
    devices: device,
  } = found(
    await db
      .select()
      .from(screens)
      .innerJoin(locations, eq(locations.id, screens.location_id))
      .leftJoin(devices, eq(devices.screen_id, screens.id))
      .where(and(eq(screens.org_id, orgId), eq(screens.id, screenId))),
    'Screen',
  );
  const facts = {
    Screen: `${screen.name} (${screen.id})`,
    Location: `${location.name}, ${location.time_zone}`,
    Status: `${screen.status} since ${screen.status_since}`,
    Reason: screen.attention_reason,
    Assigned: `${screen.assigned_type} ${screen.assigned_id ?? ''}`.trim(),
    Player: device
      ? `${device.player_version}, ${device.resolution}, ${device.orientation}`
      : 'none',
    'Last heartbeat': device && (device.last_heartbeat_at ?? 'never'),
    'Cache OK': device?.cache_ok,
    'Free MB': device?.storage_free_mb,
    Manifest: `holds ${device?.applied_version ?? 'none'}, newest ${screen.manifest_version}`,
    'Recent errors': screen.recent_errors.length > 0 ? JSON.stringify(screen.recent_errors) : null,
  };
  const lines = Object.entries(facts).flatMap(([label, value]) =>
    value === null || value === undefined ? [] : `${label}: ${value}`,
  );
  return { screen_name: screen.name, diagnostics: lines.join('\n') };
}
