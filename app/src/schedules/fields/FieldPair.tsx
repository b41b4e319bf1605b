// Two fields side by side, or one above the other where they would not fit.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../services/useTextScale';
import { space } from '../../theme';

type Props = { children: [ReactElement, ReactElement] };

export function FieldPair({ children: [first, second] }: Props): ReactElement {
  const half = { flexGrow: 1, flexBasis: 148 * useTextScale() };
  return (
    <View style={styles.pair}>
      <View style={half}>{first}</View>
      <View style={half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
