// What this device lets the app do.
import type { ReactElement } from 'react';
import { NotificationPermission } from '../../alerts/push/NotificationPermission';
import { FoldingGroup } from '../../components/lists/FoldingGroup';
import { t } from '../../services/i18n';
import { NoPermissionNeeded } from './NoPermissionNeeded';
import { PhotoPermission } from './PhotoPermission';

export function PermissionsGroup(): ReactElement {
  return (
    <FoldingGroup
      icon="shield-check-outline"
      title={t('settings.permissions.title')}
      description={t('settings.permissions.hint')}>
      <PhotoPermission />
      <NoPermissionNeeded title={t('settings.permissions.files')} />
      <NotificationPermission />
    </FoldingGroup>
  );
}
