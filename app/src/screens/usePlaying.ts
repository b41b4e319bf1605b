// What a screen in a list last reported on show. Its neighbours share one request.
import { HEARTBEAT_MS } from '@signage/core/device/timing';
import { screenRoutes } from '@signage/core/screens/api';
import type { Playing, Screen } from '@signage/core/screens/screen';
import { useApiQuery } from '../services/api/hooks';
import { SCREEN_STATES } from './LiveScreens';

export function usePlaying(id: string, batch: Screen[] | undefined): Playing | undefined {
  return useApiQuery(
    screenRoutes.playing,
    { body: { screen_ids: batch?.map((screen) => screen.id) ?? [] } },
    { enabled: Boolean(batch), alsoOn: [SCREEN_STATES], pollMs: HEARTBEAT_MS, keepPrevious: true },
  ).data?.by_screen[id];
}
