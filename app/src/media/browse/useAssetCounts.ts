import { assetRoutes, type AssetCounts, type AssetCountsQuery } from '@signage/core/media/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../services/api/hooks';

export function useAssetCounts(query: AssetCountsQuery): UseQueryResult<AssetCounts> {
  return useApiQuery(assetRoutes.counts, { query }, { alsoOn: ['folders'], keepPrevious: true });
}
