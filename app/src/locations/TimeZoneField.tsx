// A location's time zone, picked by searching for a city or country.
import { useState, type ReactElement } from 'react';
import { ChoiceField } from '../components/forms/ChoiceField';
import { localList, PickerSheet } from '../components/overlays/PickerSheet';
import { t } from '../services/i18n';
import { findZones, timeIn, zoneLabel } from './timeZones';

type Props = { value: string; error?: string; disabled?: boolean; onChange: (zone: string) => void };

export function TimeZoneField({ value, onChange, ...field }: Props): ReactElement {
  const [search, setSearch] = useState<string | null>(null);
  return (
    <>
      <ChoiceField {...field} label={t('locations.zone')} value={zoneLabel(value)} hint={t('locations.zoneHint', { time: timeIn(value) })} onPress={() => setSearch('')} />
      {search !== null && (
        <PickerSheet title={t('locations.zone')} list={localList(findZones(search, value))} search={search} onSearch={setSearch} selectedIds={[value]}
          describe={({ id, places }) => ({ title: zoneLabel(id), description: places, value: timeIn(id) })}
          empty={{ icon: 'earth', title: t('common.state.noMatches') }}
          onPick={({ id }) => { setSearch(null); onChange(id); }}
          onClose={() => setSearch(null)} />
      )}
    </>
  );
}
