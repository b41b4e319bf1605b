// A form field that holds a calendar date, the same in every zone.
import { useState, type ComponentProps, type ReactElement } from 'react';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { writeDate } from '../words';
import { DatePicker } from './DatePicker';

type Props = Omit<ComponentProps<typeof ChoiceField>, 'value' | 'onPress'> & {
  value: string | null;
  /** The date that the picker opens on while there is no value. */
  near?: string;
  onChange: (date: string) => void;
};

export function DateField({ value, near, onChange, ...field }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ChoiceField
        icon="calendar-outline"
        {...field}
        value={value ? writeDate(value, 'd MMM yyyy') : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          label={field.label}
          value={value ?? near ?? null}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
