const MAX_BATCH = 1000;

type Waiter<I, O> = { item: I; resolve(result: O): void; reject(error: unknown): void };

/**
 * Group commit and batched reads. Calls made while one batch runs wait and form the next, so an
 * idle server adds no delay and a busy one runs few statements. `run` returns one result for each
 * item, in order; if it throws, every call in that batch fails. Never call it inside a transaction.
 */
export function batched<I, O>(run: (items: I[]) => Promise<O[]>): (item: I) => Promise<O> {
  const waiting: Waiter<I, O>[] = [];
  let running = false;

  async function runNext(): Promise<void> {
    const batch = waiting.splice(0, MAX_BATCH);
    try {
      const results = await run(batch.map((waiter) => waiter.item));
      batch.forEach((waiter, index) => waiter.resolve(results[index] as O));
    } catch (error) {
      for (const waiter of batch) waiter.reject(error);
    }
    running = waiting.length > 0;
    if (running) void runNext();
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (running) return;
      running = true;
      setImmediate(runNext);
    });
}
