// Did a change arrive? It has where the player holds its screen's newest manifest.
import type { Delivery, DeliveryRequest } from '@signage/core/screens/api';
import type { SQL } from 'drizzle-orm';
import { and, count, eq, sql } from 'drizzle-orm';
import { playsAnyOf } from '../content/audience';
import { holdersOf, idsOf } from '../content/holders';
import { requireContent } from '../content/lookup';
import { devices } from '../devices/tables';
import { found, only } from '../platform/errors';
import type { Services } from '../platform/services';
import { takeovers } from '../schedules/tables';
import { screens } from './tables';
import { inSelection, reachedByTakeover } from './targets';
import { pageOfScreens, upToDate } from './view';

const isBehind = sql`not exists (
  select from ${devices} where ${devices.screen_id} = ${screens.id} and ${upToDate} offset 0)`;

async function audience(
  { db, clock }: Services,
  orgId: string,
  request: DeliveryRequest,
): Promise<SQL | undefined> {
  const { content, takeover_id } = request;
  if (takeover_id) {
    const isIt = and(eq(takeovers.org_id, orgId), eq(takeovers.id, takeover_id));
    return reachedByTakeover(found(await db.select().from(takeovers).where(isIt), 'Takeover'));
  }
  if (!content) return inSelection(request);
  await requireContent(db, orgId, [content]);
  // At most two steps up: a file is in a layout, which is in a playlist.
  const direct = [content.id, ...idsOf(await holdersOf(db, [content.id]))];
  return playsAnyOf(db, orgId, [...direct, ...idsOf(await holdersOf(db, direct))], clock.now());
}

export async function deliveryOf(
  services: Services,
  orgId: string,
  request: DeliveryRequest,
): Promise<Delivery> {
  const { db } = services;
  const where = await audience(services, orgId, request);
  const counts = await db
    .select({ total: count(), delivered: count(sql`nullif(${upToDate}, false)`) })
    .from(screens)
    .leftJoin(devices, eq(devices.screen_id, screens.id))
    .where(and(eq(screens.org_id, orgId), where));
  const { total, delivered } = only(counts);
  const pending =
    delivered < total
      ? await pageOfScreens(db, orgId, request.cursor, and(where, isBehind))
      : { items: [], next_cursor: null };
  return { total, delivered, pending };
}
