// Stands in for a view that threw, so that the rest of the app stays usable.
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { t } from '../services/i18n';

export function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Page title={t('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.state.crashed')}
        hint={t('common.state.crashedHint')}
        action={{ label: t('common.action.retry'), onPress: () => resetErrorBoundary() }}
      />
    </Page>
  );
}
