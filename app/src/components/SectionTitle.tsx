// The heading of a part of a view.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../theme';

type Props = { title: string; right?: ReactNode };

export function SectionTitle({ title, right }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="titleMedium" style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1, fontWeight: '600' },
});
