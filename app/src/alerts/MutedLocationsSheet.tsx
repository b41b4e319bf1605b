// Ticking the locations that the user does not want to hear about.
import { locationRoutes } from '@signage/core/locations/api';
import type { ReactElement } from 'react';
import { Hint } from '../components/Hint';
import { PickerSheet } from '../components/overlays/PickerSheet';
import { useApiList, useApiMutation } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useSearch } from '../services/useSearch';

type Props = { mutedIds: string[]; onClose: () => void };

export function MutedLocationsSheet({ mutedIds, onClose }: Props): ReactElement {
  const { q, ...search } = useSearch();
  const list = useApiList(locationRoutes.list, { query: { q } });
  const mute = useApiMutation(locationRoutes.mute);
  return (
    <PickerSheet
      {...search}
      multiple
      title={t('alerts.settings.muted')}
      list={list}
      selectedIds={mutedIds}
      onClose={onClose}
      toolbar={<Hint>{t('alerts.settings.mutedHint')}</Hint>}
      describe={({ id, name }) => ({
        title: name,
        icon: mutedIds.includes(id) ? 'bell-off' : 'bell-outline',
      })}
      empty={{ icon: 'map-marker-outline', title: t('locations.empty') }}
      onPick={({ id }) => mute.mutate({ params: { id }, body: { muted: !mutedIds.includes(id) } })}
    />
  );
}
