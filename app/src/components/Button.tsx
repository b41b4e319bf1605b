// A button that a thumb can hit, and whose label wraps rather than being cut.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { space, TOUCH, useTheme } from '../theme';
import { Icon } from './Icon';

export type ButtonProps = {
  label: string;
  onPress: () => unknown;
  mode?: 'contained' | 'tonal' | 'outlined' | 'text';
  icon?: string;
  destructive?: boolean;
  disabled?: boolean;
  /** Shows a spinner and takes no second tap. */
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  mode = 'contained',
  icon,
  destructive,
  disabled,
  loading,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const accent = destructive ? colors.error : colors.primary;
  const [fill, ink] = {
    contained: [accent, destructive ? colors.onError : colors.onPrimary],
    tonal: [colors.secondaryContainer, colors.onSecondaryContainer],
    outlined: [undefined, accent],
    text: [undefined, accent],
  }[mode];
  const color = disabled ? colors.onSurfaceDisabled : ink;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => void onPress()}
      style={[
        styles.button,
        { backgroundColor: fill && disabled ? colors.surfaceDisabled : fill },
        mode === 'outlined' && {
          borderWidth: 1,
          borderColor: disabled ? colors.outlineVariant : colors.outline,
        },
        mode === 'text' && styles.text,
        style,
      ]}>
      <>
        {loading ? (
          <ActivityIndicator aria-hidden size={18} color={color} />
        ) : (
          icon && <Icon name={icon} size={18} color={color} />
        )}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    borderRadius: TOUCH / 2,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  text: { paddingHorizontal: space.md },
  label: { flexShrink: 1, textAlign: 'center', fontWeight: '600' },
});
