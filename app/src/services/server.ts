// Where the server is. The web build is served by it; on a phone it is a setting.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DEFAULT_ADDRESS: string =
  process.env.EXPO_PUBLIC_SERVER_URL ?? (Platform.OS === 'web' ? window.location.origin : '');

export const useServer = create<{ address: string }>()(
  persist(() => ({ address: DEFAULT_ADDRESS }), {
    name: 'server',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** The full address of a path on the server, such as an asset's `thumbnail_url`. */
export function serverUrl(path: string): string {
  return useServer.getState().address + path;
}
