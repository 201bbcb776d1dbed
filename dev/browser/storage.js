import { createStore, del, delMany, get, getMany, keys, set, setMany } from "idb-keyval";

/** The AsyncStorage API over IndexedDB. Its own web version uses localStorage, limited to 5 MB. */
export function createStorage() {
  const store = createStore("storage", "values");
  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    async multiGet(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
    getAllKeys: () => keys(store),
  };
}
