import { expect, test } from 'vitest';
import { batched } from '../database/batched';

test('calls made together, or during a batch, share one run', async () => {
  const runs: number[][] = [];
  let late: Promise<number[]> | undefined;
  const double = batched(async (items: number[]) => {
    runs.push(items);
    late ??= Promise.all([double(4), double(5)]);
    return items.map((item) => item * 2);
  });
  expect(await Promise.all([1, 2, 3].map(double))).toEqual([2, 4, 6]);
  expect(await late).toEqual([8, 10]);
  expect(runs).toEqual([
    [1, 2, 3],
    [4, 5],
  ]);
});

test('a failed batch fails its own calls only', async () => {
  const echo = batched(async (items: string[]) => {
    if (items.includes('bad')) throw new Error('refused');
    return items;
  });
  await expect(Promise.all([echo('bad'), echo('beside')])).rejects.toThrow('refused');
  expect(await echo('later')).toBe('later');
});
