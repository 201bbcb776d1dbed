/**
 * Any failure that the app can explain to the user. `code` is an error code of the API, or one that
 * the app raises, such as network_error. errorMessages.js has them all.
 */
export class AppError extends Error {
  constructor(
    code,
    { message, cause, status, fields, orgId, organisationNames, rowNumber, retryAfterSeconds } = {},
  ) {
    super(message ?? `code=${code}`, { cause });
    this.name = "AppError";
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.orgId = orgId;
    this.organisationNames = organisationNames;
    this.rowNumber = rowNumber;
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
