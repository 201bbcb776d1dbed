const CODES_BY_STATUS = {
  401: ["unauthenticated", "invalid_credentials"],
  403: ["not_a_member", "role_forbidden", "email_unverified", "invite_email_mismatch"],
  404: ["not_found"],
  413: ["file_too_large", "body_too_large"],
  415: ["unsupported_file_type"],
  422: [
    "validation_failed",
    "invalid_code",
    "wrong_password",
    "comment_required",
    "reason_required",
    "root_cause_required",
    "invalid_date_range",
    "due_date_in_past",
    "empty_file",
  ],
  500: ["internal_error"],
  501: ["not_implemented"],
};
const RULE_VIOLATION_STATUS = 409;

/** An error answer of the API. `response` is its {status, data}. */
export class ApiError extends Error {
  constructor(code, details) {
    super(`The fake API answered code=${code}`);
    const entry = Object.entries(CODES_BY_STATUS).find(([, codes]) => codes.includes(code));
    this.response = {
      status: entry ? Number(entry[0]) : RULE_VIOLATION_STATUS,
      data: { code, message: this.message, ...details },
    };
  }
}

/** Throws unless `code`, the result of a get…Error function, is null. */
export function throwIfError(code) {
  if (code) throw new ApiError(code);
}

export function parseBody(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  const fields = Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
  throw new ApiError("validation_failed", { fields });
}
