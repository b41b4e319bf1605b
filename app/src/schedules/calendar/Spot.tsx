// A named area of the calendar, which is a button only if a tap does something.
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

type Props = {
  label: string;
  /** Is told how far down it was touched. */
  onPress: ((y: number) => void) | undefined;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Spot({ label, onPress, style, children }: Props): ReactElement {
  // On the web only the start of a press says where it was.
  const touchedAt = useRef(0);
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={[styles.spot, style]}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPressIn={({ nativeEvent }) => (touchedAt.current = nativeEvent.locationY || 0)}
      onPress={() => onPress(touchedAt.current)}
      style={({ pressed }) => [styles.spot, styles.whole, style, pressed && styles.pressed]}>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  spot: { overflow: 'hidden', borderRadius: 6 },
  whole: { pointerEvents: 'box-only' },
  pressed: { opacity: 0.6 },
});
