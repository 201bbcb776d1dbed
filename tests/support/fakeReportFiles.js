/**
 * The interface of src/platform/reportFiles.js, with the `contentByPath` that it holds and the
 * `sharedFiles` as {fileName, mimeType, content}. A printed file's content is its HTML.
 */
export function createFakeReportFiles() {
  const contentByPath = new Map();
  const sharedFiles = [];

  async function writeFile(path, content) {
    contentByPath.set(path, content);
  }

  return {
    contentByPath,
    sharedFiles,
    writeFile,
    printFile: jest.fn(writeFile),
    downloadFile: jest.fn((path, { url }) => writeFile(path, url)),
    getFreeBytes: jest.fn(async () => Infinity),
    shareFile: jest.fn(async (path, mimeType) => {
      const fileName = path.split("/").at(-1);
      sharedFiles.push({ fileName, mimeType, content: contentByPath.get(path) });
    }),
    async deletePath(deletedPath) {
      for (const path of contentByPath.keys()) {
        if (`${path}/`.startsWith(`${deletedPath}/`)) contentByPath.delete(path);
      }
    },
  };
}
