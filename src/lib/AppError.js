/**
 * Any failure that the app can explain to the user. `code` is an error code of the API, or one of
 * network_error, storage_full, storage_unreadable, file_missing and no_viewer.
 */
export class AppError extends Error {
  constructor(code, { message, cause, status, fields, orgId, retryAfterSeconds } = {}) {
    super(message ?? `code=${code}`, { cause });
    this.name = "AppError";
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.orgId = orgId;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Awaits `promise`, and rethrows its failure as an AppError with `code`. */
export async function rethrowAs(code, promise) {
  try {
    return await promise;
  } catch (cause) {
    throw new AppError(code, { cause });
  }
}
