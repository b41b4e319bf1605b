// What can be done with the selected rows. Give it to `Page` as `footer`.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useSystemBack } from '../../navigation/useSystemBack';
import { t } from '../../services/i18n';
import { useEditGuard } from '../../services/useEditGuard';
import { radius, space, useTheme } from '../../theme';
import { Button } from '../Button';
import { CappedText } from '../CappedText';
import { Icon } from '../Icon';
import { IconAction } from '../IconAction';

type Props = {
  count: number;
  onClear: () => void;
  /** Such as "Select all 140". */
  extend?: { label: string; onPress: () => void };
  /** At most five. They follow the edit guard. */
  actions: { label: string; icon: string; onPress: () => unknown }[];
};

export function SelectionBar({ count, onClear, extend, actions }: Props): ReactElement {
  const { colors } = useTheme();
  const edit = useEditGuard();
  useSystemBack(onClear);
  const disabled = edit.disabled || count === 0;
  const color = disabled ? colors.onSurfaceDisabled : colors.primary;
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <IconAction icon="close" label={t('common.selection.clear')} onPress={onClear} />
        <Text variant="titleMedium" aria-live="polite" style={styles.count}>
          {t('common.selection.count', { count })}
        </Text>
        {extend && <Button mode="text" {...extend} style={styles.extend} />}
      </View>
      <View style={styles.row}>
        {actions.map(({ label, icon, onPress }) => (
          <TouchableRipple
            key={label}
            borderless
            role="button"
            disabled={disabled}
            onPress={edit.guard(() => onPress())}
            style={styles.action}>
            <>
              <Icon name={icon} color={color} />
              <CappedText
                variant="labelMedium"
                maxFontSizeMultiplier={1.3}
                style={[styles.label, { color }]}>
                {label}
              </CappedText>
            </>
          </TouchableRipple>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -space.md, marginVertical: -space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
  extend: { flexShrink: 1 },
  action: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.md,
  },
  label: { textAlign: 'center', letterSpacing: 0 },
});
