// "Why is this playing?", for Screen detail.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { SectionTitle } from '../../components/SectionTitle';
import { TintedCard } from '../../components/TintedCard';
import { useNav } from '../../navigation/useNav';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { Reason } from './Reason';
import { useExplanation } from './useExplanation';

type Props = { screenId: string };

export function NowPlayingCard({ screenId: screen_id }: Props): ReactElement {
  const nav = useNav();
  const query = useExplanation(screen_id);

  return (
    <TintedCard>
      <SectionTitle title={t('schedules.why.title')} />
      <Loaded query={query}>{(explanation) => <Reason explanation={explanation} />}</Loaded>
      <View style={styles.actions}>
        <Button
          mode="text"
          icon="calendar-outline"
          label={t('schedules.why.calendar')}
          onPress={() => nav.push('Schedules', { screen_id })}
        />
        <Button
          mode="text"
          icon="clock-outline"
          label={t('schedules.why.otherTime')}
          onPress={() => nav.push('ScreenForecast', { screen_id })}
        />
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.md,
    marginVertical: -space.sm,
  },
});
