// When people are told of a failure: once for a location, and not each time a screen flaps.
import { HEARTBEAT_MS } from '../device/timing';
import { OFFLINE_AFTER_MS } from '../screens/status';

export const FLAP_WINDOW_MS = 60 * 60_000;
const PROMPT_FAILURES = 2;
const FLAP_HOLD_MS = 15 * 60_000;
/** Players beat out of step, so one fault shows on each within a round of heartbeats. */
export const GATHER_MS = HEARTBEAT_MS + 15_000;
const LONE_GATHER_MS = 10_000;

/** How long a failure must last to be told, given the screen's earlier ones in the flap window. */
export function holdFor(earlierFailures: number): number {
  return earlierFailures < PROMPT_FAILURES ? 0 : FLAP_HOLD_MS;
}

export type Gathering = {
  status: 'offline' | 'attention' | 'online';
  /** How many of the location's screens are waiting to be reported with this status. */
  count: number;
  /** When the first of them fell due. */
  since: number;
  /** The oldest last heartbeat among the location's other screens that may yet join them. */
  quietest: number | null;
};

/** Whether to wait, because more of the location's screens may be about to do the same. */
export function isGathering({ status, count, since, quietest }: Gathering, now: number): boolean {
  if (quietest === null) return false;
  const patience = status === 'attention' && count === 1 ? LONE_GATHER_MS : GATHER_MS;
  if (now - since >= patience) return false;
  if (status === 'online') return true;
  // A screen heard from after the fault began does not share it.
  const faultBegan = status === 'offline' ? since - OFFLINE_AFTER_MS + GATHER_MS : since;
  return quietest < faultBegan;
}
