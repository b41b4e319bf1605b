// Durations as people type them.
import { duration } from '@signage/core/playlists/items';

const SECONDS = /^(\d+)\s*(?:s|secs?|seconds?)?$/;
const MINUTES = /^(\d+)\s*(?:m|mins?|minutes?)(?:\s*([0-5]?\d)\s*(?:s|secs?|seconds?)?)?$/;
const CLOCK = /^(?:(\d+):)?(\d*):([0-5]\d)$/;

function readSeconds(text: string): number | undefined {
  const plain = SECONDS.exec(text);
  if (plain) return Number(plain[1]);
  const spoken = MINUTES.exec(text);
  if (spoken) return Number(spoken[1]) * 60 + Number(spoken[2] ?? 0);
  const clock = CLOCK.exec(text);
  return clock
    ? Number(clock[1] ?? 0) * 3600 + Number(clock[2]) * 60 + Number(clock[3])
    : undefined;
}

/** `90`, `1:30` or `1 min 30 s` in seconds. Undefined for anything else, or outside the limits. */
export function parseDuration(text: string): number | undefined {
  return duration.safeParse(readSeconds(text.normalize('NFKC').trim().toLowerCase())).data;
}

/** "1:30" */
export function writeDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
