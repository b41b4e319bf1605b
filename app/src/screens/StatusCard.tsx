// The card of a screen, or of a whole location: tinted by status, with how long it has been so.
import type { ScreenStatus } from '@signage/core/screens/screen';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../components/Hint';
import { RowMark } from '../components/lists/RowMark';
import { Pill } from '../components/Pill';
import { TintedCard } from '../components/TintedCard';
import { formatSince } from '../services/format';
import { useNow } from '../services/useNow';
import { useTextScale } from '../services/useTextScale';
import { space } from '../theme';
import { useStatusLook } from './status';

type Props = {
  name: string;
  detail: string;
  status: ScreenStatus;
  since: string;
  picture?: ReactNode;
  /** Undefined unless the list is selecting. */
  selected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function StatusCard({ name, detail, status, since, picture, ...card }: Props): ReactElement {
  const { icon, tone, label } = useStatusLook(status);
  const now = useNow();
  const textScale = useTextScale();
  const state = status === 'online' ? label : `${label} · ${formatSince(since, now)}`;
  return (
    <TintedCard
      {...card}
      tone={status === 'online' ? undefined : tone}
      accessibilityLabel={`${name}, ${state}, ${detail}`}
      style={styles.card}>
      {card.selected === undefined ? picture : <RowMark mark="checkbox" checked={card.selected} />}
      <View style={styles.words}>
        <View style={styles.top}>
          <Text
            variant="titleMedium"
            numberOfLines={2}
            style={[styles.name, { flexBasis: 100 * textScale }]}>
            {name}
          </Text>
          <Pill label={state} icon={icon} tone={tone} />
        </View>
        <Hint lines={2}>{detail}</Hint>
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  words: { flex: 1, gap: 2 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
  name: { flexGrow: 1, flexShrink: 1, letterSpacing: 0 },
});
