// An outlined filter button, with a count.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { formatCount } from '../../services/format';
import { useTextScale } from '../../services/useTextScale';
import { radius, space, TOUCH, useTheme } from '../../theme';
import { Icon } from '../Icon';

type Props = {
  label: string;
  icon?: string;
  /** Shown as "12", or with `total` as "12/140". */
  count?: number;
  total?: number;
  active?: boolean;
  /** It opens a list of choices, rather than being one. */
  menu?: boolean;
  onPress: () => void;
};

export function FilterButton({
  label,
  icon,
  count,
  total,
  active = false,
  menu,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const color = active ? colors.onSecondaryContainer : colors.onSurface;
  const maxWidth = 180 * useTextScale();
  const figures = [count, total]
    .filter((figure) => figure !== undefined)
    .map(formatCount)
    .join('/');
  return (
    <TouchableRipple
      borderless
      role={menu ? 'button' : 'checkbox'}
      aria-checked={menu ? undefined : active}
      aria-label={`${label} ${figures}`.trim()}
      onPress={onPress}
      style={[
        styles.button,
        active
          ? { backgroundColor: colors.secondaryContainer, borderColor: colors.primary }
          : { borderColor: colors.outlineVariant },
      ]}>
      <>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="labelLarge" numberOfLines={1} style={{ color, maxWidth }}>
          {label}
        </Text>
        {figures !== '' && (
          <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
            {figures}
          </Text>
        )}
        {menu && <Icon name="menu-down" size={18} color={color} />}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
