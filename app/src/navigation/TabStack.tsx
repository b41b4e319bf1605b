// One tab: a stack that starts at the tab's own view and can hold any other.
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { CrashNotice } from './CrashNotice';
import { VIEWS } from './features';
import type { TabName } from './views';

const Stack = createStackNavigator();

type Props = { tab: TabName };

export function TabStack({ tab }: Props): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={tab}
      screenOptions={{ headerShown: false, cardStyle: styles.card }}
      screenLayout={({ children }) => (
        <ErrorBoundary FallbackComponent={CrashNotice}>{children}</ErrorBoundary>
      )}>
      {VIEWS.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} getComponent={component as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

// Without a height of its own, a card on the web grows with its list and nothing scrolls.
const styles = StyleSheet.create({ card: { flex: 1 } });
