// The organisation's layouts, each with a small drawing.
import { layoutRoutes } from '@signage/core/layouts/api';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
import { LayoutDrawing, scaleToFit } from './canvas/LayoutDrawing';
import { summaryOf } from './words';

export function LayoutsView(): ReactElement {
  const nav = useNav();
  const { search, onSearch, q } = useSearch();
  const list = useApiList(layoutRoutes.list, { query: { q } }, { alsoOn: ['assets'] });
  const width = useWindowDimensions().width < 360 ? 80 : 128;
  const thumbnail = { width, height: (width * 9) / 16 };
  const empty = q
    ? noMatches()
    : { icon: 'view-quilt-outline', title: t('layouts.empty'), hint: t('layouts.emptyHint') };

  return (
    <Page
      title={t('layouts.title')}
      query={list}
      toolbar={<SearchField value={search} onChange={onSearch} />}
      fab={<EditFab label={t('layouts.new')} onPress={() => nav.push('LayoutDesigner')} />}>
      <PagedList
        list={list}
        empty={empty}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            description={summaryOf(item)}
            left={
              <View style={[styles.thumbnail, thumbnail]}>
                <LayoutDrawing
                  design={item}
                  cards={item.cards}
                  scale={scaleToFit(item, thumbnail)}
                />
              </View>
            }
            chevron
            onPress={() => nav.push('LayoutDesigner', { id: item.id })}
          />
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ thumbnail: { alignItems: 'center' } });
