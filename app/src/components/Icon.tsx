// A Material Design icon. It is decoration: the text or control beside it carries the name.
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { useTheme } from '../theme';

type Props = { name: string; size?: number; color?: string };

export function Icon({ name, size = 24, color }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name as MaterialDesignIconsIconName}
      size={size}
      color={color ?? colors.onSurfaceVariant}
      style={{ width: size, height: size, lineHeight: size, flexShrink: 0 }}
    />
  );
}
