// The searchable list of rules: running, upcoming and ended.
import { ruleState } from '@signage/core/schedules/rule';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterBar } from '../../components/lists/FilterBar';
import { FilterButton } from '../../components/lists/FilterButton';
import { PagedList } from '../../components/lists/PagedList';
import { SearchField } from '../../components/lists/SearchField';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { RuleCard } from './RuleCard';
import type { RuleListState } from './useRuleList';

type Props = RuleListState & {
  /** Narrows the list to the place whose calendar is on show. */
  only?: { name: string; active: boolean; toggle: () => void };
};

export function RuleList({ list, counts, only, ...filters }: Props): ReactElement {
  const { search, state } = filters;
  const empty =
    search || state
      ? {
          icon: 'magnify',
          title: t('schedules.list.noneMatch'),
          hint: t('schedules.list.noneMatchHint'),
        }
      : {
          icon: 'calendar-clock',
          title: t('schedules.list.empty'),
          hint: t('schedules.list.emptyHint'),
        };
  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          label={t('schedules.list.search')}
          value={search}
          onChange={filters.onSearch}
        />
        <FilterBar>
          {only && (
            <FilterButton
              label={t('schedules.list.only', { name: only.name })}
              active={only.active}
              onPress={only.toggle}
            />
          )}
          {ruleState.options.map((each) => (
            <FilterButton
              key={each}
              label={t(`schedules.list.${each}`)}
              count={counts?.[each]}
              active={state === each}
              onPress={() => filters.setState(state === each ? undefined : each)}
            />
          ))}
        </FilterBar>
      </View>
      <PagedList
        cards
        list={list}
        empty={empty}
        renderItem={({ item }) => <RuleCard rule={item} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
});
