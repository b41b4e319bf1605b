// The frame of every view: app bar, offline notice and a readable column, clear of the keyboard.
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useInView } from '../navigation/useInView';
import type { Loadable } from '../services/api/hooks';
import { COLUMN, space, useTheme } from '../theme';
import { FreshnessNotice } from './FreshnessNotice';
import { TopBar, type TopBarProps } from './TopBar';

type Props = TopBarProps & {
  /** The view's main data: it drives the loading line and "last updated". */
  query?: Loadable;
  /** Stays under the app bar, such as a search field and filters. */
  toolbar?: ReactNode;
  /** Stays at the bottom, such as a Save button or a selection bar. */
  footer?: ReactNode;
  fab?: ReactNode;
  children: ReactNode;
};

export function Page({
  query,
  toolbar,
  footer,
  fab,
  children,
  loading,
  ...bar
}: Props): ReactElement {
  const { colors } = useTheme();
  // In a browser, a covered view would otherwise still take keyboard focus.
  const covered = { inert: !useInView() };
  return (
    <KeyboardAvoidingView
      {...covered}
      role="main"
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.column}>
        <TopBar {...bar} loading={loading || query?.isFetching} />
        <FreshnessNotice query={query} />
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        <View style={styles.fill}>
          {children}
          {fab}
        </View>
        {footer ? (
          <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>{footer}</View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  toolbar: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    gap: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
