import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { createFileStore } from "./fileStore";

// In points. Only iOS reads `margins`; Android takes the same ones from the page's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 45, left: 40 } };

/** Creates and shares files under `rootDirectory`, addressed as in createFileStore. */
export function createReportFiles(rootDirectory) {
  const { copyFile, deletePath, writeFile } = createFileStore(rootDirectory);
  const getFile = (path) => new File(rootDirectory, path);

  return {
    writeFile,
    deletePath,
    getFreeBytes: async () => Paths.availableDiskSpace,

    async printFile(path, html) {
      const { uri } = await printToFileAsync({ html, ...A4_PAGE });
      try {
        await copyFile(uri, path);
      } finally {
        new File(uri).delete();
      }
    },

    /** The body goes from the socket to the disk natively. A failure can leave a partial file. */
    async downloadFile(path, { url, headers, signal, onProgress }) {
      const file = getFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },

    /** Resolves when the share sheet closes. On Android the chosen app may read the file later. */
    shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
  };
}
