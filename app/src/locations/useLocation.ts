import { locationRoutes, type Location } from '@signage/core/locations/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../services/api/hooks';

/** One location, or nothing while there is no id. */
export function useLocation(id: string | undefined): UseQueryResult<Location> {
  return useApiQuery(locationRoutes.get, { params: { id: id ?? '' } }, { enabled: Boolean(id) });
}
