// One other rule that overlaps this one: who wins, when, where and why.
import type { Conflict } from '@signage/core/schedules/answers';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../../components/Hint';
import { TintedCard } from '../../components/TintedCard';
import { useNav } from '../../navigation/useNav';
import { t } from '../../services/i18n';
import { sayList, sayTiming } from '../words';

type Props = {
  conflict: Conflict;
  /** Of the rule in the form. */
  priority: number;
  loses: boolean;
};

const TIMES_SHOWN = 3;

export function ConflictCard({ conflict, priority, loses }: Props): ReactElement {
  const nav = useNav();
  const { rule, when, whole, screen_count, screen_names } = conflict;
  const ranks = {
    winner: Math.max(priority, rule.priority),
    loser: Math.min(priority, rule.priority),
  };
  return (
    <TintedCard
      tone={loses || whole ? 'warning' : undefined}
      onPress={() => nav.push('ScheduleRule', { id: rule.id })}
      style={styles.card}>
      <Text variant="titleSmall">
        {t(loses ? 'schedules.conflicts.hiddenByOne' : 'schedules.conflicts.hidesOne', {
          name: rule.content_name,
        })}
      </Text>
      {when
        .slice(0, TIMES_SHOWN)
        .map(sayTiming)
        .map((time) => (
          <Text key={time} variant="bodyMedium">
            {time}
          </Text>
        ))}
      {when.length > TIMES_SHOWN && (
        <Hint>{t('schedules.conflicts.moreTimes', { count: when.length - TIMES_SHOWN })}</Hint>
      )}
      {screen_count > 0 && (
        <Hint small>
          {t('schedules.conflicts.on', { screens: sayList(screen_names, screen_count) })}
        </Hint>
      )}
      <Hint small>
        {t(
          priority === rule.priority
            ? 'schedules.conflicts.byAge'
            : 'schedules.conflicts.byPriority',
          ranks,
        )}
      </Hint>
      {whole && (
        <Text variant="labelLarge">
          {t(loses ? 'schedules.conflicts.hiddenWhole' : 'schedules.conflicts.hidesWhole')}
        </Text>
      )}
    </TintedCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 } });
