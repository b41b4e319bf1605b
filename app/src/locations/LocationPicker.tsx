// Choosing a location by name. With `canCreate`, editors can also make one here.
import { locationRoutes, type Location } from '@signage/core/locations/api';
import { useState, type ReactElement, type ReactNode } from 'react';
import { EditRow } from '../components/EditControls';
import { Row } from '../components/lists/Row';
import { PickerSheet } from '../components/overlays/PickerSheet';
import { useApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useSearch } from '../services/useSearch';
import { NewLocationSheet } from './NewLocationSheet';

type Props = {
  title?: string;
  selectedId?: string | null;
  selectedIds?: readonly string[];
  multiple?: boolean;
  footer?: ReactNode;
  canCreate?: boolean;
  onPick: (location: Location) => void;
  /** Adds an "All locations" row, for a filter. */
  onPickAll?: () => void;
  onClose: () => void;
};

export function LocationPicker({
  title = t('locations.choose'),
  selectedId,
  canCreate,
  onPickAll,
  ...sheet
}: Props): ReactElement {
  const { q, ...search } = useSearch();
  const list = useApiList(locationRoutes.list, { query: { q } });
  const [creating, setCreating] = useState(false);
  return (
    <PickerSheet
      {...sheet}
      {...search}
      title={title}
      list={list}
      selectedIds={sheet.selectedIds ?? (selectedId ? [selectedId] : [])}
      describe={({ name, address, screen_count: count }) => ({
        title: name,
        description: address ?? undefined,
        icon: 'map-marker-outline',
        value: t('screens.count', { count }),
      })}
      empty={{
        icon: 'map-marker-outline',
        title: t('locations.empty'),
        hint: t('locations.emptyHint'),
      }}
      header={
        <>
          {onPickAll && (
            <Row
              icon="map-marker-multiple-outline"
              title={t('locations.all')}
              mark="radio"
              checked={!selectedId}
              onPress={onPickAll}
            />
          )}
          {canCreate && (
            <EditRow icon="plus" title={t('locations.new')} onPress={() => setCreating(true)} />
          )}
          {creating && (
            <NewLocationSheet
              name={search.search}
              onCreated={sheet.onPick}
              onClose={() => setCreating(false)}
            />
          )}
        </>
      }
    />
  );
}
