// A row of filter buttons that scrolls sideways.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';

type Props = { children: ReactNode };

export function FilterBar({ children }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.buttons}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It runs to the edges of a padded toolbar, so that a cut-off button shows there is more.
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  buttons: { gap: space.sm, paddingHorizontal: space.lg },
});
