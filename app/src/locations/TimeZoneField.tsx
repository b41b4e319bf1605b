// A location's time zone, with the time there now as a check.
import { useState, type ReactElement } from 'react';
import { ChoiceField } from '../components/forms/ChoiceField';
import { t } from '../services/i18n';
import { TimeZonePicker } from './TimeZonePicker';
import { timeIn, zoneLabel } from './timeZones';

type Props = {
  value: string;
  error?: string;
  disabled?: boolean;
  onChange: (zone: string) => void;
};

export function TimeZoneField({ value, onChange, ...field }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const pick = (zone: string): void => {
    setOpen(false);
    onChange(zone);
  };
  return (
    <>
      <ChoiceField
        {...field}
        label={t('locations.zone')}
        value={zoneLabel(value)}
        hint={t('locations.zoneHint', { time: timeIn(value) })}
        onPress={() => setOpen(true)}
      />
      {open && <TimeZonePicker selected={value} onPick={pick} onClose={() => setOpen(false)} />}
    </>
  );
}
