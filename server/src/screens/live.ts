// Sends changes to open apps. The first goes at once, and a burst is merged into few messages.
import { setTimeout as sleep } from 'node:timers/promises';
import { batched } from '../platform/database/batched';
import type { EventType } from '../platform/events/events';
import type { Services } from '../platform/services';
import type { Changed } from './events';

const PAUSE_MS = 100;
/** Past this many rows, an app is better off fetching the page that it shows. */
const MAX_ROWS = 100;

/** `describe` gets the ids of at most `MAX_ROWS` rows, and whether there were more. */
export function relayToApps(
  { events, realtime, onStop }: Services,
  event: EventType<Changed>,
  describe: (orgId: string, ids: string[], partial: boolean) => Promise<{ type: string }>,
): void {
  let stopped = false;
  onStop(() => (stopped = true));

  const relay = batched(async (changes: Changed[]) => {
    for (const orgId of new Set(changes.map((change) => change.orgId))) {
      if (stopped) break;
      const ids = new Set(changes.flatMap((change) => (change.orgId === orgId ? change.ids : [])));
      const message = await describe(orgId, [...ids].slice(-MAX_ROWS), ids.size > MAX_ROWS);
      realtime.toOrgHere(orgId, message);
    }
    await sleep(PAUSE_MS);
    return [];
  });
  events.on(event, (change) => realtime.isWatchedHere(change.orgId) && relay(change));
}
