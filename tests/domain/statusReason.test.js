import { getStatusReason } from "../../src/domain/statusReason";
import { getRequirementStatus } from "./support/requirementStatus";

const TODAY = "2027-01-10";
const PAST_DATE = "2027-01-09";

const createTask = (status, dueDate = TODAY) => ({ status, dueDate });
const createOccurrence = (...values) => ({ ...createTask(...values), previousTaskId: "previous" });

test.each([
  ["no_tasks", 0, []],
  ["overdue", 1, [createTask("rejected"), createTask("submitted", PAST_DATE)]],
  ["rejected", 1, [createTask("open"), createTask("rejected")]],
  ["unfinished", 2, [createTask("open"), createTask("in_progress"), createTask("submitted")]],
  ["awaiting_review", 1, [createTask("accepted"), createTask("submitted")]],
  ["recurring", 1, [createTask("accepted"), createOccurrence("open")]],
  ["unfinished", 1, [createOccurrence("open")]],
  ["accepted", 2, [createTask("accepted"), createTask("accepted", PAST_DATE)]],
])("gives reason=%s with taskCount=%i", (reason, taskCount, tasks) => {
  expect(getStatusReason(tasks, TODAY)).toMatchObject({ reason, taskCount });
});

test("gives the earliest due date of the tasks that the reason applies to", () => {
  const tasks = [
    createTask("accepted", PAST_DATE),
    createTask("open", "2027-03-01"),
    createTask("open", "2027-02-01"),
  ];
  expect(getStatusReason(tasks, TODAY).dueDate).toBe("2027-02-01");
});

test("an open major finding is the reason, before an overdue task", () => {
  const reason = getStatusReason([{ status: "open", dueDate: "2027-01-01" }], TODAY, 2);
  expect(reason).toMatchObject({ reason: "major_finding", findingCount: 2 });
});

test("agrees with the status for every pair of tasks", () => {
  const statusByReason = {
    overdue: "non_compliant",
    rejected: "non_compliant",
    unfinished: "in_progress",
    awaiting_review: "in_progress",
    recurring: "compliant",
    accepted: "compliant",
  };
  const tasks = ["open", "in_progress", "submitted", "accepted", "rejected"].flatMap((status) => [
    createTask(status),
    createTask(status, PAST_DATE),
    createOccurrence(status),
    createOccurrence(status, PAST_DATE),
  ]);
  const pairs = tasks.flatMap((first) => tasks.map((second) => [first, second]));
  expect(pairs.map((pair) => statusByReason[getStatusReason(pair, TODAY).reason])).toEqual(
    pairs.map((pair) => getRequirementStatus(pair, TODAY)),
  );
});
