// Codes for players that have no screen yet.
import { randomInt } from 'node:crypto';
import {
  PAIR_CODE_ALPHABET,
  PAIR_CODE_LENGTH,
  PAIR_CODE_LIFE_MS,
} from '@signage/core/screens/pairCode';
import type { Clock } from '../platform/clock';
import { codeOf } from '../platform/errors';

const UNIQUE_VIOLATION = '23505';
const TRIES = 5;

export type Code = { pair_code: string; code_expires_at: string };

/** Runs `save` with a new code, and again with another if some player already holds that one. */
export async function withNewCode<T>(clock: Clock, save: (code: Code) => Promise<T>): Promise<T> {
  for (let tries = 1; ; tries++) {
    const letters = Array.from(
      { length: PAIR_CODE_LENGTH },
      () => PAIR_CODE_ALPHABET[randomInt(PAIR_CODE_ALPHABET.length)],
    );
    try {
      return await save({
        pair_code: letters.join(''),
        code_expires_at: clock.iso(PAIR_CODE_LIFE_MS),
      });
    } catch (error) {
      if (codeOf(error) !== UNIQUE_VIOLATION || tries === TRIES) throw error;
    }
  }
}
