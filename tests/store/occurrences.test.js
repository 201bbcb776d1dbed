import { selectNextOccurrence } from "../../src/store/selectors/taskDetail";
import { startOfflineApp } from "../support/offlineApp";
import { seedStandard, seedTask, seedTeam } from "../support/seed";
import { createChapters } from "../support/seedAudit";

let team;
let requirementIds;

beforeEach(async () => {
  team = await seedTeam();
  const { requirements } = await seedStandard(team, { chapters: createChapters(1, 51) });
  requirementIds = requirements.map(({ id }) => id);
});

const seedSeries = (values) =>
  seedTask(team, { status: "accepted", recurrence: "monthly", ...values });

test("the next occurrence comes only from the server", async () => {
  const { id, submissionEventId } = await seedSeries({ status: "submitted" });
  const app = await startOfflineApp(team);

  await app.actions.reviewTask(id, { toStatus: "accepted", submissionEventId });

  expect(selectNextOccurrence(app.getState(), id)).toBeUndefined();
  await app.reconnect();
  expect(selectNextOccurrence(app.getState(), id)).toMatchObject({ status: "open" });
});

test("a link that an edit adds extends to the next occurrence", async () => {
  const [keptId, addedId] = requirementIds;
  const { id } = await seedSeries({ requirementIds: [keptId] });
  const app = await startOfflineApp(team);

  await app.actions.updateTask(id, { requirementIds: [keptId, addedId] });

  expect(selectNextOccurrence(app.getState(), id).requirementIds).toEqual([keptId, addedId]);
});

test("a link that an edit removes stays on the next occurrence", async () => {
  const { id } = await seedSeries({ requirementIds: [requirementIds[0]] });
  const app = await startOfflineApp(team);

  await app.actions.setTaskLink(id, requirementIds[0], false);

  expect(selectNextOccurrence(app.getState(), id).requirementIds).toEqual([requirementIds[0]]);
});

test("a task cannot be linked to a 51st requirement", async () => {
  const { id } = await seedTask(team, { requirementIds: requirementIds.slice(1) });
  const { actions } = await startOfflineApp(team);

  await expect(actions.setTaskLink(id, requirementIds[0], true)).rejects.toMatchObject({
    code: "too_many_links",
  });
});

test("a link that would be the next occurrence's 51st is refused", async () => {
  const { id } = await seedSeries({ requirementIds: requirementIds.slice(1) });
  const { actions } = await startOfflineApp(team);

  await expect(
    actions.updateTask(id, { requirementIds: [requirementIds[0]] }),
  ).rejects.toMatchObject({ code: "too_many_links" });
});
