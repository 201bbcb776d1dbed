import { canCloseAudit, findNextAudit, getCorrectiveTaskValues } from "../../src/domain/audits";
import { auditSchema } from "../../src/domain/auditValidation";
import { getStatusReason } from "../../src/domain/statusReason";
import { formatDateRange } from "../../src/lib/format";

const TODAY = "2027-01-10";

test.each([
  ["consultant", "colleague", true],
  ["auditor", "caller", true],
  ["auditor", "colleague", false],
  ["member", "caller", false],
])("role=%s with leadAuditorId=%s may close: %s", (role, leadAuditorId, expected) => {
  expect(canCloseAudit({ userId: "caller", role }, { leadAuditorId })).toBe(expected);
});

test("the next audit is the first that is neither closed nor over", () => {
  const audits = [
    { id: "later", status: "planned", startDate: "2027-01-19", endDate: "2027-01-19" },
    { id: "over", status: "in_progress", startDate: "2027-01-01", endDate: "2027-01-09" },
    { id: "closed", status: "closed", startDate: "2027-01-05", endDate: "2027-01-13" },
    { id: "running", status: "in_progress", startDate: "2027-01-08", endDate: TODAY },
  ];
  expect(findNextAudit(new Map(audits.entries()), TODAY).id).toBe("running");
});

test("an open major finding is the reason, before an overdue task", () => {
  const reason = getStatusReason([{ status: "open", dueDate: "2027-01-01" }], TODAY, 2);
  expect(reason).toMatchObject({ reason: "major_finding", findingCount: 2 });
});

test("a corrective task starts from its finding", () => {
  const finding = { requirementId: "id", requirementCode: "1.1", severity: "minor" };

  expect(getCorrectiveTaskValues({ ...finding, description: "No log\nWard 2" })).toEqual({
    title: "Correct 1.1: No log Ward 2",
    description: "No log\nWard 2",
    requirementIds: ["id"],
    priority: "med",
  });
});

test("the form refuses a last day before the first", () => {
  const values = { title: "Q1", standardIds: ["id"], leadAuditorId: "id" };
  const { error } = auditSchema.safeParse({ ...values, startDate: TODAY, endDate: "2027-01-09" });
  expect(error.issues.map(({ path }) => path[0])).toEqual(["endDate"]);
});

test.each([
  ["2027-01-07", "2027-01-07", "7 Jan"],
  ["2027-01-07", "2027-01-11", "7–11 Jan"],
  ["2026-12-30", "2027-01-02", "30 Dec 2026 – 2 Jan"],
])("%s to %s reads %s", (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, TODAY)).toBe(expected);
});
