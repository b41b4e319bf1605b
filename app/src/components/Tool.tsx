// One of a row of equal buttons: an icon over a word.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { CappedText } from './CappedText';
import { Icon } from './Icon';
import { radius, space, useTheme } from '../theme';

type Props = {
  icon: string;
  label: string;
  /** For screen readers, where the label alone would not do. */
  name?: string;
  disabled?: boolean;
  onPress: () => unknown;
};

export function Tool({ icon, label, name, disabled, onPress }: Props): ReactElement {
  const { colors, dark } = useTheme();
  // A dark sheet is itself at level 1.
  const backgroundColor = dark ? colors.elevation.level3 : colors.elevation.level1;
  const color = disabled ? colors.onSurfaceDisabled : colors.primary;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={name}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.tool, { backgroundColor }]}>
      <>
        <Icon name={icon} size={20} color={color} />
        <CappedText
          variant="labelMedium"
          maxFontSizeMultiplier={1.3}
          style={[styles.label, { color }]}>
          {label}
        </CappedText>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { letterSpacing: 0, textAlign: 'center' },
});
