// Choosing by name from a searchable list: one thing, or several.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ApiList } from '../../services/api/hooks';
import { space } from '../../theme';
import { EditRow } from '../EditControls';
import { noMatches, type EmptyStateProps } from '../EmptyState';
import { PagedList } from '../lists/PagedList';
import { Row, type RowProps } from '../lists/Row';
import { SearchField } from '../lists/SearchField';
import { Sheet } from './Sheet';

/** What a picker of one kind of thing is given. It is open for as long as it is rendered. */
export type PickerProps<T> = {
  title?: string;
  selectedIds?: readonly string[];
  multiple?: boolean;
  onPick: (item: T) => void;
  /** Adds a row such as "All locations", for a filter. */
  onPickAll?: () => void;
  onClose: () => void;
  /** Rows before the choices. */
  header?: ReactElement;
  footer?: ReactNode;
};

type Props<T> = PickerProps<T> & {
  title: string;
  /** From `useApiList`, or `localList` for choices that the app already holds. */
  list: ApiList<T>;
  search: string;
  onSearch: (text: string) => void;
  describe: (
    item: T,
  ) => Pick<RowProps, 'title' | 'description' | 'icon' | 'left' | 'value' | 'disabled'>;
  empty: EmptyStateProps;
  /** Under the search field, such as filters. */
  toolbar?: ReactNode;
  /** The row for `onPickAll`. */
  all?: Pick<RowProps, 'title' | 'icon'>;
  /** A row that makes a new choice. Only editors see it. */
  create?: { title: string; onPress: () => unknown };
};

export function localList<T>(items: T[]): ApiList<T> {
  const nothing = async (): Promise<void> => undefined;
  return {
    items,
    hasMore: false,
    isFetching: false,
    isPaused: false,
    error: null,
    dataUpdatedAt: 0,
    loadMore: nothing,
    refetch: nothing,
  };
}

export function PickerSheet<T extends { id: string }>(props: Props<T>): ReactElement {
  const { search, selectedIds, describe, onPick, onPickAll, all, create } = props;
  const header = (
    <>
      {all && onPickAll && (
        <Row {...all} mark="radio" checked={!selectedIds?.length} onPress={onPickAll} />
      )}
      {create && <EditRow icon="plus" {...create} />}
      {props.header}
    </>
  );
  return (
    <Sheet tall title={props.title} onClose={props.onClose} footer={props.footer}>
      <View style={styles.toolbar}>
        <SearchField value={search} onChange={props.onSearch} />
        {props.toolbar}
      </View>
      <PagedList
        list={props.list}
        empty={search ? noMatches() : props.empty}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <Row
            {...describe(item)}
            mark={selectedIds && (props.multiple ? 'checkbox' : 'radio')}
            checked={selectedIds?.includes(item.id)}
            onPress={() => onPick(item)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
});
