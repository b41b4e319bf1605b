// Looks like a text field, and opens a picker.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { t } from '../../services/i18n';
import { radius, space, useTheme } from '../../theme';
import { Hint } from '../Hint';
import { Icon } from '../Icon';
import { FieldNote } from './FieldNote';

type Props = {
  label: string;
  value: string | undefined;
  placeholder?: string;
  icon?: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
  onPress: () => void;
};

export function ChoiceField({
  label,
  value,
  placeholder = t('common.field.choose'),
  icon = 'menu-down',
  hint,
  error,
  disabled,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const borderColor = error ? colors.error : disabled ? colors.outlineVariant : colors.outline;
  return (
    <View style={styles.field}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${label}: ${value ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, { borderColor }]}>
        <>
          <View style={styles.words}>
            <Hint small>{label}</Hint>
            <Text
              variant="bodyLarge"
              style={{ color: value ? colors.onSurface : colors.onSurfaceVariant }}>
              {value ?? placeholder}
            </Text>
          </View>
          {!disabled && <Icon name={icon} />}
        </>
      </TouchableRipple>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  words: { flex: 1 },
});
