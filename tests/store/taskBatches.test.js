import { submitTask } from "../../dev/stack/apiSetup";
import { selectRecords } from "../../src/store/selectors/records";
import { selectTaskHistory } from "../../src/store/selectors/taskDetail";
import { selectAllTasks } from "../../src/store/selectors/tasks";
import { createFakeServices } from "../support/fakeServices";
import { createEvidenceFile, seedStandard, seedTask, seedTeam } from "../support/seed";
import { startApp, waitUntilIdle } from "../support/startApp";

const DUE_DATE = "2099-01-01";

let team;
let device;
let app;

beforeEach(async () => {
  team = await seedTeam();
});

async function startOffline() {
  device = createFakeServices(team.api);
  await device.storeSession(team.owner);
  app = await startApp(device);
  await app.actions.openOrganisation(team.orgId);
  await waitUntilIdle();
  device.setOffline(true);
}

async function reconnect() {
  device.setOffline(false);
  await waitUntilIdle();
}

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
  await startOffline();

  await createTasks(requirements);

  expect(app.getState().mutations.map(({ payload }) => payload.tasks.length)).toEqual([2000, 1]);
  await reconnect();
  expect(getServerTasks()).toHaveLength(2001);
});

test("a batch is listed in the order of its requirements", async () => {
  const { requirements } = await seedRequirements(12);
  await startOffline();

  await createTasks(requirements);

  expect(getTasks().map(({ requirementIds }) => requirementIds[0])).toEqual(
    requirements.map(({ id }) => id),
  );
});

test("a batch for someone who cannot be given tasks is not queued", async () => {
  const { requirements } = await seedRequirements(2);
  await startOffline();

  await expect(createTasks(requirements, { assigneeId: team.auditor.id })).rejects.toMatchObject({
    code: "invalid_assignee",
  });
  expect(app.getState().mutations).toEqual([]);
});

test("a refused batch leaves no task and stays in the queue", async () => {
  const { requirements } = await seedRequirements(2);
  await startOffline();
  await createTasks(requirements);
  await team.consultant.request("DELETE", `/requirements/${requirements[1].id}`);

  await reconnect();

  expect([getTasks(), getServerTasks()]).toEqual([[], []]);
  expect(app.getState().mutations).toMatchObject([{ status: { state: "failed" } }]);
});

test("an offline rescheduling shows in the task's history", async () => {
  const task = await seedTask(team);
  await startOffline();

  await app.actions.updateTasks(getTasks(), { dueDate: DUE_DATE });

  expect(selectTaskHistory(app.getState(), task.id)[0].changes).toEqual([
    { field: "dueDate", oldValue: task.dueDate, newValue: DUE_DATE },
  ]);
});

test("a batch update sends the value that the user saw in each task that it changes", async () => {
  const task = await seedTask(team);
  await seedTask(team, { assignee: team.consultant });
  await seedTask(team, { status: "submitted" });
  await startOffline();

  await app.actions.updateTasks(getTasks(), { assigneeId: team.consultant.id });

  expect(app.getState().mutations[0].payload.tasks).toMatchObject([
    { id: task.id, baseValues: { assigneeId: team.member.id } },
  ]);
});

test("the user is told of a task that was submitted before the reassignment arrived", async () => {
  const task = await seedTask(team);
  await seedTask(team);
  await startOffline();
  await app.actions.updateTasks(getTasks(), { assigneeId: team.consultant.id });
  await submitTask(team.member, task, [createEvidenceFile()]);

  await reconnect();

  expect(app.getState().notices).toMatchObject([
    { message: "1 task wasn't reassigned: already submitted, accepted or deleted." },
  ]);
  expect(selectRecords(app.getState()).tasks.get(task.id).assigneeId).toBe(team.member.id);
});

test("the next occurrence comes only from the server", async () => {
  const { id, submissionEventId } = await seedTask(team, {
    status: "submitted",
    recurrence: "weekly",
  });
  await startOffline();

  await app.actions.reviewTask(id, { toStatus: "accepted", submissionEventId });

  expect(getTasks()).toHaveLength(1);
  await reconnect();
  expect(getTasks().map(({ previousTaskId }) => previousTaskId)).toEqual([null, id]);
});

test("a task cannot be linked to a 51st requirement", async () => {
  const [{ id: lastId }, ...others] = (await seedRequirements(51)).requirements;
  const task = await seedTask(team, { requirementIds: others.map(({ id }) => id) });
  await startOffline();

  await expect(app.actions.setTaskLink(task.id, lastId, true)).rejects.toMatchObject({
    code: "too_many_links",
  });
});

test("linking an accepted recurring task also links its next occurrence", async () => {
  const [requirement] = (await seedRequirements(1)).requirements;
  const task = await seedTask(team, { status: "accepted", recurrence: "monthly" });
  await startOffline();

  await app.actions.setTaskLink(task.id, requirement.id, true);

  expect(getTasks().map(({ requirementIds }) => requirementIds)).toEqual([
    [requirement.id],
    [requirement.id],
  ]);
});
