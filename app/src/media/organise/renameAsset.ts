import { assetName, assetRoutes } from '@signage/core/media/api';
import type { Crumb } from '@signage/core/media/asset';
import { save } from '../../services/api/hooks';
import { promptName } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';

/** Resolves to whether it was renamed. */
export function renameAsset({ id, name: initial }: Crumb): Promise<boolean> {
  return promptName({
    title: t('common.action.rename'),
    initial,
    schema: assetName,
    onSubmit: (name) => save(assetRoutes.update, { params: { id }, body: { name } }),
  });
}
