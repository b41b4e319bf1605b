// A setting that holds typed text or an address.
import type { ReactElement } from 'react';
import { TextBox } from '../../components/forms/TextBox';
import { wordsOf, type SettingProps } from './schema';

const ADDRESS = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;
const LINES = { multiline: true, numberOfLines: 4 };

export function TextSetting(props: SettingProps): ReactElement {
  const { schema, value, onChange, optional } = props;
  return (
    <TextBox
      {...wordsOf(props)}
      {...(schema.input === 'address' && ADDRESS)}
      {...(schema.input === 'multiline' && LINES)}
      value={String(value ?? '')}
      onChangeText={(text) => onChange(optional && text === '' ? undefined : text)}
    />
  );
}
