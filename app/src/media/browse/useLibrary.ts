// What a grid shows of one folder, or of a search across all of them.
import { folderRoutes, type AssetCounts, type AssetSort } from '@signage/core/media/api';
import type { Crumb, Folder } from '@signage/core/media/asset';
import { ASSET_KINDS, COUNTED_MATCHES, type AssetKind } from '@signage/core/media/rules';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { isGone } from '../../components/NotLoaded';
import { useApiList, useApiQuery, type ApiList } from '../../services/api/hooks';
import { useSearch } from '../../services/useSearch';
import { COLUMN } from '../../theme';
import { useUploads } from '../uploads/store';
import { cellsOf, type Cell } from './cells';
import { useAssetCounts } from './useAssetCounts';
import { useAssetPages, type AssetPages, type AssetQuery } from './useAssetPages';

export type Library = ReturnType<typeof useSearch> & {
  folderId: string | null;
  /** The open folder, last, after those that hold it. */
  path: Crumb[];
  folder: Folder | undefined;
  folderIsGone: boolean;
  kinds: readonly AssetKind[];
  kind: AssetKind | undefined;
  setKind: (kind: AssetKind | undefined) => void;
  sort: AssetSort;
  setSort: (sort: AssetSort) => void;
  /** The request for its assets. */
  query: AssetQuery;
  onView: AssetPages['onView'];
  /** For the filters by type. Undefined for a search that finds a great many. */
  counts: AssetCounts | undefined;
  /** There is no file to filter or select. */
  isEmpty: boolean;
  list: ApiList<Cell>;
};

/** With fewer than all `kinds`, one of them is always the filter. */
export function useLibrary(
  folderId: string | null,
  kinds: readonly AssetKind[] = ASSET_KINDS,
): Library {
  const search = useSearch();
  const { q } = search;
  const [picked, setKind] = useState<AssetKind>();
  const kind = picked ?? (kinds.length < ASSET_KINDS.length ? kinds[0] : undefined);
  const [sort, setSort] = useState<AssetSort>('newest');

  // At the top, a type filter and its counts take in every folder, as a search always does.
  const counted = q ? undefined : (folderId ?? undefined);
  const place = q || kind ? counted : (folderId ?? 'root');
  const hidesFolders = picked !== undefined && place === undefined;
  const query = { folder_id: place, q, kind, sort };
  const assets = useAssetPages(query);
  const folders = useApiList(folderRoutes.list, {
    query: { parent_id: q ? undefined : (folderId ?? 'root'), q },
  });
  const counts = useAssetCounts({ folder_id: counted, q, search_limit: COUNTED_MATCHES });
  const folder = useApiQuery(
    folderRoutes.get,
    { params: { id: folderId ?? '' } },
    { enabled: folderId !== null },
  );

  const uploads = useUploads((queue) => queue.uploads);
  // Folders come first, so assets wait until the last page of those has come.
  const moreFolders = folders.hasMore && !hidesFolders;
  const shownAssets = moreFolders ? undefined : assets.items;
  const wide = useWindowDimensions().width >= COLUMN;
  const items = useMemo(() => {
    if (!folders.items || !(shownAssets || moreFolders)) return undefined;
    const arriving = uploads.filter(
      (upload) => !q && upload.folder_id === folderId && (!kind || upload.kind === kind),
    );
    return cellsOf(hidesFolders ? [] : folders.items, arriving, shownAssets ?? [], wide);
  }, [folders.items, moreFolders, hidesFolders, shownAssets, uploads, q, folderId, kind, wide]);

  return {
    ...search,
    ...{ folderId, kinds, kind, setKind, sort, setSort, query },
    onView: assets.onView,
    path: folder.data?.path ?? [],
    folder: folder.data,
    folderIsGone: isGone(folder),
    counts: q && counts.data?.total === COUNTED_MATCHES ? undefined : counts.data,
    isEmpty: !q && !picked && counts.data?.total === 0,
    list: {
      ...(moreFolders || !folders.items ? folders : assets),
      items,
      refetch: () => Promise.all([assets.refetch(), folders.refetch(), counts.refetch()]),
    },
  };
}
