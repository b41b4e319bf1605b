// The tabs over a view's sections. The library's own tell a screen reader nothing of which is
// open, clip large text, and misplace their mark on a wide window.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTabIndex, useTabNavigation } from 'react-native-paper-tabs';
import { space, TOUCH, useTheme } from '../theme';
import { CappedText } from './CappedText';

type Props = { labels: string[] };

export function SectionTabBar({ labels }: Props): ReactElement {
  const { colors } = useTheme();
  const open = useTabIndex();
  const goTo = useTabNavigation();
  return (
    <View role="tablist" style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      {labels.map((label, index) => (
        <TouchableRipple
          key={label}
          role="tab"
          aria-selected={index === open}
          onPress={() => goTo(index)}
          style={styles.tab}>
          <>
            <CappedText
              variant="titleSmall"
              maxFontSizeMultiplier={1.4}
              style={{ color: index === open ? colors.primary : colors.onSurfaceVariant }}>
              {label}
            </CappedText>
            {index === open && <View style={[styles.mark, { backgroundColor: colors.primary }]} />}
          </>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  mark: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
