// What the player reports about itself.
import type { Screen } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../../components/Hint';
import { TintedCard } from '../../components/TintedCard';
import { formatAgo, formatBytes } from '../../services/format';
import { t } from '../../services/i18n';
import { useNow } from '../../services/useNow';
import { space } from '../../theme';
import { describeDownload } from '../status';

function describeCache(screen: Screen): string | null {
  if (screen.cache_ok === null) return null;
  const state = !screen.cache_ok
    ? 'cacheBroken'
    : screen.up_to_date
      ? 'cacheCurrent'
      : 'cacheBehind';
  return describeDownload(screen) ?? t(`screens.facts.${state}`);
}

type Props = { screen: Screen };

export function DeviceFacts({ screen }: Props): ReactElement {
  const now = useNow();
  const { last_heartbeat_at: heardAt, storage_free_mb: freeMb, orientation, rotation } = screen;
  const facts = [
    ['heartbeat', heardAt && formatAgo(heardAt, now)],
    ['cache', describeCache(screen)],
    [
      'orientation',
      orientation &&
        t(`screens.facts.${orientation}`) +
          (rotation ? t('screens.facts.turned', { rotation }) : ''),
    ],
    ['resolution', screen.resolution?.replace('x', ' × ')],
    ['storage', freeMb === null ? null : formatBytes(freeMb * 1024 ** 2)],
    ['version', screen.player_version],
  ] as const;
  return (
    <TintedCard style={styles.grid}>
      {facts.map(([name, value]) => (
        <View key={name} style={styles.fact}>
          <Hint small>{t(`screens.facts.${name}`)}</Hint>
          <Text variant="bodyLarge">{value ?? t('screens.facts.unknown')}</Text>
        </View>
      ))}
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  fact: { flexGrow: 1, flexBasis: '45%' },
});
