// How old fetched data is, in words.
import { counted } from './numbers';

/** "just now", "5 minutes ago", "2 days ago". */
export function ago(then: number, now: number): string {
  const minutes = Math.floor((now - then) / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${counted(minutes, 'minute')} ago`;
  if (minutes < 48 * 60) return `${counted(Math.floor(minutes / 60), 'hour')} ago`;
  return `${counted(Math.floor(minutes / (24 * 60)), 'day')} ago`;
}

type Fetched = { fetchedAt: number | null; now: number; online: boolean };

/** A frame's footer while the screen is offline or the data is older than `staleAfterS`. */
export function dataAge({ fetchedAt, now, online }: Fetched, staleAfterS: number): string | null {
  if (fetchedAt === null || (online && now - fetchedAt <= staleAfterS * 1000)) return null;
  return `Updated ${ago(fetchedAt, now)}`;
}
