// The cache of server data. A query's key starts with its resource: the first part of its path.
import type { Route } from '@signage/core/api/route';
import { QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import { ApiError } from './ApiError';
import type { Parts } from './send';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { alsoOn?: string[] };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // Old data is what the app shows offline. Timers cannot count past 24 days.
      gcTime: 20 * 24 * 3600_000,
      retry: (failures, error) =>
        failures < 2 && error instanceof ApiError && (error.status === 0 || error.status >= 500),
    },
    // An edit fails at once when offline, rather than being sent by surprise later.
    mutations: { networkMode: 'always' },
  },
});

/** Without `input`, this matches every query of the route. */
export function keyOf(route: Route, input?: Parts): QueryKey {
  return [route.path.split('/')[1], route.method, route.path, ...(input ? [input] : [])];
}

async function refetch(filters: QueryFilters): Promise<void> {
  // A request under way may have been answered before the change. It is left to finish, since
  // cancelling would starve a slow connection during a run of changes, and is then sent again.
  const rounds = queryClient.isFetching(filters) > 0 ? 2 : 1;
  for (let round = 0; round < rounds; round++) {
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  }
}

/** Refetches what is on show now, and everything else when it is next shown. */
export function refreshAll(): Promise<void> {
  return refetch({});
}

/** Refetches the queries of some resources, such as `screens`, and those that follow them. */
export function refreshResources(...resources: string[]): Promise<void> {
  return refetch({
    predicate: ({ queryKey, meta }) =>
      resources.some((name) => queryKey[0] === name || meta?.alsoOn?.includes(name)),
  });
}
