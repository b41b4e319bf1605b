// Which screens are selected: some by id, or all that match a filter, which needs no list of ids.
import { screenRoutes, type ScreenFilter, type ScreenSelection } from '@signage/core/screens/api';
import type { Screen } from '@signage/core/screens/screen';
import { useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { call } from '../../services/api/client';
import { toast } from '../../services/feedback/toast';

type Chosen = { ids: ReadonlySet<string>; filter?: undefined } | { filter: ScreenFilter };

export type Selection = {
  /** Null unless the list is selecting. */
  chosen: Chosen | null;
  start: () => void;
  stop: () => void;
  /** `shown` is the list's filter, with a location to take only that one. */
  selectAll: (shown: ScreenFilter) => void;
  toggleLocation: (shown: ScreenFilter, select: boolean) => void;
  toggle: (screen: Screen) => void;
  /** "All that match" does not carry over to another filter, though single screens do. */
  forgetFilter: () => void;
};

export async function idsMatching(filter: ScreenFilter): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await call(screenRoutes.list, { query: { ...filter, cursor } });
    ids.push(...page.items.map((screen) => screen.id));
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return ids;
}

function createSelection(): StoreApi<Selection> {
  let queue = Promise.resolve();
  return createStore<Selection>()((set, get) => {
    /** An exception to "all that match" needs their ids, which takes a moment; taps wait in turn. */
    const edit = (change: (ids: Set<string>) => void | Promise<void>): void => {
      queue = queue
        .then(async () => {
          const { chosen } = get();
          const ids = new Set(chosen?.filter ? await idsMatching(chosen.filter) : chosen?.ids);
          await change(ids);
          if (get().chosen === chosen) set({ chosen: { ids } });
        })
        .catch(toast.error);
    };
    return {
      chosen: null,
      start: () => set({ chosen: { ids: new Set() } }),
      stop: () => set({ chosen: null }),
      forgetFilter: () => void (get().chosen?.filter && get().start()),
      selectAll: (filter) => set({ chosen: { filter } }),
      toggle: ({ id }) => edit((ids) => void (ids.delete(id) || ids.add(id))),
      toggleLocation(filter, select) {
        const { chosen } = get();
        if (select && !chosen?.filter && !chosen?.ids.size) return set({ chosen: { filter } });
        edit(async (ids) => {
          for (const id of await idsMatching(filter)) ids[select ? 'add' : 'delete'](id);
        });
      },
    };
  });
}

export function useSelection(): Selection {
  return useStore(useMemo(createSelection, []));
}

/** For a screen of the list that the selection was made in. */
export function isChosen(chosen: Chosen, screen: Screen): boolean {
  if (!chosen.filter) return chosen.ids.has(screen.id);
  return (chosen.filter.location_id ?? screen.location_id) === screen.location_id;
}

export function toRequest(chosen: Chosen): ScreenSelection {
  return chosen.filter ? { filter: chosen.filter } : { screen_ids: [...chosen.ids] };
}
