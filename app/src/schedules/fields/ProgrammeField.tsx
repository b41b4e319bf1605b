// A form field that holds a playlist or a layout.
import { useState, type ReactElement } from 'react';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { ProgrammePicker, type PickedProgramme } from '../../content/ProgrammePicker';
import { t } from '../../services/i18n';

type Props = {
  value: PickedProgramme | undefined;
  error: string | undefined;
  disabled?: boolean;
  onChange: (programme: PickedProgramme) => void;
};

export function ProgrammeField({ value, onChange, ...field }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ChoiceField
        {...field}
        label={t('schedules.rule.content')}
        value={value?.name}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ProgrammePicker
          selectedId={value?.id}
          initialType={value?.type}
          onClose={() => setOpen(false)}
          onPick={(programme) => {
            setOpen(false);
            onChange(programme);
          }}
        />
      )}
    </>
  );
}
