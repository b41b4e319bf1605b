// Secondary text.
import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { useTheme } from '../theme';

type Props = { children: ReactNode; small?: boolean; lines?: number };

export function Hint({ children, small, lines }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      variant={small ? 'bodySmall' : 'bodyMedium'}
      numberOfLines={lines}
      style={{ color: colors.onSurfaceVariant }}>
      {children}
    </Text>
  );
}
