// The dates above a week's columns. Each opens its day.
import { dayOf, weekdayOf } from '@signage/core/schedules/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radius, space, TOUCH } from '../../theme';
import { sayDate } from '../words';
import { DayNumber } from './DayNumber';
import { RULER_WIDTH } from './grid';
import { WeekdayLabel } from './WeekdayLabel';

type Props = { dates: string[]; today: string; onOpenDay: (date: string) => void };

export function WeekHeader({ dates, today, onOpenDay }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {dates.map((date) => (
        <TouchableRipple
          key={date}
          borderless
          role="button"
          aria-label={sayDate(date, 'cccc d MMMM')}
          onPress={() => onOpenDay(date)}
          style={styles.date}>
          <>
            <WeekdayLabel weekday={weekdayOf(dayOf(date))} />
            <DayNumber date={date} today={today} />
          </>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: RULER_WIDTH, paddingRight: space.sm },
  date: { flex: 1, minHeight: TOUCH, alignItems: 'center', borderRadius: radius.sm },
});
