// Turning pages by the clock.
import { useLayoutEffect, useMemo } from 'preact/hooks';

export type Showing = { config: object; now: number; shownAt: number };

const PAGE_SECONDS = 8;

// A short slot in a playlist carries on where the last one stopped, so every page gets seen.
const nextTurns = new WeakMap<object, number>();

/** A count that rises by one every `seconds`. Take it modulo the number of pages. */
export function useTurn({ config, now, shownAt }: Showing, seconds = PAGE_SECONDS): number {
  const start = useMemo(() => ({ shownAt, turn: nextTurns.get(config) ?? 0 }), [config, shownAt]);
  const turns = Math.max(0, now - start.shownAt) / (seconds * 1000);
  useLayoutEffect(() => {
    // A view that waits off screen has no time on it, and must not use up turns.
    if (turns > 0) nextTurns.set(config, start.turn + Math.max(1, Math.round(turns)));
  });
  return start.turn + Math.floor(turns);
}

/** The item whose turn it is. */
export function itemAt<Item>(items: readonly Item[], turn: number): Item | undefined {
  return items[turn % items.length];
}

export function chunk<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** As few pages as hold the items, evenly filled so that the last is not a lone row. */
export function paginate<Item>(items: readonly Item[], most: number): Item[][] {
  return items.length ? chunk(items, Math.ceil(items.length / Math.ceil(items.length / most))) : [];
}
