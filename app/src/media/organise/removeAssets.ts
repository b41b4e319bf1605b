// Deleting assets, with the question about what still uses them.
import type { Use } from '@signage/core/api/errors';
import { assetRoutes } from '@signage/core/media/api';
import type { Crumb } from '@signage/core/media/asset';
import { ApiError } from '../../services/api/ApiError';
import { save } from '../../services/api/hooks';
import { confirmDelete } from '../../services/feedback/confirmDelete';
import { t } from '../../services/i18n';

/** Resolves to whether they were deleted. */
export function removeAssets(assets: Crumb[], uses?: Use[]): Promise<boolean> {
  const body = { asset_ids: assets.map(({ id }) => id) };
  return confirmDelete({
    name: t('media.named', {
      name: assets[0]?.name,
      count: assets.length,
      more: assets.length - 1,
    }),
    uses,
    remove: (query) => save(assetRoutes.removeMany, { query, body }),
  });
}

/** For a cancelled upload or an unwanted copy: it asks only if the asset is in use. */
export async function removeAtOnce(asset: Crumb): Promise<boolean> {
  try {
    await save(assetRoutes.remove, { params: { id: asset.id }, query: {} });
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.usedBy.length > 0)
      return removeAssets([asset], error.usedBy);
    throw error;
  }
}
