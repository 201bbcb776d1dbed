import { isWithinPath, saveBlob } from "./fileStore";

/** A page cannot write a PDF, so it opens the print dialog, which can save one. */
function openPrintDialog(html, fileName) {
  document.querySelector("iframe")?.remove();
  const frame = document.createElement("iframe");
  Object.assign(frame, { title: fileName, hidden: true, srcdoc: html });
  frame.addEventListener("load", () => frame.contentWindow.print());
  document.body.append(frame);
}

/** The interface of src/platform/reportFiles.js. Sharing a file downloads it. */
export function createReportFiles() {
  // A Blob, or the HTML of a printed file.
  const contentByPath = new Map();

  return {
    async writeFile(path, bytes) {
      contentByPath.set(path, new Blob([bytes]));
    },

    async deletePath(deletedPath) {
      for (const path of contentByPath.keys()) {
        if (isWithinPath(path, deletedPath)) contentByPath.delete(path);
      }
    },

    getFreeBytes: async () => Infinity,

    async printFile(path, html) {
      contentByPath.set(path, html);
    },

    async downloadFile(path, { url, headers, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`url=${url} answered status=${response.status}`);
      let receivedBytes = 0;
      const byteCounter = new TransformStream({
        transform(chunk, controller) {
          receivedBytes += chunk.length;
          onProgress(receivedBytes);
          controller.enqueue(chunk);
        },
      });
      contentByPath.set(path, await new Response(response.body.pipeThrough(byteCounter)).blob());
    },

    async shareFile(path, mimeType) {
      const content = contentByPath.get(path);
      const fileName = path.split("/").at(-1);
      if (content instanceof Blob) saveBlob(content, { fileName, mimeType });
      else openPrintDialog(content, fileName);
    },
  };
}
