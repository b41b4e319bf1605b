// Clears the way for a deletion, so that nothing is left pointing at nothing.
import type { ContentRef } from '@signage/core/content/refs';
import { and, eq, or, sql } from 'drizzle-orm';
import { layouts } from '../layouts/tables';
import { among } from '../platform/database/among';
import type { Tx } from '../platform/database/db';
import { conflict } from '../platform/errors';
import type { Services } from '../platform/services';
import { saveVersion } from '../playlists/saving';
import { currentVersions } from '../playlists/versions';
import { scheduleRules, takeovers } from '../schedules/tables';
import { screens } from '../screens/tables';
import { contentChanged } from './changes';
import { idsOf } from './holders';
import { lockContent } from './lock';
import { NOUNS } from './lookup';
import { contentUses } from './tables';
import { usesOf } from './uses';

const RESOURCES = {
  playlist: 'playlists',
  layout: 'layouts',
  screen: 'screens',
  schedule_rule: 'schedule-rules',
  takeover: 'takeovers',
};

/**
 * Answers 409 with every use, unless forced; then removes them all. `refs` must be the
 * organisation's own, and the caller then deletes their rows in the same transaction.
 */
export async function releaseContent(
  services: Services,
  tx: Tx,
  orgId: string,
  refs: ContentRef[],
  force: boolean | undefined,
): Promise<void> {
  const [first] = refs;
  if (!first) return;
  await lockContent(tx, orgId);
  const used_by = await usesOf(services, tx, orgId, refs);
  if (used_by.length > 0 && !force) {
    const subject = refs.length > 1 ? 'Some of these are' : `This ${NOUNS[first.type]} is`;
    throw conflict('in_use', `${subject} still in use`, { used_by });
  }

  // The audience is found through the pointers, so it is told before they go.
  await contentChanged(services, tx, orgId, refs);
  const gone = new Set(idsOf(refs));
  const usedIn = (type: string): string[] =>
    used_by.filter((use) => use.type === type).map(({ id }) => id);

  for (const playlist of await currentVersions(tx, orgId, usedIn('playlist'))) {
    const items = playlist.items.filter((item) => !gone.has(item.item_id));
    await saveVersion(services, tx, { orgId, userId: null }, { ...playlist, items });
  }
  for (const layout of await tx
    .select()
    .from(layouts)
    .where(among(layouts.id, usedIn('layout')))) {
    const zones = layout.zones.filter((zone) => !zone.ref_id || !gone.has(zone.ref_id));
    await tx
      .update(layouts)
      .set({ zones, version: sql`${layouts.version} + 1`, updated_at: services.clock.iso() })
      .where(eq(layouts.id, layout.id));
  }
  await tx
    .update(screens)
    .set({ assigned_type: 'none', assigned_id: null })
    .where(among(screens.id, usedIn('screen')));
  for (const table of [scheduleRules, takeovers])
    await tx.delete(table).where(and(eq(table.org_id, orgId), among(table.content_id, gone)));
  await tx
    .delete(contentUses)
    .where(or(among(contentUses.item_id, gone), among(contentUses.holder_id, gone)));

  for (const type of new Set(used_by.map((use) => use.type)))
    services.realtime.toOrg(tx, orgId, { type: 'changed', resource: RESOURCES[type] });
}
