import { DAY } from '@fullchair/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistQueryClientOptions,
  AsyncStorage as Storage,
} from '@tanstack/react-query-persist-client';

// Android can't read back a stored value of more than about 2 MB.
const CHUNK = /[^]{1,400000}/gu;

async function chunkKeys(key: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((stored) => stored.startsWith(`${key}/`)).sort();
}

const chunkedStorage: Storage = {
  getItem: async (key) =>
    (await AsyncStorage.multiGet(await chunkKeys(key))).map(([, chunk]) => chunk).join(''),
  removeItem: async (key) => AsyncStorage.multiRemove(await chunkKeys(key)),
  async setItem(key, value) {
    const chunks = (value.match(CHUNK) ?? []).map((chunk, index): [string, string] => [
      `${key}/${100 + index}`,
      chunk,
    ]);
    await AsyncStorage.multiSet(chunks);
    await AsyncStorage.multiRemove((await chunkKeys(key)).slice(chunks.length));
  },
};

/** Spread into a query to keep its data across restarts. */
export const KEPT_OFFLINE = { meta: { isKept: true }, gcTime: Infinity };

export const OFFLINE_CACHE: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: chunkedStorage,
    key: 'offline-cache',
    throttleTime: 500,
  }),
  maxAge: 90 * DAY,
  // Raise this when a kept response changes shape.
  buster: '1',
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.isKept === true && state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: KEPT_OFFLINE } },
};
