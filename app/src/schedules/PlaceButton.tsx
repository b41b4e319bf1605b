// Chooses whose calendar is on show.
import { useState, type ReactElement } from 'react';
import { FilterButton } from '../components/lists/FilterButton';
import { LocationPicker } from '../locations/LocationPicker';
import { ScreenPicker } from '../screens/ScreenPicker';
import { showActions } from '../services/feedback/dialogs';
import { t } from '../services/i18n';
import { PLACE_ICONS, type Place, type PlaceIds } from './places';

type Props = { place: Place | null | undefined; onChange: (ids: PlaceIds) => void };

export function PlaceButton({ place, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState<Place['type']>();
  const close = (): void => setPicking(undefined);
  const pick = (ids: PlaceIds): void => {
    close();
    onChange({ screen_id: undefined, location_id: undefined, ...ids });
  };
  const ask = (): void =>
    showActions(
      t('schedules.scope.title'),
      (['location', 'screen'] as const).map((type) => ({
        label: t(`schedules.scope.${type}`),
        icon: PLACE_ICONS[type],
        onPress: () => setPicking(type),
      })),
    );
  return (
    <>
      <FilterButton
        menu
        icon={place ? PLACE_ICONS[place.type] : undefined}
        label={place?.name ?? t('schedules.scope.choose')}
        onPress={ask}
      />
      {picking === 'location' && (
        <LocationPicker
          selectedId={place?.id}
          onPick={({ id }) => pick({ location_id: id })}
          onClose={close}
        />
      )}
      {picking === 'screen' && (
        <ScreenPicker
          selectedIds={place ? [place.id] : []}
          onPick={({ id }) => pick({ screen_id: id })}
          onClose={close}
        />
      )}
    </>
  );
}
