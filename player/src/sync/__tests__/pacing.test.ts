import { expect, test } from 'vitest';
import { backoff, oneAtATime } from '../pacing';

test('a thousand players that fail together come back spread out, and within the limit', () => {
  const waits = Array.from({ length: 1000 }, () => backoff(10_000, 2000, 30_000));
  expect(Math.min(...waits)).toBeGreaterThanOrEqual(15_000);
  expect(Math.max(...waits)).toBeLessThanOrEqual(30_000);
  expect(new Set(waits.map((ms) => Math.floor(ms / 1000))).size).toBeGreaterThan(10);
});

test('calls during a run share one more run, even if the first fails', async () => {
  let runs = 0;
  let fail;
  const run = oneAtATime(async () => {
    if ((runs += 1) === 1) await new Promise((_, reject) => (fail = reject));
  });
  const first = run();
  await Promise.resolve();
  const later = [run(), run(), run()];
  fail(new Error('first'));
  await expect(first).rejects.toThrow('first');
  await Promise.all(later);
  expect(runs).toBe(2);
});
