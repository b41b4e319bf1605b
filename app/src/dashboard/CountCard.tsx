// How many screens have one status: a large figure over a coloured edge.
import type { ScreenStatus } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon } from '../components/Icon';
import { TintedCard } from '../components/TintedCard';
import { useStatusLook } from '../screens/status';
import { formatCount } from '../services/format';
import { space, useTheme } from '../theme';

type Props = { status: ScreenStatus; count: number; onPress: () => void };

export function CountCard({ status, count, onPress }: Props): ReactElement {
  const { tones, colors } = useTheme();
  const { icon, tone, label } = useStatusLook(status);
  const { main, edge } = tones[count > 0 ? tone : 'neutral'];
  return (
    <TintedCard
      accessibilityLabel={`${formatCount(count)} ${label}`}
      onPress={onPress}
      style={styles.card}>
      <Icon name={icon} size={20} color={main} />
      <Text variant="headlineMedium" style={[styles.figure, { color: main }]}>
        {formatCount(count)}
      </Text>
      <Text variant="labelMedium" style={[styles.label, { color: colors.onSurfaceVariant }]}>
        {label}
      </Text>
      <View style={[styles.edge, { backgroundColor: count > 0 ? main : edge }]} />
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: space.xs,
    paddingBottom: 14,
  },
  figure: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  label: { letterSpacing: 0 },
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4 },
});
