// The filter button for one location.
import type { ReactElement } from 'react';
import { PickerFilter, type FilterProps } from '../components/lists/PickerFilter';
import { t } from '../services/i18n';
import { LocationPicker } from './LocationPicker';
import { useLocation } from './useLocation';

type Props = FilterProps & {
  /** For a bar that holds other filters too. */
  compact?: boolean;
};

export function LocationFilter({ id, compact, onChange }: Props): ReactElement {
  const name = useLocation(id).data?.name;
  return (
    <PickerFilter
      id={id}
      icon={compact ? undefined : 'map-marker-outline'}
      label={name ?? t(compact || id ? 'locations.field' : 'locations.all')}
      picker={LocationPicker}
      onChange={onChange}
    />
  );
}
