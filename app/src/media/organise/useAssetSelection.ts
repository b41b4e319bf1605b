// Which assets are selected, in the order tapped. A selection outlasts searches and filters.
import { assetRoutes } from '@signage/core/media/api';
import type { Asset } from '@signage/core/media/asset';
import { MAX_SELECTION } from '@signage/core/media/rules';
import { useState } from 'react';
import { call } from '../../services/api/client';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { useMessage } from '../../services/realtime/messages';
import type { AssetQuery } from '../browse/useAssetPages';

export type AssetSelection = {
  /** Undefined unless the grid is selecting. */
  assets: Asset[] | undefined;
  start: () => void;
  stop: () => void;
  toggle: (asset: Asset) => void;
  selectAll: (query: AssetQuery) => Promise<void>;
};

async function firstMatching(query: AssetQuery): Promise<Asset[]> {
  const assets: Asset[] = [];
  let cursor: string | undefined;
  do {
    const page = await call(assetRoutes.list, { query: { ...query, cursor } });
    assets.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor && assets.length < MAX_SELECTION);
  return assets.slice(0, MAX_SELECTION);
}

export function useAssetSelection(): AssetSelection {
  const [assets, setAssets] = useState<Asset[]>();
  useMessage('assets', ({ deleted_ids }) => {
    if (deleted_ids.length > 0)
      setAssets((held) => held?.filter(({ id }) => !deleted_ids.includes(id)));
  });
  return {
    assets,
    start: () => setAssets([]),
    stop: () => setAssets(undefined),
    toggle(asset) {
      const others = (assets ?? []).filter(({ id }) => id !== asset.id);
      if (others.length < (assets?.length ?? 0)) setAssets(others);
      else if (others.length < MAX_SELECTION) setAssets([...others, asset]);
      else toast.info(t('media.select.limit', { count: MAX_SELECTION }));
    },
    selectAll: (query) =>
      firstMatching(query).then((all) => setAssets((held) => held && all), toast.error),
  };
}
