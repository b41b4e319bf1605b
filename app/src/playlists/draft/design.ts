// A playlist as it is being edited, and what that means for a save.
import type { ContentCard } from '@signage/core/content/api';
import type { Transition } from '@signage/core/content/refs';
import type { Playlist } from '@signage/core/playlists/api';
import {
  defaultDuration,
  slotSeconds,
  type ItemInput,
  type PlaylistItem,
} from '@signage/core/playlists/items';
import { parseDuration, writeDuration } from './duration';

export type DraftItem = Omit<PlaylistItem, 'playlist_id' | 'position' | 'duration_s'> & {
  /** As typed, valid or not. Empty stands for the default, which for a video is its length. */
  duration: string;
};
export type Design = { name: string; transition: Transition; items: DraftItem[] };
export type Cards = ReadonlyMap<string, ContentCard>;

export const BLANK: Design = { name: '', transition: 'cut', items: [] };

// The server gives an item its id when it is first saved.
const UNSAVED = 'unsaved-';
let serial = 0;

export function newItemId(): string {
  return `${UNSAVED}${Date.now()}-${serial++}`;
}

export function designOf({ name, transition, items }: Playlist): Design {
  return {
    name,
    transition,
    items: items.map(({ playlist_id, position, duration_s, ...item }) => ({
      ...item,
      duration: writeDuration(duration_s),
    })),
  };
}

export function cardsById(cards: ContentCard[]): Cards {
  return new Map(cards.map((card) => [card.id, card]));
}

const usesDefault = (item: DraftItem): boolean => item.duration.trim() === '';

/** Undefined until the server has read a video that is on its way. */
export function defaultFor(card: ContentCard | undefined): number | undefined {
  if (card?.kind !== 'video') return card && defaultDuration(null);
  return card.duration_s === null ? undefined : defaultDuration(card.duration_s);
}

export function secondsOf(item: DraftItem, card: ContentCard | undefined): number | undefined {
  return usesDefault(item) ? defaultFor(card) : parseDuration(item.duration);
}

export function loopSeconds(items: DraftItem[], cards: Cards): number {
  return items.reduce((sum, item) => {
    const card = cards.get(item.item_id);
    return sum + slotSeconds(secondsOf(item, card) ?? 0, card?.page_count);
  }, 0);
}

export function faultOf(item: DraftItem): 'duration' | 'dates' | undefined {
  if (!usesDefault(item) && parseDuration(item.duration) === undefined) return 'duration';
  if (item.start_date && item.end_date && item.end_date < item.start_date) return 'dates';
  return undefined;
}

export function inputOf({ id, duration, ...item }: DraftItem): ItemInput {
  return {
    ...item,
    id: id.startsWith(UNSAVED) ? undefined : id,
    duration_s: parseDuration(duration),
  };
}
