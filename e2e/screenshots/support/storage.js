/** Calls `methodName` of the IndexedDB object store that dev/browser/storage.js uses. */
function callObjectStore(page, methodName, ...methodArguments) {
  return page.evaluate(
    async ([name, values]) => {
      const getResult = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await getResult(globalThis.indexedDB.open("storage"));
      const objectStore = database.transaction("values", "readwrite").objectStore("values");
      return getResult(objectStore[name](...values));
    },
    [methodName, methodArguments],
  );
}

export const listStorageKeys = (page) => callObjectStore(page, "getAllKeys");

export const setStorageValue = (page, key, value) => callObjectStore(page, "put", value, key);
