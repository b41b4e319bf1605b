// One screen with its tags, its recent errors and what it is showing.
import type { ScreenDetail } from '@signage/core/screens/screen';
import { eq, sql } from 'drizzle-orm';
import { found } from '../platform/errors';
import type { Services } from '../platform/services';
import { tags } from '../tags/tables';
import { playingOn } from './playing';
import { screens } from './tables';
import { screensById } from './view';

export async function screenDetail(
  services: Services,
  orgId: string,
  id: string,
): Promise<ScreenDetail> {
  const { db } = services;
  const screen = found(await screensById(db, orgId, [id]), 'Screen');
  const [reports, playing, itsTags] = await Promise.all([
    db.select({ recent_errors: screens.recent_errors }).from(screens).where(eq(screens.id, id)),
    playingOn(services, orgId, [id]),
    db
      .select({ id: tags.id, name: tags.name })
      .from(screens)
      .innerJoin(tags, sql`${tags.id} = any(${screens.tag_ids})`)
      .where(eq(screens.id, id))
      .orderBy(tags.folded_name),
  ]);
  return {
    ...screen,
    org_id: orgId,
    pair_code: null,
    tag_ids: itsTags.map((tag) => tag.id),
    tags: itsTags,
    recent_errors: found(reports, 'Screen').recent_errors,
    playing: playing[id] ?? null,
  };
}
