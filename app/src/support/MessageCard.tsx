// A message to support under its state, its time and its screen.
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../components/Hint';
import { Pill } from '../components/Pill';
import { TintedCard } from '../components/TintedCard';
import { formatMoment } from '../services/format';
import { t } from '../services/i18n';
import { space, type Tone } from '../theme';

type Props = {
  of: { message: string; screen_name: string | null; created_at: string };
  state: ComponentProps<typeof Pill>;
  tone?: Tone;
  children: ReactNode;
};

export function MessageCard({ of, state, tone, children }: Props): ReactElement {
  return (
    <TintedCard tone={tone}>
      <View style={styles.heading}>
        <Pill {...state} />
        <Hint small>{formatMoment(of.created_at)}</Hint>
      </View>
      <Text selectable variant="bodyLarge">
        {of.message}
      </Text>
      {of.screen_name && <Hint small>{t('support.about', { name: of.screen_name })}</Hint>}
      {children}
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
