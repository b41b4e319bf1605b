import { z } from 'zod';

const MESSAGE = 'Choose a time zone, such as Europe/London';

function resolve(zone: string): string | null {
  // Newer engines also take offsets such as +05:00, which older TVs do not.
  if (!/^[a-z]/i.test(zone)) return null;
  try {
    return new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

export const isTimeZone = (zone: string): boolean => resolve(zone) !== null;

/** Mends the letter case, but keeps a name that the engine would swap for an alias. */
function mendCase(zone: string): string {
  const resolved = resolve(zone);
  return resolved?.toLowerCase() === zone.toLowerCase() ? resolved : zone;
}

/** An IANA time zone. */
export const timeZone = z
  .string(MESSAGE)
  .trim()
  .max(64, MESSAGE)
  .overwrite(mendCase)
  .refine(isTimeZone, MESSAGE);
