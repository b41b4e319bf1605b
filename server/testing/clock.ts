import { clockFrom, type Clock } from '../src/platform/clock';

/** Runs like the real clock until it is frozen, and can be moved either way. */
export type TestClock = Clock & {
  advance(ms: number): void;
  /** Jumps to this time, and runs on from there unless frozen. */
  set(time: string | number): void;
  /** Stops it, so that only `advance` and `set` move it. */
  freeze(): void;
  resume(): void;
};

export function createTestClock(): TestClock {
  let offset = 0;
  let frozenAt: number | null = null;
  const now = () => (frozenAt ?? Date.now()) + offset;
  return {
    ...clockFrom(now),
    advance: (ms) => void (offset += ms),
    set: (time) => void (offset = new Date(time).getTime() - (frozenAt ?? Date.now())),
    freeze: () => void (frozenAt ??= Date.now()),
    resume() {
      offset += (frozenAt ?? Date.now()) - Date.now();
      frozenAt = null;
    },
  };
}
