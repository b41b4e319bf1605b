import fc from 'fast-check';
import { expect, it } from 'vitest';
import { uptimeStrip } from '../uptime';

it('shows the worst status of each bucket, and leaves out time without a device', () => {
  const changes = [
    { at: 100, status: 'online' },
    { at: 250, status: 'offline' },
    { at: 300, status: 'attention' },
  ] as const;
  const strip = uptimeStrip([...changes], { start: 0, end: 400 }, 4);
  expect(strip.buckets.map(({ status, uptime }) => [status, uptime])).toEqual([
    ['unpaired', null],
    ['online', 1],
    ['offline', 0.5],
    ['attention', 1],
  ]);
  expect(strip.uptime).toBeCloseTo(250 / 300);
});

it('agrees with looking at every millisecond', () => {
  const change = fc.record({
    at: fc.integer({ min: 0, max: 140 }),
    status: fc.constantFrom('online', 'offline', 'attention', 'unpaired'),
  });
  fc.assert(
    fc.property(fc.array(change), fc.integer({ min: 1, max: 12 }), (unsorted, count) => {
      const changes = unsorted.toSorted((a, b) => a.at - b.at);
      const { buckets } = uptimeStrip(changes, { start: 20, end: 120 }, count);
      let edge = 20;
      for (const bucket of buckets) {
        expect(Date.parse(bucket.start)).toBe(edge);
        const seen = [];
        for (; edge < Date.parse(bucket.end); edge++) {
          seen.push(changes.findLast(({ at }) => at <= edge)?.status ?? 'unpaired');
        }
        const known = seen.filter((status) => status !== 'unpaired');
        const up = known.filter((status) => status !== 'offline');
        expect(bucket.uptime).toBe(known.length ? up.length / known.length : null);
        expect(bucket.status === 'offline').toBe(seen.includes('offline'));
      }
      expect(edge).toBe(120);
    }),
    { seed: 1 },
  );
});
