// The scrolling body of a form or a detail view.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Loadable } from '../services/api/hooks';
import { space } from '../theme';
import { PullToRefresh } from './lists/PullToRefresh';

type Props = {
  /** Pulling down refetches it. */
  query?: Loadable;
  /** No padding or gaps, for rows that bring their own. */
  flush?: boolean;
  children: ReactNode;
};

export function ScrollBody({ query, flush, children }: Props): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={query && <PullToRefresh query={query} />}
      contentContainerStyle={[styles.body, !flush && styles.padded]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: space.xl },
  padded: { paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.lg },
});
