// A form field that holds a time of day as HH:MM.
import { DAY_MINUTES, minuteOf, timeOf } from '@signage/core/schedules/calendar';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { TimePickerModal } from 'react-native-paper-dates';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { formatTime, usesAmPm } from '../../services/format';
import { t } from '../../services/i18n';
import { PICKER_LOCALE } from './pickerLocale';

type Props = Omit<ComponentProps<typeof ChoiceField>, 'value' | 'onPress'> & {
  value: string;
  onChange: (time: string) => void;
  /** It ends a window, so midnight is 24:00. */
  ends?: boolean;
};

export function TimeField({ value, onChange, ends, ...field }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const shown = minuteOf(value) % DAY_MINUTES;
  return (
    <>
      <ChoiceField
        icon="clock-outline"
        {...field}
        value={formatTime(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <TimePickerModal
          visible
          use24HourClock={!usesAmPm()}
          locale={PICKER_LOCALE}
          label={field.label}
          cancelLabel={t('common.action.cancel')}
          confirmLabel={t('common.action.ok')}
          hours={Math.floor(shown / 60)}
          minutes={shown % 60}
          onDismiss={() => setOpen(false)}
          onConfirm={({ hours, minutes }) => {
            const minute = (hours * 60 + minutes) % DAY_MINUTES;
            onChange(timeOf(ends && minute === 0 ? DAY_MINUTES : minute));
            setOpen(false);
          }}
        />
      )}
    </>
  );
}
