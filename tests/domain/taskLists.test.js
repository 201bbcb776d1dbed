import { groupByDueDate, searchTasks, sortTasksIncrementally } from "../../src/domain/taskLists";
import { compareByDueDate, PRIORITIES } from "../../src/domain/tasks";
import { createRandom } from "../support/random";

const REQUIREMENTS_BY_ID = new Map([
  ["fridge", { code: "MOM.3.a", standardId: "nabh" }],
  ["records", { code: "7.5", standardId: "iso" }],
]);
const TASKS = [
  { id: "log", title: "Upload the fridge log", assigneeId: "priya", requirementIds: ["fridge"] },
  {
    id: "policy",
    title: "प्रमाण पत्र (draft)",
    assigneeId: "arjun",
    requirementIds: ["fridge", "records"],
  },
  {
    id: "room",
    title: "Book a room",
    description: "Near the fridge",
    assigneeId: "priya",
    requirementIds: [],
  },
];

test.each([
  [{ query: "  " }, ["log", "policy", "room"]],
  [{ query: "FRIDGE" }, ["log", "room"]],
  [{ query: "log upload" }, ["log"]],
  [{ query: "mom.3" }, ["log", "policy"]],
  [{ query: "7.5 प्रमाण" }, ["policy"]],
  [{ query: "(draft" }, ["policy"]],
  [{ query: ".*" }, []],
  [{ assigneeId: "priya" }, ["log", "room"]],
  [{ standardId: "iso" }, ["policy"]],
  [{ query: "fridge", assigneeId: "priya", standardId: "nabh" }, ["log"]],
])("criteria=%j match %j", (criteria, expectedIds) => {
  const matches = searchTasks(TASKS, { query: "", ...criteria }, REQUIREMENTS_BY_ID);

  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ["2026-12-27", "open", "overdue"],
  ["2026-12-27", "accepted", "accepted"],
  ["2026-12-28", "open", "today"],
  ["2027-01-03", "open", "week"],
  ["2027-01-04", "open", "later"],
])("on 28 December, dueDate=%s with status=%s is in group=%s", (dueDate, status, group) => {
  expect(groupByDueDate([{ dueDate, status }], "2026-12-28")[group]).toHaveLength(1);
});

test("an incremental sort equals a full sort after any changes", () => {
  const { getInteger, pick, hasChance } = createRandom(1);
  let previous = { tasksById: new Map(), sortedTasks: [] };

  for (let step = 0; step < 200; step += 1) {
    const tasksById = new Map(previous.tasksById);
    for (let changeCount = getInteger(8); changeCount > 0; changeCount -= 1) {
      const id = String(getInteger(40));
      const dueDate = `2027-01-1${getInteger(5)}`;
      if (hasChance(25)) tasksById.delete(id);
      else tasksById.set(id, { id, dueDate, priority: pick(PRIORITIES) });
    }
    previous = { tasksById, sortedTasks: sortTasksIncrementally(tasksById, previous) };

    expect(previous.sortedTasks).toEqual([...tasksById.values()].sort(compareByDueDate));
  }
});
