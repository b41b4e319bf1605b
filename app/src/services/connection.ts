// Whether the server can be reached, and whether live updates are arriving.
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { serverUrl } from './server';

type Connection = { online: boolean; live: 'connecting' | 'live' | 'dropped' };

export const useConnection = create<Connection>(() => ({ online: true, live: 'connecting' }));

export function useOnline(): boolean {
  return useConnection((state) => state.online);
}

export function setOnline(online: boolean): void {
  useConnection.setState({ online });
  onlineManager.setOnline(online);
}

/** Asks now, after a sign that the connection has changed. */
export function checkConnection(): void {
  void NetInfo.refresh();
}

/** "Online" means that our server answers: a shop's network may have no internet, or only that. */
export function watchConnection(): () => void {
  onlineManager.setEventListener(() => undefined);
  NetInfo.configure({
    reachabilityUrl: serverUrl('/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  const stop = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable !== null) setOnline(isInternetReachable);
  });
  // In Chromium, netinfo listens only for changes of the network's kind.
  const events = Platform.OS === 'web' ? ['online', 'offline'] : [];
  for (const event of events) window.addEventListener(event, checkConnection);
  return () => {
    stop();
    for (const event of events) window.removeEventListener(event, checkConnection);
  };
}
