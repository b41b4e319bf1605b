// A browser picks photos as it does any file.
import type { ReactElement } from 'react';
import { t } from '../../services/i18n';
import { NoPermissionNeeded } from './NoPermissionNeeded';

export function PhotoPermission(): ReactElement {
  return <NoPermissionNeeded title={t('settings.permissions.photos')} />;
}
