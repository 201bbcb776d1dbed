import openApiDocument from "../../server/openapi.json";
import { AppError } from "../../src/lib/AppError";
import { getErrorMessage, MESSAGE_BY_ERROR_CODE } from "../../src/lib/errorMessages";

test.each(openApiDocument.components.schemas.ErrorCode.enum)("%s has a user message", (code) => {
  expect(MESSAGE_BY_ERROR_CODE[code]).toEqual(expect.any(String));
});

test("an unexpected failure never shows its technical message", () => {
  expect(getErrorMessage(new TypeError("x is undefined"))).toBe("Something went wrong. Try again.");
});

test.each([
  [61, "2 minutes"],
  [3600, "1 hour"],
])("a rate limit of %i seconds says to wait %s", (retryAfterSeconds, expected) => {
  expect(getErrorMessage(new AppError("rate_limited", { retryAfterSeconds }))).toContain(expected);
});
