// Names the colours of a week or a month, whose blocks have little room for words.
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Hint } from '../../components/Hint';
import { t } from '../../services/i18n';
import { space, useTheme } from '../../theme';
import { isGap, type CalendarDay } from './days';
import { nameOf } from './labels';
import type { TintOf } from './tints';

type Props = { days: CalendarDay[]; tintOf: TintOf };

export function Legend({ days, tintOf }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const blocks = days.flatMap((day) => day.blocks);
  const keys = new Map(
    [...blocks.filter((block) => !isGap(block)), ...blocks.filter(isGap)].map((block) => {
      const { container, main } = tintOf(block.segment.content_id);
      const look = isGap(block)
        ? { borderColor: colors.outline }
        : { backgroundColor: container, borderColor: main };
      return [`${isGap(block)} ${block.segment.content_id}`, { name: nameOf(block), look }];
    }),
  );
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.legend}
      contentContainerStyle={styles.keys}>
      {[...keys].map(([key, { name, look }]) => (
        <View key={key} style={styles.key}>
          <View style={[styles.swatch, look]} />
          <Hint small>{name}</Hint>
        </View>
      ))}
      {days.some((day) => day.shadows.length > 0) && (
        <View style={styles.key}>
          <View style={[styles.swatch, styles.dashed, { borderColor: tones.neutral.main }]} />
          <Hint small>{t('schedules.calendar.hidden')}</Hint>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 0, flexShrink: 0, minHeight: 24 },
  keys: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 12, height: 12, borderRadius: 3, borderWidth: 1 },
  dashed: { borderStyle: 'dashed' },
});
