// The bottom bar, or on a wide window a rail: outline icons that fill when active.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { CappedText } from '../components/CappedText';
import { Icon } from '../components/Icon';
import { t } from '../services/i18n';
import { COLUMN, space, useTheme } from '../theme';
import type { TabName } from './views';

const RAIL_WIDTH = 96;

export const TABS: { name: TabName; icons: [idle: string, active: string] }[] = [
  { name: 'Dashboard', icons: ['view-dashboard-outline', 'view-dashboard'] },
  { name: 'Screens', icons: ['television', 'television-box'] },
  { name: 'Media', icons: ['image-multiple-outline', 'image-multiple'] },
  { name: 'Playlists', icons: ['play-box-multiple-outline', 'play-box-multiple'] },
  { name: 'More', icons: ['dots-horizontal-circle-outline', 'dots-horizontal-circle'] },
];

export function useTabBarPosition(): 'left' | 'bottom' {
  return useWindowDimensions().width >= COLUMN + 2 * RAIL_WIDTH ? 'left' : 'bottom';
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const rail = useTabBarPosition() === 'left';
  return (
    <View
      role="navigation"
      style={{ backgroundColor: colors.elevation.level2, paddingBottom: insets.bottom }}>
      <View
        role="tablist"
        style={
          rail ? [styles.rail, { marginTop: insets.top, marginLeft: insets.left }] : styles.bar
        }>
        {TABS.map(({ name, icons }) => {
          const route = state.routes.find((candidate) => candidate.name === `${name}Tab`);
          if (!route) return null;
          const active = route === state.routes[state.index];
          const color = active ? colors.onPrimaryContainer : colors.onSurfaceVariant;
          const open = (): void => {
            // The tab's stack hears this, and returns to its first view if it is already open.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!active)
              navigation.dispatch({ ...CommonActions.navigate(route.name), target: state.key });
          };
          return (
            <TouchableRipple
              key={name}
              role="tab"
              aria-selected={active}
              onPress={open}
              style={[styles.tab, rail && styles.onRail]}>
              <>
                <View style={[styles.mark, active && { backgroundColor: colors.primaryContainer }]}>
                  <Icon name={icons[active ? 1 : 0]} color={color} />
                </View>
                <CappedText
                  variant="labelMedium"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.15}
                  style={[styles.label, { color }, active && styles.active]}>
                  {t(`common.tab.${name}`)}
                </CappedText>
              </>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 68, width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  rail: { width: RAIL_WIDTH, paddingTop: space.sm },
  onRail: { flexGrow: 0, height: 68 },
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  mark: {
    width: 56,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  label: { letterSpacing: 0 },
  active: { fontWeight: '700' },
});
