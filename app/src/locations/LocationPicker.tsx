// Choosing a location by name. With `canCreate`, editors can also make one here.
import { locationRoutes, type Location } from '@signage/core/locations/api';
import { useState, type ReactElement } from 'react';
import { PickerSheet, type PickerProps } from '../components/overlays/PickerSheet';
import { useApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useSearch } from '../services/useSearch';
import { NewLocationSheet } from './NewLocationSheet';

type Props = PickerProps<Location> & { canCreate?: boolean };

export function LocationPicker({
  title = t('locations.choose'),
  canCreate,
  ...sheet
}: Props): ReactElement {
  const { q, ...search } = useSearch();
  const list = useApiList(locationRoutes.list, { query: { q } });
  const [creating, setCreating] = useState(false);
  return (
    <PickerSheet
      selectedIds={[]}
      {...sheet}
      {...search}
      title={title}
      list={list}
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
      all={{ icon: 'map-marker-multiple-outline', title: t('locations.all') }}
      create={
        canCreate ? { title: t('locations.new'), onPress: () => setCreating(true) } : undefined
      }
      header={
        <>
          {sheet.header}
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
