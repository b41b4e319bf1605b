// One day of the month: the names of what its rules play.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { t } from '../../services/i18n';
import { useTheme } from '../../theme';
import { sayDate, sayList } from '../words';
import { DayNumber } from './DayNumber';
import { isGap, type CalendarDay } from './days';
import { isEmptyShadow, nameOf } from './labels';
import { SHADOW_ICONS } from './ShadowView';
import type { TintOf } from './tints';

type Props = {
  date: string;
  today: string;
  /** It belongs to the month before or after. */
  outside: boolean;
  day: CalendarDay;
  tintOf: TintOf;
  onPress: () => void;
};

const ROWS = 4;

export function MonthCell({ date, today, outside, day, tintOf, onPress }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const scheduled = day.blocks.filter((block) => !isGap(block));
  const content = [...new Map(scheduled.map((block) => [block.segment.content_id, nameOf(block)]))];
  const shown = content.slice(0, content.length > ROWS ? ROWS - 1 : ROWS);
  const empty = day.shadows.some(isEmptyShadow);
  const summary = sayList(content.map(([, name]) => name)) || t('schedules.calendar.noRules');
  return (
    <TouchableRipple
      role="button"
      aria-label={`${sayDate(date, 'cccc d MMMM')}: ${summary}`}
      onPress={onPress}
      style={[
        styles.cell,
        { borderColor: colors.outlineVariant },
        outside && { backgroundColor: colors.elevation.level2 },
      ]}>
      <>
        <View style={styles.top}>
          <DayNumber date={date} today={today} muted={outside} />
          {day.shadows.length > 0 && (
            <Icon
              name={empty ? SHADOW_ICONS.empty : SHADOW_ICONS.hidden}
              size={12}
              color={empty ? tones.warning.main : undefined}
            />
          )}
        </View>
        {shown.map(([id, name]) => (
          <Text
            key={id}
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={1.2}
            style={[
              styles.name,
              { color: tintOf(id).main, backgroundColor: tintOf(id).container },
            ]}>
            {name}
          </Text>
        ))}
        {content.length > shown.length && (
          <Text style={[styles.name, { color: colors.onSurfaceVariant }]}>
            {t('schedules.calendar.more', { count: content.length - shown.length })}
          </Text>
        )}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 96, padding: 1, gap: 1, borderTopWidth: StyleSheet.hairlineWidth },
  top: { flexDirection: 'row', alignItems: 'center', padding: 1 },
  name: {
    fontSize: 10,
    lineHeight: 15,
    fontWeight: '600',
    paddingLeft: 2,
    letterSpacing: -0.2,
    borderRadius: 4,
    overflow: 'hidden',
  },
});
