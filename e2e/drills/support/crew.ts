// Runs actors in loops while faults happen. An outage is tried again; any other error fails the run.
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { inject } from 'vitest';
import { RefusedError } from '../../../server/src/demo/client';
import { codeOf } from '../../../server/src/platform/errors';

/** `saved` and `uploaded` are acknowledgements. The others mark work that is now under way. */
export type Moment = 'saved' | 'uploaded' | 'saving' | 'sending' | 'processing';
export type Crew = ReturnType<typeof createCrew>;

/** A 409 follows a request whose answer was lost, and which may still have gone through. */
const OUTAGE_STATUSES = [409, 502, 503, 504, 507];
const RETRY_MS = 300;

function statusOf(error: unknown): number {
  if (error instanceof RefusedError) return error.status;
  return Number(/(?:answered|server response:) (\d{3})/.exec(String(error))?.[1]);
}

export function isOutage(error: unknown): boolean {
  const status = statusOf(error);
  if (status) return OUTAGE_STATUSES.includes(status);
  return /^(ECONN|EPIPE|UND_ERR_)/.test(codeOf(error) ?? '');
}

export function createCrew() {
  const moments = new EventEmitter();
  const counts = { saved: 0, uploaded: 0, saving: 0, sending: 0, processing: 0 };
  const loops: Promise<unknown>[] = [];
  const failure = new AbortController();
  let working = true;

  /** Ends whatever the drill is waiting for with this error. */
  const fail = (error: unknown) => failure.abort(error);

  async function persist<T>(work: () => Promise<T>): Promise<T> {
    const deadline = Date.now() + inject('patienceMs');
    for (;;) {
      failure.signal.throwIfAborted();
      try {
        return await work();
      } catch (error) {
        if (!isOutage(error) || Date.now() > deadline) throw error;
        await sleep(RETRY_MS);
      }
    }
  }

  return {
    counts,
    fail,
    persist,
    get working() {
      return working && !failure.signal.aborted;
    },
    mark(moment: Moment) {
      counts[moment]++;
      moments.emit(moment);
    },
    repeat(step: () => Promise<unknown>) {
      const loop = async () => {
        while (this.working) await step();
      };
      loops.push(loop().catch(fail));
    },
    /** Resolves the instant that `moment` has come this many more times. */
    after(times: number, moment: Moment) {
      const goal = counts[moment] + times;
      return new Promise<void>((resolve, reject) => {
        failure.signal.throwIfAborted();
        const late = setTimeout(
          () => fail(new Error(`Gave up waiting for “${moment}”`)),
          inject('patienceMs'),
        );
        failure.signal.onabort = () => reject(failure.signal.reason);
        moments.on(moment, function check() {
          if (counts[moment] < goal) return;
          moments.off(moment, check);
          clearTimeout(late);
          resolve();
        });
      });
    },
    /** Lets each actor finish its step, and throws the first failure. */
    async finish() {
      working = false;
      await Promise.all(loops);
      failure.signal.throwIfAborted();
    },
  };
}
