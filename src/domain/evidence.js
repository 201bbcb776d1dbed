import { MAX_EVIDENCE_BYTES } from "./limits";

const OFFICE_PREFIX = "application/vnd.openxmlformats-officedocument";

const MIME_TYPE_BY_EXTENSION = new Map([
  ["jpg", "image/jpeg"],
  ["jpeg", "image/jpeg"],
  ["png", "image/png"],
  ["heic", "image/heic"],
  ["heif", "image/heif"],
  ["webp", "image/webp"],
  ["gif", "image/gif"],
  ["tif", "image/tiff"],
  ["tiff", "image/tiff"],
  ["bmp", "image/bmp"],
  ["pdf", "application/pdf"],
  ["doc", "application/msword"],
  ["docx", `${OFFICE_PREFIX}.wordprocessingml.document`],
  ["xls", "application/vnd.ms-excel"],
  ["xlsx", `${OFFICE_PREFIX}.spreadsheetml.sheet`],
  ["ppt", "application/vnd.ms-powerpoint"],
  ["pptx", `${OFFICE_PREFIX}.presentationml.presentation`],
]);

export const EVIDENCE_MIME_TYPES = [...new Set(MIME_TYPE_BY_EXTENSION.values())];

/**
 * Returns the allowed MIME type that a picked file claims, or null. Pickers often report
 * application/octet-stream, so the extension counts too. The server judges the content.
 */
export function getEvidenceMimeType({ fileName, mimeType }) {
  if (EVIDENCE_MIME_TYPES.includes(mimeType)) return mimeType;
  return MIME_TYPE_BY_EXTENSION.get(fileName.split(".").pop().toLowerCase()) ?? null;
}

/** Returns the server's error code for a file that it would refuse, or null. */
export function getEvidenceFileError(file) {
  if (file.sizeBytes > MAX_EVIDENCE_BYTES) return "file_too_large";
  if (file.sizeBytes === 0) return "empty_file";
  return getEvidenceMimeType(file) ? null : "unsupported_file_type";
}
