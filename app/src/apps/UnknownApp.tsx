// Stands in for an app that the server has and this build lacks.
import type { ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { t } from '../services/i18n';

/** The server may be newer than the app on this phone. */
export function UnknownApp(): ReactElement {
  return (
    <Page title={t('apps.title')}>
      <EmptyState icon="puzzle-outline" title={t('apps.unknown')} hint={t('apps.unknownHint')} />
    </Page>
  );
}
