// The bell in the app bar, with the number of unread alerts.
import { alertRoutes } from '@signage/core/alerts/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { IconAction } from '../components/IconAction';
import { useNav } from '../navigation/useNav';
import { useApiQuery } from '../services/api/hooks';
import { t } from '../services/i18n';

export function AlertBell(): ReactElement {
  const nav = useNav();
  const count = useApiQuery(alertRoutes.unread, {}).data?.count ?? 0;
  return (
    <View>
      <IconAction
        icon="bell-outline"
        label={count ? t('alerts.bell', { count }) : t('alerts.title')}
        onPress={() => nav.navigate('Alerts')}
      />
      {count > 0 && (
        <Badge aria-hidden size={18} style={styles.badge}>
          {count > 99 ? '99+' : count}
        </Badge>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    fontSize: 11,
    fontWeight: '700',
    pointerEvents: 'none',
  },
});
