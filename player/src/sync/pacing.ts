// Keeping work from piling up, and a thousand players from calling at the same moment.

/** Doubles with each failure up to `longest`, and is then cut by up to half at random. */
export function backoff(failures: number, first: number, longest: number): number {
  return Math.min(longest, first * 2 ** Math.max(0, failures - 1)) * (1 - Math.random() / 2);
}

/** Runs one at a time. All calls made during a run share one more run after it. */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let waiting = false;
  const run = (): Promise<void> => {
    waiting = false;
    return job();
  };
  return () => {
    if (!waiting) last = last.then(run, run);
    waiting = true;
    return last;
  };
}

/** A timer that has at most one call pending. */
export class Alarm {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly ring: () => unknown) {}

  set(ms: number): void {
    this.clear();
    this.timer = setTimeout(this.ring, ms);
  }

  clear(): void {
    clearTimeout(this.timer);
  }
}
