import { createStore, delMany, entries, get, keys, set } from "idb-keyval";

export async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

export function saveBlob(blob, { fileName, mimeType }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([blob], { type: mimeType }));
  link.download = fileName;
  link.click();
}

export function isWithinPath(path, parentPath) {
  return parentPath === "" || path === parentPath || path.startsWith(`${parentPath}/`);
}

/** The interface of src/platform/fileStore.js, as one IndexedDB database of Files by path. */
export function createFileStore(databaseName) {
  const store = createStore(databaseName, "files");
  const objectUrlByPath = new Map();

  async function writeFile(path, content) {
    await set(path, new File([content], path.split("/").at(-1)), store);
    objectUrlByPath.delete(path);
  }

  return {
    writeFile,

    // Reads the bytes, because a Blob from a file input only refers to the file on disk.
    async copyFile(sourceUri, path) {
      const blob = await readBlob(sourceUri);
      await writeFile(path, await blob.arrayBuffer());
    },

    async getUri(path) {
      const file = await get(path, store);
      if (!file) {
        return null;
      }
      if (!objectUrlByPath.has(path)) {
        objectUrlByPath.set(path, URL.createObjectURL(file));
      }
      return objectUrlByPath.get(path);
    },

    async deletePath(deletedPath) {
      const paths = (await keys(store)).filter((path) => isWithinPath(path, deletedPath));
      await delMany(paths, store);
      for (const path of paths) {
        URL.revokeObjectURL(objectUrlByPath.get(path));
        objectUrlByPath.delete(path);
      }
    },

    async listFiles(directoryPath) {
      return (await entries(store))
        .filter(([path]) => isWithinPath(path, directoryPath))
        .map(([path, file]) => ({ path, sizeBytes: file.size, modifiedAt: file.lastModified }));
    },

    async createUploadPart(path, mimeType) {
      const file = await get(path, store);
      return file ? new File([file], file.name, { type: mimeType }) : null;
    },
  };
}
