// Choosing a screen by its name or its location's, or several.
import { screenRoutes } from '@signage/core/screens/api';
import type { Screen } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { PickerSheet, type PickerProps } from '../components/overlays/PickerSheet';
import { useApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useSearch } from '../services/useSearch';
import { STATUS_LOOK } from './status';

export function ScreenPicker({
  title = t('screens.choose'),
  ...sheet
}: PickerProps<Screen>): ReactElement {
  const { q, ...search } = useSearch();
  const list = useApiList(screenRoutes.list, { query: { q } });
  return (
    <PickerSheet
      {...sheet}
      {...search}
      title={title}
      list={list}
      describe={({ name, status, location_name: location }) => ({
        title: name,
        description: `${location} · ${t(`screens.status.${status}`)}`,
        // The tick of "online" would read as a choice already made.
        icon: status === 'online' ? 'television' : STATUS_LOOK[status].icon,
      })}
      empty={{ icon: 'television', title: t('screens.empty'), hint: t('screens.emptyHint') }}
    />
  );
}
