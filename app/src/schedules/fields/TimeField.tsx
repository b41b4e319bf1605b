// A form field that holds a time of day as HH:MM.
import { DAY_MINUTES, minuteOf, timeOf } from '@signage/core/schedules/calendar';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { formatTime } from '../../services/format';
import { TimeSheet } from './TimeSheet';

type Props = Omit<ComponentProps<typeof ChoiceField>, 'value' | 'onPress'> & {
  value: string;
  onChange: (time: string) => void;
  /** It ends a window, so midnight is 24:00. */
  ends?: boolean;
};

export function TimeField({ value, onChange, ends, ...field }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const pick = (minute: number): void => {
    onChange(timeOf(ends && minute === 0 ? DAY_MINUTES : minute));
    setOpen(false);
  };
  return (
    <>
      <ChoiceField
        icon="clock-outline"
        {...field}
        value={formatTime(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <TimeSheet
          label={field.label}
          minute={minuteOf(value) % DAY_MINUTES}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
