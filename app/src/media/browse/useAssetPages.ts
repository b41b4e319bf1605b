// The assets of a grid, kept fresh around the place that it is scrolled to.
import { assetRoutes, type AssetSort } from '@signage/core/media/api';
import type { Asset } from '@signage/core/media/asset';
import type { AssetKind } from '@signage/core/media/rules';
import { useEffect, useReducer, useRef } from 'react';
import { call } from '../../services/api/client';
import { useApiList, type ApiList } from '../../services/api/hooks';
import { refetchInView, type HeldPage, type Span } from './pagesInView';

export type AssetQuery = { folder_id?: string; q?: string; kind?: AssetKind; sort: AssetSort };

export type AssetPages = ApiList<Asset> & {
  /** Takes the ids of the cells on show. */
  onView: (ids: string[]) => void;
};

const TOP: Span = { first: 0, last: 0 };

export function useAssetPages(query: AssetQuery): AssetPages {
  const key = JSON.stringify(query);
  const seen = useRef({ key, span: TOP });
  // Another folder, filter or order starts from its top.
  if (seen.current.key !== key) seen.current = { key, span: TOP };
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  const list = useApiList(
    assetRoutes.list,
    { query },
    {
      alsoOn: ['folders'],
      refetchPages: (held) =>
        refetchInView(
          held,
          () => (seen.current.key === key ? seen.current.span : TOP),
          (cursor) => call(assetRoutes.list, { query: { ...query, cursor: cursor ?? undefined } }),
        ),
    },
  );
  const { isFetching, isPaused, error, refetch } = list;
  const pages: HeldPage<Asset>[] = list.pages ?? [];

  const due = pages[seen.current.span.first]?.outdated && !isFetching && !isPaused && !error;
  useEffect(() => {
    if (due) void refetch();
  }, [due, refetch]);

  return {
    ...list,
    onView(ids) {
      const shown = new Set(ids);
      const isShown = ({ items }: HeldPage<Asset>): boolean =>
        items.some(({ id }) => shown.has(id));
      // A list that is covered has nothing on show, and keeps its place.
      if (shown.size === 0) return;
      const first = Math.max(0, pages.findIndex(isShown));
      seen.current.span = { first, last: Math.max(first, pages.findLastIndex(isShown)) };
      if (pages[first]?.outdated) redraw();
    },
  };
}
