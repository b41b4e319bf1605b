// The seven days, each on or off. 1 is Monday.
import { EVERY_DAY } from '@signage/core/schedules/rule';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, TOUCH } from '../../theme';
import { weekdayName } from '../words';
import { Chip } from './Chip';

type Props = { value: number[]; disabled?: boolean; onChange: (weekdays: number[]) => void };

export function WeekdayChips({ value, disabled, onChange }: Props): ReactElement {
  // On the narrowest phones, a week fits on one line only by using the page's margins.
  const spare = useWindowDimensions().width - 2 * space.lg - EVERY_DAY.length * TOUCH;
  const toggle = (toggled: number): void =>
    onChange(EVERY_DAY.filter((day) => value.includes(day) !== (day === toggled)));
  return (
    <View style={[styles.days, { marginHorizontal: Math.max(-space.md, Math.min(0, spare / 2)) }]}>
      {EVERY_DAY.map((day) => (
        <Chip
          key={day}
          role="checkbox"
          label={weekdayName(day, 'short').slice(0, 2)}
          accessibilityLabel={weekdayName(day)}
          checked={value.includes(day)}
          disabled={disabled}
          onPress={() => toggle(day)}
          style={styles.day}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.xs,
  },
  day: { flexGrow: 0, borderRadius: TOUCH / 2 },
});
