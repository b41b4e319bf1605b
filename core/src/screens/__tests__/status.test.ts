import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pairCode } from '../pairCode';
import { judgeHeartbeat, problemOf } from '../status';

const healthy = { cache_ok: true, storage_free_mb: 8000, errors: [], behind_ms: 0 };

describe('judgeHeartbeat', () => {
  it.each([
    [500, 'online'],
    [499.9, 'attention'],
    [0, 'attention'],
    [null, 'online'],
  ])('with %s MB free is %s', (storage_free_mb, status) => {
    expect(judgeHeartbeat({ ...healthy, storage_free_mb }).status).toBe(status);
  });

  it('lists every reason, each once', () => {
    const health = {
      cache_ok: false,
      storage_free_mb: 200,
      errors: ['A', 'A', 'B'],
      behind_ms: 9e5,
    };
    expect(judgeHeartbeat(health).attention_reason).toBe(
      'Content is not fully cached; Low storage: 200 MB free; Still playing content that was replaced; A; B',
    );
  });

  it('needs attention exactly when something is wrong, and then says why', () => {
    const health = fc.record({
      cache_ok: fc.boolean(),
      storage_free_mb: fc.option(fc.nat(1000)),
      errors: fc.array(fc.string(), { maxLength: 2 }),
      behind_ms: fc.constant(0),
    });
    fc.assert(
      fc.property(health, (beat) => {
        const fine = beat.cache_ok && (beat.storage_free_mb ?? 500) >= 500 && !beat.errors.length;
        const verdict = judgeHeartbeat(beat);
        expect(verdict.status).toBe(fine ? 'online' : 'attention');
        expect(Boolean(verdict.attention_reason)).toBe(!fine);
      }),
      { seed: 1 },
    );
  });
});

it('tells a screen that waits for its device from one that has none', () => {
  const unpaired = { status: 'unpaired', attention_reason: null } as const;
  expect(problemOf({ ...unpaired, has_device: true })).toBe('Waiting for first contact');
  expect(problemOf({ ...unpaired, has_device: false })).toBe('No device');
});

it.each(['ABC234', ' abc 234\n', 'abc-234', 'ABC\u00a0234\u200b'])('reads the code %j', (typed) => {
  expect(pairCode.parse(typed)).toBe('ABC234');
});
