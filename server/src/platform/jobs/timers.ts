// Repeating work. Each timer runs on one process at a time, and never overlaps itself.
import type { Peers } from '../events/peers';
import type { Log } from '../log';

export type Timers = {
  every(name: string, intervalMs: number, work: () => Promise<unknown>): void;
  /** Runs a timer's work now, after any run under way. */
  run(name: string): Promise<void>;
  start(): void;
  stop(): Promise<void>;
};

type Timer = {
  intervalMs: number;
  work: () => Promise<unknown>;
  running: Promise<unknown>;
  next?: NodeJS.Timeout;
};

/** So that a daily timer also runs on a server that is restarted more often than that. */
const MAX_FIRST_WAIT_MS = 60_000;

export function createTimers(peers: Peers | null, log: Log): Timers {
  const timers = new Map<string, Timer>();
  let stopped = false;

  async function run(name: string): Promise<void> {
    const timer = timers.get(name);
    if (!timer) throw new Error(`No timer is named ${name}. There are: ${[...timers.keys()]}`);
    const running = timer.running.then(timer.work);
    timer.running = running.catch(() => {});
    await running;
  }

  function schedule(name: string, timer: Timer, waitMs: number): void {
    if (stopped) return;
    timer.next = setTimeout(async () => {
      const began = performance.now();
      try {
        if ((!peers || (await peers.leads(name))) && !stopped) await run(name);
      } catch (err) {
        log.error({ err, timer: name }, 'A timer failed');
      }
      schedule(name, timer, Math.max(0, timer.intervalMs - (performance.now() - began)));
    }, waitMs);
  }

  return {
    every(name, intervalMs, work) {
      if (timers.has(name)) throw new Error(`Two timers are named ${name}`);
      timers.set(name, { intervalMs, work, running: Promise.resolve() });
    },
    run,
    start() {
      for (const [name, timer] of timers) {
        schedule(name, timer, Math.min(timer.intervalMs, MAX_FIRST_WAIT_MS));
      }
    },
    async stop() {
      stopped = true;
      for (const timer of timers.values()) clearTimeout(timer.next);
      await Promise.all([...timers.values()].map((timer) => timer.running));
    },
  };
}
