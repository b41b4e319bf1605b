// A row's duration. It shows what is typed while it has the focus, and minutes and seconds after.
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { radius, TOUCH, useTheme } from '../../theme';
import { parseDuration, writeDuration } from '../draft/duration';

// A number pad has no colon.
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

type Props = {
  label: string;
  typed: string;
  seconds: number | undefined;
  /** What an empty field stands for. */
  fallback: number | undefined;
  invalid: boolean;
  onFocused: (focused: boolean) => void;
  onChange: (typed: string) => void;
};

export function DurationField(props: Props): ReactElement {
  const { typed, seconds, fallback, invalid } = props;
  const { colors, fonts } = useTheme();
  const scale = Math.min(useWindowDimensions().fontScale, 1.3);
  const [focused, setFocused] = useState(false);
  // Shown only while it still stands for the item's duration, which an undo may change.
  const [entry, setEntry] = useState<{ text: string }>();
  const current = entry && (entry.text === typed || parseDuration(entry.text) === seconds);
  const written = seconds === undefined ? typed : writeDuration(seconds);
  const edge = invalid ? colors.error : focused ? colors.primary : colors.outlineVariant;
  return (
    <TextInput
      aria-label={props.label}
      aria-invalid={invalid}
      value={current ? entry.text : written}
      placeholder={fallback ? writeDuration(fallback) : '–:––'}
      placeholderTextColor={colors.onSurfaceVariant}
      onChangeText={(text) => {
        setEntry({ text });
        props.onChange(text);
      }}
      onFocus={() => {
        setFocused(true);
        props.onFocused(true);
      }}
      onBlur={() => {
        setFocused(false);
        props.onFocused(false);
        setEntry(undefined);
      }}
      selectTextOnFocus
      autoCorrect={false}
      keyboardType={KEYBOARD}
      enterKeyHint="done"
      maxLength={20}
      maxFontSizeMultiplier={1.3}
      style={[
        styles.field,
        { width: 64 * Math.max(1, scale), fontFamily: fonts.bodyLarge.fontFamily },
        { color: colors.onSurface, backgroundColor: colors.elevation.level1, borderColor: edge },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    height: TOUCH,
    padding: 0,
    borderWidth: 1,
    borderRadius: radius.sm,
    fontSize: 16,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
