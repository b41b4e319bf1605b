// When a screen is online, offline or in need of attention.
import type { ScreenStatus } from './screen';

/** Counted from when the server received the last heartbeat. Until then a screen keeps its status. */
export const OFFLINE_AFTER_MS = 5 * 60_000;
/** After the whole service was down, players get this long to return. */
export const OUTAGE_GRACE_MS = 2 * 60_000;
/** How long a player may keep reporting replaced content while it downloads nothing. */
const OUTDATED_AFTER_MS = 10 * 60_000;
const MIN_FREE_MB = 500;

export type Health = {
  cache_ok: boolean;
  storage_free_mb: number | null;
  errors: string[];
  /** For how long its heartbeats have named replaced content. */
  behind_ms: number;
};

export type Verdict = { status: ScreenStatus; attention_reason: string | null };

/** The status that a heartbeat gives its screen. */
export function judgeHeartbeat({ cache_ok, storage_free_mb, errors, behind_ms }: Health): Verdict {
  const reasons = [
    !cache_ok && 'Content is not fully cached',
    storage_free_mb !== null &&
      storage_free_mb < MIN_FREE_MB &&
      `Low storage: ${Math.floor(storage_free_mb)} MB free`,
    behind_ms >= OUTDATED_AFTER_MS && 'Still playing content that was replaced',
    ...new Set(errors.map((error) => error || 'The player reported an error')),
  ].filter(Boolean);
  return reasons.length > 0
    ? { status: 'attention', attention_reason: reasons.join('; ') }
    : { status: 'online', attention_reason: null };
}

export function problemOf(screen: Verdict & { has_device: boolean }): string | null {
  if (screen.status === 'offline') return 'Not responding';
  if (screen.status !== 'unpaired') return screen.attention_reason;
  return screen.has_device ? 'Waiting for first contact' : 'No device';
}

export function isFailure(status: ScreenStatus): boolean {
  return status === 'offline' || status === 'attention';
}
