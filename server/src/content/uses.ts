// Lists, by name, everything that points at some content.
import type { Use } from '@signage/core/api/errors';
import type { ContentRef } from '@signage/core/content/refs';
import { and, eq, sql } from 'drizzle-orm';
import { layouts } from '../layouts/tables';
import { locations } from '../locations/tables';
import { among } from '../platform/database/among';
import type { Db } from '../platform/database/db';
import type { Services } from '../platform/services';
import { playlists } from '../playlists/tables';
import { scheduleRules as rules, takeovers } from '../schedules/tables';
import { screens } from '../screens/tables';
import { tags } from '../tags/tables';
import { takeoverIsLive } from './audience';
import { holdersOf, idsOf } from './holders';

export async function usesOf(
  { clock }: Services,
  db: Db,
  orgId: string,
  refs: ContentRef[],
): Promise<Use[]> {
  const ids = idsOf(refs);
  const holderIds = idsOf(await holdersOf(db, ids));
  const named = (
    table: typeof playlists | typeof layouts | typeof screens,
    where: ReturnType<typeof among>,
  ) =>
    db
      .select({ id: table.id, name: table.name })
      .from(table)
      .where(and(eq(table.org_id, orgId), where))
      .orderBy(table.folded_name);
  const target = sql`coalesce(${screens.name}, ${locations.name}, ${tags.name}, 'All screens')`;

  const lists = {
    playlist: await named(playlists, among(playlists.id, holderIds)),
    layout: await named(layouts, among(layouts.id, holderIds)),
    schedule_rule: await db
      .select({
        id: rules.id,
        name: sql<string>`concat(${target}, ', ', ${rules.start_time}, '–', ${rules.end_time})`,
      })
      .from(rules)
      .leftJoin(screens, eq(screens.id, rules.screen_id))
      .leftJoin(locations, eq(locations.id, rules.location_id))
      .leftJoin(tags, eq(tags.id, rules.tag_id))
      .where(and(eq(rules.org_id, orgId), among(rules.content_id, ids))),
    takeover: await db
      .select({ id: takeovers.id, name: sql<string>`'Show now'` })
      .from(takeovers)
      .where(
        and(
          eq(takeovers.org_id, orgId),
          among(takeovers.content_id, ids),
          takeoverIsLive(clock.now()),
        ),
      ),
    screen: await named(screens, among(screens.assigned_id, ids)),
  };
  return Object.entries(lists).flatMap(([type, rows]) =>
    rows.map((row) => ({ type: type as Use['type'], ...row })),
  );
}
