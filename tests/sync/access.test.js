import { createOrganisation } from "../../dev/stack/apiSetup";
import { getRecordCachePrefix } from "../../src/sync/storageKeys";
import { waitUntilIdle } from "../support/startApp";
import { isPullRequest, startScenario } from "./support/scenario";

const ACCESS_LOST_NOTICE = "You no longer have access to City Lab.";

let scenario;
let team;
let memberPath;

beforeEach(async () => {
  scenario = await startScenario({ role: "consultant" });
  ({ team } = scenario);
  memberPath = `/orgs/${team.orgId}/members/${team.consultant.id}`;
  await scenario.addPhoto(scenario.task.id, "boiler.jpg");
  await waitUntilIdle();
});

async function removeMember() {
  await team.owner.request("DELETE", memberPath);
  await waitUntilIdle();
}

async function openOtherOrganisation() {
  const { id } = await createOrganisation(team.consultant, { name: "Other client" });
  await scenario.actions.refreshOrganisations();
  await scenario.openOrganisation(id);
  return id;
}

/** The organisation's cache keys and cached files. */
async function listStoredData() {
  const { storage, cachedFiles } = scenario.device.services;
  const prefix = getRecordCachePrefix(team.consultant.id, team.orgId);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return [...keys, ...(await cachedFiles.listFiles(team.consultant.id))];
}

test("removal closes the organisation", async () => {
  await removeMember();

  expect(scenario.getState()).toMatchObject({ orgId: null, organisations: [] });
});

test("removal adds one notice", async () => {
  await removeMember();

  expect(scenario.listNotices()).toEqual([ACCESS_LOST_NOTICE]);
});

test("removal deletes the organisation's records and files from the device", async () => {
  expect(await listStoredData()).not.toEqual([]);

  await removeMember();

  expect(await listStoredData()).toEqual([]);
});

test("a download that ends after the removal is not stored", async () => {
  const { services } = scenario.device;
  const [evidence] = scenario.getRecords().evidence.values();
  await scenario.device.purgeCacheDirectory();
  jest.spyOn(services, "fetch").mockImplementationOnce(async () => {
    await removeMember();
    return new Response(new Uint8Array(evidence.sizeBytes));
  });

  await expect(scenario.actions.openEvidence(evidence)).rejects.toMatchObject({
    code: "not_a_member",
  });

  expect(await listStoredData()).toEqual([]);
});

test("removal while offline keeps the unsent work as failed", async () => {
  await scenario.setOffline(true);
  await scenario.actions.addComment(scenario.task.id, "Written offline");
  await removeMember();

  await scenario.setOffline(false);

  expect(scenario.getState().orgId).toBeNull();
  expect(scenario.listChanges()).toMatchObject([
    { state: "failed", errorCode: "not_a_member", details: ["Written offline"] },
  ]);
});

test("saving a form that was open during the removal is refused with an explained error", async () => {
  await removeMember();

  await expect(
    scenario.actions.updateTask(scenario.task.id, { title: "Too late" }, scenario.task),
  ).rejects.toMatchObject({ name: "AppError" });
});

test("removal while another organisation is open drops only the removed one", async () => {
  const otherOrgId = await openOtherOrganisation();
  await removeMember();

  await scenario.actions.syncNow();
  await waitUntilIdle();

  expect(scenario.getState()).toMatchObject({
    orgId: otherOrgId,
    organisations: [{ id: otherOrgId }],
  });
  expect(scenario.listNotices()).toEqual([ACCESS_LOST_NOTICE]);
  expect(await listStoredData()).toEqual([]);
});

test("a demotion replaces the copy, in memory and on disk, with what the new role reads", async () => {
  await team.owner.request("PATCH", memberPath, { role: "member" });
  await waitUntilIdle();
  const expected = team.api.getReadableRecords(team.orgId, team.consultant.id);
  expect(expected.evidence.size).toBe(0);
  expect(scenario.getRecords()).toEqual(expected);

  await scenario.setOffline(true);
  await scenario.restart();

  expect(scenario.getRecords()).toEqual(expected);
  expect(await scenario.device.services.cachedFiles.listFiles(team.consultant.id)).toEqual([]);
});

test("a role change in the open organisation adds one notice", async () => {
  await team.owner.request("PATCH", memberPath, { role: "auditor" });
  await waitUntilIdle();
  const expected = ["Your role in City Lab is now Auditor."];
  expect(scenario.listNotices()).toEqual(expected);

  await scenario.actions.syncNow();

  expect(scenario.listNotices()).toEqual(expected);
});

test("a role change clears the cache of an organisation that is not open", async () => {
  await openOtherOrganisation();
  await team.owner.request("PATCH", memberPath, { role: "member" });

  await scenario.actions.syncNow();
  await waitUntilIdle();

  expect(await listStoredData()).toEqual([]);
});

test("a pull that answers after switching organisation reaches no other organisation", async () => {
  let answerPull;
  scenario.interceptMatching(isPullRequest, async (_request, send) => {
    scenario.device.intercept(null);
    const response = await send();
    await new Promise((resolve) => (answerPull = resolve));
    return response;
  });
  await team.owner.request("PATCH", `/tasks/${scenario.task.id}`, { title: "Renamed" });
  await waitUntilIdle();
  const otherOrgId = await openOtherOrganisation();

  answerPull();
  await waitUntilIdle();

  expect(scenario.getRecords()).toEqual(team.api.getRecords(otherOrgId));
});

test("changes to an organisation that is no longer open are still sent", async () => {
  const otherOrgId = await openOtherOrganisation();
  await scenario.setOffline(true);
  await scenario.openOrganisation(team.orgId);
  await scenario.actions.addComment(scenario.task.id, "Written offline");
  await scenario.openOrganisation(otherOrgId);

  await scenario.setOffline(false);

  expect(scenario.listServerComments()).toEqual(["Written offline"]);
});
