// "Show now". A takeover's end is in the manifest, so it ends on screens that are offline too.
import { MINUTE_MS } from '@signage/core/schedules/calendar';
import { MAX_TAKEOVERS, type Takeover, type TakeoverInput } from '@signage/core/schedules/takeover';
import { and, eq, getTableColumns, not, sql, type SQL } from 'drizzle-orm';
import { takeoverIsLive } from '../content/audience';
import { withContentLock } from '../content/lock';
import { requireContent } from '../content/lookup';
import { programmesOf } from '../content/programmes';
import { devices } from '../devices/tables';
import { locations } from '../locations/tables';
import { among } from '../platform/database/among';
import type { Db } from '../platform/database/db';
import { fixed, lookUp, reader } from '../platform/database/reader';
import { conflict, found, invalid, notFound, only } from '../platform/errors';
import type { Services } from '../platform/services';
import { screens } from '../screens/tables';
import { reachedByTakeover, requireScreens } from '../screens/targets';
import { touchScreens } from '../screens/touch';
import { contentName, joinContent } from './contentName';
import { takeovers } from './tables';

const readTakeovers = reader({
  ...getTableColumns(takeovers),
  content_name: contentName,
  screen_count: sql<number>`reach.screen_count`,
  confirmed_count: sql<number>`reach.confirmed_count`,
});

const tally = sql`
  select count(*)::int as screen_count,
    (count(*) filter (where ${devices.applied_version} >= ${screens.manifest_version}))::int as confirmed_count`;

// Two ways, so that a takeover of a few screens reads only those.
const joins = fixed(sql`${joinContent(takeovers.content_id)}, lateral (
  ${tally} from ${screens} left join ${devices} on ${devices.screen_id} = ${screens.id}
  where ${takeovers.all_screens} and ${screens.org_id} = ${takeovers.org_id}
  having ${takeovers.all_screens}
  union all
  ${tally} from ${screens} ${lookUp(devices.screen_id, screens.id)}
  where ${screens.id} = any(${takeovers.screen_ids}) or ${screens.location_id} = any(${takeovers.location_ids})
  having not ${takeovers.all_screens}
) reach`);

/** Newest first. */
function selectTakeovers(db: Db, where: SQL | undefined): Promise<Takeover[]> {
  return readTakeovers(
    db,
    sql`${takeovers} ${joins} where ${where} order by ${takeovers.sequence} desc`,
  );
}

export function runningTakeovers({ db, clock }: Services, orgId: string): Promise<Takeover[]> {
  return selectTakeovers(db, and(eq(takeovers.org_id, orgId), takeoverIsLive(clock.now())));
}

async function requireLocations(db: Db, orgId: string, ids: string[]): Promise<void> {
  const owned = await db.$count(
    locations,
    and(eq(locations.org_id, orgId), among(locations.id, ids)),
  );
  if (owned < new Set(ids).size) throw notFound('Location');
}

export async function startTakeover(
  services: Services,
  orgId: string,
  { duration_minutes: minutes, ...input }: TakeoverInput,
): Promise<Takeover> {
  const { db, clock } = services;
  const programme = (await programmesOf(services, orgId, [input.content_id])).get(input.content_id);
  return withContentLock(db, orgId, async (tx) => {
    await requireContent(tx, orgId, [{ type: input.content_type, id: input.content_id }]);
    await requireScreens(tx, orgId, input.screen_ids);
    await requireLocations(tx, orgId, input.location_ids);
    if (!programme?.entry.playable.length) {
      throw invalid(`This ${input.content_type} has nothing to play yet`, 'content_id');
    }
    const now = clock.now();
    const ours = eq(takeovers.org_id, orgId);
    await tx.delete(takeovers).where(and(ours, not(takeoverIsLive(now))));
    if ((await tx.$count(takeovers, ours)) >= MAX_TAKEOVERS) {
      throw conflict('too_many_takeovers', `${MAX_TAKEOVERS} are running already. Stop one first`);
    }
    const times = {
      starts_at: new Date(now).toISOString(),
      ends_at: minutes === null ? null : new Date(now + minutes * MINUTE_MS).toISOString(),
    };
    const { id } = only(
      await tx
        .insert(takeovers)
        .values({ ...input, ...times, org_id: orgId })
        .returning(),
    );
    await touchScreens(services, tx, orgId, reachedByTakeover(input));
    return only(await selectTakeovers(tx, eq(takeovers.id, id)));
  });
}

export async function stopTakeover(services: Services, orgId: string, id: string): Promise<void> {
  await withContentLock(services.db, orgId, async (tx) => {
    const rows = await tx
      .delete(takeovers)
      .where(and(eq(takeovers.org_id, orgId), eq(takeovers.id, id)))
      .returning();
    await touchScreens(services, tx, orgId, reachedByTakeover(found(rows, 'Takeover')));
  });
}
