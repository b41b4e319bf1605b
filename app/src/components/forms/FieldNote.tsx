// The line under a field: its error, or else its hint.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { space, useTheme } from '../../theme';

type Props = { hint?: string; error?: string };

export function FieldNote({ hint, error }: Props): ReactElement | null {
  const { colors } = useTheme();
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="bodySmall"
      style={[styles.note, { color: error ? colors.error : colors.onSurfaceVariant }]}>
      {error || hint}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.lg } });
