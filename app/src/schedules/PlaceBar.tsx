// Chooses whose calendar is on show: a location's, or with one more tap that of a screen there.
import { screenRoutes } from '@signage/core/screens/api';
import { useState, type ReactElement } from 'react';
import { FilterBar } from '../components/lists/FilterBar';
import { FilterButton } from '../components/lists/FilterButton';
import { LocationPicker } from '../locations/LocationPicker';
import { useLocation } from '../locations/useLocation';
import { useApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { PLACE_ICONS, type PlaceIds } from './places';

type Props = {
  location_id: string;
  screen_id: string | undefined;
  /** The screen that the view opened on. It comes first, so that it is in sight. */
  firstId: string | undefined;
  onChange: (ids: PlaceIds) => void;
};

export function PlaceBar({ location_id, screen_id, firstId, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const name = useLocation(location_id).data?.name;
  const screens = useApiList(
    screenRoutes.list,
    { query: { location_id } },
    { keepPrevious: false },
  );
  const choices = [...(screens.items ?? [])].sort(
    (a, b) => Number(b.id === firstId) - Number(a.id === firstId),
  );
  const pick = ({ id }: { id: string }): void => {
    setPicking(false);
    onChange({ location_id: id, screen_id: undefined });
  };
  return (
    <>
      <FilterBar>
        <FilterButton
          menu
          icon={PLACE_ICONS.location}
          label={name ?? t('locations.field')}
          active={!screen_id}
          onPress={() => setPicking(true)}
        />
        {choices.map(({ id, name: label }) => (
          <FilterButton
            key={id}
            label={label}
            active={id === screen_id}
            onPress={() => onChange({ location_id, screen_id: id === screen_id ? undefined : id })}
          />
        ))}
        {screens.hasMore && (
          <FilterButton menu label={t('common.state.loadMore')} onPress={screens.loadMore} />
        )}
      </FilterBar>
      {picking && (
        <LocationPicker
          selectedIds={[location_id]}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
