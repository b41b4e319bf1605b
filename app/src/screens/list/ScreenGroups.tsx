// The rows of the Screens list, under their locations.
import type { ScreenCounts, ScreenFilter } from '@signage/core/screens/api';
import type { Screen } from '@signage/core/screens/screen';
import { useCallback, useMemo, type ReactElement } from 'react';
import type { EmptyStateProps } from '../../components/EmptyState';
import { PagedList } from '../../components/lists/PagedList';
import { useNav } from '../../navigation/useNav';
import type { ApiList } from '../../services/api/hooks';
import { useEditGuard } from '../../services/useEditGuard';
import { isChosen, type Selection } from '../bulk/useSelection';
import { ScreenCard } from '../ScreenCard';
import { batchesOf } from '../usePlaying';
import { groupByLocation } from './groupByLocation';
import { LocationHeading } from './LocationHeading';

type Props = {
  list: ApiList<Screen>;
  filter: ScreenFilter;
  counts: ScreenCounts | undefined;
  selection: Selection;
  empty: EmptyStateProps;
};

export function ScreenGroups({ list, filter, counts, selection, empty }: Props): ReactElement {
  const nav = useNav();
  const { allowed } = useEditGuard();
  const { chosen, toggle, toggleLocation } = selection;
  const rows = useMemo(() => list.items && groupByLocation(list.items), [list.items]);
  const batches = useMemo(() => batchesOf(list.items ?? []), [list.items]);
  const open = useCallback(({ id }: Screen) => nav.navigate('ScreenDetail', { id }), [nav]);
  return (
    <PagedList
      cards
      key={JSON.stringify(filter)}
      list={{ ...list, items: rows }}
      empty={empty}
      getItemType={(row) => ('screens' in row ? 'heading' : 'screen')}
      renderItem={({ item }) => {
        if (!('screens' in item)) {
          return (
            <ScreenCard
              screen={item}
              batch={batches.get(item.id)}
              selected={chosen ? isChosen(chosen, item) : undefined}
              onPress={chosen ? toggle : open}
              onLongPress={allowed ? toggle : undefined}
            />
          );
        }
        const selected =
          chosen !== null && item.screens.every((screen) => isChosen(chosen, screen));
        return (
          <LocationHeading
            name={item.name}
            count={counts?.by_location[item.id] ?? item.screens.length}
            selected={selected}
            onToggle={() => toggleLocation({ ...filter, location_id: item.id }, !selected)}
          />
        );
      }}
    />
  );
}
