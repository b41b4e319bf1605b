// The code that a player shows until it is paired.
import { z } from 'zod';

/** Without 0, O, 1 and I, which look alike on a TV. */
export const PAIR_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const PAIR_CODE_LENGTH = 6;
export const PAIR_CODE_LIFE_MS = 15 * 60_000;

/** A code as it was typed or pasted, without its case, spaces and dashes. */
export function tidyPairCode(typed: string): string {
  return typed.replace(/[\s\p{Pd}\p{Cf}]/gu, '').toUpperCase();
}

const MESSAGE = `Enter the ${PAIR_CODE_LENGTH} letters and digits shown on the screen`;

export const pairCode = z
  .string(MESSAGE)
  .max(40, MESSAGE)
  .overwrite(tidyPairCode)
  .regex(new RegExp(`^[A-Z0-9]{${PAIR_CODE_LENGTH}}$`), MESSAGE);
