/**
 * The interface of src/platform/fileStore.js. `filesByUri` is the device's whole file system, so
 * that a file can be copied from a picker or from another store.
 */
export function createMemoryFileStore(filesByUri, directoryName) {
  const rootUri = `file:///${directoryName}/`;

  const listPaths = (parentPath) =>
    [...filesByUri.keys()]
      .filter((uri) => uri.startsWith(rootUri))
      .map((uri) => uri.slice(rootUri.length))
      .filter((path) => !parentPath || `${path}/`.startsWith(`${parentPath}/`));

  async function writeFile(path, bytes) {
    filesByUri.set(rootUri + path, { bytes, modifiedAt: Date.now() });
  }

  return {
    writeFile,
    async copyFile(sourceUri, path) {
      if (!filesByUri.has(sourceUri)) throw new Error(`sourceUri=${sourceUri} does not exist`);
      await writeFile(path, filesByUri.get(sourceUri).bytes);
    },
    getUri: async (path) => (filesByUri.has(rootUri + path) ? rootUri + path : null),
    deletePath: async (parentPath) =>
      listPaths(parentPath).forEach((path) => filesByUri.delete(rootUri + path)),
    listFiles: async (directoryPath) =>
      listPaths(directoryPath).map((path) => {
        const { bytes, modifiedAt } = filesByUri.get(rootUri + path);
        return { path, sizeBytes: bytes.length, modifiedAt };
      }),
    async createUploadPart(path, mimeType) {
      const file = filesByUri.get(rootUri + path);
      return file ? new Blob([file.bytes], { type: mimeType }) : null;
    },
  };
}
