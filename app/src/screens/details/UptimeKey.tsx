// What the bars of an uptime strip stand for.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from '../../components/Hint';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { STATUSES } from '../status';
import { UptimeBar } from './UptimeBar';

export function UptimeKey(): ReactElement {
  return (
    <View aria-hidden style={styles.key}>
      {STATUSES.map((status) => (
        <View key={status} style={styles.entry}>
          <View style={styles.sample}>
            <UptimeBar status={status} scale={0.5} />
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
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  sample: { width: 6, flexDirection: 'row' },
});
