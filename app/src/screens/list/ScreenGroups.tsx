// The rows of the Screens list, under their locations.
import type { Page } from '@signage/core/api/page';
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
import { groupByLocation } from './groupByLocation';
import { LocationHeading } from './LocationHeading';

type Props = {
  list: ApiList<Screen> & { pages: Page<Screen>[] | undefined };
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
  // Only the pages in sight are asked what they play, and a new page redraws no earlier card.
  const pageOf = useMemo(
    () => new Map(list.pages?.flatMap(({ items }) => items.map(({ id }) => [id, items]))),
    [list.pages],
  );
  const open = useCallback(({ id }: Screen) => nav.navigate('ScreenDetail', { id }), [nav]);
  const selectAt = useCallback(
    (location_id: string, select: boolean) => toggleLocation({ ...filter, location_id }, select),
    [filter, toggleLocation],
  );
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
              batch={pageOf.get(item.id)}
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
            id={item.id}
            name={item.name}
            count={counts?.by_location[item.id] ?? item.screens.length}
            selected={selected}
            onSelect={selectAt}
          />
        );
      }}
    />
  );
}
