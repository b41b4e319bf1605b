// The filter buttons of the Screens list: status, location and tag.
import type { ScreenCounts, ScreenFilter } from '@signage/core/screens/api';
import { memo, type ReactElement } from 'react';
import { FilterBar } from '../../components/lists/FilterBar';
import { FilterButton } from '../../components/lists/FilterButton';
import { LocationFilter } from '../../locations/LocationFilter';
import { showActions } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';
import { TagFilter } from '../../tags/TagFilter';
import { STATUS_LOOK, STATUSES } from '../status';

type Props = {
  filter: ScreenFilter;
  counts: ScreenCounts | undefined;
  onChange: (change: ScreenFilter) => void;
};

export const ScreenFilters = memo(function ScreenFilters({
  filter: { status, location_id, tag_id },
  counts,
  onChange,
}: Props): ReactElement {
  const chooseStatus = (): void =>
    showActions(t('screens.list.status'), [
      {
        label: t('screens.list.anyStatus'),
        icon: 'television',
        selected: !status,
        onPress: () => onChange({ status: undefined }),
      },
      ...STATUSES.map((choice) => ({
        label: t(`screens.status.${choice}`),
        hint: counts && t('screens.count', { count: counts.by_status[choice] }),
        icon: STATUS_LOOK[choice].icon,
        selected: choice === status,
        onPress: () => onChange({ status: choice }),
      })),
    ]);
  return (
    <FilterBar>
      <FilterButton
        menu
        label={t(status ? `screens.status.${status}` : 'screens.list.all')}
        count={counts?.matching}
        total={counts?.matching === counts?.total ? undefined : counts?.total}
        active={Boolean(status)}
        onPress={chooseStatus}
      />
      <LocationFilter compact id={location_id} onChange={(id) => onChange({ location_id: id })} />
      <TagFilter id={tag_id} onChange={(id) => onChange({ tag_id: id })} />
    </FilterBar>
  );
});
