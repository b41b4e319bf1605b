// The one card of the app: plain, or tinted by what it says.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radius, space, useTheme, type Tone } from '../theme';

type Props = {
  tone?: Tone;
  /** Makes it a checkbox, with a heavier edge when true. */
  selected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function TintedCard({
  tone,
  selected,
  onPress,
  onLongPress,
  accessibilityLabel,
  style,
  children,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const look = [
    styles.card,
    tone
      ? { backgroundColor: tones[tone].container, borderColor: tones[tone].edge }
      : { backgroundColor: colors.elevation.level1, borderColor: colors.outlineVariant },
    selected && { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <TouchableRipple
      borderless
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      style={look}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, borderWidth: 1, padding: space.md, gap: space.sm },
});
