import fc from 'fast-check';
import { expect, it } from 'vitest';
import { OFFLINE_AFTER_MS } from '../../screens/status';
import { GATHER_MS, holdFor, isGathering } from '../damping';
import { describeIncident } from '../wording';

it('tells the first two failures of an hour at once, and holds the rest', () => {
  expect([0, 1, 2, 30].map(holdFor)).toEqual([0, 0, 900_000, 900_000]);
});

it('makes one push of a power cut, however the heartbeats and sweeps fall', () => {
  const lastBeats = fc.array(fc.integer({ min: -60_000, max: 0 }), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(lastBeats, fc.nat(14_999), (beats, phase) => {
      const pushes = [];
      let told = 0;
      let since: number | null = null;
      for (let now = phase; now < 600_000; now += 15_000) {
        const up = beats.filter((beat) => now - beat <= OFFLINE_AFTER_MS);
        const count = beats.length - up.length - told;
        if (count === 0) continue;
        since ??= now;
        const quietest = up.length ? Math.min(...up) : null;
        if (isGathering({ status: 'offline', count, since, quietest }, now)) continue;
        pushes.push(count);
        told += count;
        since = null;
      }
      expect(pushes).toEqual([beats.length]);
    }),
    { seed: 1 },
  );
});

it('does not wait when the other screens are beating', () => {
  const since = 1_000_000;
  expect(isGathering({ status: 'offline', count: 1, since, quietest: since - 70_000 }, since)).toBe(
    false,
  );
});

it('never waits longer than a round of heartbeats', () => {
  const gathering = fc.record({
    status: fc.constantFrom('offline', 'attention', 'online'),
    count: fc.integer({ min: 1, max: 9 }),
    since: fc.nat(),
    quietest: fc.option(fc.nat()),
  });
  fc.assert(
    fc.property(gathering, (waiting) => !isGathering(waiting, waiting.since + GATHER_MS)),
    { seed: 1 },
  );
});

it('names one screen, or counts several', () => {
  const screens = ['Till', 'Door', 'Menu 1', 'Menu 2', 'Menu 3'].map((name) => ({
    name,
    reason: null,
  }));
  expect(describeIncident({ status: 'offline', location_name: 'Soho', screens })).toEqual({
    title: '5 screens at Soho are offline',
    body: 'Till, Door, Menu 1 and 2 more',
  });
  const one = [{ name: 'Till', reason: 'Low storage: 200 MB free' }];
  expect(describeIncident({ status: 'attention', location_name: 'Soho', screens: one })).toEqual({
    title: 'Till needs attention',
    body: 'Soho: Low storage: 200 MB free',
  });
});
