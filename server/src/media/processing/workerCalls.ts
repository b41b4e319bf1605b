// Calls a worker thread's functions, one at a time. Each job has its own, which returns its memory.
import { once } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { startWorker } from '../../platform/startWorker';
import { Refusal } from './work';

type Calls = Record<string, (...args: never[]) => Promise<unknown>>;
type Call<C extends Calls> = <K extends keyof C>(
  name: K,
  ...args: Parameters<C[K]>
) => Promise<Awaited<ReturnType<C[K]>>>;
type Answer = { result?: unknown; refusal?: string };

/** In the worker. Any error but a refusal ends the thread, and reaches the caller that way. */
export function answerCalls(calls: Calls): void {
  const answer = (message: Answer): void => parentPort?.postMessage(message);
  parentPort?.on('message', async ([name, ...args]: [string, ...never[]]) => {
    try {
      answer({ result: await calls[name]?.(...args) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      answer({ refusal: error.message });
    }
  });
}

export async function withWorker<C extends Calls, T>(
  name: 'pdf' | 'mp4',
  signal: AbortSignal,
  timeoutMs: number,
  use: (call: Call<C>) => Promise<T>,
): Promise<T> {
  // Frequent collections free each frame's buffer soon after it is read. With a cap on its heap, V8
  // also lets it grow in smaller steps.
  const resourceLimits = { maxYoungGenerationSizeMb: 2, maxOldGenerationSizeMb: 512 };
  const worker = startWorker(`media/processing/${name}`, { resourceLimits });
  const ended = new AbortController();
  const end = (reason: unknown): void => ended.abort(reason);
  const cancel = (): void => end(signal.reason);
  worker.on('error', end);
  signal.addEventListener('abort', cancel);

  const call: Call<C> = async (...message) => {
    signal.throwIfAborted();
    const slow = new Refusal('This file took too long to read. Export a simpler one.', true);
    const timer = setTimeout(end, timeoutMs, slow);
    try {
      worker.postMessage(message);
      const [{ result, refusal }] = await once(worker, 'message', { signal: ended.signal });
      if (refusal) throw new Refusal(refusal);
      return result;
    } catch (error) {
      throw ended.signal.reason ?? error;
    } finally {
      clearTimeout(timer);
    }
  };

  try {
    return await use(call);
  } finally {
    signal.removeEventListener('abort', cancel);
    await worker.terminate();
  }
}
