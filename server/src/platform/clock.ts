// All of the server's times come from a Clock, so that tests can move them.
export type Clock = {
  /** Milliseconds since 1970. */
  now(): number;
  /** Now, or that far from now, as an `instant` column takes it. */
  iso(offsetMs?: number): string;
};

export function clockFrom(now: () => number): Clock {
  return { now, iso: (offsetMs = 0) => new Date(now() + offsetMs).toISOString() };
}
