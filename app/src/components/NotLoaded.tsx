// Why a query has no data to show: loading, offline, gone or failed.
import type { ReactElement } from 'react';
import { ApiError } from '../services/api/ApiError';
import type { Loadable } from '../services/api/hooks';
import { t } from '../services/i18n';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

export function isGone({ error }: Loadable): boolean {
  return error instanceof ApiError && error.status === 404;
}

type Props = { query: Loadable };

export function NotLoaded({ query }: Props): ReactElement {
  if (isGone(query)) {
    return (
      <EmptyState
        icon="file-hidden"
        title={t('common.state.missing')}
        hint={t('common.state.missingHint')}
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.state.offline')}
        hint={t('common.state.offlineHint')}
      />
    );
  }
  if (!query.error) return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.state.failed')}
      hint={query.error.message}
      action={{ label: t('common.action.retry'), onPress: () => query.refetch() }}
    />
  );
}
