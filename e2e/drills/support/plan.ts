// How large a run is, and its seeded choices.
import { createHash } from 'node:crypto';
import { inject } from 'vitest';

declare module 'vitest' {
  interface ProvidedContext {
    full: boolean;
    seed: string;
    patienceMs: number;
  }
}

export const SIZE = inject('full')
  ? { players: 1000, killsAtStart: 8, killsAtWork: 42, nodeKills: 3, stalledWrites: 100 }
  : { players: 40, killsAtStart: 3, killsAtWork: 6, nodeKills: 1, stalledWrites: 15 };

/** Each actor has dice of its own, so that its choices do not depend on the others' pace. */
export function diceFor(actor: string) {
  let thrown = 0;
  const bytes = (outputLength: number) =>
    createHash('shake256', { outputLength })
      .update(`${inject('seed')} ${actor} ${thrown++}`)
      .digest();
  const between = (min: number, max: number) => min + (bytes(4).readUInt32BE() % (max - min + 1));
  return { bytes, between, pick: <T>(items: T[]) => items[between(0, items.length - 1)]! };
}
