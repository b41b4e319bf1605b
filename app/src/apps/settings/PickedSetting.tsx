// A setting that is picked rather than typed. One that is optional can be cleared again.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '../../components/IconAction';
import { DateField } from '../../schedules/fields/DateField';
import { TimeField } from '../../schedules/fields/TimeField';
import { t } from '../../services/i18n';
import { ChoiceSetting } from './ChoiceSetting';
import { CitySetting } from './CitySetting';
import { wordsOf, type SettingProps } from './schema';
import { ZoneSetting } from './ZoneSetting';

function Picker(props: SettingProps): ReactElement {
  const { schema, value, onChange } = props;
  const text = typeof value === 'string' ? value : '';
  switch (schema.input) {
    case 'date':
      return <DateField {...wordsOf(props)} value={text} onChange={onChange} />;
    case 'time':
      return <TimeField {...wordsOf(props)} value={text} onChange={onChange} />;
    case 'time_zone':
      return <ZoneSetting {...props} />;
    case 'city':
      return <CitySetting {...props} />;
    default:
      return <ChoiceSetting {...props} />;
  }
}

export function PickedSetting(props: SettingProps): ReactElement {
  const { schema, value, onChange, optional } = props;
  return (
    <View style={styles.row}>
      <View style={styles.picker}>
        <Picker {...props} />
      </View>
      {optional && value !== undefined && (
        <View style={styles.clear}>
          <IconAction
            icon="close"
            label={t('apps.setting.clear', { name: schema.title })}
            onPress={() => onChange(undefined)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  picker: { flex: 1 },
  clear: { paddingTop: 6 },
});
