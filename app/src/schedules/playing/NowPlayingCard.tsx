// "Why is this playing?", for Screen detail.
import { forecastRoutes } from '@signage/core/schedules/api';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { SectionTitle } from '../../components/SectionTitle';
import { TintedCard } from '../../components/TintedCard';
import { useNav } from '../../navigation/useNav';
import { useApiQuery } from '../../services/api/hooks';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { SCHEDULE_INPUTS } from '../resources';
import { Reason } from './Reason';

const LONGEST_WAIT_MS = 3600_000;

type Props = { screenId: string };

export function NowPlayingCard({ screenId: screen_id }: Props): ReactElement {
  const nav = useNav();
  const query = useApiQuery(
    forecastRoutes.explain,
    { query: { screen_id } },
    { alsoOn: SCHEDULE_INPUTS },
  );
  const { data, dataUpdatedAt, refetch } = query;

  // Nothing announces a scheduled change. The wait is measured on the server's clock.
  useEffect(() => {
    if (!data?.next) return;
    const wait = Date.parse(data.next.at) - Date.parse(data.at) - (Date.now() - dataUpdatedAt);
    const timer = setTimeout(() => void refetch(), Math.min(wait, LONGEST_WAIT_MS) + 250);
    return () => clearTimeout(timer);
  }, [data, dataUpdatedAt, refetch]);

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
