// One day from midnight to midnight, with the "now" line if it is today.
import { DAY_MINUTES, minuteOf } from '@signage/core/schedules/calendar';
import type { WallTime } from '@signage/core/schedules/wallClock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../services/format';
import { t } from '../../services/i18n';
import { useTheme } from '../../theme';
import { BlockView } from './BlockView';
import type { Block, CalendarDay } from './days';
import { heightOf, type CalendarTaps } from './grid';
import { SHADOW_WIDTH, ShadowView } from './ShadowView';
import type { TintOf } from './tints';

type Props = CalendarTaps & {
  date: string;
  day: CalendarDay;
  now: WallTime;
  tintOf: TintOf;
  narrow: boolean;
};

export function DayColumn({ day, now, ...shared }: Props): ReactElement {
  const { colors } = useTheme();
  const { narrow } = shared;
  const shadowed = (block: Block): boolean =>
    day.shadows.some(({ start, end }) => start < block.end && end > block.start);
  return (
    <View style={[styles.column, { borderColor: colors.outlineVariant }]}>
      {day.blocks.map((block) => (
        <BlockView
          key={block.start}
          {...shared}
          block={block}
          inset={shadowed(block) ? SHADOW_WIDTH[narrow ? 'narrow' : 'wide'] : 1}
        />
      ))}
      {day.shadows.map((shadow) => (
        <ShadowView key={shadow.start} shadow={shadow} narrow={narrow} onShadow={shared.onShadow} />
      ))}
      {now.date === shared.date && (
        <View
          accessible
          role="img"
          aria-label={t('schedules.calendar.now', { time: formatTime(now.time) })}
          style={[
            styles.now,
            { top: heightOf(minuteOf(now.time)), backgroundColor: colors.error },
          ]}>
          <View style={[styles.dot, { backgroundColor: colors.error }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, height: heightOf(DAY_MINUTES), borderLeftWidth: StyleSheet.hairlineWidth },
  now: { position: 'absolute', left: 0, right: 0, height: 2, zIndex: 2, pointerEvents: 'none' },
  dot: { width: 10, height: 10, borderRadius: 5, marginTop: -4, marginLeft: -5 },
});
