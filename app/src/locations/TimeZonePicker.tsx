// Choosing a time zone by searching for a city or country.
import { useState, type ReactElement } from 'react';
import { noMatches } from '../components/EmptyState';
import { localList, PickerSheet } from '../components/overlays/PickerSheet';
import { phoneZone } from '../services/format';
import { t } from '../services/i18n';
import { findZones, timeIn, zoneLabel } from './timeZones';

type Props = { selected?: string; onPick: (zone: string) => void; onClose: () => void };

export function TimeZonePicker({ selected, onPick, onClose }: Props): ReactElement {
  const [search, setSearch] = useState('');
  return (
    <PickerSheet
      title={t('locations.zone')}
      list={localList(findZones(search, selected || phoneZone()))}
      search={search}
      onSearch={setSearch}
      selectedIds={selected ? [selected] : []}
      describe={({ id, places }) => ({
        title: zoneLabel(id),
        description: places,
        value: timeIn(id),
      })}
      empty={noMatches()}
      onPick={({ id }) => onPick(id)}
      onClose={onClose}
    />
  );
}
