// Heartbeats that may bring news: a change of status, a new manifest applied, a command to collect.
import type { DeviceCommand } from '@signage/core/device/api';
import { eq } from 'drizzle-orm';
import { among } from '../platform/database/among';
import { rawQuery, type Db } from '../platform/database/db';
import type { Services } from '../platform/services';
import { takeCommands } from '../screens/commands';
import { announce, screensChanged } from '../screens/events';
import { lockScreens } from '../screens/locks';
import { screens } from '../screens/tables';
import { recordTransitions } from '../screens/transitions';
import { assess, withErrors } from './assess';
import { storeHeartbeats, type Beats } from './heartbeatStore';
import { inferVersions } from './inferVersions';
import { devices } from './tables';

type Outcome = { manifest_version: number; commands: DeviceCommand[] };

const SAVE = `
  with news as (
    select * from json_to_recordset($1) as n(
      id uuid, device uuid, applied int, behind_since timestamptz, routine text, download jsonb,
      resolution text, orientation text, player_version text, reason text, recent_errors jsonb)
  ), device as (
    update devices d set
      applied_version = n.applied, behind_since = n.behind_since, routine = n.routine,
      download = n.download, resolution = coalesce(n.resolution, d.resolution),
      player_version = coalesce(n.player_version, d.player_version)
    from news n where d.id = n.device
  )
  update screens s set
    attention_reason = n.reason, orientation = coalesce(n.orientation, s.orientation),
    recent_errors = coalesce(n.recent_errors, s.recent_errors)
  from news n where s.id = n.id and (
    n.reason is distinct from s.attention_reason or n.orientation <> s.orientation
    or n.recent_errors is not null)`;

async function lockAndRead(tx: Db, batch: Beats[]) {
  await lockScreens(
    tx,
    among(
      screens.id,
      batch.map((beats) => beats.screenId),
    ),
  );
  const rows = await tx
    .select({
      id: screens.id,
      org_id: screens.org_id,
      status: screens.status,
      attention_reason: screens.attention_reason,
      recent_errors: screens.recent_errors,
      manifest_version: screens.manifest_version,
      device: devices.id,
      applied_version: devices.applied_version,
      behind_since: devices.behind_since,
      last_heartbeat_at: devices.last_heartbeat_at,
      routine: devices.routine,
      download: devices.download,
    })
    .from(devices)
    .innerJoin(screens, eq(screens.id, devices.screen_id))
    .where(
      among(
        devices.id,
        batch.map((beats) => beats.deviceId),
      ),
    )
    .orderBy(devices.id)
    .for('no key update', { of: devices });
  return new Map(rows.map((row) => [row.device, row]));
}

/** By device. One that has been revoked is left out. */
export async function reviewHeartbeats(
  services: Services,
  batch: Beats[],
): Promise<Map<string, Outcome>> {
  const { db, clock, events } = services;
  const inferred = await inferVersions(services, batch);
  return db.transaction(async (tx) => {
    const rows = await lockAndRead(tx, batch);
    const now = clock.now();
    const at = new Date(now).toISOString();
    const reviews = batch.flatMap(({ deviceId, all, latest: beat }) => {
      const known = rows.get(deviceId);
      if (!known) return [];
      const applied =
        beat.manifest_version ??
        inferred.get(deviceId) ??
        known.applied_version ??
        known.manifest_version;
      const errors = all.flatMap((one) => one.errors);
      return { known, beat, applied, errors, ...assess(known, beat, applied, now) };
    });

    const news = reviews.map(({ known, beat, applied, errors, ...verdict }) => ({
      id: known.id,
      device: known.device,
      applied,
      behind_since: verdict.behind_since,
      routine: verdict.routine,
      reason: verdict.attention_reason,
      download: beat.download,
      resolution: beat.resolution,
      orientation: beat.orientation,
      player_version: beat.player_version,
      recent_errors: errors.length > 0 ? withErrors(known.recent_errors, errors, at) : null,
    }));
    const screenIds = reviews.map(({ known }) => known.id);
    const [commands] = await Promise.all([
      takeCommands(services, tx, screenIds),
      rawQuery(tx, SAVE, [JSON.stringify(news)]),
      storeHeartbeats(tx, batch, at),
    ]);

    const transitions = reviews
      .filter(({ known, status }) => status !== known.status)
      .map(({ known: { id, org_id, status: from_status }, status, attention_reason: reason }) => {
        return { id, org_id, from_status, to_status: status, reason, since: at };
      });
    await recordTransitions(services, tx, transitions);

    const visible = reviews.filter(
      ({ known, beat, applied, attention_reason, routine }) =>
        attention_reason !== known.attention_reason ||
        applied !== known.applied_version ||
        routine !== known.routine ||
        beat.download?.done_bytes !== known.download?.done_bytes,
    );
    announce(
      events,
      tx,
      screensChanged,
      visible.map(({ known }) => known),
    );

    return new Map(
      reviews.map(({ known: { id, device, manifest_version } }) => [
        device,
        { manifest_version, commands: commands.get(id) ?? [] },
      ]),
    );
  });
}
