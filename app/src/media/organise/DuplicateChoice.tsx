// The two answers to a file that the library already holds.
import { assetRoutes } from '@signage/core/media/api';
import type { Crumb } from '@signage/core/media/asset';
import type { ReactElement } from 'react';
import { EditButton } from '../../components/EditControls';
import { save } from '../../services/api/hooks';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { followAsset, followDeletion } from '../uploads/outcome';
import { removeAtOnce } from './removeAssets';

type Props = { copy: Crumb; twin: Crumb; onOpenTwin: (id: string) => void };

export function DuplicateChoice({ copy, twin, onOpenTwin }: Props): ReactElement {
  const keepBoth = async (): Promise<void> => {
    const body = { duplicate_of: null };
    followAsset(await save(assetRoutes.update, { params: { id: copy.id }, body }));
  };
  const takeExisting = async (): Promise<void> => {
    if (!(await removeAtOnce(copy))) return;
    followDeletion(copy.id);
    onOpenTwin(twin.id);
  };
  return (
    <>
      <EditButton
        mode="text"
        label={t('media.duplicate.keep')}
        onPress={() => keepBoth().catch(toast.error)}
      />
      <EditButton
        mode="text"
        label={t('media.duplicate.use')}
        onPress={() => takeExisting().catch(toast.error)}
      />
    </>
  );
}
