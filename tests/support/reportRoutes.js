export const REPORT_TEXT = "<h1>प्रमाण é</h1>";
export const ARCHIVE_SUMMARY = {
  fileName: "Evidence - QMS.zip",
  sizeBytes: 4 * 1024 * 1024,
  fileCount: 12,
  missingFileCount: 0,
  requirementCount: 4,
  evidencedRequirementCount: 3,
};

/** Sends the body one byte at a time, so that every multi-byte character spans chunks. */
function createResponse(headers) {
  const chunks = Array.from(new TextEncoder().encode(REPORT_TEXT), (byte) => Uint8Array.of(byte));
  const read = async () => ({ done: chunks.length === 0, value: chunks.shift() });
  return { ok: true, headers: new Map(headers), body: { getReader: () => ({ read }) } };
}

/**
 * Answers the report routes, which the fake API lacks, on `device`. Without `isAttachment` a report
 * is a captive portal's page. `summary` overrides fields of ARCHIVE_SUMMARY.
 */
export function serveReports(device, { summary, isAttachment = true } = {}) {
  const { fetch } = device.services;
  device.services.fetch = async (url, init) => {
    const [, extension] = url.match(/report\.(html|xlsx)$/) ?? [];
    if (!extension) return fetch(url, init);
    const disposition = `attachment; filename*=utf-8''${encodeURIComponent(`Report é.${extension}`)}`;
    return createResponse(isAttachment ? [["Content-Disposition", disposition]] : []);
  };
  device.intercept(({ path }, send) =>
    path.endsWith("/evidence-archive")
      ? { status: 200, data: JSON.stringify({ ...ARCHIVE_SUMMARY, ...summary }), headers: {} }
      : send(),
  );
}

/** Makes the next archive download write a partial file, report `receivedBytes` and then hang. */
export function stallDownload(device, receivedBytes) {
  const { reportFiles } = device.services;
  reportFiles.downloadFile.mockImplementationOnce(async (path, { signal, onProgress }) => {
    await reportFiles.writeFile(path, "partial");
    onProgress(receivedBytes);
    await new Promise((resolve) => signal.addEventListener("abort", resolve));
    throw new Error("The download was aborted");
  });
}
