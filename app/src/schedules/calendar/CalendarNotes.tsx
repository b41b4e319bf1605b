// What the blocks alone would not make plain: empty content, and screens that differ.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from '../../components/Hint';
import { Notice } from '../../components/Notice';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { quoted, sayList } from '../words';
import type { CalendarDay } from './days';
import { SHADOW_ICONS } from './ShadowView';

type Props = { days: CalendarDay[]; differingScreens: number };

const NAMED = 2;

export function CalendarNotes({ days, differingScreens }: Props): ReactElement | null {
  const rules = days.flatMap((day) => day.shadows).flatMap((shadow) => shadow.rules);
  const empty = [...new Set(rules.filter((rule) => rule.empty).map(({ name }) => quoted(name)))];
  const count = empty.length;
  if (count + differingScreens === 0) return null;
  return (
    <View style={styles.notes}>
      {count > 0 && (
        <Notice
          tone="warning"
          icon={SHADOW_ICONS.empty}
          text={t('schedules.calendar.emptyWarning', {
            count,
            names: sayList(empty.slice(0, NAMED), count),
          })}
        />
      )}
      {differingScreens > 0 && (
        <Hint small>{t('schedules.calendar.differing', { count: differingScreens })}</Hint>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.xs },
});
