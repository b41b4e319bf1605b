// Choosing one of the organisation's apps, or going to set one up.
import { appRoutes } from '@signage/core/apps/api';
import type { ReactElement } from 'react';
import { AppIcon } from '../../apps/AppIcon';
import { EditButton } from '../../components/EditControls';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import { useNav } from '../../navigation/useNav';
import { useApiList } from '../../services/api/hooks';
import { t } from '../../services/i18n';
import { useSearch } from '../../services/useSearch';

type Props = { onPick: (id: string) => void; onClose: () => void };

export function AppPicker({ onPick, onClose }: Props): ReactElement {
  const nav = useNav();
  const { search, onSearch, q } = useSearch();
  const list = useApiList(appRoutes.list, { query: { q } });
  const setUp = (): void => {
    onClose();
    nav.push('AppCatalogue');
  };
  return (
    <PickerSheet
      title={t('layouts.choose.app')}
      list={list}
      search={search}
      onSearch={onSearch}
      describe={({ name, app_key }) => ({ title: name, left: <AppIcon appKey={app_key} /> })}
      onPick={({ id }) => onPick(id)}
      onClose={onClose}
      empty={{ icon: 'puzzle-outline', title: t('apps.empty'), hint: t('apps.emptyHint') }}
      footer={<EditButton mode="tonal" icon="plus" label={t('layouts.setUpApp')} onPress={setUp} />}
    />
  );
}
