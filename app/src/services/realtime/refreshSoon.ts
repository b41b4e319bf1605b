// Turns a burst of "this changed" messages into a few refetches.
import { refreshResources } from '../api/cache';

const PAUSE_MS = 400;

const waiting = new Set<string>();
const busy = new Set<string>();

async function drain(resource: string): Promise<void> {
  busy.add(resource);
  while (waiting.delete(resource)) {
    await refreshResources(resource);
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  busy.delete(resource);
}

/** The first change refetches at once; those that follow closely share the next refetch. */
export function refreshSoon(resource: string): void {
  waiting.add(resource);
  if (!busy.has(resource)) void drain(resource);
}
