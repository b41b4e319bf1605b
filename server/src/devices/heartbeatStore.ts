// Writes a batch of heartbeats in one statement.
import type { Heartbeat } from '@signage/core/device/api';
import { rawQuery, type Db } from '../platform/database/db';

const KEPT_PER_SCREEN = 30;

/** One device's heartbeats within a batch, oldest first. Nearly always there is only `latest`. */
export type Beats = {
  deviceId: string;
  screenId: string;
  all: Heartbeat[];
  latest: Heartbeat;
};

// Busy rows are skipped, never waited for, so this cannot deadlock with any other writer.
const statement = (condition: string): string => `
  with beat as (
    select * from json_to_recordset($1) as b(
      device uuid, routine text, count int, later int, sent_at text, item uuid, content uuid,
      source uuid, cache_ok boolean, free int, errors text[])
  ), saved as (
    update devices d set
      last_heartbeat_at = $2, heartbeat_count = d.heartbeat_count + b.count,
      current_item_id = b.item, playing_content_id = b.content, playing_source_id = b.source,
      cache_ok = b.cache_ok, storage_free_mb = b.free
    from beat b, lateral (
      select own.id from devices own where own.id = b.device and ${condition}
      for no key update skip locked
    ) free
    where b.later = 0 and d.id = free.id
    returning d.id, d.screen_id, d.heartbeat_count, d.applied_version
  ), kept as (
    insert into heartbeats
      (screen_id, slot, serial, received_at, sent_at, playing_item_id, cache_ok, storage_free_mb, errors)
    select screen_id, (heartbeat_count - later) % ${KEPT_PER_SCREEN}, heartbeat_count - later, $2,
      sent_at, item, cache_ok, free, errors
    from saved join beat on beat.device = saved.id
    on conflict (screen_id, slot) do update set
      serial = excluded.serial, received_at = excluded.received_at, sent_at = excluded.sent_at,
      playing_item_id = excluded.playing_item_id, cache_ok = excluded.cache_ok,
      storage_free_mb = excluded.storage_free_mb, errors = excluded.errors
  )
  select id, applied_version from saved`;

const STORE_ALL = statement('true');
const STORE_ROUTINE = statement(`
  own.routine = b.routine
  and own.applied_version = (select manifest_version from screens where id = own.screen_id)
  and not exists (select from commands where screen_id = own.screen_id and state = 'queued')`);

/**
 * With `signatureOf`, stores only the heartbeats that change nothing but the time and the item on
 * show. Returns the manifest version held by each device whose heartbeats were stored.
 */
export async function storeHeartbeats(
  db: Db,
  batch: Beats[],
  receivedAt: string,
  signatureOf?: (beat: Heartbeat) => string | null,
): Promise<Map<string, number>> {
  const records = batch.flatMap(({ deviceId, all }) =>
    all.slice(-KEPT_PER_SCREEN).map((beat, index, kept) => ({
      device: deviceId,
      routine: signatureOf?.(beat),
      count: all.length,
      later: kept.length - 1 - index,
      sent_at: beat.sent_at,
      item: beat.playing_item_id,
      content: beat.playing_content_id,
      source: beat.playing_source_id,
      cache_ok: beat.cache_ok,
      free: beat.storage_free_mb && Math.floor(beat.storage_free_mb),
      errors: beat.errors,
    })),
  );
  const text = signatureOf ? STORE_ROUTINE : STORE_ALL;
  const { rows } = await rawQuery(db, text, [JSON.stringify(records), receivedAt]);
  return new Map(rows.map((row) => [row.id, row.applied_version]));
}
