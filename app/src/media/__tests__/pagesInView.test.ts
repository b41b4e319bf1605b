import fc from 'fast-check';
import { refetchInView, type HeldPage } from '../browse/pagesInView';

const SIZE = 3;
type Item = { id: string; rank: number };

/** A server that pages by rank. */
function pageOf(all: Item[], cursor: string | null) {
  const rest = all
    .filter(({ rank }) => cursor === null || rank > Number(cursor))
    .sort((a, b) => a.rank - b.rank);
  const items = rest.slice(0, SIZE);
  return { items, next_cursor: rest.length > SIZE ? String(items.at(-1)!.rank) : null };
}

function loaded(all: Item[]) {
  const held = { pages: [] as HeldPage<Item>[], pageParams: [] as (string | null)[] };
  let cursor: string | null = null;
  do {
    held.pageParams.push(cursor);
    held.pages.push(pageOf(all, cursor));
    cursor = held.pages.at(-1)!.next_cursor;
  } while (cursor);
  return held;
}

const library = fc
  .uniqueArray(fc.nat(60), { maxLength: 40, size: 'max' })
  .map((ranks) => ranks.map((rank, index) => ({ id: `a${index}`, rank })));

test('after any change, the view is right in two requests, and scrolling up mends the rest', () =>
  fc.assert(
    fc.asyncProperty(library, library, fc.nat(), async (before, after, place) => {
      let held = loaded(before);
      for (let first = place % held.pages.length; first >= 0; first--) {
        const fetchPage = jest.fn(async (cursor: string | null) => pageOf(after, cursor));
        const from = held.pageParams[first] ?? null;
        held = await refetchInView(held, () => ({ first, last: first }), fetchPage);

        expect(fetchPage.mock.calls.length).toBeLessThanOrEqual(2);
        expect(held.pages[first]).toEqual(pageOf(after, from));
        expect(held.pages.map(({ outdated = false }) => outdated)).toEqual(
          held.pages.map((_page, index) => index < first),
        );
        const ids = held.pages.flatMap(({ items }) => items.map(({ id }) => id));
        expect(new Set(ids).size).toBe(ids.length);
      }
      expect(held.pages).toEqual(loaded(after).pages.slice(0, held.pages.length));
    }),
    { seed: 4 },
  ));
