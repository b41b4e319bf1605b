// A form field that holds a calendar date, the same in every zone.
import { useState, type ComponentProps, type ReactElement } from 'react';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { writeDate } from '../words';
import { DatePicker } from './DatePicker';

type Props = Omit<ComponentProps<typeof ChoiceField>, 'value' | 'onPress'> & {
  value: string | null;
  onChange: (date: string) => void;
};

export function DateField({ value, onChange, ...field }: Props): ReactElement {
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
          value={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
