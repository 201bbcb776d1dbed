import { AppError, rethrowAs } from "../../lib/AppError";
import { ignoreFailure } from "../../lib/async";

const PDF_MIME_TYPE = "application/pdf";
const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const ZIP_MIME_TYPE = "application/zip";

async function mapNotImplementedError(request) {
  try {
    return await request;
  } catch (error) {
    throw error.status === 501 ? new AppError("reports_unavailable") : error;
  }
}

/**
 * Reports need a connection. Each action takes `{signal}` last, and shares nothing once it aborts.
 * A shared file outlives the share sheet, because Android's apps can read it after that has closed.
 */
export function createReportActions({ services, engine }) {
  const { reportFiles } = services;
  const { reports } = engine.api;
  const { userId } = engine.store.getState();
  const latestReportDirectory = `${userId}/report`;

  const deleteFiles = (path) => ignoreFailure(reportFiles.deletePath(path));
  const shareFile = (path, mimeType) =>
    rethrowAs("share_failed", reportFiles.shareFile(path, mimeType));

  async function fetchReport(request) {
    const report = await mapNotImplementedError(request);
    await deleteFiles(latestReportDirectory);
    return { path: `${latestReportDirectory}/${report.fileName}`, bytes: report.bytes };
  }

  async function shareAsPdf(request, { signal }) {
    const { path, bytes } = await fetchReport(request);
    const pdfPath = path.replace(/\.html$/, ".pdf");
    const html = new TextDecoder().decode(bytes);
    await rethrowAs("print_failed", reportFiles.printFile(pdfPath, html));
    if (!signal.aborted) await shareFile(pdfPath, PDF_MIME_TYPE);
  }

  async function shareGapReport(standardId, options) {
    const { path, bytes } = await fetchReport(reports.getGapReport(standardId, options));
    await rethrowAs("storage_full", reportFiles.writeFile(path, bytes));
    if (!options.signal.aborted) await shareFile(path, XLSX_MIME_TYPE);
  }

  /** `scope` is {standardId, chapterId?}. */
  function getArchiveSummary(scope, options) {
    return mapNotImplementedError(reports.getArchiveSummary(scope, options));
  }

  /**
   * Resolves with the `archive` of shareArchive and deleteArchive. Calls `onProgress` with
   * {receivedBytes, totalBytes}.
   */
  async function downloadArchive(scope, { signal, onProgress }) {
    // Read again: the size may have changed, and a native download cannot report the API's errors.
    const { fileName, sizeBytes } = await getArchiveSummary(scope, { signal });
    if (sizeBytes > (await reportFiles.getFreeBytes())) throw new AppError("storage_full");
    const directory = `${userId}/${services.createId()}`;
    const archive = { directory, path: `${directory}/${fileName}` };
    try {
      await reports.downloadArchive(scope, {
        signal,
        download: (request) => reportFiles.downloadFile(archive.path, request),
        onProgress: (receivedBytes) =>
          onProgress({ receivedBytes, totalBytes: Math.max(sizeBytes, receivedBytes) }),
      });
    } catch (error) {
      await deleteFiles(directory);
      throw error;
    }
    return archive;
  }

  return {
    shareAuditReport: (auditId, options) =>
      shareAsPdf(reports.getAuditReport(auditId, options), options),
    shareTrainingRecord: (sessionId, options) =>
      shareAsPdf(reports.getTrainingRecord(sessionId, options), options),
    shareGapReport,
    getArchiveSummary,
    downloadArchive,
    shareArchive: (archive) => shareFile(archive.path, ZIP_MIME_TYPE),
    deleteArchive: (archive) => deleteFiles(archive.directory),
    deleteReportFiles: () => deleteFiles(userId),
  };
}
