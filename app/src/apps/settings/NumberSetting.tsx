// A setting that holds a typed number.
import { useState, type ReactElement } from 'react';
import { TextBox } from '../../components/forms/TextBox';
import { wordsOf, type SettingProps } from './schema';
import { typedNumber } from './typedNumber';

export function NumberSetting(props: SettingProps): ReactElement {
  const { schema, value, onChange } = props;
  // What was typed is kept, so that "1." is not tidied to "1" under the thumb.
  const [typed, setTyped] = useState('');
  const whole = schema.type === 'integer';
  const mayBeNegative = (schema.minimum ?? -1) < 0;
  return (
    <TextBox
      {...wordsOf(props)}
      keyboardType={
        mayBeNegative ? 'numbers-and-punctuation' : whole ? 'number-pad' : 'decimal-pad'
      }
      value={typedNumber(typed, whole) === value ? typed : String(value ?? '')}
      onChangeText={(text) => {
        setTyped(text);
        onChange(typedNumber(text, whole));
      }}
    />
  );
}
