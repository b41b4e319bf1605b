import { takeoverRoutes } from '@signage/core/schedules/api';
import type { Takeover } from '@signage/core/schedules/takeover';
import { useEffect } from 'react';
import { useApiQuery } from '../../services/api/hooks';
import { useMessage } from '../../services/realtime/messages';
import { refreshSoon } from '../../services/realtime/refreshSoon';
import { useNow } from '../../services/useNow';

const CONFIRMATIONS = 'takeover-confirmations';

/** The running takeovers, newest first. */
export function useTakeovers(): Takeover[] {
  const alsoOn = [CONFIRMATIONS, 'playlists', 'layouts'];
  const { data, refetch } = useApiQuery(takeoverRoutes.list, { query: {} }, { alsoOn });
  const running = data?.items ?? [];
  useMessage('screens', () => {
    if (running.length > 0) refreshSoon(CONFIRMATIONS);
  });

  // Nothing announces that one has ended. The server is asked, since the phone's clock may be wrong.
  const now = useNow(5000);
  const overdue = running.some(({ ends_at }) => ends_at !== null && Date.parse(ends_at) <= now);
  useEffect(() => {
    if (overdue) void refetch();
  }, [overdue, now, refetch]);
  return running;
}
