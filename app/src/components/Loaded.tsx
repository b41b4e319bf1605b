// Shows a query's data, or why there is none yet: loading, offline, gone or failed.
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ApiError } from '../services/api/ApiError';
import type { Loadable } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useTheme } from '../theme';
import { EmptyState } from './EmptyState';

export function isGone({ error }: Loadable): boolean {
  return error instanceof ApiError && error.status === 404;
}

export function Spinner(): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.state.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

export function NotLoaded({ query }: { query: Loadable }): ReactElement {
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

type Props<T> = { query: Loadable & { data: T | undefined }; children: (data: T) => ReactNode };

export function Loaded<T>({ query, children }: Props<T>): ReactElement {
  return query.data === undefined || isGone(query) ? (
    <NotLoaded query={query} />
  ) : (
    <>{children(query.data)}</>
  );
}

const styles = StyleSheet.create({ spinner: { padding: 32 } });
