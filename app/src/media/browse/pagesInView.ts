// Refetches a long list only where it is being looked at, so that a change costs the same at any
// depth. A cursor is a position in the order, so the list can be read afresh from any page on.
import type { Page } from '@signage/core/api/page';
import type { Pages } from '../../services/api/hooks';

/** `outdated` marks a page that the last refetch passed over. */
export type HeldPage<T> = Page<T> & { outdated?: boolean };

/** Indexes of pages. */
export type Span = { first: number; last: number };

/**
 * Pages above the view are kept, as outdated. Those well below it are dropped, to load again on
 * scrolling. `inView` is asked after each request, since the scrolling goes on meanwhile.
 */
export async function refetchInView<T extends { id: string }>(
  held: Pages<HeldPage<T>>,
  inView: () => Span,
  fetchPage: (cursor: string | null) => Promise<Page<T>>,
): Promise<Pages<HeldPage<T>>> {
  const from = Math.min(inView().first, held.pages.length - 1);
  const pageParams = held.pageParams.slice(0, from);
  const fresh: Page<T>[] = [];
  let cursor = held.pageParams[from] ?? null;
  do {
    const page = await fetchPage(cursor);
    fresh.push(page);
    pageParams.push(cursor);
    cursor = page.next_cursor;
  } while (cursor && pageParams.length < Math.min(held.pages.length, inView().last + 2));

  // A rename can move an item down from a kept page.
  const ids = new Set(fresh.flatMap(({ items }) => items.map(({ id }) => id)));
  const kept = held.pages.slice(0, from).map(({ items, next_cursor }) => ({
    items: items.filter(({ id }) => !ids.has(id)),
    next_cursor,
    outdated: true,
  }));
  return { pages: [...kept, ...fresh], pageParams };
}
