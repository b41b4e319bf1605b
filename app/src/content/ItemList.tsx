// The layouts or the apps in the item picker.
import { findApp } from '@signage/content-apps/catalogue';
import { appRoutes, type AppInstance } from '@signage/core/apps/api';
import { layoutRoutes, type LayoutDetail } from '@signage/core/layouts/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../apps/AppIcon';
import { noMatches } from '../components/EmptyState';
import { PagedList } from '../components/lists/PagedList';
import { Row, type RowProps } from '../components/lists/Row';
import { SearchField } from '../components/lists/SearchField';
import { useApiList, type ApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useSearch } from '../services/useSearch';
import { space } from '../theme';
import { CardThumbnail } from './CardThumbnail';
import { summariseLayout } from './words';

type Entry = AppInstance | LayoutDetail;

function describe(entry: Entry): Pick<RowProps, 'description' | 'left'> {
  if ('app_key' in entry)
    return { description: findApp(entry.app_key)?.name, left: <AppIcon appKey={entry.app_key} /> };
  const thumbnail_url = entry.cards.find((card) => card.thumbnail_url)?.thumbnail_url ?? null;
  return {
    description: summariseLayout(entry),
    left: <CardThumbnail card={{ kind: 'layout', thumbnail_url, app_key: null }} />,
  };
}

type Props = {
  type: 'layout' | 'app';
  icon: string;
  selectedIds: readonly string[];
  onPick: (id: string) => void;
  onCreate: (() => void) | undefined;
};

export function ItemList({ type, icon, selectedIds, onPick, onCreate }: Props): ReactElement {
  const { q, search, onSearch } = useSearch();
  const layouts = useApiList(layoutRoutes.list, { query: { q } }, { enabled: type === 'layout' });
  const apps = useApiList(appRoutes.list, { query: { q } }, { enabled: type === 'app' });
  const list: ApiList<Entry> = type === 'layout' ? layouts : apps;
  const empty = {
    icon,
    title: t(`content.empty.${type}`),
    hint: t(`content.emptyHint.${type}`),
    action: onCreate && { label: t(`content.create.${type}`), onPress: onCreate, edits: true },
  };
  return (
    <>
      <View style={styles.search}>
        <SearchField value={search} onChange={onSearch} />
      </View>
      <PagedList
        list={list}
        empty={q ? noMatches() : empty}
        renderItem={({ item }) => (
          <Row
            {...describe(item)}
            title={item.name}
            mark="checkbox"
            checked={selectedIds.includes(item.id)}
            onPress={() => onPick(item.id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
