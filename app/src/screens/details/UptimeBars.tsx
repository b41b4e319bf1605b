// Uptime as a strip of bars.
import type { UptimeStrip } from '@signage/core/screens/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../../components/Hint';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { BAR_HEIGHTS, UptimeBar } from './UptimeBar';

type Props = { span: 'day' | 'month'; strip: UptimeStrip };

export function UptimeBars({ span, strip: { uptime, buckets } }: Props): ReactElement {
  // Rounded down, so that any outage shows.
  const figure =
    uptime === null
      ? t('screens.uptime.noData')
      : t('screens.uptime.percent', { percent: Math.floor(uptime * 1000) / 10 });
  return (
    <View style={styles.strip}>
      <View style={styles.ends}>
        <Text variant="titleSmall">{t(`screens.uptime.${span}`)}</Text>
        <Text variant="titleSmall">{figure}</Text>
      </View>
      <View aria-hidden style={styles.bars}>
        {buckets.map(({ start, status }) => (
          <UptimeBar key={start} status={status} />
        ))}
      </View>
      <View aria-hidden style={styles.ends}>
        <Hint small>{t(`screens.uptime.${span}Start`)}</Hint>
        <Hint small>{t('screens.uptime.now')}</Hint>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.xs },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  bars: { height: BAR_HEIGHTS.online, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
});
