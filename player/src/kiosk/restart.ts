// Starting the page afresh, which is how the player recovers, updates and obeys "restart".
export const pageAddress = (): string => location.pathname + location.search;

/** `location.reload()` would ask the server, and end on an error page if that is away. */
export function restart(): void {
  location.replace(pageAddress());
}

/** Restarts unless the last restart for this reason was too recent, which would be a loop. */
export function restartAtMostEvery(ms: number, reason: string): boolean {
  const key = `restarted-for-${reason}`;
  if (Math.abs(Date.now() - Number(sessionStorage.getItem(key))) < ms) return false;
  sessionStorage.setItem(key, String(Date.now()));
  restart();
  return true;
}

const CRASH_PAUSE_MS = 30_000;

/** At once the first time, and after a pause if the player keeps crashing. */
export function restartAfterCrash(reason: string): void {
  sessionStorage.setItem('crash', reason);
  if (!restartAtMostEvery(CRASH_PAUSE_MS, 'crash')) setTimeout(restart, CRASH_PAUSE_MS);
}

/** Why the player last crashed, once. */
export function takeCrash(): string | null {
  const reason = sessionStorage.getItem('crash');
  sessionStorage.removeItem('crash');
  return reason;
}
