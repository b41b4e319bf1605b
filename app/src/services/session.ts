// Who is signed in. The tokens outlive the app; the cache lasts only as long as the account.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Session } from '@signage/core/accounts/api';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { queryClient } from './api/cache';
import { clearStoredCaches } from './api/storedCache';
import { dismissDialogs } from './feedback/dialogs';

type State = { session: Session | null };

export const useSession = create<State>()(
  persist((): State => ({ session: null }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Names one user in one organisation. Whatever is stored for them is stored under it. */
export function accountKey({ session }: State = useSession.getState()): string | null {
  return session && `${session.user_id}:${session.organization_id}`;
}

/** After signing in, switching organisation or a refresh; null signs out on this device only. */
export function setSession(session: Session | null): void {
  useSession.setState({ session });
}

useSession.subscribe((now, before) => {
  if (!before.session || accountKey(now) === accountKey(before)) return;
  queryClient.clear();
  dismissDialogs();
  void clearStoredCaches();
});
