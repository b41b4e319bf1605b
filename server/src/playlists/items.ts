import { randomUUID } from 'node:crypto';
import type { ItemInput, PlaylistItem } from '@signage/core/playlists/items';
import { defaultDuration } from '@signage/core/playlists/items';
import { and, eq } from 'drizzle-orm';
import { assets } from '../media/tables';
import { among } from '../platform/database/among';
import type { Db } from '../platform/database/db';

/** Gives each item its position, a duration and an id of its own. */
export async function completeItems(
  db: Db,
  orgId: string,
  items: ItemInput[],
): Promise<PlaylistItem[]> {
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
  return items.map((item, index) => {
    const id = item.id && !taken.has(item.id) ? item.id : randomUUID();
    taken.add(id);
    const duration_s = item.duration_s ?? defaultDuration(lengths.get(item.item_id) ?? null);
    return { ...item, id, position: index + 1, duration_s };
  });
}
