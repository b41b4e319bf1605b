// The scrolling hours behind a day or a week.
import { timeOf } from '@signage/core/schedules/calendar';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CappedText } from '../../components/CappedText';
import { formatTime } from '../../services/format';
import { space, useTheme } from '../../theme';
import { heightOf, RULER_WIDTH } from './grid';

type Props = {
  /** The minute that is at the top when it opens. */
  openAt: number;
  /** The columns. */
  children: ReactNode;
};

const HOURS = Array.from({ length: 25 }, (_, hour) => hour * 60);

export function HourGrid({ openAt, children }: Props): ReactElement {
  const { colors } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const opened = useRef(false);
  const open = (_width: number, height: number): void => {
    if (opened.current || height === 0) return;
    opened.current = true;
    scroller.current?.scrollTo({ y: heightOf(openAt), animated: false });
  };
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onContentSizeChange={open}
      contentContainerStyle={styles.body}>
      <View>
        {HOURS.map((minute) => (
          <View key={minute} aria-hidden style={[styles.hour, { top: heightOf(minute) - 8 }]}>
            <CappedText
              variant="labelSmall"
              maxFontSizeMultiplier={1.2}
              style={[styles.time, { color: colors.onSurfaceVariant }]}>
              {formatTime(timeOf(minute), { short: true })}
            </CappedText>
            <View style={[styles.line, { backgroundColor: colors.surfaceVariant }]} />
          </View>
        ))}
        <View style={styles.columns}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The last hours scroll clear of the floating button.
  body: { paddingTop: space.md, paddingBottom: 88, paddingRight: space.sm },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 16,
    flexDirection: 'row',
    alignItems: 'center',
  },
  time: {
    width: RULER_WIDTH,
    textAlign: 'center',
    letterSpacing: 0,
    fontVariant: ['tabular-nums'],
  },
  line: { flex: 1, height: 1 },
  columns: { flexDirection: 'row', marginLeft: RULER_WIDTH },
});
