// The root: theme, icons and messages around the sign-in gate.
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Gate } from './accounts/Gate';
import { Icon } from './components/Icon';
import { FeedbackHost } from './components/overlays/FeedbackHost';
import { darkTheme, lightTheme } from './theme';

const PAPER: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

export function App(): ReactElement {
  // Nothing waits for it: text shows at once and icons follow.
  useFonts({ MaterialDesignIcons: iconFont });
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider>
        <PaperProvider theme={theme} settings={PAPER}>
          <StatusBar style="auto" />
          <Gate />
          <FeedbackHost />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
