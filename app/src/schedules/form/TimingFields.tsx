// When a rule plays: its weekdays, its window and its dates.
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FieldNote } from '../../components/forms/FieldNote';
import { t } from '../../services/i18n';
import { ChoiceChips } from '../fields/ChoiceChips';
import { DateField } from '../fields/DateField';
import { FieldGroup } from '../fields/FieldGroup';
import { FieldPair } from '../fields/FieldPair';
import { TimeField } from '../fields/TimeField';
import { WeekdayChips } from '../fields/WeekdayChips';
import { DAY_PRESET_NAMES, DAY_PRESETS, endsNextDay, presetOf } from '../words';
import { DAYPARTS, type RuleFieldProps } from './ruleValues';

const DAYPART_NAMES = Object.keys(DAYPARTS) as (keyof typeof DAYPARTS)[];

export function TimingFields({ values, errors, disabled, onChange }: RuleFieldProps): ReactElement {
  const daypart = DAYPART_NAMES.find(
    (name) =>
      DAYPARTS[name].start_time === values.start_time &&
      DAYPARTS[name].end_time === values.end_time,
  );
  const bind = <K extends 'start_time' | 'end_time' | 'start_date' | 'end_date'>(field: K) => ({
    value: values[field],
    error: errors[field],
    disabled,
    onChange: (value: string) => onChange({ [field]: value }),
  });
  return (
    <>
      <FieldGroup title={t('schedules.rule.days')}>
        <ChoiceChips
          label={t('schedules.rule.days')}
          choices={DAY_PRESET_NAMES}
          nameOf={(name) => t(`schedules.words.${name}`)}
          value={presetOf(values.weekdays)}
          disabled={disabled}
          onChange={(name) => onChange({ weekdays: DAY_PRESETS[name] })}
        />
        <WeekdayChips
          value={values.weekdays}
          disabled={disabled}
          onChange={(weekdays) => onChange({ weekdays })}
        />
        <FieldNote error={errors.weekdays} />
      </FieldGroup>
      <FieldGroup title={t('schedules.rule.time')}>
        <ChoiceChips
          label={t('schedules.rule.time')}
          choices={DAYPART_NAMES}
          nameOf={(name) => t(`schedules.rule.daypart.${name}`)}
          value={daypart}
          disabled={disabled}
          onChange={(name) => onChange(DAYPARTS[name])}
        />
        <FieldPair>
          <TimeField label={t('schedules.rule.startTime')} {...bind('start_time')} />
          <TimeField
            ends
            label={t('schedules.rule.endTime')}
            hint={endsNextDay(values) ? t('schedules.rule.nextDay') : undefined}
            {...bind('end_time')}
          />
        </FieldPair>
      </FieldGroup>
      <FieldGroup title={t('schedules.rule.dates')}>
        <FieldPair>
          <DateField label={t('schedules.rule.startDate')} {...bind('start_date')} />
          <DateField
            label={t('schedules.rule.endDate')}
            placeholder={t('schedules.rule.noEnd')}
            near={values.start_date}
            {...bind('end_date')}
          />
        </FieldPair>
        {values.end_date === null && !disabled && (
          <Button
            mode="text"
            icon="calendar-today"
            label={t('schedules.rule.oneDay')}
            onPress={() => onChange({ end_date: values.start_date })}
          />
        )}
        {values.end_date !== null && !disabled && (
          <Button
            mode="text"
            icon="close"
            label={t('schedules.rule.clearEnd')}
            onPress={() => onChange({ end_date: null })}
          />
        )}
      </FieldGroup>
    </>
  );
}
