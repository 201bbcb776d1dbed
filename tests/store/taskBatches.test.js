import { submitTask } from "../../dev/stack/apiSetup";
import { selectTaskHistory } from "../../src/store/selectors/taskDetail";
import { selectAllTasks } from "../../src/store/selectors/tasks";
import { startOfflineApp } from "../support/offlineApp";
import { createEvidenceFile, seedStandard, seedTask, seedTeam } from "../support/seed";

const DUE_DATE = "2099-01-01";

let team;
let app;

beforeEach(async () => {
  team = await seedTeam();
});

function seedRequirements(requirementCount) {
  const requirements = Array.from({ length: requirementCount }, (_, index) => ({
    code: `1.${index + 1}`,
    text: "Keep records.",
  }));
  return seedStandard(team, { chapters: [{ code: "1", title: "Records", requirements }] });
}

function createTasks(requirements, values) {
  const defaults = { assigneeId: team.member.id, dueDate: DUE_DATE, priority: "med" };
  return app.actions.createTasks(requirements, { ...defaults, recurrence: null, ...values });
}

const getTasks = () => selectAllTasks(app.getState());
const getServerTasks = () => [...team.api.getRecords(team.orgId).tasks.values()];

test("each 2,000 new tasks are one mutation", async () => {
  const { requirements } = await seedRequirements(2001);
  app = await startOfflineApp(team);

  await createTasks(requirements);

  expect(app.getState().mutations.map(({ payload }) => payload.tasks.length)).toEqual([2000, 1]);
  await app.reconnect();
  expect(getServerTasks()).toHaveLength(2001);
});

test("a batch is listed in the order of its requirements", async () => {
  const { requirements } = await seedRequirements(12);
  app = await startOfflineApp(team);

  await createTasks(requirements);

  expect(getTasks().map(({ requirementIds }) => requirementIds[0])).toEqual(
    requirements.map(({ id }) => id),
  );
});

test("a batch for someone who cannot be given tasks is not queued", async () => {
  const { requirements } = await seedRequirements(2);
  app = await startOfflineApp(team);

  await expect(createTasks(requirements, { assigneeId: team.auditor.id })).rejects.toMatchObject({
    code: "invalid_assignee",
  });
  expect(app.getState().mutations).toEqual([]);
});

test("a refused batch leaves no task and stays in the queue", async () => {
  const { requirements } = await seedRequirements(2);
  app = await startOfflineApp(team);
  await createTasks(requirements);
  await team.consultant.request("DELETE", `/requirements/${requirements[1].id}`);

  await app.reconnect();

  expect([getTasks(), getServerTasks()]).toEqual([[], []]);
  expect(app.getState().mutations).toMatchObject([{ status: { state: "failed" } }]);
});

test("an offline rescheduling shows in the task's history", async () => {
  const task = await seedTask(team);
  app = await startOfflineApp(team);

  await app.actions.updateTasks(getTasks(), { dueDate: DUE_DATE });

  expect(selectTaskHistory(app.getState(), task.id)[0].changes).toEqual([
    { field: "dueDate", oldValue: task.dueDate, newValue: DUE_DATE },
  ]);
});

test("a batch update sends the value that the user saw in each task that it changes", async () => {
  const task = await seedTask(team);
  await seedTask(team, { assignee: team.consultant });
  await seedTask(team, { status: "submitted" });
  app = await startOfflineApp(team);

  await app.actions.updateTasks(getTasks(), { assigneeId: team.consultant.id });

  expect(app.getState().mutations[0].payload.tasks).toMatchObject([
    { id: task.id, baseValues: { assigneeId: team.member.id } },
  ]);
});

test("the user is told of a task that was submitted before the reassignment arrived", async () => {
  const task = await seedTask(team);
  await seedTask(team);
  app = await startOfflineApp(team);
  await app.actions.updateTasks(getTasks(), { assigneeId: team.consultant.id });
  await submitTask(team.member, task, [createEvidenceFile()]);

  await app.reconnect();

  expect(app.getState().notices).toMatchObject([
    { message: "1 task wasn't reassigned: already submitted, accepted or deleted." },
  ]);
  expect(app.getRecords().tasks.get(task.id).assigneeId).toBe(team.member.id);
});
