// A list of server rows with every state: loading, empty, failed, offline, and more on scrolling.
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ApiList } from '../../services/api/hooks';
import { useOnline } from '../../services/connection';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { Button } from '../Button';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { NotLoaded } from '../NotLoaded';
import { Spinner } from '../Spinner';
import { PullToRefresh } from './PullToRefresh';

type Props<T> = Omit<FlashListProps<T>, 'data'> & {
  /** From `useApiList`. To add headings or other rows: `{ ...list, items: rows }`. */
  list: ApiList<T>;
  empty: EmptyStateProps;
  /** Side padding and gaps, for cards. Rows bring their own. */
  cards?: boolean;
};

const Gap = (): ReactElement => <View style={styles.gap} />;

function MoreToCome({ list }: { list: ApiList<unknown> }): ReactElement {
  const online = useOnline();
  if (online && !list.error) return <Spinner />;
  return (
    <Button
      mode="text"
      label={t(online ? 'common.state.loadMore' : 'common.state.moreOffline')}
      disabled={!online}
      onPress={list.loadMore}
    />
  );
}

export function PagedList<T extends { id: string }>({
  list,
  empty,
  cards,
  ...rest
}: Props<T>): ReactElement {
  const { items, hasMore, isFetching, isPaused, error, loadMore } = list;
  // The end may be reached during a refetch, so the wish for more is kept until it can be met.
  const [endReachedAt, setEndReachedAt] = useState<number>();
  const wantsMore = hasMore && endReachedAt === items?.length && !isFetching && !isPaused && !error;
  useEffect(() => {
    if (wantsMore) loadMore();
  }, [wantsMore, loadMore]);

  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.id}
      onEndReached={() => setEndReachedAt(items?.length)}
      onEndReachedThreshold={1.5}
      refreshControl={<PullToRefresh query={list} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={cards ? styles.cards : styles.rows}
      ItemSeparatorComponent={cards ? Gap : undefined}
      ListEmptyComponent={items ? <EmptyState {...empty} /> : <NotLoaded query={list} />}
      ListFooterComponent={hasMore ? <MoreToCome list={list} /> : null}
      {...rest}
    />
  );
}

// The last row scrolls clear of a floating button.
const CLEARANCE = 88;

const styles = StyleSheet.create({
  rows: { paddingBottom: CLEARANCE },
  cards: { paddingBottom: CLEARANCE, paddingTop: space.xs, paddingHorizontal: space.lg },
  gap: { height: space.sm },
});
