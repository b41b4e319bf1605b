// Picks a calendar date. It is open for as long as it is rendered.
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { DatePickerModal } from 'react-native-paper-dates';
import { PICKER_LOCALE } from './pickerLocale';

type Props = {
  label: string;
  /** YYYY-MM-DD */
  value: string | null;
  onPick: (date: string) => void;
  onClose: () => void;
};

export function DatePicker({ label, value, onPick, onClose }: Props): ReactElement {
  // The picker's dates are midnights on the phone's own clock, so they never pass through UTC.
  const pick = ({ date }: { date: Date | undefined }): void => {
    if (date) onPick(DateTime.fromJSDate(date).toFormat('yyyy-MM-dd', { numberingSystem: 'latn' }));
    onClose();
  };
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={PICKER_LOCALE}
      label={label}
      // The library gives its field for typing a date no other name that a screen reader hears.
      placeholder={label}
      startWeekOnMonday
      startYear={2000}
      endYear={2199}
      date={value ? DateTime.fromISO(value).toJSDate() : undefined}
      onChange={pick}
      onConfirm={pick}
      onDismiss={onClose}
    />
  );
}
