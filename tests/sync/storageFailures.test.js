import { listKeys } from "../../src/sync/storage";
import {
  getAccountCacheKey,
  getCachePrefix,
  getQueuePrefix,
  getRecordCachePrefix,
} from "../../src/sync/storageKeys";
import { waitUntilIdle } from "../support/startApp";
import { createLimitedStorage } from "./support/limitedStorage";
import { isPullRequest, startScenario } from "./support/scenario";

let scenario;
let storage;
let team;
let task;

beforeEach(async () => {
  storage = createLimitedStorage();
  scenario = await startScenario({ serviceOverrides: { storage } });
  ({ team, task } = scenario);
});

const getTitle = () => scenario.getRecords().tasks.get(task.id).title;
const isCacheKey = (key) => key.startsWith(getCachePrefix(team.owner.id));

async function renameOnServer({ id }, title) {
  await team.consultant.request("PATCH", `/tasks/${id}`, { title });
  await waitUntilIdle();
}

test("after one failed cache write and a later successful one, a restart equals the server", async () => {
  storage.shouldFailWrite = isCacheKey;
  await renameOnServer(task, "Not written at first");
  storage.shouldFailWrite = () => false;
  await renameOnServer(scenario.otherTask, "Written");
  await scenario.setOffline(true);

  await scenario.restart();

  expect(scenario.getRecords()).toEqual(scenario.getServerRecords());
});

test("a sent edit stays visible offline although the cache could not store it", async () => {
  storage.shouldFailWrite = isCacheKey;
  await scenario.actions.updateTask(task.id, { title: "Edited" });
  await waitUntilIdle();
  await scenario.setOffline(true);

  await scenario.actions.openOrganisation(null);
  await scenario.openOrganisation(team.orgId);

  expect(getTitle()).toBe("Edited");
});

test("a sent edit that the cache could not store does not hide a newer value", async () => {
  storage.shouldFailWrite = isCacheKey;
  await scenario.actions.updateOrganisation({ name: "Mine" });
  await waitUntilIdle();

  await team.owner.request("PATCH", `/orgs/${team.orgId}`, { name: "Newer" });
  await waitUntilIdle();

  expect(scenario.getRecords().organisations.get(team.orgId).name).toBe("Newer");
});

describe("a queued edit whose body is missing from storage", () => {
  async function removeQueuedBodies() {
    const keys = await listKeys(storage, getQueuePrefix(team.owner.id));
    await storage.multiRemove(keys.filter((key) => key.endsWith("/0")));
  }

  test("is reported to the user if it was unsent", async () => {
    await scenario.setOffline(true);
    await scenario.actions.updateTask(task.id, { title: "Edited" });
    await removeQueuedBodies();

    await scenario.restart();

    expect(scenario.listNotices()).toEqual([expect.stringContaining("1 unsent change")]);
  });

  test("is not reported if the server had acknowledged it", async () => {
    scenario.holdMatching(isPullRequest);
    await scenario.actions.updateTask(task.id, { title: "Edited" });
    await waitUntilIdle();
    await removeQueuedBodies();

    await scenario.restart();

    expect(scenario.listNotices()).toEqual([]);
  });
});

test("an unreadable cache is pulled again", async () => {
  await storage.setItem(`${getRecordCachePrefix(team.owner.id, team.orgId)}0`, "{truncated");

  await scenario.restart();

  expect(scenario.getRecords()).toEqual(scenario.getServerRecords());
});

test("a malformed account cache does not stop the app from starting", async () => {
  const cachedState = { organisations: {}, orgId: team.orgId, clockOffsetMs: "none" };
  await storage.setItem(getAccountCacheKey(team.owner.id), JSON.stringify(cachedState));

  await scenario.restart();

  expect(scenario.getState().organisations).toMatchObject([{ id: team.orgId }]);
});

test("a cache of another version is not shown", async () => {
  const key = `${getRecordCachePrefix(team.owner.id, team.orgId)}manifest`;
  const manifest = JSON.parse(await storage.getItem(key));
  await scenario.setOffline(true);
  await storage.setItem(key, JSON.stringify({ ...manifest, version: manifest.version - 1 }));

  await scenario.restart();

  expect(scenario.getState().replica.isLoaded).toBe(false);
});

test("clearing the cache keeps unsent work", async () => {
  await scenario.setOffline(true);
  await scenario.actions.addComment(task.id, "Written offline");
  await scenario.addPhoto(task.id, "boiler.jpg");

  await scenario.auth.store.getState().session.clearCache();
  await scenario.restart();
  await scenario.setOffline(false);

  expect(scenario.listServerComments()).toEqual(["Written offline"]);
  expect(scenario.listServerFileNames()).toEqual(["boiler.jpg"]);
});

test("with full storage an edit is refused and not shown", async () => {
  storage.maxTotalBytes = storage.getTotalBytes();

  await expect(scenario.actions.updateTask(task.id, { title: "Edited" })).rejects.toMatchObject({
    code: "storage_full",
  });

  expect(getTitle()).toBe("First task");
});

test("with full storage a photo is refused and its copy is deleted", async () => {
  storage.maxTotalBytes = storage.getTotalBytes();

  await expect(scenario.addPhoto(task.id, "boiler.jpg")).rejects.toMatchObject({
    code: "storage_full",
  });

  expect(await scenario.device.services.queuedFiles.listFiles("")).toEqual([]);
});

test("a queue that cannot be read at first is kept and sent later", async () => {
  await scenario.setOffline(true);
  await scenario.actions.addComment(task.id, "Written offline");
  const getAllKeys = jest.spyOn(storage, "getAllKeys").mockRejectedValue(new Error("I/O error"));
  await scenario.restart();
  getAllKeys.mockRestore();

  await scenario.setOffline(false);

  expect(scenario.listServerComments()).toEqual(["Written offline"]);
});
