// Search, sort and the filters by type, above a grid.
import { assetSort } from '@signage/core/media/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '../../components/IconAction';
import { FilterBar } from '../../components/lists/FilterBar';
import { FilterButton } from '../../components/lists/FilterButton';
import { SearchField } from '../../components/lists/SearchField';
import { showActions } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';
import { space, useTheme } from '../../theme';
import type { Library } from './useLibrary';

type Props = { library: Library };

export function LibraryFilters({ library }: Props): ReactElement {
  const { colors } = useTheme();
  const { search, onSearch, sort, setSort, kinds, kind, setKind, counts } = library;
  const chooseSort = (): void =>
    showActions(
      t('media.sort.title'),
      assetSort.options.map((option) => ({
        label: t(`media.sort.${option}`),
        selected: option === sort,
        onPress: () => setSort(option),
      })),
    );
  return (
    <>
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchField value={search} onChange={onSearch} label={t('media.search')} />
        </View>
        <IconAction
          icon="sort"
          color={sort === 'newest' ? undefined : colors.primary}
          label={t('media.sort.current', { order: t(`media.sort.${sort}`) })}
          onPress={chooseSort}
        />
      </View>
      {kinds.length > 1 && !library.isEmpty && (
        <FilterBar>
          {kinds.map((option) => (
            <FilterButton
              key={option}
              label={t(`media.filter.${option}`)}
              count={counts?.[option]}
              active={option === kind}
              onPress={() => setKind(option === kind ? undefined : option)}
            />
          ))}
        </FilterBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: -space.md },
  search: { flex: 1 },
});
