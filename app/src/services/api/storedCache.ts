// Keeps the cache on the phone, per account, so that every list opens offline.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

const PREFIX = 'cache:';
/** In bytes. Android cannot read back a stored value of more than 2 MB. */
const BUDGET = 1_500_000;
/** Writing all of a long list stutters its scrolling, and the next start would refetch each page. */
const STORED_PAGES = 4;

function storedPart({
  state,
  queryKey,
}: PersistedClient['clientState']['queries'][number]): unknown {
  if (queryKey.at(-1) !== 'pages') return state.data;
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, STORED_PAGES), pageParams: pageParams.slice(0, STORED_PAGES) };
}

/** Keeps the newest queries that fit, each as it last loaded well. */
export function serializeCache({ clientState, timestamp, buster }: PersistedClient): string {
  let room = BUDGET;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) =>
      JSON.stringify({
        ...query,
        state: {
          ...query.state,
          data: storedPart(query),
          status: 'success',
          error: null,
          fetchFailureReason: null,
        },
      }),
    )
    .filter((json) => {
      const bytes = new TextEncoder().encode(json).length;
      if (bytes > room) return false;
      room -= bytes;
      return true;
    });
  // Joined as text, so that nothing is stringified twice.
  const state = `{"mutations":[],"queries":[${queries.join(',')}]}`;
  return `{"timestamp":${timestamp},"buster":${JSON.stringify(buster)},"clientState":${state}}`;
}

export function storedCacheOptions(
  accountKey: string,
  isCurrent: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      key: PREFIX + accountKey,
      // In a task of its own, so that it does not lengthen the frame that shows the new data.
      async serialize(client) {
        await new Promise((resolve) => setTimeout(resolve));
        return serializeCache(client);
      },
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Writes are throttled, so one can fall due after sign-out.
        setItem: async (key, value) => isCurrent() && AsyncStorage.setItem(key, value),
      },
    }),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.gcTime > 0,
    },
  };
}

export async function clearStoredCaches(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
}
