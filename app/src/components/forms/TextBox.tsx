// A labelled text input with its hint or error beneath.
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { t } from '../../services/i18n';
import { useLargeText } from '../../services/useTextScale';
import { radius, space, useTheme } from '../../theme';
import { Hint } from '../Hint';
import { FieldNote } from './FieldNote';

export type TextBoxProps = Omit<TextInputProps, 'label' | 'error' | 'ref' | 'mode'> & {
  label: string;
  hint?: string;
  error?: string;
  inputRef?: Ref<NativeInput>;
};

export function TextBox({
  label,
  hint,
  error,
  inputRef,
  secureTextEntry,
  style,
  ...input
}: TextBoxProps): ReactElement {
  const { fontSize } = useTheme().fonts.bodyLarge;
  // Paper's floating label is one line, and in a browser always 12 high.
  const labelAbove = useLargeText();
  const [revealed, setRevealed] = useState(false);
  const reveal = secureTextEntry && (
    <TextInput.Icon
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      accessibilityLabel={t(revealed ? 'common.field.hidePassword' : 'common.field.showPassword')}
      onPress={() => setRevealed(!revealed)}
      style={styles.reveal}
    />
  );
  return (
    <View style={styles.field}>
      {labelAbove && (
        <View aria-hidden>
          <Hint small>{label}</Hint>
        </View>
      )}
      <TextInput
        ref={inputRef}
        mode="outlined"
        label={labelAbove ? undefined : label}
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        secureTextEntry={secureTextEntry && !revealed}
        right={reveal}
        outlineStyle={styles.outline}
        style={[{ fontSize }, style]}
        {...input}
      />
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  outline: { borderRadius: radius.sm },
  reveal: { width: 44, height: 44, borderRadius: 22 },
});
