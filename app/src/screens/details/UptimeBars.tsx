// Uptime as a strip of bars. Height tells the statuses apart as well as colour does.
import type { UptimeStrip } from '@signage/core/screens/api';
import type { ScreenStatus } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../../components/Hint';
import { t } from '../../services/i18n';
import { space, useTheme } from '../../theme';
import { STATUS_LOOK, STATUSES } from '../status';

const HEIGHTS: Record<ScreenStatus, number> = {
  online: 32,
  attention: 22,
  offline: 12,
  unpaired: 3,
};

function Bar({ status, scale = 1 }: { status: ScreenStatus; scale?: number }): ReactElement {
  const { tones, colors } = useTheme();
  const backgroundColor =
    status === 'unpaired' ? colors.outline : tones[STATUS_LOOK[status].tone].main;
  return <View style={[styles.bar, { height: HEIGHTS[status] * scale, backgroundColor }]} />;
}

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
          <Bar key={start} status={status} />
        ))}
      </View>
      <View aria-hidden style={styles.ends}>
        <Hint small>{t(`screens.uptime.${span}Start`)}</Hint>
        <Hint small>{t('screens.uptime.now')}</Hint>
      </View>
    </View>
  );
}

export function UptimeKey(): ReactElement {
  return (
    <View aria-hidden style={styles.key}>
      {STATUSES.map((status) => (
        <View key={status} style={styles.entry}>
          <View style={styles.sample}>
            <Bar status={status} scale={0.5} />
          </View>
          <Hint small>
            {t(status === 'unpaired' ? 'screens.uptime.noData' : `screens.status.${status}`)}
          </Hint>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.xs },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  bars: { height: HEIGHTS.online, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, borderRadius: 2 },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  sample: { width: 6, flexDirection: 'row' },
});
