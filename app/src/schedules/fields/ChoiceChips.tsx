// Picks one of a few named choices with a single tap.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Chip } from './Chip';

type Props<T> = {
  label: string;
  choices: readonly T[];
  nameOf: (choice: T) => string;
  value: T | undefined;
  disabled?: boolean;
  onChange: (choice: T) => void;
};

export function ChoiceChips<T>(props: Props<T>): ReactElement {
  const { choices, nameOf } = props;
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.chips}>
      {choices.map((choice) => (
        <Chip
          key={nameOf(choice)}
          role="radio"
          label={nameOf(choice)}
          checked={choice === props.value}
          disabled={props.disabled}
          onPress={() => props.onChange(choice)}
          style={choices.length === 4 ? styles.quarter : styles.third}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  third: { minWidth: '30%' },
  quarter: { minWidth: '20%' },
});
