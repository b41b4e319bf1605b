// An icon that can be tapped, with a name for screen readers.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { TOUCH, useTheme } from '../theme';
import { Icon } from './Icon';

export type IconActionProps = {
  icon: string;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
  color?: string;
};

export function IconAction({
  icon,
  label,
  onPress,
  disabled,
  color,
}: IconActionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={styles.action}>
      <Icon name={icon} color={disabled ? colors.onSurfaceDisabled : color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  action: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
