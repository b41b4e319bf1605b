// What the schedule has on a screen now, and why. It follows each scheduled change.
import type { Explanation } from '@signage/core/schedules/answers';
import { forecastRoutes } from '@signage/core/schedules/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiQuery } from '../../services/api/hooks';
import { SCHEDULE_INPUTS } from '../resources';

const LONGEST_WAIT_MS = 3600_000;

export function useExplanation(screen_id: string): UseQueryResult<Explanation> {
  const query = useApiQuery(
    forecastRoutes.explain,
    { query: { screen_id } },
    { alsoOn: SCHEDULE_INPUTS },
  );
  const { data, dataUpdatedAt, refetch } = query;

  // Nothing announces a scheduled change. The wait is measured on the server's clock.
  useEffect(() => {
    if (!data?.next) return;
    const wait = Date.parse(data.next.at) - Date.parse(data.at) - (Date.now() - dataUpdatedAt);
    const timer = setTimeout(
      () => void refetch({ cancelRefetch: false }),
      Math.min(wait, LONGEST_WAIT_MS) + 250,
    );
    return () => clearTimeout(timer);
  }, [data, dataUpdatedAt, refetch]);
  return query;
}
