// The organisation's sites, and which have screens in trouble.
import { locationRoutes } from '@signage/core/locations/api';
import { screenRoutes } from '@signage/core/screens/api';
import type { ScreenStatus } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { EditFab } from '../components/EditControls';
import { noMatches } from '../components/EmptyState';
import { PagedList } from '../components/lists/PagedList';
import { Row, type RowProps } from '../components/lists/Row';
import { SearchField } from '../components/lists/SearchField';
import { Page } from '../components/Page';
import { useNav } from '../navigation/useNav';
import { SCREEN_STATES } from '../screens/LiveScreens';
import { STATUS_LOOK } from '../screens/status';
import { useApiList, useApiQuery } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useSearch } from '../services/useSearch';
import { useTheme } from '../theme';
import { MuteAction } from './MuteAction';
import { zoneLabel } from './timeZones';

/** How many screens have a status, by location id. */
function useScreensBySite(status: ScreenStatus): Record<string, number> {
  const counts = useApiQuery(
    screenRoutes.counts,
    { query: { status } },
    { alsoOn: [SCREEN_STATES] },
  );
  return counts.data?.by_location ?? {};
}

export function LocationsView(): ReactElement {
  const nav = useNav();
  const { search, onSearch, q } = useSearch();
  const list = useApiList(locationRoutes.list, { query: { q } }, { alsoOn: ['screens'] });
  const offline = useScreensBySite('offline');
  const attention = useScreensBySite('attention');
  const { tones } = useTheme();
  const lookOf = (id: string): Pick<RowProps, 'icon' | 'iconColor'> | undefined => {
    if (!offline[id] && !attention[id]) return undefined;
    const { icon, tone } = STATUS_LOOK[offline[id] ? 'offline' : 'attention'];
    return { icon, iconColor: tones[tone].main };
  };
  return (
    <Page
      title={t('locations.title')}
      query={list}
      toolbar={<SearchField value={search} onChange={onSearch} label={t('locations.search')} />}
      fab={<EditFab label={t('locations.new')} onPress={() => nav.navigate('LocationEditor')} />}>
      <PagedList
        list={list}
        empty={
          q
            ? noMatches()
            : {
                icon: 'map-marker-outline',
                title: t('locations.empty'),
                hint: t('locations.emptyHint'),
              }
        }
        renderItem={({ item }) => (
          <Row
            icon="map-marker-outline"
            {...lookOf(item.id)}
            title={item.name}
            description={[
              t('screens.count', { count: item.screen_count }),
              offline[item.id] && t('locations.offline', { count: offline[item.id] }),
              attention[item.id] && t('locations.attention', { count: attention[item.id] }),
              item.address || zoneLabel(item.time_zone),
              item.muted && t('locations.muted'),
            ]
              .filter(Boolean)
              .join(' · ')}
            right={<MuteAction location={item} />}
            onPress={() => nav.navigate('LocationEditor', { id: item.id })}
          />
        )}
      />
    </Page>
  );
}
