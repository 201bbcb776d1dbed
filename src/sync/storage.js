import { splitIntoBatches } from "../lib/arrays";

// Bounds the memory that one call to the native storage module needs.
export const STORAGE_BATCH_SIZE = 16;

export async function listKeys(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function readJson(storage, key) {
  return JSON.parse(await storage.getItem(key));
}

/** Returns a Map of key to stored string, or to null for a missing key. */
export async function readValues(storage, keys) {
  const valuesByKey = new Map();
  for (const batch of splitIntoBatches(keys, STORAGE_BATCH_SIZE)) {
    const entries = await storage.multiGet(batch);
    entries.forEach(([key, value]) => valuesByKey.set(key, value));
  }
  return valuesByKey;
}

export async function removeKeys(storage, keys) {
  if (keys.length > 0) await storage.multiRemove(keys);
}
