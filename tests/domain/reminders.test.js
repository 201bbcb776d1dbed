import {
  MAX_REMINDER_COUNT,
  MAX_SEPARATE_TASK_COUNT,
  planReminders,
} from "../../src/domain/reminders";

const ALL_ENABLED = { tasks: true, meetings: true, trainingSessions: true };
const NOW_MS = new Date(2027, 0, 10, 12).getTime();
const MEETING = { id: "meeting", kind: "meetings", scheduledAt: "2027-01-20T10:00:00Z" };
const TRAINING = { id: "training", kind: "trainingSessions", date: "2027-01-15T08:30:00Z" };

function createTask(id, dueDate, orgId = "lab") {
  return { id, kind: "tasks", orgId, dueDate };
}

function createTasks(count, orgId = "lab") {
  return Array.from({ length: count }, (_, index) =>
    createTask(`${orgId}${index}`, "2027-01-14", orgId),
  );
}

function getPlan(assignments, options) {
  return planReminders({ assignments, isEnabledByKind: ALL_ENABLED, nowMs: NOW_MS, ...options });
}

const listIds = (plan) => plan.map(({ id }) => id);

test.each([
  ["2027-01-14", [2027, 0, 13]],
  ["2027-03-01", [2027, 1, 28]],
  ["2028-01-01", [2027, 11, 31]],
])("a task due on %s is at 09:00 local time the day before", (dueDate, dateParts) => {
  const [{ triggerAtMs }] = getPlan([createTask("task", dueDate)]);
  expect(triggerAtMs).toBe(new Date(...dateParts, 9).getTime());
});

test.each([
  [MEETING, "2027-01-20T09:00:00Z"],
  [TRAINING, "2027-01-15T07:30:00Z"],
])("$id is an hour before its start", (item, expectedInstant) => {
  expect(getPlan([item])[0].triggerAtMs).toBe(Date.parse(expectedInstant));
});

test("a reminder whose time has passed is omitted", () => {
  const imminentMeeting = { ...MEETING, scheduledAt: new Date(NOW_MS + 60_000).toISOString() };
  expect(getPlan([createTask("task", "2027-01-11"), imminentMeeting])).toEqual([]);
});

test("a review has no reminder", () => {
  expect(getPlan([{ ...createTask("review", "2027-01-14"), kind: "reviews" }])).toEqual([]);
});

test.each([
  ["tasks", ["training", "meeting"]],
  ["meetings", ["task", "training"]],
  ["trainingSessions", ["task", "meeting"]],
])("disabling %s leaves the other kinds, soonest first", (kind, expectedIds) => {
  const isEnabledByKind = { ...ALL_ENABLED, [kind]: false };
  const plan = getPlan([MEETING, TRAINING, createTask("task", "2027-01-14")], { isEnabledByKind });
  expect(listIds(plan)).toEqual(expectedIds);
});

test("only the nearest reminders are kept", () => {
  const sessions = Array.from({ length: MAX_REMINDER_COUNT + 10 }, (_, index) => ({
    ...TRAINING,
    id: `session${index}`,
    date: new Date(2027, 1, index + 1).toISOString(),
  }));
  const plan = getPlan([...sessions].reverse());
  expect(listIds(plan)).toEqual(listIds(sessions.slice(0, MAX_REMINDER_COUNT)));
});

test("a few tasks with one due date each have a reminder", () => {
  expect(getPlan(createTasks(MAX_SEPARATE_TASK_COUNT))).toHaveLength(MAX_SEPARATE_TASK_COUNT);
});

test("many tasks with one due date share a reminder per organisation", () => {
  const plan = getPlan([...createTasks(639, "hospital"), ...createTasks(4, "lab"), MEETING]);
  expect(plan.map(({ items }) => items.length)).toEqual([639, 4, 1]);
});
