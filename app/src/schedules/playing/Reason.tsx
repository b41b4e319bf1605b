// Why something plays, and what comes next.
import type { Explanation } from '@signage/core/schedules/answers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../../components/Hint';
import { space } from '../../theme';
import { sayNext, sayWhy } from './reasons';

type Props = { explanation: Explanation };

export function Reason({ explanation }: Props): ReactElement {
  return (
    <View style={styles.reason}>
      <Text variant="bodyMedium">{sayWhy(explanation)}</Text>
      <Hint>{sayNext(explanation, Date.now())}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({ reason: { gap: space.xs } });
