// The cards of some items: those already at hand, and the rest from the server.
import { contentRoutes, type ContentCard } from '@signage/core/content/api';
import { useMemo } from 'react';
import { useApiQuery } from '../services/api/hooks';
import { cardsById, type Cards, type DraftItem } from './draft/design';

export const CARD_INPUTS = ['assets', 'layouts', 'apps'];

/** Once `settled`, an item without a card has been deleted. */
export function useCards(
  items: DraftItem[],
  known?: ContentCard[],
): { cards: Cards; settled: boolean } {
  const ids = useMemo(() => {
    const wanted = new Set(items.map((item) => item.item_id));
    for (const { id } of known ?? []) wanted.delete(id);
    return [...wanted].sort();
  }, [items, known]);
  const { data, isPlaceholderData } = useApiQuery(
    contentRoutes.cards,
    { body: { ids } },
    { enabled: ids.length > 0, alsoOn: CARD_INPUTS, keepPrevious: true },
  );
  return {
    cards: useMemo(() => cardsById([...(data?.cards ?? []), ...(known ?? [])]), [data, known]),
    settled: ids.length === 0 || (data !== undefined && !isPlaceholderData),
  };
}
