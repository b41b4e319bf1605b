import type { ConflictReport } from '@signage/core/schedules/answers';
import { forecastRoutes } from '@signage/core/schedules/api';
import type { DraftRule } from '@signage/core/schedules/rule';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../services/api/hooks';
import { SCHEDULE_INPUTS } from '../resources';

/** The last answer stays while the next loads, so the form does not jump with each tap. */
export function useConflicts(draft: DraftRule | undefined): UseQueryResult<ConflictReport> {
  return useApiQuery(
    forecastRoutes.conflicts,
    { body: { draft: draft as DraftRule } },
    { enabled: draft !== undefined, keepPrevious: true, live: true, alsoOn: SCHEDULE_INPUTS },
  );
}
