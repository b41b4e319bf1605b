// What a screen in a list last reported on show. Its neighbours share one request.
import { PAGE_SIZE } from '@signage/core/api/page';
import { HEARTBEAT_MS } from '@signage/core/device/timing';
import { screenRoutes } from '@signage/core/screens/api';
import type { Playing } from '@signage/core/screens/screen';
import { useApiQuery } from '../services/api/hooks';
import { SCREEN_STATES } from './LiveScreens';

/** For each screen, the ids of its page. Only the pages in sight are then asked about. */
export function batchesOf(screens: { id: string }[]): Map<string, string[]> {
  const batches = new Map<string, string[]>();
  for (let start = 0; start < screens.length; start += PAGE_SIZE) {
    const ids = screens.slice(start, start + PAGE_SIZE).map(({ id }) => id);
    for (const id of ids) batches.set(id, ids);
  }
  return batches;
}

export function usePlaying(id: string, batch: string[] | undefined): Playing | undefined {
  return useApiQuery(
    screenRoutes.playing,
    { body: { screen_ids: batch ?? [] } },
    { enabled: Boolean(batch), alsoOn: [SCREEN_STATES], pollMs: HEARTBEAT_MS, keepPrevious: true },
  ).data?.by_screen[id];
}
