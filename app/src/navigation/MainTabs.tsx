// The signed-in app: one navigation container over five tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { t } from '../services/i18n';
import { useTheme } from '../theme';
import { dropOpenedLink, linking } from './linking';
import { TabBar, TABS, useTabBarPosition } from './TabBar';
import { TabStack } from './TabStack';
import { rootNav } from './useNav';

const Tabs = createBottomTabNavigator();

export function MainTabs(): ReactElement {
  const { dark, colors } = useTheme();
  const tabBarPosition = useTabBarPosition();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors],
  );
  return (
    <NavigationContainer
      ref={rootNav}
      linking={linking}
      onReady={dropOpenedLink}
      theme={theme}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}>
      <Tabs.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition }}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={`${name}Tab`}>
            {() => <TabStack tab={name} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
