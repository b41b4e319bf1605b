// One screen with its tags, its recent errors and what it is showing.
import type { Slot } from '@signage/core/content/programme';
import type { Playing, ScreenDetail } from '@signage/core/screens/screen';
import { eq, sql } from 'drizzle-orm';
import { cardsOf } from '../content/cards';
import { programmesOf } from '../content/programmes';
import { devices } from '../devices/tables';
import { found } from '../platform/errors';
import type { Services } from '../platform/services';
import { tags } from '../tags/tables';
import { screens } from './tables';
import { screensById } from './view';

export async function screenDetail(
  services: Services,
  orgId: string,
  id: string,
): Promise<ScreenDetail> {
  const { db } = services;
  const screen = found(await screensById(db, orgId, [id]), 'Screen');
  const [reports, itsTags] = await Promise.all([
    db
      .select({
        recent_errors: screens.recent_errors,
        contentId: devices.playing_content_id,
        sourceId: devices.playing_source_id,
      })
      .from(screens)
      .leftJoin(devices, eq(devices.screen_id, screens.id))
      .where(eq(screens.id, id)),
    db
      .select({ id: tags.id, name: tags.name })
      .from(screens)
      .innerJoin(tags, sql`${tags.id} = any(${screens.tag_ids})`)
      .where(eq(screens.id, id))
      .orderBy(tags.folded_name),
  ]);
  const { recent_errors, contentId, sourceId } = found(reports, 'Screen');
  const shown = {
    contentId: contentId ?? screen.assigned_id,
    slotId: screen.current_item_id,
    sourceId,
  };
  return {
    ...screen,
    tag_ids: itsTags.map((tag) => tag.id),
    tags: itsTags,
    recent_errors,
    playing: await describe(services, orgId, shown),
  };
}

/** The ids come from a player, so each is looked for within the organisation only. */
async function describe(
  services: Services,
  orgId: string,
  shown: Record<'contentId' | 'slotId' | 'sourceId', string | null>,
): Promise<Playing | null> {
  if (!shown.slotId) return null;
  const compiled = await programmesOf(services, orgId, shown.contentId ? [shown.contentId] : []);
  const programme = compiled.get(shown.contentId ?? '');
  const slots = (): Slot[] => (programme ? JSON.parse(String(programme.json)).slots : []);
  const sourceId = shown.sourceId ?? slots().find(({ id }) => id === shown.slotId)?.content.id;
  const [card] = await cardsOf(services, orgId, [sourceId ?? shown.slotId]);
  return card ? { ...card, content_name: programme?.name ?? null } : null;
}
