// Chooses the control for a setting. Groups and lists draw their parts through it again.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldNote } from '../../components/forms/FieldNote';
import { Row } from '../../components/lists/Row';
import { space } from '../../theme';
import { ListSetting } from './ListSetting';
import { NumberSetting } from './NumberSetting';
import { PickedSetting } from './PickedSetting';
import { errorOf, isOptional, partOf, wordsOf, type SettingProps } from './schema';
import { TextSetting } from './TextSetting';

const PICKED = ['date', 'time', 'time_zone', 'city'];

export function Setting(props: SettingProps): ReactElement {
  const { schema, value, onChange, errors } = props;
  if (schema.enum || schema.items?.enum || PICKED.includes(schema.input ?? ''))
    return <PickedSetting {...props} />;
  if (schema.items)
    return <ListSetting {...props} renderEntry={(entry) => <Setting {...entry} />} />;
  if (schema.type === 'number' || schema.type === 'integer') return <NumberSetting {...props} />;
  if (schema.type === 'string') return <TextSetting {...props} />;
  if (schema.type === 'boolean') {
    const { label, hint, error } = wordsOf(props);
    return (
      <Row
        flush
        mark="switch"
        title={label}
        description={error ?? hint}
        checked={value === true}
        onPress={() => onChange(!value)}
      />
    );
  }

  const change = (key: string, next: unknown): void => {
    const parts = Object.entries({ ...(value as object), [key]: next });
    onChange(Object.fromEntries(parts.filter(([, part]) => part !== undefined)));
  };
  return (
    <View style={styles.group}>
      {Object.entries(schema.properties ?? {}).map(([key, part]) => (
        <Setting
          key={key}
          schema={part}
          value={partOf(value, key)}
          onChange={(next) => change(key, next)}
          errors={partOf(errors, key)}
          optional={isOptional(schema, key)}
        />
      ))}
      <FieldNote error={errorOf(errors)} />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.lg } });
