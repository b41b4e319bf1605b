import { heartbeat } from '@signage/core/device/api';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { Faults, reportable } from '../faults';

test('whatever the errors say, the server accepts the heartbeat', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 700, size: 'max' }),
    fc.constantFrom('a\0b', `x${'😀'.repeat(300)}`),
  );
  fc.assert(
    fc.property(fc.array(text, { maxLength: 30, size: 'max' }), (messages) => {
      expect(heartbeat.shape.errors.safeParse(reportable(messages)).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a fault is news once, and ends when it expires or its content goes', () => {
  vi.useFakeTimers();
  const onChange = vi.fn();
  const faults = new Faults(onChange);
  faults.set('a', 'A froze');
  faults.set('a', 'A froze');
  faults.set('b', 'Crashed', 1000);
  expect([faults.messages, onChange.mock.calls.length]).toEqual([['A froze', 'Crashed'], 2]);
  vi.advanceTimersByTime(1000);
  expect(faults.messages).toEqual(['A froze']);
  faults.keepOnly(new Set(['c']));
  expect(faults.messages).toEqual([]);
  vi.useRealTimers();
});
