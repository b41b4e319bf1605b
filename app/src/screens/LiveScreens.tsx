// Applies the socket's news of screens to the cache, so that only the changed rows redraw.
import type { Page } from '@signage/core/api/page';
import { screenRoutes } from '@signage/core/screens/api';
import type { Screen, ScreenDetail } from '@signage/core/screens/screen';
import { replaceEqualDeep, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { keyOf, queryClient } from '../services/api/cache';
import { useMessage, type MessageOf } from '../services/realtime/messages';
import { refreshSoon } from '../services/realtime/refreshSoon';

/** Give this as `alsoOn` to a query that counts or selects screens by their state. */
export const SCREEN_STATES = 'screen-states';

/** Unlike `setQueryData`, this leaves a stale query stale. */
function patch<T>(queryKey: QueryKey, change: (data: T) => T): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const data = query.state.data as T | undefined;
    if (data) query.setState({ data: replaceEqualDeep(data, change(data)) });
  }
}

export function applyScreenNews({
  screens,
  removed_ids: removed,
  partial,
}: MessageOf<'screens'>): void {
  const news = new Map(screens.map((screen) => [screen.id, screen]));
  patch<InfiniteData<Page<Screen>>>(keyOf(screenRoutes.list), (data) => ({
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      items: page.items.map((screen) => news.get(screen.id) ?? screen),
    })),
  }));
  patch<ScreenDetail>(keyOf(screenRoutes.get), (detail) => ({ ...detail, ...news.get(detail.id) }));

  // An answer on its way may be older than this news, and would undo it.
  const racing = [screenRoutes.list, screenRoutes.get].some((route) =>
    queryClient.isFetching({ queryKey: keyOf(route) }),
  );
  if (partial || racing || removed.length > 0) refreshSoon('screens');
  refreshSoon(SCREEN_STATES);
}

export function LiveScreens(): null {
  useMessage('screens', applyScreenNews);
  return null;
}
