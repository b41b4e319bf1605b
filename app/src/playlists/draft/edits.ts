// Everything that can be done to a design. Each edit returns a new one.
import type { ItemType } from '@signage/core/content/refs';
import { MAX_ITEMS } from '@signage/core/playlists/items';
import { newItemId, type Design, type DraftItem } from './design';

export type Edit = (design: Design) => Design;
export type ItemSettings = Partial<Omit<DraftItem, 'id' | 'item_type' | 'item_id'>>;

/** An edit that would go over the limit changes nothing. */
function onItems(change: (items: DraftItem[]) => DraftItem[]): Edit {
  return (design) => {
    const items = change(design.items);
    return items.length > Math.max(MAX_ITEMS, design.items.length) ? design : { ...design, items };
  };
}

export function addItems(refs: { type: ItemType; id: string }[]): Edit {
  return onItems((items) => [
    ...items,
    ...refs.map(({ type, id }): DraftItem => ({
      id: newItemId(),
      item_type: type,
      item_id: id,
      duration: '',
      fit: 'fit',
      sound: false,
      start_date: null,
      end_date: null,
    })),
  ]);
}

/** Keeps their order, with the first of them at `index`, or as near to it as they fit. */
export function moveItems(ids: readonly string[], index: number): Edit {
  return onItems((items) => {
    const moved = items.filter(({ id }) => ids.includes(id));
    const rest = items.filter(({ id }) => !ids.includes(id));
    return [...rest.slice(0, index), ...moved, ...rest.slice(index)];
  });
}

export function duplicateItems(ids: readonly string[]): Edit {
  return onItems((items) =>
    items.flatMap((item) => (ids.includes(item.id) ? [item, { ...item, id: newItemId() }] : item)),
  );
}

export function removeItems(ids: readonly string[]): Edit {
  return onItems((items) => items.filter(({ id }) => !ids.includes(id)));
}

export function setItems(ids: readonly string[], settings: ItemSettings): Edit {
  return onItems((items) =>
    items.map((item) => (ids.includes(item.id) ? { ...item, ...settings } : item)),
  );
}
