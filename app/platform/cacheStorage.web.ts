import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValue } from './keyValue';

const database = createStore('tth-records', 'values');

/** AsyncStorage is localStorage in a browser, and its 5 MB would not hold years of records. */
export const cacheStorage: KeyValue = {
  getItem: async (key) => (await get<string>(key, database)) ?? null,
  setItem: (key, value) => set(key, value, database),
  removeItem: (key) => del(key, database),
  getAllKeys: () => keys<string>(database),
};
