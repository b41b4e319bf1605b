// Every screen, searched and filtered by the server, and changes to many at once.
import { screenRoutes } from '@signage/core/screens/api';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { EditFab, EditIconAction } from '../../components/EditControls';
import { IconAction } from '../../components/IconAction';
import { SearchField } from '../../components/lists/SearchField';
import { Page } from '../../components/Page';
import { useNav } from '../../navigation/useNav';
import type { ViewProps } from '../../navigation/views';
import { useApiList, useApiQuery } from '../../services/api/hooks';
import { t } from '../../services/i18n';
import { useSearch } from '../../services/useSearch';
import { AssignmentProgress, type Assignment } from '../AssignmentProgress';
import { BulkBar } from '../bulk/BulkBar';
import { toRequest, useSelection } from '../bulk/useSelection';
import { SCREEN_STATES } from '../LiveScreens';
import { ScreenFilters } from './ScreenFilters';
import { ScreenGroups } from './ScreenGroups';

const NO_FILTER = { status: undefined, location_id: undefined, tag_id: undefined };

export function ScreensView({ route }: ViewProps<'Screens'>): ReactElement {
  const nav = useNav();
  const { search, onSearch, q } = useSearch();
  const { status, location_id, tag_id } = route.params ?? {};
  const filter = useMemo(
    () => ({ q, status, location_id, tag_id }),
    [q, status, location_id, tag_id],
  );
  // Unfiltered by status, rows are patched where they stand and the list never shifts.
  const list = useApiList(
    screenRoutes.list,
    { query: filter },
    { alsoOn: status ? ['locations', SCREEN_STATES] : ['locations'] },
  );
  const counts = useApiQuery(
    screenRoutes.counts,
    { query: filter },
    { alsoOn: [SCREEN_STATES] },
  ).data;

  const selection = useSelection();
  const { chosen, forgetFilter } = selection;
  useEffect(forgetFilter, [forgetFilter, filter]);
  const [sent, setSent] = useState<Assignment>();

  const matching = counts?.matching ?? 0;
  const chosenLocation = chosen?.filter?.location_id;
  const count = !chosen?.filter
    ? (chosen?.ids.size ?? 0)
    : chosenLocation
      ? (counts?.by_location[chosenLocation] ?? 0)
      : matching;

  const pair = (): void => nav.navigate('PairScreen', { location_id });
  const clearFilters = (): void => {
    onSearch('');
    nav.setParams(NO_FILTER);
  };
  const filtered = Object.values(filter).some(Boolean);
  const empty = filtered
    ? {
        icon: 'magnify',
        title: t('screens.list.noMatches'),
        action: { label: t('screens.list.clear'), onPress: clearFilters },
      }
    : { icon: 'television', title: t('screens.empty'), hint: t('screens.emptyHint') };

  return (
    <Page
      title={t('screens.title')}
      query={list}
      actions={
        <>
          <IconAction
            icon="tag-multiple-outline"
            label={t('tags.title')}
            onPress={() => nav.navigate('Tags')}
          />
          <EditIconAction
            icon="checkbox-multiple-marked-outline"
            label={t('screens.list.selectScreens')}
            onPress={chosen ? selection.stop : selection.start}
          />
        </>
      }
      toolbar={
        (counts?.total !== 0 || filtered) && (
          <>
            <SearchField value={search} onChange={onSearch} label={t('screens.list.search')} />
            <ScreenFilters filter={filter} counts={counts} onChange={nav.setParams} />
            {sent && <AssignmentProgress {...sent} onDismiss={() => setSent(undefined)} />}
          </>
        )
      }
      fab={!chosen && <EditFab label={t('screens.pair.title')} onPress={pair} />}
      footer={
        chosen && (
          <BulkBar
            selection={toRequest(chosen)}
            count={count}
            extend={
              count < matching
                ? {
                    label: t('screens.list.selectAll', { count: matching }),
                    onPress: () => selection.selectAll(filter),
                  }
                : undefined
            }
            onAssigned={setSent}
            onDone={selection.stop}
          />
        )
      }>
      <ScreenGroups
        list={list}
        filter={filter}
        counts={counts}
        selection={selection}
        empty={empty}
      />
    </Page>
  );
}
