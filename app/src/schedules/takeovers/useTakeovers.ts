import { takeoverRoutes } from '@signage/core/schedules/api';
import type { Takeover } from '@signage/core/schedules/takeover';
import { useEffect } from 'react';
import { useApiList } from '../../services/api/hooks';

const UNCONFIRMED_POLL_MS = 2000;
const CONFIRMED_POLL_MS = 15_000;

/** The running takeovers, newest first. Polls while there are any: they end unannounced. */
export function useTakeovers(): Takeover[] {
  const list = useApiList(takeoverRoutes.list, { query: {} }, { alsoOn: ['playlists', 'layouts'] });
  const { items = [], dataUpdatedAt, refetch } = list;
  const unconfirmed = items.some((each) => each.confirmed_count < each.screen_count);
  const running = items.length > 0;
  useEffect(() => {
    if (!running) return;
    const wait = unconfirmed ? UNCONFIRMED_POLL_MS : CONFIRMED_POLL_MS;
    const timer = setTimeout(() => void refetch(), wait);
    return () => clearTimeout(timer);
  }, [running, unconfirmed, dataUpdatedAt, refetch]);
  return items;
}
