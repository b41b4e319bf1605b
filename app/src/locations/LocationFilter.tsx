// The filter button for one location.
import { useState, type ReactElement } from 'react';
import { FilterButton } from '../components/lists/FilterButton';
import { t } from '../services/i18n';
import { LocationPicker } from './LocationPicker';
import { useLocation } from './useLocation';

type Props = {
  id: string | undefined;
  /** For a bar that holds other filters too. */
  compact?: boolean;
  onChange: (id: string | undefined) => void;
};

export function LocationFilter({ id, compact, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const name = useLocation(id).data?.name;
  const choose = (next?: string): void => {
    setOpen(false);
    onChange(next);
  };
  return (
    <>
      <FilterButton
        menu
        icon={compact ? undefined : 'map-marker-outline'}
        label={name ?? t(compact || id ? 'locations.field' : 'locations.all')}
        active={Boolean(id)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <LocationPicker
          selectedId={id}
          onPick={(picked) => choose(picked.id)}
          onPickAll={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
