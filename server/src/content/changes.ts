// Carries a change upwards: asset or app, to layout, to playlist, to the screens that play them.
import type { ContentRef } from '@signage/core/content/refs';
import { sql } from 'drizzle-orm';
import { layouts } from '../layouts/tables';
import { among } from '../platform/database/among';
import type { Tx } from '../platform/database/db';
import type { Services } from '../platform/services';
import { playlists } from '../playlists/tables';
import { touchScreens } from '../screens/touch';
import { NO_SCREEN, playsAnyOf } from './audience';
import { holdersOf, idsOf } from './holders';
import { lockContent } from './lock';

export async function contentChanged(
  services: Services,
  tx: Tx,
  orgId: string,
  refs: ContentRef[],
): Promise<void> {
  await lockContent(tx, orgId);
  const direct = [...refs, ...(await holdersOf(tx, idsOf(refs)))];
  const layoutIds = idsOf(direct, 'layout');
  const throughLayouts = layoutIds.length > 0 ? await holdersOf(tx, layoutIds) : [];
  const playlistIds = idsOf([...direct, ...throughLayouts], 'playlist');
  if (layoutIds.length + playlistIds.length === 0) return;

  for (const [table, ids] of [
    [layouts, layoutIds],
    [playlists, playlistIds],
  ] as const)
    await tx
      .update(table)
      .set({ revision: sql`${table.revision} + 1` })
      .where(among(table.id, ids));
  await tellAudience(services, tx, orgId, [...layoutIds, ...playlistIds]);
}

export async function tellAudience(
  services: Services,
  tx: Tx,
  orgId: string,
  programmeIds: string[],
): Promise<void> {
  const audience = await playsAnyOf(tx, orgId, programmeIds, services.clock.now());
  if (audience !== NO_SCREEN) await touchScreens(services, tx, orgId, audience);
}
