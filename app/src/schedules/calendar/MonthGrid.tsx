// A month in whole weeks. Each day opens its own view.
import { EVERY_DAY } from '@signage/core/schedules/rule';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { NO_DAY, type CalendarDay } from './days';
import { MonthCell } from './MonthCell';
import { datesOf } from './spans';
import type { TintOf } from './tints';
import { WeekdayLabel } from './WeekdayLabel';

type Props = {
  /** Any in the month. */
  date: string;
  today: string;
  days: Map<string, CalendarDay>;
  tintOf: TintOf;
  onOpenDay: (date: string) => void;
};

export function MonthGrid({ date: shown, days, onOpenDay, ...shared }: Props): ReactElement {
  const dates = datesOf(shown, 'month');
  const weeks = Array.from({ length: dates.length / 7 }, (_, week) =>
    dates.slice(week * 7, week * 7 + 7),
  );
  return (
    <ScrollView contentContainerStyle={styles.month}>
      <View aria-hidden style={styles.week}>
        {EVERY_DAY.map((weekday) => (
          <View key={weekday} style={styles.heading}>
            <WeekdayLabel weekday={weekday} />
          </View>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <MonthCell
              key={date}
              {...shared}
              date={date}
              outside={date.slice(0, 7) !== shown.slice(0, 7)}
              day={days.get(date) ?? NO_DAY}
              onPress={() => onOpenDay(date)}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The last week scrolls clear of the floating button.
  month: { paddingHorizontal: space.sm, paddingBottom: 88 },
  week: { flexDirection: 'row' },
  heading: { flex: 1, padding: space.xs },
});
