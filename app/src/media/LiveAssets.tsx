// Writes the server's news of assets into the lists on show, and refetches only when order or counts may change.
import type { Page } from '@signage/core/api/page';
import { assetRoutes, type MediaMessage } from '@signage/core/media/api';
import type { Asset, AssetDetail } from '@signage/core/media/asset';
import type { InfiniteData } from '@tanstack/react-query';
import { useRef } from 'react';
import { keyOf, queryClient } from '../services/api/cache';
import { useMessage } from '../services/realtime/messages';
import { refreshSoon } from '../services/realtime/refreshSoon';

function patchShown({ assets, deleted_ids }: MediaMessage): void {
  const news = new Map(assets.map((asset) => [asset.id, asset]));
  const deleted = new Set(deleted_ids);
  const touched = ({ items }: Page<Asset>): boolean =>
    items.some(({ id }) => news.has(id) || deleted.has(id));
  const patched = (page: Page<Asset>): Page<Asset> => ({
    ...page,
    items: page.items.filter(({ id }) => !deleted.has(id)).map((old) => news.get(old.id) ?? old),
  });

  // Writing marks a query as fresh, so those that are not on show are left to refetch.
  queryClient.setQueriesData<InfiniteData<Page<Asset>>>(
    { queryKey: keyOf(assetRoutes.list), type: 'active' },
    (data) =>
      data?.pages.some(touched)
        ? { ...data, pages: data.pages.map((page) => (touched(page) ? patched(page) : page)) }
        : undefined,
  );
  queryClient.setQueriesData<AssetDetail>(
    { queryKey: keyOf(assetRoutes.get), type: 'active' },
    (shown) => (shown && news.has(shown.id) ? { ...shown, ...news.get(shown.id) } : undefined),
  );
}

export function LiveAssets(): null {
  /** The step that each file on its way in was last seen at. */
  const steps = useRef(new Map<string, string>()).current;

  useMessage('assets', (message) => {
    patchShown(message);
    let onlyProgress = message.deleted_ids.length === 0;
    for (const { id, name, folder_id, upload } of message.assets) {
      const step = [upload?.state, folder_id, name].join();
      if (steps.get(id) !== step) onlyProgress = false;
      if (upload) steps.set(id, step);
      else steps.delete(id);
    }
    if (!onlyProgress) ['assets', 'folders'].forEach(refreshSoon);
  });
  return null;
}
