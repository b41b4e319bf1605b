// One of a few choices that are all in view.
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { radius, space, TOUCH, useTheme } from '../../theme';

type Props = {
  label: string;
  accessibilityLabel?: string;
  role: 'radio' | 'checkbox';
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Chip({ label, accessibilityLabel, checked, style, ...touch }: Props): ReactElement {
  const { colors } = useTheme();
  const [fill, ink] =
    touch.role === 'checkbox'
      ? [colors.primary, colors.onPrimary]
      : [colors.secondaryContainer, colors.onSecondaryContainer];
  return (
    <TouchableRipple
      borderless
      {...touch}
      aria-checked={checked}
      aria-label={accessibilityLabel}
      style={[
        styles.chip,
        checked
          ? { backgroundColor: fill, borderColor: colors.primary }
          : { borderColor: colors.outlineVariant },
        style,
      ]}>
      <Text
        variant="labelLarge"
        style={[{ color: checked ? ink : colors.onSurface }, checked && styles.checked]}>
        {label}
      </Text>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: TOUCH,
    minWidth: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  checked: { fontWeight: '700' },
});
