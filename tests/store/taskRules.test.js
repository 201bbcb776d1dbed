import { MAX_EVIDENCE_COUNT } from "../../src/domain/limits";
import { selectTaskBadgeCount } from "../../src/store/selectors/tasks";
import { seedTask } from "../support/seed";
import { waitUntilIdle } from "../support/startApp";
import { startScenario } from "../sync/support/scenario";

let scenario;

beforeEach(async () => {
  scenario = await startScenario({ role: "member" });
});

test.each([
  ["2027-01-10", 1],
  ["2027-01-11", 0],
])("on 10 January, a task with dueDate=%s adds %i to the badge", async (dueDate, expectedCount) => {
  await seedTask(scenario.team, { dueDate });
  await waitUntilIdle();

  expect(selectTaskBadgeCount(scenario.getState())).toBe(expectedCount);
});

test("the tasks of someone who was made Auditor leave their badge", async () => {
  const { owner, orgId, member } = scenario.team;
  await seedTask(scenario.team, { dueDate: "2027-01-10" });

  await owner.request("PATCH", `/orgs/${orgId}/members/${member.id}`, { role: "auditor" });
  await waitUntilIdle();

  expect(selectTaskBadgeCount(scenario.getState())).toBe(0);
});

test("a Member cannot comment on a colleague's task", async () => {
  const { id } = await seedTask(scenario.team, { assignee: scenario.team.consultant });
  await waitUntilIdle();

  await expect(scenario.actions.addComment(id, "Comment")).rejects.toMatchObject({
    code: "role_forbidden",
  });
});

test("queued files count towards a task's limit of 20", async () => {
  await scenario.setOffline(true);
  for (let count = 0; count < MAX_EVIDENCE_COUNT; count += 1)
    await scenario.addPhoto(scenario.task.id);

  await expect(scenario.addPhoto(scenario.task.id)).rejects.toMatchObject({
    code: "evidence_limit_reached",
  });
});
