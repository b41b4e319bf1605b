// A setting that holds a time zone.
import { useState, type ReactElement } from 'react';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { TimeZonePicker } from '../../locations/TimeZonePicker';
import { zoneLabel } from '../../locations/timeZones';
import { wordsOf, type SettingProps } from './schema';

export function ZoneSetting(props: SettingProps): ReactElement {
  const [open, setOpen] = useState(false);
  const zone = props.value as string | undefined;
  const pick = (picked: string): void => {
    props.onChange(picked);
    setOpen(false);
  };
  return (
    <>
      <ChoiceField
        {...wordsOf(props)}
        value={zone ? zoneLabel(zone) : undefined}
        onPress={() => setOpen(true)}
      />
      {open && <TimeZonePicker selected={zone} onPick={pick} onClose={() => setOpen(false)} />}
    </>
  );
}
