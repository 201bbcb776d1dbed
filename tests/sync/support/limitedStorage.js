import appConfig from "../../../app.json";
import { createMemoryStorage } from "../../../dev/fake-api/memoryStorage";

const MEBIBYTE = 1024 * 1024;
// The size of Android's CursorWindow. A larger value can be written, but never read.
const MAX_READABLE_BYTES = 2 * MEBIBYTE;

const [, { sizeMegabytes }] = appConfig.expo.plugins.find(
  (plugin) => plugin[0] === "./plugins/withAsyncStorageSize",
);

/**
 * AsyncStorage with Android's size limits and iOS's non-atomic `multiSet`. `shouldFailWrite(key)`
 * may be replaced to fail the write of one key.
 */
export function createLimitedStorage() {
  const memoryStorage = createMemoryStorage();
  const sizeByKey = new Map();

  function checkReadable(key) {
    if (sizeByKey.get(key) > MAX_READABLE_BYTES) throw new Error("Row too big for CursorWindow");
  }

  const storage = {
    maxTotalBytes: sizeMegabytes * MEBIBYTE,
    writtenBytes: 0,
    shouldFailWrite: () => false,
    getTotalBytes: () => [...sizeByKey.values()].reduce((sum, size) => sum + size, 0),
    getLargestValueBytes: () => Math.max(...sizeByKey.values()),

    getAllKeys: memoryStorage.getAllKeys,
    async getItem(key) {
      checkReadable(key);
      return memoryStorage.getItem(key);
    },
    async multiGet(keys) {
      keys.forEach(checkReadable);
      return memoryStorage.multiGet(keys);
    },
    async setItem(key, value) {
      const sizeBytes = Buffer.byteLength(value);
      const totalBytes = storage.getTotalBytes() - (sizeByKey.get(key) ?? 0) + sizeBytes;
      if (totalBytes > storage.maxTotalBytes || storage.shouldFailWrite(key)) {
        throw new Error("database or disk is full");
      }
      sizeByKey.set(key, sizeBytes);
      storage.writtenBytes += sizeBytes;
      // The native side stores UTF-8, which has no encoding for half of a surrogate pair.
      await memoryStorage.setItem(key, value.toWellFormed());
    },
    async multiSet(entries) {
      for (const [key, value] of entries) await storage.setItem(key, value);
    },
    removeItem: (key) => storage.multiRemove([key]),
    async multiRemove(keys) {
      keys.forEach((key) => sizeByKey.delete(key));
      await memoryStorage.multiRemove(keys);
    },
  };
  return storage;
}
