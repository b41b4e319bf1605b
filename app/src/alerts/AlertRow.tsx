// One change of a screen's status.
import type { Alert } from '@signage/core/alerts/api';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Hint } from '../components/Hint';
import { Icon } from '../components/Icon';
import { STATUS_LOOK } from '../screens/status';
import { formatAgo, formatMoment } from '../services/format';
import { t } from '../services/i18n';
import { useNow } from '../services/useNow';
import { space, useTheme } from '../theme';

type Props = { alert: Alert; onPress: (alert: Alert) => void };

export const AlertRow = memo(function AlertRow({ alert, onPress }: Props): ReactElement {
  const { tones, colors } = useTheme();
  const { from_status: from, to_status: to, read, reason } = alert;
  const { icon, tone } = STATUS_LOOK[to];
  const title = t(`alerts.change.${from === 'unpaired' && to === 'online' ? 'first' : to}`, {
    name: alert.screen_name,
  });
  // The clocks of several locations would look out of order without the age.
  const age = formatAgo(alert.at, useNow());
  const place = [alert.location_name, age, formatMoment(alert.at, alert.time_zone)].join(' · ');
  return (
    <TouchableRipple
      role="button"
      aria-label={[!read && t('alerts.unread'), title, reason, place].filter(Boolean).join(', ')}
      onPress={() => onPress(alert)}
      style={styles.row}>
      <>
        <View style={[styles.badge, { backgroundColor: tones[tone].container }]}>
          <Icon name={icon} size={22} color={tones[tone].main} />
        </View>
        <View style={styles.words}>
          <Text variant="bodyLarge" style={!read && styles.unread}>
            {title}
          </Text>
          {reason && <Hint lines={2}>{reason}</Hint>}
          <Hint small>{place}</Hint>
        </View>
        {!read && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
      </>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  badge: { padding: 9, borderRadius: 20 },
  words: { flex: 1 },
  unread: { fontWeight: '600' },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
