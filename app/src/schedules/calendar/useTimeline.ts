import type { SchedulePreview } from '@signage/core/schedules/answers';
import { forecastRoutes } from '@signage/core/schedules/api';
import type { DraftRule } from '@signage/core/schedules/rule';
import { useApiQuery, type Loadable } from '../../services/api/hooks';
import { idsOf, type Place } from '../places';
import { SCHEDULE_INPUTS } from '../resources';
import { weeksAround, type Span } from './spans';

export type TimelineQuery = Loadable & { data: SchedulePreview | undefined };

/** What plays at a place in the weeks around a date. Asks nothing until there is a place. */
export function useTimeline(
  place: Place | null | undefined,
  span: Span,
  date: string,
  draft?: DraftRule,
): TimelineQuery {
  const body = { ...(place && idsOf(place)), ...weeksAround(date, span), draft };
  return useApiQuery(
    forecastRoutes.preview,
    { body },
    { enabled: !!place, live: !!draft, alsoOn: SCHEDULE_INPUTS },
  );
}
