// A setting that holds a city, picked from the bundled list.
import type { City } from '@signage/content-apps/kit/fields';
import { useState, type ReactElement } from 'react';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { CityPicker } from './CityPicker';
import { wordsOf, type SettingProps } from './schema';

export function CitySetting(props: SettingProps): ReactElement {
  const [open, setOpen] = useState(false);
  const city = props.value as City | undefined;
  const words = wordsOf(props);
  const pick = (picked: City): void => {
    props.onChange(picked);
    setOpen(false);
  };
  return (
    <>
      <ChoiceField
        {...words}
        icon="map-marker-outline"
        value={city && `${city.name}, ${city.country}`}
        onPress={() => setOpen(true)}
      />
      {open && <CityPicker title={words.label} onPick={pick} onClose={() => setOpen(false)} />}
    </>
  );
}
