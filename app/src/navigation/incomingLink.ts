// The link that opened the app. It is held here through sign-in, until a view takes it.
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { create } from 'zustand';

export const BASE_PATH = '/app';

export const useIncomingLink = create<{ url: string | null }>(() => ({ url: null }));

/** What follows the app's own address: `pair?code=…` of a web, `signage://` or Expo Go link. */
export function pathOfLink(url: string): string {
  return url
    .replace(/^(https?:\/\/[^/]+|exps?:\/\/[^/]+(\/--)?|signage:\/\/)/, '')
    .replace(/^\/*(app(\/|(?=\?)|$))?/, '');
}

export async function watchLinks(): Promise<void> {
  useIncomingLink.setState({ url: await Linking.getInitialURL() });
  // In a browser a new link loads the page again.
  if (Platform.OS !== 'web')
    Linking.addEventListener('url', ({ url }) => useIncomingLink.setState({ url }));
}

/** Also takes the link out of the address bar, where it may hold a token. */
export function forgetLink(): void {
  if (Platform.OS === 'web') window.history.replaceState(null, '', `${BASE_PATH}/`);
  useIncomingLink.setState({ url: null });
}
