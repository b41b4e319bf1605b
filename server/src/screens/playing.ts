// What screens last said was on show.
import type { Slot } from '@signage/core/content/programme';
import type { Playing } from '@signage/core/screens/screen';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { cardsOf } from '../content/cards';
import { programmesOf } from '../content/programmes';
import { devices } from '../devices/tables';
import { amongFew } from '../platform/database/among';
import type { Services } from '../platform/services';
import { screens } from './tables';

/** By screen id. The ids that players report are looked for within the organisation only. */
export async function playingOn(
  services: Services,
  orgId: string,
  screenIds: string[],
): Promise<Record<string, Playing>> {
  const reports = await services.db
    .select({
      screenId: screens.id,
      contentId: sql<
        string | null
      >`coalesce(${devices.playing_content_id}, ${screens.assigned_id})`,
      slotId: sql<string>`${devices.current_item_id}`,
      sourceId: devices.playing_source_id,
    })
    .from(screens)
    .innerJoin(devices, eq(devices.screen_id, screens.id))
    .where(
      and(
        eq(screens.org_id, orgId),
        amongFew(screens.id, screenIds),
        isNotNull(devices.current_item_id),
      ),
    );
  if (reports.length === 0) return {};

  const contentIds = new Set(reports.flatMap(({ contentId }) => contentId ?? []));
  const programmes = await programmesOf(services, orgId, [...contentIds]);
  const shown = reports.map(({ screenId, contentId, slotId, sourceId }) => {
    const programme = programmes.get(contentId ?? '');
    const slots = (): Slot[] => (programme ? JSON.parse(String(programme.json)).slots : []);
    const id = sourceId ?? slots().find((slot) => slot.id === slotId)?.content.id ?? slotId;
    return { screenId, id, content_name: programme?.name ?? null };
  });
  const cards = await cardsOf(
    services,
    orgId,
    shown.map(({ id }) => id),
  );
  return Object.fromEntries(
    shown.flatMap(({ screenId, id, content_name }) => {
      const card = cards.find((candidate) => candidate.id === id);
      return card ? [[screenId, { ...card, content_name }]] : [];
    }),
  );
}
