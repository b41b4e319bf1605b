// The organisation's sites.
import { locationRoutes } from '@signage/core/locations/api';
import type { ReactElement } from 'react';
import { EditFab } from '../components/EditControls';
import { noMatches } from '../components/EmptyState';
import { PagedList } from '../components/lists/PagedList';
import { Row } from '../components/lists/Row';
import { SearchField } from '../components/lists/SearchField';
import { Page } from '../components/Page';
import { useNav } from '../navigation/useNav';
import { useApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useSearch } from '../services/useSearch';
import { MuteAction } from './MuteAction';
import { zoneLabel } from './timeZones';

export function LocationsView(): ReactElement {
  const nav = useNav();
  const { search, onSearch, q } = useSearch();
  const list = useApiList(locationRoutes.list, { query: { q } }, { alsoOn: ['screens'] });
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
            title={item.name}
            description={[
              t('screens.count', { count: item.screen_count }),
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
