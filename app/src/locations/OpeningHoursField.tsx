// When a location is open: always, or in one or more sets of days and times.
import type { OpeningHours } from '@signage/core/locations/openingHours';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { FieldNote } from '../components/forms/FieldNote';
import { Row } from '../components/lists/Row';
import { FieldPair } from '../schedules/fields/FieldPair';
import { TimeField } from '../schedules/fields/TimeField';
import { WeekdayChips } from '../schedules/fields/WeekdayChips';
import { t } from '../services/i18n';
import { space } from '../theme';
import type { LocationForm } from './LocationFields';

type Hours = OpeningHours[number];

const WEEKDAYS: Hours = { weekdays: [1, 2, 3, 4, 5], start_time: '09:00', end_time: '18:00' };
const WEEKEND: Hours = { weekdays: [6, 7], start_time: '10:00', end_time: '16:00' };

type Props = { form: LocationForm; readOnly: boolean };

export function OpeningHoursField({ form, readOnly }: Props): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'opening_hours' });
  const sets = field.value ?? [];
  const replace = (next: Hours[]): void => field.onChange(next.length > 0 ? next : null);
  const change = (index: number, part: Partial<Hours>): void =>
    replace(sets.map((hours, at) => (at === index ? { ...hours, ...part } : hours)));
  return (
    <View style={styles.stack}>
      <Row
        flush
        mark="switch"
        checked={sets.length > 0}
        icon="store-clock-outline"
        title={t('locations.hours.title')}
        description={t('locations.hours.hint')}
        disabled={readOnly}
        onPress={() => replace(sets.length > 0 ? [] : [WEEKDAYS])}
      />
      {sets.map((hours, index) => {
        const errors = form.formState.errors.opening_hours?.[index];
        return (
          <View key={index} style={styles.stack}>
            <WeekdayChips
              value={hours.weekdays}
              disabled={readOnly}
              onChange={(weekdays) => change(index, { weekdays })}
            />
            <FieldNote error={errors?.weekdays?.message} />
            <FieldPair>
              <TimeField
                label={t('locations.hours.opens')}
                value={hours.start_time}
                disabled={readOnly}
                onChange={(time) => change(index, { start_time: time })}
              />
              <TimeField
                ends
                label={t('locations.hours.closes')}
                value={hours.end_time}
                error={errors?.end_time?.message}
                disabled={readOnly}
                onChange={(time) => change(index, { end_time: time })}
              />
            </FieldPair>
            {!readOnly && sets.length > 1 && (
              <Button
                destructive
                mode="text"
                label={t('locations.hours.remove')}
                style={styles.end}
                onPress={() => replace(sets.filter((_, at) => at !== index))}
              />
            )}
          </View>
        );
      })}
      <FieldNote error={fieldState.error?.message} />
      {!readOnly && sets.length > 0 && (
        <Button
          mode="outlined"
          icon="plus"
          label={t('locations.hours.add')}
          onPress={() => replace([...sets, WEEKEND])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm }, end: { alignSelf: 'flex-end' } });
