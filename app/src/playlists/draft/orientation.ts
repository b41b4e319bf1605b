// Content whose shape differs from a screen's.
import type { Orientation } from '@signage/core/api/fields';
import type { ContentCard } from '@signage/core/content/api';
import type { Cards, DraftItem } from './design';

/** Apps and square pictures suit either. */
export function clashes(card: ContentCard | undefined, screen: Orientation): boolean {
  if (!card?.width || !card.height) return false;
  return screen === 'landscape' ? card.height > card.width : card.width > card.height;
}

export function countClashes(items: DraftItem[], cards: Cards, screen: Orientation): number {
  return items.filter((item) => clashes(cards.get(item.item_id), screen)).length;
}

/** The shapes of which there is at least one screen. */
export function shapesIn(screens: Partial<Record<Orientation, number>> = {}): Orientation[] {
  return (['landscape', 'portrait'] as const).filter((shape) => screens[shape]);
}
