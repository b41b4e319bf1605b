// Says when what is on show may be out of date, and since when.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Loadable } from '../services/api/hooks';
import { useConnection } from '../services/connection';
import { formatMoment } from '../services/format';
import { t } from '../services/i18n';
import { space } from '../theme';
import { Notice } from './Notice';
import { isGone } from './NotLoaded';

type Props = { query?: Loadable };

export function FreshnessNotice({ query }: Props): ReactElement | null {
  const { online, live } = useConnection();
  const updatedAt = query?.dataUpdatedAt;
  const failed = Boolean(updatedAt && query.error && !isGone(query));
  if (online && !failed && !(query && live === 'dropped')) return null;
  const reason = !online ? 'offline' : failed ? 'refreshFailed' : 'reconnecting';
  return (
    <View style={styles.frame}>
      <Notice
        tone="neutral"
        icon={online ? 'sync-alert' : 'cloud-off-outline'}
        text={t(`common.notice.${reason}`)}
        detail={
          updatedAt ? t('common.notice.lastUpdated', { time: formatMoment(updatedAt) }) : undefined
        }
        action={
          online && query
            ? { label: t('common.action.refresh'), onPress: () => query.refetch() }
            : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
