// One screen, kept current, and changes to it.
import { screenRoutes, type ScreenChanges } from '@signage/core/screens/api';
import type { ScreenDetail } from '@signage/core/screens/screen';
import type { UseQueryResult } from '@tanstack/react-query';
import { keyOf, queryClient } from '../../services/api/cache';
import { save, useApiQuery } from '../../services/api/hooks';
import { useMessage } from '../../services/realtime/messages';
import { refreshSoon } from '../../services/realtime/refreshSoon';

/** A heartbeat that changes only the time and the item on show is not announced. */
const POLL_MS = 15_000;

/** Give this as `alsoOn` to a query that should follow news of one screen. */
export const newsOf = (id: string): string => `screen:${id}`;

export function useScreen(id: string): UseQueryResult<ScreenDetail> {
  useMessage('screens', ({ screens }) => {
    if (screens.some((screen) => screen.id === id)) refreshSoon(newsOf(id));
  });
  useMessage('commands', ({ screen_ids: ids }) => {
    if (ids.includes(id)) refreshSoon(newsOf(id));
  });
  return useApiQuery(
    screenRoutes.get,
    { params: { id } },
    { pollMs: POLL_MS, alsoOn: [newsOf(id), 'locations', 'tags'] },
  );
}

export async function changeScreen(id: string, body: ScreenChanges): Promise<void> {
  const changed = await save(screenRoutes.update, { params: { id }, body });
  queryClient.setQueryData(keyOf(screenRoutes.get, { params: { id } }), changed);
}
