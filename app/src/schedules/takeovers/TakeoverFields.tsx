// What to show now, where, and for how long.
import { useState, type ReactElement } from 'react';
import { FieldNote } from '../../components/forms/FieldNote';
import { TextBox } from '../../components/forms/TextBox';
import type { PickedProgramme } from '../../content/ProgrammePicker';
import { formatDuration } from '../../services/format';
import { t } from '../../services/i18n';
import { ChoiceChips } from '../fields/ChoiceChips';
import { FieldGroup } from '../fields/FieldGroup';
import { ProgrammeField } from '../fields/ProgrammeField';
import { AudienceField } from './AudienceField';
import type { TakeoverForm } from './useTakeoverForm';

const LENGTHS = [15, 30, 60, 240, 'other', null] as const;
type Length = (typeof LENGTHS)[number];

function nameOf(length: Length): string {
  if (length === null) return t('schedules.now.untilStopped');
  return length === 'other' ? t('schedules.now.other') : formatDuration(length * 60);
}

type Props = { form: TakeoverForm };

export function TakeoverFields({ form }: Props): ReactElement {
  const { values, errorOf, change } = form;
  const [content, setContent] = useState<PickedProgramme>();
  // What is typed, while "Other" is chosen.
  const [minutes, setMinutes] = useState<string>();
  const type = (text: string): void => {
    setMinutes(text);
    change({ duration_minutes: Number(text) });
  };
  const choose = (length: Length): void => {
    if (length === 'other') return type('');
    setMinutes(undefined);
    change({ duration_minutes: length });
  };
  return (
    <>
      <ProgrammeField
        value={content}
        error={errorOf('content_id')}
        onChange={(picked) => {
          setContent(picked);
          change({ content_type: picked.type, content_id: picked.id });
        }}
      />
      <AudienceField form={form} />
      <FieldGroup title={t('schedules.now.duration')}>
        <ChoiceChips
          label={t('schedules.now.duration')}
          choices={LENGTHS}
          nameOf={nameOf}
          value={
            minutes === undefined
              ? LENGTHS.find((each) => each === values.duration_minutes)
              : 'other'
          }
          onChange={choose}
        />
        {minutes !== undefined && (
          <TextBox
            autoFocus
            label={t('schedules.now.minutes')}
            inputMode="numeric"
            value={minutes}
            error={errorOf('duration_minutes')}
            onChangeText={type}
          />
        )}
        <FieldNote
          hint={t(
            values.duration_minutes === null ? 'schedules.now.openHint' : 'schedules.now.timedHint',
          )}
        />
      </FieldGroup>
    </>
  );
}
