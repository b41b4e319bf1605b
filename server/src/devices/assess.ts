// What a heartbeat means, given what was known of its screen. No I/O.
import type { Heartbeat } from '@signage/core/device/api';
import type { RecentError } from '@signage/core/screens/screen';
import { OFFLINE_AFTER_MS, judgeHeartbeat, type Verdict } from '@signage/core/screens/status';
import type { devices } from './tables';

const ERRORS_KEPT = 10;

type Known = Pick<
  typeof devices.$inferSelect,
  'applied_version' | 'behind_since' | 'last_heartbeat_at'
> & { manifest_version: number };

const judge = ({ cache_ok, storage_free_mb, errors }: Heartbeat, behind_ms: number): Verdict =>
  judgeHeartbeat({ cache_ok, storage_free_mb, errors, behind_ms });

export const mayBeRoutine = (beat: Heartbeat): boolean =>
  beat.errors.length === 0 && !beat.download;

/** Equal for two heartbeats when the second brings no news. Null when one always does. */
export function signatureOf(beat: Heartbeat): string | null {
  if (!mayBeRoutine(beat)) return null;
  const { attention_reason } = judge(beat, 0);
  const { manifest_version, resolution, orientation, player_version } = beat;
  return [attention_reason, manifest_version, resolution, orientation, player_version].join('\n');
}

/** `applied` is the manifest version that the player holds. */
export function assess(
  known: Known,
  beat: Heartbeat,
  applied: number,
  now: number,
): Verdict & { behind_since: string | null; routine: string | null } {
  const isBehind = applied !== known.manifest_version && !beat.download;
  // A player that has been away, or has moved on to some newer manifest, starts afresh.
  const wasStuck =
    known.applied_version === applied &&
    now - Date.parse(known.last_heartbeat_at ?? '') <= OFFLINE_AFTER_MS;
  const since = isBehind && wasStuck && known.behind_since ? Date.parse(known.behind_since) : now;
  return {
    ...judge(beat, now - since),
    behind_since: isBehind ? new Date(since).toISOString() : null,
    routine: isBehind ? null : signatureOf(beat),
  };
}

/** Newest first, and each message once. */
export function withErrors(earlier: RecentError[], messages: string[], at: string): RecentError[] {
  const current = [...new Set(messages)].map((message) => ({
    message,
    first_at: earlier.find((error) => error.message === message)?.first_at ?? at,
    last_at: at,
  }));
  const past = earlier.filter((error) => !messages.includes(error.message));
  return [...current, ...past].slice(0, ERRORS_KEPT);
}
