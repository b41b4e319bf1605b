// A labelled text input with its hint or error beneath.
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { t } from '../../services/i18n';
import { radius, space, useTheme } from '../../theme';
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
      <TextInput
        ref={inputRef}
        mode="outlined"
        label={label}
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
