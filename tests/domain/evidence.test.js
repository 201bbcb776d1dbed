import { getEvidenceFileError, getEvidenceMimeType } from "../../src/domain/evidence";
import { MAX_EVIDENCE_BYTES } from "../../src/domain/limits";
import { getEvidenceChangeError } from "../../src/domain/tasks";

const PDF = { fileName: "policy.pdf", mimeType: "application/pdf", sizeBytes: 1000 };

test.each([
  ["a file of exactly 25 MB", { sizeBytes: MAX_EVIDENCE_BYTES }, null],
  ["a file one byte over 25 MB", { sizeBytes: MAX_EVIDENCE_BYTES + 1 }, "file_too_large"],
  ["an empty file", { sizeBytes: 0 }, "empty_file"],
  ["an HTML file", { fileName: "page.html", mimeType: "text/html" }, "unsupported_file_type"],
  ["an SVG image", { fileName: "logo.svg", mimeType: "image/svg+xml" }, "unsupported_file_type"],
])("the file error of %s", (_name, fields, expected) => {
  expect(getEvidenceFileError({ ...PDF, ...fields })).toBe(expected);
});

test("the extension gives the type when the picker reports a generic one", () => {
  const file = { fileName: "SOP v1.2.XLS", mimeType: "application/octet-stream" };

  expect(getEvidenceMimeType(file)).toBe("application/vnd.ms-excel");
});

test.each([
  ["member", "caller", "open", null],
  ["member", "caller", "rejected", null],
  ["member", "colleague", "open", "role_forbidden"],
  ["consultant", "colleague", "open", null],
  ["auditor", "caller", "open", "role_forbidden"],
  ["member", "caller", "submitted", "evidence_locked"],
  ["owner", "colleague", "accepted", "evidence_locked"],
])(
  "role=%s changing evidence with assignee=%s, status=%s",
  (role, assigneeId, status, expected) => {
    expect(getEvidenceChangeError({ userId: "caller", role }, { assigneeId, status })).toBe(
      expected,
    );
  },
);
