// What an assignment, a move or a change of zone would do. Nothing is changed here.
import {
  LISTED_RULES,
  type AssignmentEffect,
  type MoveEffect,
} from '@signage/core/schedules/answers';
import type { AssignmentRequest } from '@signage/core/schedules/api';
import { changesOf, waitsForAssigned } from '@signage/core/schedules/effects';
import { localDate } from '@signage/core/schedules/wallClock';
import type { ScreenSelection } from '@signage/core/screens/api';
import { eq } from 'drizzle-orm';
import { requireContent } from '../content/lookup';
import type { Place } from '../manifests/plans';
import type { Db } from '../platform/database/db';
import type { Services } from '../platform/services';
import { screens } from '../screens/tables';
import { inSelection, requireScreens } from '../screens/targets';
import { barePlace, screenPlaces, type ScreenPlace } from './places';
import { withPlans } from './planned';
import { rulesWithIds } from './ruleViews';

async function selected(db: Db, orgId: string, selection: ScreenSelection): Promise<ScreenPlace[]> {
  if (selection.screen_ids) await requireScreens(db, orgId, selection.screen_ids);
  return screenPlaces(db, orgId, inSelection(selection));
}

export async function effectOfAssigning(
  services: Services,
  orgId: string,
  { content_type: type, content_id: id, ...selection }: AssignmentRequest,
): Promise<AssignmentEffect> {
  const now = services.clock.now();
  await requireContent(services.db, orgId, [{ type, id }]);
  const places = (await selected(services.db, orgId, selection)).map((place) => ({
    ...place,
    assigned_id: id,
  }));
  const { planned, describe } = await withPlans(services, orgId, places, now);
  const waits = waitsForAssigned(planned, now);
  const [longest] = waits;
  const canPlay = ({ plan }: (typeof planned)[number]): boolean | undefined =>
    plan.content[id]?.playable.some(
      ({ end_date }) => !end_date || end_date >= localDate(now, plan.time_zone),
    );
  return {
    screen_count: places.length,
    empty: places.length > 0 && !planned.some(canPlay),
    waiting_count: waits.length,
    longest_wait: longest
      ? {
          screen_name: longest.screen.name,
          time_zone: longest.screen.time_zone,
          source: longest.current.source,
          content_name: describe(longest.current.content_id)?.name ?? null,
          shows_at: Number.isFinite(longest.until) ? new Date(longest.until).toISOString() : null,
        }
      : null,
  };
}

async function effectOfPlacing(
  services: Services,
  orgId: string,
  places: (Place & { name: string })[],
  { location_id, time_zone }: Place,
): Promise<MoveEffect> {
  const now = services.clock.now();
  const moved = places.map((place) => ({ ...place, location_id, time_zone }));
  const { planned, describe } = await withPlans(services, orgId, [...places, ...moved], now);
  const moves = planned.flatMap(({ name, plan: before }, index) => {
    const after = planned[index + places.length]?.plan;
    return after ? { name, before, after } : [];
  });
  const { lost, gained, retimed, shift_minutes, switches } = changesOf(moves, now);
  const list = async (ids: string[]): Promise<MoveEffect['lost']> => ({
    count: ids.length,
    items: await rulesWithIds(services, orgId, ids.slice(0, LISTED_RULES)),
  });
  const [first] = switches;
  const nameOf = (id: string | null): string | null => describe(id)?.name ?? null;
  return {
    screen_count: places.length,
    lost: await list(lost),
    gained: await list(gained),
    retimed_count: retimed.length,
    time_zone,
    shift_minutes,
    switch_count: switches.length,
    first_switch: first
      ? { screen_name: first.name, from: nameOf(first.from), to: nameOf(first.to) }
      : null,
  };
}

export async function effectOfMoving(
  services: Services,
  orgId: string,
  { location_id, ...selection }: ScreenSelection & { location_id: string },
): Promise<MoveEffect> {
  const destination = await barePlace(services.db, orgId, location_id);
  return effectOfPlacing(
    services,
    orgId,
    await selected(services.db, orgId, selection),
    destination,
  );
}

export async function effectOfRezoning(
  services: Services,
  orgId: string,
  { location_id, time_zone }: Pick<Place, 'location_id' | 'time_zone'>,
): Promise<MoveEffect> {
  const location = await barePlace(services.db, orgId, location_id);
  const there = await screenPlaces(services.db, orgId, eq(screens.location_id, location_id));
  return effectOfPlacing(services, orgId, there, { ...location, time_zone });
}
