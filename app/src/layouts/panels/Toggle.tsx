// An icon or a swatch that is on or off.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { radius, TOUCH, useTheme } from '../../theme';

type Props = {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  onPress: () => unknown;
  icon?: string;
  swatch?: string;
};

export function Toggle({ label, checked, icon, swatch, ...touch }: Props): ReactElement {
  const { colors } = useTheme();
  const on = { backgroundColor: colors.secondaryContainer, borderColor: colors.primary };
  return (
    <TouchableRipple
      borderless
      {...touch}
      aria-label={label}
      aria-checked={checked}
      style={[styles.toggle, checked && on]}>
      {icon ? (
        <Icon name={icon} color={checked ? colors.onSecondaryContainer : undefined} />
      ) : (
        <View style={[styles.swatch, { backgroundColor: swatch, borderColor: colors.outline }]} />
      )}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  swatch: { width: 30, height: 30, borderRadius: 15, borderWidth: StyleSheet.hairlineWidth },
});
