// Offline, a screen that was never opened is still known from the lists that showed it.
import type { Page } from '@signage/core/api/page';
import { dashboardRoutes, type Dashboard } from '@signage/core/dashboard/api';
import { screenRoutes } from '@signage/core/screens/api';
import type { Screen } from '@signage/core/screens/screen';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { keyOf, queryClient } from '../../services/api/cache';

function cachedPages<T>(queryKey: QueryKey): { page: T; at: number }[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .flatMap(({ state }) =>
      ((state.data as InfiniteData<T> | undefined)?.pages ?? []).map((page) => ({
        page,
        at: state.dataUpdatedAt,
      })),
    );
}

/** The newest copy, and when it was fetched. */
export function listedScreen(id: string): { screen: Screen; at: number } | undefined {
  const listed = cachedPages<Page<Screen>>(keyOf(screenRoutes.list)).flatMap(({ page, at }) =>
    page.items.map((screen) => ({ screen, at })),
  );
  const troubled = cachedPages<Dashboard>(keyOf(dashboardRoutes.get)).flatMap(({ page, at }) =>
    page.problems.items.flatMap((screen) => (screen.kind === 'screen' ? { screen, at } : [])),
  );
  return [...listed, ...troubled]
    .filter(({ screen }) => screen.id === id)
    .sort((a, b) => b.at - a.at)[0];
}
