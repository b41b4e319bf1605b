// Pull-to-refresh for a scroll view's `refreshControl`.
import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme';
import { pullRefresh, type PullProps } from './pullRefresh';

export function PullToRefresh({ query, ...scrollView }: PullProps): ReactElement {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  return (
    <RefreshControl
      {...scrollView}
      refreshing={refreshing}
      onRefresh={() => void pullRefresh(query, setRefreshing)}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
