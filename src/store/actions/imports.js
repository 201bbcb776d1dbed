import { MAX_IMPORT_BYTES } from "../../domain/limits";
import { AppError, rethrowAs } from "../../lib/AppError";
import { ignoreFailure } from "../../lib/async";

// Android's providers give CSV files many MIME types, and the server judges by content anyway.
const ANY_MIME_TYPE = "*/*";

export function createImportActions({ services, engine }) {
  const { pickers, cachedFiles } = services;

  /** Resolves with a picker's {uri, fileName, mimeType, sizeBytes}, or null when cancelled. */
  async function pickImportFile() {
    const { files } = await pickers.pickDocuments([ANY_MIME_TYPE], { isMultiple: false });
    return files[0] ?? null;
  }

  /** Uploads `file` for the server to parse. `choices` is {sheetName?, codeColumn?, textColumn?, chapterColumn?}. */
  async function previewImportFile(file, choices = {}) {
    if (file.sizeBytes > MAX_IMPORT_BYTES) throw new AppError("import_too_large");
    const path = `imports/${services.createId()}`;
    await rethrowAs("unreadable_file", cachedFiles.copyFile(file.uri, path));
    try {
      const part = await cachedFiles.createUploadPart(path, file.mimeType);
      return await engine.api.imports.preview({ ...choices, file: part });
    } catch (error) {
      throw error.status === 501 ? new AppError("file_import_unavailable") : error;
    } finally {
      await ignoreFailure(cachedFiles.deletePath(path));
    }
  }

  const releaseImportFile = (file) => ignoreFailure(pickers.deletePickedFile(file.uri));

  return { pickImportFile, previewImportFile, releaseImportFile };
}
