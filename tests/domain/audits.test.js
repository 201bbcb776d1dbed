import { canCloseAudit, findNextAudit, getCorrectiveTaskValues } from "../../src/domain/audits";
import { auditSchema } from "../../src/domain/auditValidation";
import { getTransitionError } from "../../src/domain/tasks";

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

test("a corrective task starts from its finding", () => {
  const finding = { requirementId: "id", requirementCode: "1.1", severity: "minor" };

  expect(getCorrectiveTaskValues({ ...finding, description: "No log\nWard 2" })).toEqual({
    title: "Correct 1.1: No log Ward 2",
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
  [undefined, null, "root_cause_required"],
  ["No rota", null, null],
  [undefined, "No rota", null],
])(
  "submitting a corrective task with rootCause=%s and task.rootCause=%s gives %s",
  (rootCause, storedRootCause, expected) => {
    const error = getTransitionError({
      actor: { userId: "caller", role: "member" },
      task: {
        assigneeId: "caller",
        status: "rejected",
        findingId: "id",
        rootCause: storedRootCause,
      },
      toStatus: "submitted",
      evidenceCount: 1,
      rootCause,
    });
    expect(error).toBe(expected);
  },
);
