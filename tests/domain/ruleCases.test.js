import { addDays, format, parseISO } from "date-fns";

import { countOpenMajorFindings } from "../../src/domain/audits";
import { hasPermission, ROLES } from "../../src/domain/permissions";
import { computeProgress } from "../../src/domain/progress";
import { getTransitionError } from "../../src/domain/tasks";
import ruleCases from "../../test-data/rule-cases.json";
import { getRequirementStatus } from "./support/requirementStatus";

// The server's test suite runs the same table.

const TODAY = "2027-01-10";

test.each(ruleCases.requirementStatus)(
  "requirement status: $name",
  ({ tasks, findings = [], expected }) => {
    const linkedTasks = tasks.map(({ status, dueInDays, isOccurrence }) => ({
      previousTaskId: isOccurrence ? "previous" : null,
      status,
      dueDate: format(addDays(parseISO(TODAY), dueInDays), "yyyy-MM-dd"),
    }));

    const findingsById = new Map(
      findings.map(({ severity }, id) => [id, { severity, correctiveTaskId: id }]),
    );
    const correctiveTasks = new Map(
      findings
        .map(({ taskStatus }, id) => [id, { status: taskStatus, dueDate: TODAY }])
        .filter(([, task]) => task.status),
    );
    const hasOpenMajorFinding = countOpenMajorFindings(findingsById, correctiveTasks).size > 0;
    const allTasks = [...linkedTasks, ...correctiveTasks.values()];

    expect(getRequirementStatus(allTasks, TODAY, hasOpenMajorFinding)).toBe(expected);
  },
);

test.each(ruleCases.percentage)("percentage: $name", (row) => {
  const requirements = [
    ...Array(row.compliantCount).fill({ id: "compliant", applicable: true }),
    ...Array(row.otherCount).fill({ id: "other", applicable: true }),
    ...Array(row.notApplicableCount).fill({ id: "compliant", applicable: false }),
  ];
  const statusById = new Map([
    ["compliant", "compliant"],
    ["other", "not_started"],
  ]);

  expect(computeProgress(requirements, statusById).percent).toBe(row.expected);
});

test.each(ruleCases.transitions)("transition: $name", (row) => {
  const error = getTransitionError({
    actor: { userId: "caller", role: row.role },
    task: {
      status: row.fromStatus,
      assigneeId: row.isAssignee ? "caller" : "colleague",
      submittedBy: row.isSubmitter ? "caller" : "colleague",
      submissionEventId: "current",
    },
    toStatus: row.toStatus,
    evidenceCount: row.evidenceCount,
    comment: row.comment,
    submissionEventId: row.isCurrentSubmission ? "current" : "earlier",
  });

  expect(error).toBe(row.expectedError);
});

test.each(ruleCases.permissions)("permission: $action", ({ action, allowedRoles }) => {
  const roles = ROLES.filter((role) => hasPermission(role, action));

  expect(new Set(roles)).toEqual(new Set(allowedRoles));
});
