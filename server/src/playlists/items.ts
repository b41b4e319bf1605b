// A playlist's items, between what is sent, stored and answered.
import { randomUUID } from 'node:crypto';
import type { ItemInput, PlaylistItem } from '@signage/core/playlists/items';
import { defaultDuration } from '@signage/core/playlists/items';
import { and, eq } from 'drizzle-orm';
import { assets } from '../media/tables';
import { among } from '../platform/database/among';
import type { Db } from '../platform/database/db';
import type { StoredItem } from './tables';

/** Gives each item a duration and an id of its own. */
export async function toStored(db: Db, orgId: string, items: ItemInput[]): Promise<StoredItem[]> {
  const untimed = items.filter((item) => item.duration_s === undefined).map((item) => item.item_id);
  const videos =
    untimed.length === 0
      ? []
      : await db
          .select({ id: assets.id, length: assets.duration_s })
          .from(assets)
          .where(
            and(eq(assets.org_id, orgId), eq(assets.kind, 'video'), among(assets.id, untimed)),
          );
  const lengths = new Map(videos.map(({ id, length }) => [id, length]));

  const taken = new Set<string>();
  return items.map((item) => {
    const id = item.id && !taken.has(item.id) ? item.id : randomUUID();
    taken.add(id);
    const duration_s = item.duration_s ?? defaultDuration(lengths.get(item.item_id) ?? null);
    const stored: StoredItem = { id, item_type: item.item_type, item_id: item.item_id, duration_s };
    if (item.fit !== 'fit') stored.fit = item.fit;
    if (item.sound) stored.sound = true;
    if (item.start_date) stored.start_date = item.start_date;
    if (item.end_date) stored.end_date = item.end_date;
    return stored;
  });
}

export function fromStored(playlist_id: string, items: StoredItem[]): PlaylistItem[] {
  return items.map((item, index) => ({
    id: item.id,
    playlist_id,
    position: index + 1,
    item_type: item.item_type,
    item_id: item.item_id,
    duration_s: item.duration_s,
    fit: item.fit ?? 'fit',
    sound: item.sound ?? false,
    start_date: item.start_date ?? null,
    end_date: item.end_date ?? null,
  }));
}
